import AxeBuilder from '@axe-core/playwright';
import { setupI18n } from '@lingui/core';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';

import { messages as en } from '@/locales/compiled/en';
import { messages as vi } from '@/locales/compiled/vi';

import { loadDemo } from '../../dev/demo/load';
import { demoLogin } from '../../dev/demo/logins';
import { database } from '../../dev/localSupabase';
import { test as base, expect } from '../support/browser';

const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const SETTLE_MS = 400;

export const test = base.extend({
  /** The demo's logins, for `open`. Pictures share the demo, so they leave its data as it is. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  demo: async ({}, provide) => {
    await database().begin(async (sql) => {
      await sql`select pg_advisory_xact_lock(hashtext('demo'))`;
      await loadDemo();
    });
    await provide({ owner: demoLogin('owner'), staff: demoLogin('staff'), supplier: demoLogin('supplier') });
  },
});

const language = () => test.info().project.use.locale;

/** An English message of the app, in the language being pictured. */
export const say = (message, values) =>
  setupI18n({ locale: language(), messages: { en, vi } })._(generateMessageId(message), values);

/** Saves the screen at both widths as screenshots/<language>-<width>/<name>.png, and checks it with axe. */
export async function capture(page, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: say('Loading'), exact: true })).toHaveCount(0);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${language()}-${size.width}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      name,
    )
    .toEqual([]);
}
