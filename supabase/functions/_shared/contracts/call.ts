import { FunctionsHttpError, type SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';

import type { Contract, InputOf, OutputOf } from './contract.ts';
import { errorFromSql, parseOrRefuse, Refusal } from './refusal.ts';

const refusalBody = z.object({ code: z.string(), details: z.looseObject({}) });

async function errorFromFunction(error: unknown): Promise<unknown> {
  if (!(error instanceof FunctionsHttpError)) return error;
  const response: Response = error.context;
  if (response.status === 401) return new Refusal('signed_out');
  // A gateway's own 4xx has no such body, and says nothing about the command.
  const body = refusalBody.safeParse(await response.json().catch(() => null)).data;
  return body && response.status < 500 ? new Refusal(body.code, body.details) : error;
}

async function transport(
  client: SupabaseClient,
  { kind, name }: Contract,
  input: unknown,
  signal: AbortSignal,
) {
  if (kind === 'edge') {
    const reply = await client.functions.invoke<unknown>(name, { body: input as object, signal });
    if (reply.error) throw await errorFromFunction(reply.error);
    return reply.data;
  }
  const reply = await client.rpc(name, { input }).abortSignal(signal);
  if (reply.error) throw errorFromSql(reply.error, reply.status);
  return reply.data as unknown;
}

/** Sends a contract's input and returns its parsed output. Throws a `Refusal` when the answer is no. */
export async function call<C extends Contract>(
  client: SupabaseClient,
  contract: C,
  input: InputOf<C>,
  signal = new AbortController().signal,
): Promise<OutputOf<C>> {
  const reply = await transport(client, contract, parseOrRefuse(contract.input, input), signal);
  return z.parse<C['output']>(contract.output, reply);
}
