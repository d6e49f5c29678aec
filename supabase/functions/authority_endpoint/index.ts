import { endpointHandler } from '../_shared/authority/handlers.ts';
import { deployedDependencies } from '../_shared/authority/settings.ts';

Deno.serve(endpointHandler(deployedDependencies()));
