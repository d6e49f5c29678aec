import { test as base, expect } from '@playwright/test';

import { myAccount } from '@contracts/account';

import { signIn } from '../../dev/accounts';
import { local } from '../../dev/localSupabase';

/** What the app has stored once `person` has signed in, with a session of the phone's own. */
async function storageOf({ email, password }) {
  const { client, send } = await signIn({ email, password });
  const { session } = (await client.auth.getSession()).data;
  const account = {
    ...(await send(myAccount, {})),
    login: { auth_id: session.user.id, email },
    clock_offset_ms: 0,
  };
  const localStorage = Object.entries({ tokens: session, session: account }).map(([name, value]) => ({
    name: `senkho/v1/${name}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: process.env.TEST_SITE, localStorage }] };
}

// Chromium and the Supabase auth client log every failed request, which tests cause on purpose.
const NETWORK_ERROR_LOG = /^(Failed to load resource|TypeError: Failed to fetch)/;

function watch(page, faults) {
  const ours = [process.env.TEST_SITE, local().url, 'null'];
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on(
    'request',
    (request) => ours.includes(new URL(request.url()).origin) || faults.push(`Request to ${request.url()}`),
  );
  page.on('console', (line) => {
    if (line.type() === 'error' && !NETWORK_ERROR_LOG.test(line.text())) faults.push(line.text());
  });
}

export const test = base.extend({
  /**
   * `open(person, path)` is that person's own phone; with null it is signed out. A console error or a
   * request to any other host fails the test.
   */
  open: async ({ browser }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (person, path = '/', { on = browser, ...options } = {}) => {
      const storageState = person ? await storageOf(person) : undefined;
      const context = await on.newContext({ baseURL: process.env.TEST_SITE, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      watch(page, faults);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };

// Covered screens stay in the page, so these look only at what the user can see.
export const text = (scope, words, options) => scope.getByText(words, options).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (scope, name, options) => scope.getByRole('button', { name, ...options });
export const tab = (scope, name) => scope.getByRole('tab', { name });
export const sheet = (page) => page.getByRole('dialog').last();

export async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

/** Saves `draft` as `person`'s draft called `name`. The app reads it at its next start. */
export async function storeDraft(page, person, name, draft) {
  const { profile } = await person.send(myAccount, {});
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`senkho/v1/drafts/${profile.id}/${name}`, JSON.stringify(draft)],
  );
}

/** The server carries out the next call of `name`, and its reply never arrives. */
export async function loseNextReply(page, name) {
  await page.route(`**/v1/{rpc/,}${name}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
