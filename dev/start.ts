import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { STAND_IN_LOGIN } from './authority/server';
import { FUNCTION_SETTINGS, settingsNameStandIn } from './authority/settings';
import { serveStandIn } from './authority/standIn';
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

async function startDemo() {
  serveStandIn();
  await loadDemo();
  console.log(`\nDemo logins, all with the password ${DEMO_PASSWORD}`);
  console.table(DEMO_LOGINS);
  const { username, password } = STAND_IN_LOGIN;
  console.log(`The stand-in drug authority needs no account. To try one: ${username} / ${password}\n`);
}

async function startLocalProject() {
  console.log('No Supabase settings found, so starting the local one.');
  await startSupabase();
  if (settingsNameStandIn()) await startDemo();
  else console.log(`${FUNCTION_SETTINGS} is your own, so the demo and its stand-in authority stay off.`);
  return { ...local(), url: await addressForPhones() };
}

runScript(async () => {
  ['.env.local', '.env'].filter(existsSync).forEach((file) => process.loadEnvFile(file));
  const hasSettings = process.env.EXPO_PUBLIC_SUPABASE_URL || process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY;
  await runExpo(['start', ...process.argv.slice(2)], hasSettings ? undefined : await startLocalProject());
});
