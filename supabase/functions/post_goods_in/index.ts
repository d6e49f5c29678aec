import { postGoodsIn } from '../_shared/contracts/goods.ts';
import { serveCommand } from '../_shared/serve.ts';

serveCommand(postGoodsIn);
