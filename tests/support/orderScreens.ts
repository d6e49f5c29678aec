import { button, expect, fillIn, sheet } from './browser';

export const group = (scope, name) => scope.getByRole('group', { name, exact: true });

/** Like `group`, but `name` may be a substring. */
export const getCard = (scope, name) => scope.getByRole('group', { name });

/** Presses an order's button, fills in the sheet that it opens, and confirms there. */
export async function sendMove(page, label, values = {}) {
  await button(page, label, { exact: true }).click();
  await fillIn(sheet(page), values);
  await button(sheet(page), label).click();
}

export async function makeMove(page, label, values) {
  await sendMove(page, label, values);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
