import { placePurchaseOrder } from '../_shared/contracts/orders.ts';
import { serveCommand } from '../_shared/serve.ts';

serveCommand(placePurchaseOrder);
