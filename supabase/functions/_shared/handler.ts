import type { SupabaseClient } from '@supabase/supabase-js';

import type { Contract } from './contracts/contract.ts';
import { errorFromSql } from './contracts/refusal.ts';
import { jsonEndpoint } from './http.ts';
import { deliverNotices, type Notifier } from './notifier.ts';

interface Dependencies {
  database: SupabaseClient;
  notifier?: Notifier;
}

/** Calls a SQL function with the request's own credentials, so the database judges the caller. */
export async function callAsCaller(database: SupabaseClient, request: Request, name: string, input: unknown) {
  let call = database.rpc(name, { input });
  for (const header of ['apikey', 'authorization']) {
    const value = request.headers.get(header);
    if (value) call = call.setHeader(header, value);
  }
  const reply = await call;
  if (reply.error) throw errorFromSql(reply.error, reply.status);
  return reply.data as unknown;
}

export function commandHandler(command: Contract, { database, notifier }: Dependencies) {
  return jsonEndpoint(command.input, async (input, request) =>
    deliverNotices(await callAsCaller(database, request, command.name, input), notifier),
  );
}
