import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { Refusal } from '@contracts/refusal';

import { local } from '../../dev/localSupabase';
import { connect } from '../../ops/connect';

const GIVE_UP_MS = 120_000;

/** Seeded dice. */
export function dice(seed) {
  let rolls = [];
  let batch = 0;
  const below = (limit) => {
    if (!rolls.length)
      rolls = fc.sample(fc.noBias(fc.nat()), { seed: seed * 10_000 + batch++, numRuns: 1_000 });
    return rolls.pop() % limit;
  };
  return {
    below,
    pick: (items) => items[below(items.length || 1)],
    some: (items, most) => [
      ...new Set(Array.from({ length: 1 + below(most) }, () => items[below(items.length)])),
    ],
  };
}

function faultyFetch(roll, tally) {
  return async (resource, init) => {
    const fault = ['dropped request', 'dropped reply', 'delayed', 'repeated'][roll.below(25)];
    if (fault) tally(fault);
    if (fault === 'dropped request') throw new Error(fault);
    if (fault === 'delayed') await sleep(roll.below(300));
    const twin =
      fault === 'repeated' &&
      fetch(resource, init).then(
        (reply) => reply.text(),
        () => undefined,
      );
    const [reply] = await Promise.all([fetch(resource, init), twin]);
    if (fault !== 'dropped reply') return reply;
    await reply.text();
    throw new Error(fault);
  };
}

/** `person`'s `send` over a network that drops, delays and repeats. Like the app, it retries until it has an answer. */
export async function overBadNetwork(person, roll, tally) {
  const { session } = (await person.client.auth.getSession()).data;
  let transport = fetch;
  const phone = connect(local().url, local().publishableKey, (...request) => transport(...request));
  await phone.client.auth.setSession(session);
  transport = faultyFetch(roll, tally);
  return (contract, input) => untilAnswered(() => phone.send(contract, input));
}

export async function untilAnswered(attempt) {
  for (const deadline = Date.now() + GIVE_UP_MS; ; await sleep(50)) {
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof Refusal || error.name === 'ZodError' || Date.now() > deadline) throw error;
    }
  }
}
