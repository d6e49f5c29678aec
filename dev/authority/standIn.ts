import { setTimeout as sleep } from 'node:timers/promises';

import { authorityEndpoint, authorityExport } from '@contracts/authority';
import type { InputOf } from '@contracts/contract';

import type { Instructions, StandInAccount } from './account';
import { createStandIn } from './server';
import { standInHost, standInPort } from './settings';
import type { Connection } from '../../ops/connect';

const TAKE_OVER_MS = 500;

/**
 * Serves the local functions' stand-in for as long as this process lives. While another run of ours has the
 * port, that one serves both, and this one takes over when it ends.
 */
export function serveStandIn() {
  const server = createStandIn({ lenient: true }).unref();
  const listen = () => server.listen(standInPort(), '127.0.0.1');
  server.on('connection', (socket) => socket.unref());
  server.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    void sleep(TAKE_OVER_MS, null, { ref: false }).then(listen);
  });
  listen();
}

/** Asks the running functions, which may have started with other settings than the file now holds. */
export async function requireStandIn(member: Connection) {
  const { host } = await member.send(authorityEndpoint, {});
  if (host !== standInHost()) throw new Error(`Refusing to send records to ${host}: it isn't the stand-in.`);
}

/** Opens or instructs a strict account, and returns what it has received. */
export async function tellStandIn(username: string, orders: Instructions = {}) {
  const address = `http://127.0.0.1:${standInPort()}/stand-in/accounts?${new URLSearchParams({ username })}`;
  const reply = await fetch(address, { method: 'PUT', body: JSON.stringify(orders) });
  if (!reply.ok) throw new Error(`The stand-in authority answered ${reply.status}: ${await reply.text()}`);
  return (await reply.json()) as ReturnType<StandInAccount['log']>;
}

/** Runs an export to its end, and returns its last batch with the number `submitted` by them all. */
export async function exportToStandIn(member: Connection, request: InputOf<typeof authorityExport>) {
  await requireStandIn(member);
  let batch = await member.send(authorityExport, request);
  let { submitted } = batch;
  while (batch.more) {
    await sleep(batch.wait_ms);
    batch = await member.send(authorityExport, { ...request, retry: false });
    submitted += batch.submitted;
  }
  return { ...batch, submitted };
}
