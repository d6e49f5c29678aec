import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { attachBarcode, createProduct, deleteProduct, MOST_PACKS, updateProduct } from '@contracts/products';
import { stockChanges } from '@contracts/stockCopy';

import { givenOwner, givenProduct, givenStaff, givenSupplier, sql } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';

const STRIP = { name: 'vỉ', size: 10, price: 9_000 };
const BOX = { name: 'hộp', size: 100, price: 85_000, barcode: '012345678905' };

const create = (owner, fields) =>
  owner.send(createProduct, { id: randomUUID(), name: 'Berberin', ...fields });
const table = (person) => person.client.from('products');

test('a product is created once, however often it is sent', async () => {
  const owner = await givenOwner();
  const fields = { id: randomUUID(), sell_price: 1_000, rx: true, packs: [BOX, STRIP] };
  const [first, second] = await Promise.all([create(owner, fields), create(owner, fields)]);

  expect(first).toMatchObject({ unit: 'viên', sell_price: 1_000, rx: true, packs: [STRIP, BOX] });
  expect(second).toEqual(first);
  expect(await outcomeOf(create(owner, { ...fields, name: 'Oresol' }))).toBe('id_reused');
  expect((await owner.send(stockChanges, { after: null })).products).toEqual([first]);
});

test('a barcode belongs to one product or pack of a pharmacy, by any route', async () => {
  const [owner, neighbour] = await Promise.all([givenOwner(), givenOwner()]);
  await create(owner, { name: 'Oresol', barcode: '00123', packs: [BOX] });
  const { id, packs } = await create(owner, { barcode: '123', packs: [STRIP] });

  for (const barcode of ['00123', '012345678905', '0012345678905', '00012345678905']) {
    await expect(create(owner, { barcode })).rejects.toMatchObject({ details: { barcode, name: 'Oresol' } });
    expect([
      await outcomeOf(owner.send(updateProduct, { id, packs: [{ ...STRIP, barcode }] })),
      await outcomeOf(owner.send(attachBarcode, { product_id: id, pack_id: packs[0].id, barcode })),
      (await table(owner).insert({ name: 'Kẽm', barcode })).error.message,
      (await table(owner).update({ barcode }).eq('id', id)).error.message,
    ]).toEqual(times(4, () => 'barcode_taken'));
  }
  expect(await outcomeOf(create(neighbour, { packs: [BOX] }))).toBe('ok');

  const intruding = await table(neighbour).insert({
    pharmacy_id: owner.pharmacy.id,
    name: 'Kẽm',
    barcode: '00123',
  });
  expect(intruding.error.code).toBe('42501');
});

test('of a product and a pack given one barcode at the same moment, one gets it', async () => {
  const owner = await givenOwner();
  const outcomes = await Promise.all(
    times(8, (index) => outcomeOf(create(owner, index % 2 ? { packs: [BOX] } : { barcode: BOX.barcode }))),
  );
  expect(outcomes.toSorted()).toEqual([...times(7, () => 'barcode_taken'), 'ok']);
});

test('an edit changes only what it names, and barcodes can change places', async () => {
  const owner = await givenOwner();
  const before = await create(owner, { barcode: 'A1', maker: 'Dược Núi Xanh', packs: [BOX] });
  expect(await owner.send(updateProduct, { id: before.id, min_stock: 5 })).toEqual({
    ...before,
    min_stock: 5,
  });

  const swapped = { id: before.id, barcode: BOX.barcode, packs: [{ ...before.packs[0], barcode: 'A1' }] };
  expect(await owner.send(updateProduct, swapped)).toMatchObject(swapped);
});

test('a pack keeps its size for good: another size is another pack', async () => {
  const owner = await givenOwner();
  const { id, packs } = await create(owner, { packs: [STRIP, BOX] });
  const edited = await owner.send(updateProduct, { id, packs: [{ ...packs[1], size: 50 }] });

  expect(edited.packs).toMatchObject([{ ...BOX, size: 50 }]);
  expect([
    ...(await sql`select id, size from product_packs where product_id = ${id} and archived order by size`),
  ]).toEqual(packs.map((pack) => ({ id: pack.id, size: pack.size })));
  await expect(sql`update product_packs set size = 20 where product_id = ${id}`).rejects.toThrow('forbidden');
});

