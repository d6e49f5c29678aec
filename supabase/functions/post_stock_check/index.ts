import { postStockCheck } from '../_shared/contracts/stockChecks.ts';
import { serveCommand } from '../_shared/serve.ts';

serveCommand(postStockCheck);
