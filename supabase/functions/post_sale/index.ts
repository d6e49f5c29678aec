import { postSale } from '../_shared/contracts/sales.ts';
import { serveCommand } from '../_shared/serve.ts';

serveCommand(postSale);
