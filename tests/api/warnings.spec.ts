import { expect, test } from '@playwright/test';

import { stockWarnings } from '@/features/stock/warnings/stockWarnings';
import { expiryWindow, today } from '@/lib/clock';
import { homeSummary } from '@contracts/home';
import { prescriptionReview, reviewPrescriptions } from '@contracts/productImport';
import { deleteProduct, ownerWarnings, updateProduct } from '@contracts/products';

import { givenOwner, givenStaff, inDays } from '../support/given';
import { bringIn, productsOf } from '../support/moveIn';
import { outcomeOf } from '../support/outcomes';

async function awaitingReview(owner) {
  const { product_ids } = await owner.send(prescriptionReview, {});
  return (await productsOf(owner)).filter(({ id }) => product_ids.includes(id)).map(({ name }) => name);
}

test('imported medicines wait on the tick list, as one warning, until each has an answer', async () => {
  const owner = await givenOwner();
  const sheet = [
    ...['Amoxicillin', 'Berberin', 'Cefixim', 'Diclofenac'].map((name) => ({ name })),
    { name: 'Khẩu trang', is_medicine: false },
    { name: 'Oresol', rx: false },
    { name: 'Siro cũ', archived: true },
  ].map((product) => ({ ...product, sell_price: 1_000 }));
  await bringIn(owner, sheet);
  const [amoxicillin, berberin, cefixim] = await productsOf(owner);
  expect(await awaitingReview(owner)).toEqual(['Amoxicillin', 'Berberin', 'Cefixim', 'Diclofenac']);

  await owner.send(reviewPrescriptions, { rx: [amoxicillin.id], not_rx: [] });
  await owner.send(updateProduct, { id: cefixim.id, rx: true });
  await bringIn(owner, [{ name: 'Diclofenac', rx: true }]);
  expect(await awaitingReview(owner)).toEqual(['Berberin']);
  expect((await owner.send(homeSummary, {})).warnings).toBe(1);

  await owner.send(reviewPrescriptions, { rx: [], not_rx: [berberin.id, amoxicillin.id] });
  await bringIn(owner, sheet);
  await bringIn(owner, [{ name: 'Berberin', rx: true }]);
  expect((await owner.send(homeSummary, {})).warnings).toBe(0);
  const onPrescription = (await productsOf(owner)).filter(({ rx }) => rx);
  expect(onPrescription.map(({ name }) => name)).toEqual(['Amoxicillin', 'Cefixim', 'Diclofenac']);
});

test("the tick list is the owner's own, and a product deleted meanwhile doesn't stop it", async () => {
  const [owner, neighbour] = await Promise.all([givenOwner(), givenOwner()]);
  const staff = await givenStaff(owner);
  await bringIn(owner, [{ name: 'Amoxicillin' }, { name: 'Berberin' }]);
  const [kept, deleted] = await productsOf(owner);
  const answer = { rx: [kept.id], not_rx: [deleted.id] };

  expect(await outcomeOf(staff.send(prescriptionReview, {}))).toBe('forbidden');
  expect(await outcomeOf(staff.send(reviewPrescriptions, answer))).toBe('forbidden');
  expect(await outcomeOf(neighbour.send(reviewPrescriptions, answer))).toBe('not_found');
  await owner.send(deleteProduct, deleted);
  expect(await owner.send(reviewPrescriptions, answer)).toEqual({ product_ids: [] });
});

test("Home's badge counts what the Warnings screen lists, on both sides of every boundary", async () => {
  const owner = await givenOwner();
  const staff = await givenStaff(owner);
  const stocks = [
    [],
    ...[null, ...[-1, 0, 90, 91].map(inDays)].map((expiry) => [{ expiry, qty: 10, amount: 0 }]),
  ];
  const products = stocks
    .flatMap((lots) => [0, 10, 11].map((min_stock) => ({ lots, min_stock })))
    .flatMap((product) => [null, 0].map((sell_price) => ({ ...product, sell_price })))
    .flatMap((product) => [false, true].map((archived) => ({ ...product, archived })));
  await bringIn(
    owner,
    products.map((product, index) => ({ ...product, code: `SP${index}` })),
  );

  const listed = stockWarnings(await productsOf(owner), expiryWindow(today(), 90));
  expect(new Set(listed.map(({ kind }) => kind)).size).toBe(4);
  expect(await owner.send(ownerWarnings, {})).toEqual({ flagged: 0, rx_review: true });
  expect((await owner.send(homeSummary, {})).warnings).toBe(listed.length + 1);
  expect(await staff.send(ownerWarnings, {})).toEqual({ flagged: 0, rx_review: false });
  expect((await staff.send(homeSummary, {})).warnings).toBe(listed.length);
});