test('the base unit is fixed once stock has moved, and until then changing it drops its links', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}] })]);
  const { id } = await givenProduct(owner, { lots: [{ qty: 5 }] });
  expect(await outcomeOf(owner.send(updateProduct, { id, unit: 'hộp' }))).toBe('unit_fixed');
  expect((await table(owner).update({ unit: 'hộp' }).eq('id', id)).error.message).toBe('unit_fixed');

  const unmoved = await givenProduct(owner);
  await sql`insert into product_links values (${owner.pharmacy.id}, ${seller.items[0].id}, ${unmoved.id}, 100)`;
  expect((await owner.send(updateProduct, { id: unmoved.id, unit: 'hộp' })).unit).toBe('hộp');
  expect(await sql`select 1 from product_links where product_id = ${unmoved.id}`).toHaveLength(0);
});

test('only a product without movements can be deleted, and phones hear of just what changed', async () => {
  const owner = await givenOwner();
  const unused = await givenProduct(owner, { packs: [BOX] });
  const used = await givenProduct(owner, { lots: [{ qty: 5 }] });
  await givenProduct(owner);
  const { cursor } = await owner.send(stockChanges, { after: null });

  expect(await outcomeOf(owner.send(deleteProduct, { id: used.id }))).toBe('product_in_use');
  await owner.send(updateProduct, { id: used.id, archived: true });
  await owner.send(deleteProduct, { id: unused.id });
  expect(await outcomeOf(owner.send(deleteProduct, { id: unused.id }))).toBe('ok');

  expect(await owner.send(stockChanges, { after: cursor })).toMatchObject({
    products: [{ id: used.id, archived: true }],
    removed: [unused.id],
    more: false,
  });
});

test('staff, suppliers and other pharmacies cannot change a product or a price, by any route', async () => {
  const [owner, stranger, seller] = await Promise.all([givenOwner(), givenOwner(), givenSupplier()]);
  const product = await create(owner, { sell_price: 1_000, packs: [STRIP] });
  const { id } = product;
  const staff = await givenStaff(owner);

  for (const [person, refusal] of [
    [staff, 'forbidden'],
    [seller, 'forbidden'],
    [stranger, 'not_found'],
  ]) {
    expect([
      await outcomeOf(person.send(updateProduct, { id, sell_price: 1 })),
      await outcomeOf(person.send(attachBarcode, { product_id: id, barcode: 'A1' })),
      await outcomeOf(person.send(deleteProduct, { id })),
    ]).toEqual(times(3, () => refusal));
    await table(person).update({ sell_price: 1 }).eq('id', id);
    await table(person).upsert({ id, name: 'Berberin', sell_price: 1 });
    await table(person).delete().eq('id', id);
    await person.client.from('product_packs').update({ price: 1 }).eq('product_id', id);
  }
  expect(await outcomeOf(create(staff, {}))).toBe('forbidden');
  await table(staff).insert({ name: 'Kẽm', sell_price: 1 });
  await create(stranger, { packs: [{ ...product.packs[0], price: 1 }] });

  expect((await owner.send(stockChanges, { after: null })).products).toEqual([product]);
});

test('each limit is refused just past it', async () => {
  const owner = await givenOwner();
  const limits = [
    (over) => ({ name: 'a'.repeat(200 + over) }),
    (over) => ({ ingredient: 'a'.repeat(1_000 + over) }),
    (over) => ({ sell_price: 1_000_000_000 + over }),
    (over) => ({ min_stock: 1_000_000 + over }),
    (over) => ({ packs: [{ ...STRIP, size: 1 - over }] }),
    (over) => ({ packs: times(MOST_PACKS + over, () => STRIP) }),
  ];
  const attempt = (fields) =>
    outcomeOf(directly(owner, 'create_product', { id: randomUUID(), name: 'A', ...fields }));
  for (const limit of limits) {
    expect([await attempt(limit(0)), await attempt(limit(1))]).toEqual(['ok', 'out_of_bounds']);
  }
});
