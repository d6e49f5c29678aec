import { onlineOrderTransition } from '@contracts/onlineOrders';

import { button, sheet } from './browser';
import { orderOnline } from '../../dev/onlineOrders';

/** Types a number on the open count sheet's pad, into the field of `unit` when one is named. */
export async function tapOut(page, number, unit = '') {
  if (unit) await sheet(page).getByRole('radio', { name: unit }).click();
  for (const digit of String(number)) await button(sheet(page), digit, { exact: true }).click();
}

/** Accepts an online order for `qty` of a product, and returns its reference. */
export async function reserve(owner, { barcode, name }, qty) {
  const external_ref = 'OL-20417';
  const { id } = await orderOnline(owner.pharmacy.id, [{ barcode, name, qty }], { external_ref });
  await owner.send(onlineOrderTransition, { id, to: 'accepted' });
  return external_ref;
}
