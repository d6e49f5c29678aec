import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { local } from '../../dev/localSupabase';
import { runSupabase } from '../../ops/localStatus';

/** A local Supabase keeps its mail in a viewer, or in the log that its status names. */
async function latestMailTo(email) {
  const { mailUrl } = local();
  if (mailUrl) return (await fetch(`${mailUrl}/view/latest.txt?query=to:${email}`)).text();
  const log = readFileSync(/^Log.*: (.+)$/m.exec(runSupabase('status'))[1], 'utf8');
  return log.slice(log.lastIndexOf(email));
}

export async function mailedCode(email) {
  let code;
  await expect
    .poll(async () => (code = /(?<![\w-])\d{6}(?![\w-])/.exec(await latestMailTo(email))?.[0]))
    .toBeDefined();
  return code;
}
