import { onlineOrderTransition } from '../_shared/contracts/onlineOrders.ts';
import { serveCommand } from '../_shared/serve.ts';

serveCommand(onlineOrderTransition);
