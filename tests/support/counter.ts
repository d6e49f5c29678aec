import { randomUUID } from 'node:crypto';

import { button, expect, field, sheet, storeDraft } from './browser';
import { sql } from './given';

const inEnglish = (message) => message;

/** The Sell tab's moves, in the language that `say` translates to. */
export function counterOn(page, say = inEnglish) {
  const receipt = page.getByRole('group', { name: say('Sale receipt') });
  const payButton = button(page, new RegExp(`^${say('Pay')} `));
  const add = async (name) => {
    await field(page, say('Name or barcode')).fill(name);
    await button(page, name).first().click();
  };
  const complete = () => button(sheet(page), say('Complete sale')).click();
  const pay = async () => {
    await payButton.click();
    await complete();
  };
  const sellOne = async (name) => {
    await add(name);
    await pay();
    await expect(receipt).toBeVisible();
  };
  return { receipt, payButton, add, complete, pay, sellOne };
}

/** Restarts the app with a saved cart that holds one of each of `products`. */
export async function storeCart(page, seller, products) {
  const lines = products.map(({ id }) => ({
    key: id,
    product_id: id,
    pack_id: null,
    qty: 1,
    discount: null,
  }));
  const cart = { id: randomUUID(), lines, openKey: null, discount: null, pay_type: 'cash' };
  await storeDraft(page, seller, 'sale', cart);
  await page.reload();
}

export const salesOf = (owner) =>
  sql`select * from sales where pharmacy_id = ${owner.pharmacy.id} order by at`;

/** Cuts the network but leaves the app's own files, which a phone has installed. */
export async function goOffline(page) {
  const context = page.context();
  const origin = process.env.TEST_SITE;
  await context.route(`${origin}/**`, async (route) => {
    try {
      await route.fulfill({ response: await route.fetch() });
    } catch {
      // The test ended and closed the context while this file was loading.
    }
  });
  // A fulfilled document has no IP address, so Chromium asks for this permission before it calls the local Supabase.
  await context.grantPermissions(['local-network-access'], { origin });
  await context.setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);
