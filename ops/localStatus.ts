import { spawnSync } from 'node:child_process';
import { parseEnv } from 'node:util';

import { z } from 'zod';

const NO_COMMAND = `No \`supabase\` command is on your PATH.
Install the Supabase CLI (https://supabase.com/docs/guides/local-development/cli/getting-started),
or put your own project's address and key in .env (see .env.example).`;

export function runSupabase(...args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync('supabase', args, { encoding: 'utf8' });
  if (error) throw new Error(NO_COMMAND, { cause: error });
  if (status !== 0) throw new Error(`supabase ${args.join(' ')} failed:\n${stderr}`);
  return stdout;
}

const status = z
  .object({
    API_URL: z.url(),
    DB_URL: z.url(),
    ANON_KEY: z.string(),
    SERVICE_ROLE_KEY: z.string(),
    MAILPIT_URL: z.url().optional(),
  })
  .transform((env) => ({
    url: env.API_URL,
    databaseUrl: env.DB_URL,
    publishableKey: env.ANON_KEY,
    secretKey: env.SERVICE_ROLE_KEY,
    mailUrl: env.MAILPIT_URL,
  }));

let known: z.infer<typeof status> | undefined;

/** The local Supabase's addresses and keys, as its own command reports them. */
export function localStatus() {
  known ??= status.parse(parseEnv(runSupabase('status', '-o', 'env')));
  return known;
}
