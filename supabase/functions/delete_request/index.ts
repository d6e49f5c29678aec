import { completeDeletion } from '../_shared/contracts/settings.ts';
import { serveCommand } from '../_shared/serve.ts';

serveCommand(completeDeletion);
