import { createClient } from '@supabase/supabase-js';

import type { Contract } from './contracts/contract.ts';
import { commandHandler } from './handler.ts';

export function databaseClient(key: 'SUPABASE_ANON_KEY' | 'SUPABASE_SERVICE_ROLE_KEY') {
  return createClient(Deno.env.get('SUPABASE_URL') ?? '', Deno.env.get(key) ?? '', {
    auth: { persistSession: false, autoRefreshToken: false },
  });
}

/** The whole of an ordinary Edge Function. A push sender, once chosen, is passed here as `notifier`. */
export function serveCommand(command: Contract) {
  Deno.serve(commandHandler(command, { database: databaseClient('SUPABASE_ANON_KEY') }));
}
