import { z } from 'zod';

import type { AuthorityDependencies } from './handlers.ts';
import { databaseClient } from '../serve.ts';

const BASE64_OF_32_BYTES = 44;

const deploymentSettings = z.object({
  url: z.url().transform((url) => url.replace(/\/$/, '')),
  key: z.base64('AUTHORITY_SECRET_KEY must be 32 random bytes in Base64').length(BASE64_OF_32_BYTES),
  timeoutMs: z.coerce.number().int().positive().max(45_000).default(30_000),
});

/** The functions' settings. The authority's address has no default; without one, nothing is ever sent. */
export function deployedDependencies(): AuthorityDependencies {
  const url = Deno.env.get('AUTHORITY_URL');
  const key = Deno.env.get('AUTHORITY_SECRET_KEY');
  const timeoutMs = Deno.env.get('AUTHORITY_TIMEOUT_MS');
  return {
    publicDatabase: databaseClient('SUPABASE_ANON_KEY'),
    secretDatabase: databaseClient('SUPABASE_SERVICE_ROLE_KEY'),
    deployment: url ? deploymentSettings.parse({ url, key, timeoutMs }) : undefined,
  };
}
