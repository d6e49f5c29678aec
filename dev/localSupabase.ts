import { setTimeout as sleep } from 'node:timers/promises';

import postgres from 'postgres';

import { placePurchaseOrder } from '@contracts/orders';

import { hasFunctionSettings, writeFunctionSettings } from './authority/settings';
import { connect } from '../ops/connect';
import { localStatus, runSupabase } from '../ops/localStatus';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const START_TIMEOUT_MS = 120_000;

/** Everything in dev/ and tests/ reaches Supabase through this, so none of it can touch a hosted project. */
export function local() {
  const status = localStatus();
  for (const address of [status.url, status.databaseUrl]) {
    const { hostname } = new URL(address);
    if (!LOOPBACK.includes(hostname)) throw new Error(`Refusing to use ${hostname}: it isn't this machine.`);
  }
  return status;
}

export const signedOut = () => connect(local().url, local().publishableKey);

export const asOperator = () => connect(local().url, local().secretKey);

const AS_NUMBER = { to: 20, from: [20, 1700], serialize: String, parse: Number };
const DAY_AS_TEXT = { to: 1082, from: [1082], serialize: String, parse: String };

let pool: postgres.Sql | undefined;

/** Direct SQL as the database's owner. Big numbers arrive as numbers and days as text. */
export function database() {
  pool ??= postgres(local().databaseUrl, {
    max: 4,
    idle_timeout: 1,
    onnotice: () => undefined,
    types: { AS_NUMBER, DAY_AS_TEXT },
  });
  return pool;
}

export async function functionsAnswer(url = local().url) {
  const probe = { method: 'OPTIONS', signal: AbortSignal.timeout(2_000) };
  return fetch(`${url}/functions/v1/${placePurchaseOrder.name}`, probe).then(
    ({ ok }) => ok,
    () => false,
  );
}

// A local data API may set itself up on its first request, and fail those that arrive beside it.
const wakeDataApi = () => asOperator().client.rpc('ping', { input: {} }).throwOnError();

/** Starts the local Supabase with today's migrations and functions, keeping its data. */
export async function startSupabase() {
  runSupabase('start');
  if (!hasFunctionSettings()) {
    // The settings need the port of a running Supabase, and it reads them only when it starts.
    writeFunctionSettings();
    runSupabase('stop');
    runSupabase('start');
  }
  // Functions come up a few seconds after the command returns.
  for (const deadline = Date.now() + START_TIMEOUT_MS; !(await functionsAnswer()); await sleep(250)) {
    if (Date.now() > deadline) throw new Error('The local Supabase started, but no function answers.');
  }
  await wakeDataApi();
}

export async function ensureSupabase() {
  const running = hasFunctionSettings() && (await functionsAnswer().catch(() => false));
  await (running ? wakeDataApi() : startSupabase());
}
