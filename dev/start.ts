import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { loadDemo } from './demo/load';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { runExpo } from './expo';
import { functionsAnswer, local, startSupabase } from './localSupabase';
import { runScript } from './script';

/** This machine's own address on the network, if Supabase listens there, so that a phone can reach it. */
async function addressForPhones() {
  const own = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  const { origin } = Object.assign(new URL(local().url), own && { hostname: own.address });
  return (await functionsAnswer(origin)) ? origin : local().url;
}

async function startLocalProject() {
  console.log('No Supabase settings found, so starting the local one with the demo.');
  await startSupabase();
  await loadDemo();
  console.log(`\nDemo logins, all with the password ${DEMO_PASSWORD}`);
  console.table(DEMO_LOGINS);
  return { ...local(), url: await addressForPhones() };
}

runScript(async () => {
  ['.env.local', '.env'].filter(existsSync).forEach((file) => process.loadEnvFile(file));
  const hasSettings = process.env.EXPO_PUBLIC_SUPABASE_URL || process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  await runExpo(['start', ...process.argv.slice(2)], hasSettings ? undefined : await startLocalProject());
});
