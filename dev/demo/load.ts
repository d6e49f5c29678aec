import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import { database } from '../localSupabase';
import { removeAccounts } from '../removeAccounts';
import { type Demo, openBusinesses } from './businesses';
import { DEMO_DOMAIN, DEMO_LOGINS } from './logins';

/** Loads the demo unless it is there: the businesses, then each file of steps/ in order. */
export async function loadDemo() {
  const [loaded] = await database()`select 1 from auth.users where email = ${DEMO_LOGINS.owner}`;
  if (loaded) return;
  try {
    const demo = await openBusinesses();
    for (const file of readdirSync(`${__dirname}/steps`).sort()) {
      const step: { default: (demo: Demo) => Promise<void> } = createRequire(__filename)(`./steps/${file}`);
      await step.default(demo);
    }
    await database()`analyze`;
  } catch (error) {
    await removeAccounts(DEMO_DOMAIN);
    throw error;
  }
}
