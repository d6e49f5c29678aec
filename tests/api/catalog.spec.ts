import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  addCatalogItem,
  catalogItemDetail,
  countOwnCatalog,
  listOwnCatalog,
  removeCatalogItem,
  updateCatalogItem,
} from '@contracts/catalog';
import { LIMITS } from '@contracts/limits';
import { searchOffers } from '@contracts/marketplace';

import { givenOrder, givenOwner, givenProduct, givenSupplier, sql } from '../support/given';
import { directly, outcomeOf, times } from '../support/outcomes';

const BOX = { unit: 'hộp', pack_size: 100, base_unit: 'viên' };

const found = async (seller, search) =>
  (await seller.send(listOwnCatalog, search)).rows.map(({ name }) => name);

test('an item keeps every field, is added once, and changes only in what is given', async () => {
  const seller = await givenSupplier();
  const item = {
    ...BOX,
    id: randomUUID(),
    name: 'Amoxicillin 500mg',
    code: 'A-01',
    ingredient: 'Amoxicillin',
    strength: '500mg',
    reg_no: 'VD-12345-19',
    rx: true,
    maker: 'Dược Núi Xanh',
    packing: 'Hộp 10 vỉ x 10 viên',
    barcode: '8935000000014',
    price: 120_000,
    in_stock: false,
    min_order_qty: 5,
  };
  await Promise.all(times(5, () => seller.send(addCatalogItem, item)));
  expect((await seller.send(listOwnCatalog, {})).rows).toEqual([{ ...item, archived: false }]);

  const changes = [{ price: 125_000 }, { in_stock: true }, { barcode: null }];
  await Promise.all(changes.map((change) => seller.send(updateCatalogItem, { id: item.id, ...change })));
  expect(await seller.send(catalogItemDetail, item)).toMatchObject(Object.assign(item, ...changes));
});

test('the table takes a plain insert and update, with defaults for the rest', async () => {
  const { client, supplier } = await givenSupplier();
  const items = client.from('catalog_items');
  const { data: item } = await items.insert({ name: 'Oresol', price: 56_000 }).select().single();
  expect(item).toMatchObject({ supplier_id: supplier.id, in_stock: true, min_order_qty: 1, pack_size: null });

  const change = { name: 'Oresol cam', barcode: '123', price: 57_000, in_stock: false, min_order_qty: 3 };
  const { data } = await client.from('catalog_items').update(change).eq('id', item.id).select().single();
  expect(data).toMatchObject(change);
});

test('each limit is taken, and refused just past it, by command and by table', async () => {
  const seller = await givenSupplier({ items: [{}] });
  const [{ id }] = seller.items;
  const limits = [
    ['price', LIMITS.unitPrice, LIMITS.unitPrice + 1],
    ['price', 0, -1],
    ['min_order_qty', LIMITS.quantity, LIMITS.quantity + 1],
    ['min_order_qty', 1, 0],
    ['pack_size', LIMITS.quantity, LIMITS.quantity + 1],
    ['pack_size', 1, 0],
    ['name', 'ế'.repeat(LIMITS.nameLength), 'ế'.repeat(LIMITS.nameLength + 1)],
    ['maker', 'ế'.repeat(LIMITS.textLength), 'ế'.repeat(LIMITS.textLength + 1)],
  ];
  const update = (change) => outcomeOf(directly(seller, 'update_catalog_item', { id, ...change }));
  for (const [field, most, past] of limits) {
    expect(await update({ [field]: most }), field).toBe('ok');
    expect(await update({ [field]: past }), field).toBe('out_of_bounds');
    const { error } = await seller.client
      .from('catalog_items')
      .update({ [field]: past })
      .eq('id', id);
    expect(error?.message, field).toBe('out_of_bounds');
  }
  for (const change of [{ name: '  ' }, { price: null }, { price: 10.5 }, { in_stock: 'maybe' }]) {
    expect(await update(change), JSON.stringify(change)).toBe('invalid_input');
  }
});

test('a code belongs to one listed item, and an archived item gives it up', async () => {
  const seller = await givenSupplier({ items: [{ name: 'Hộp 100', code: 'A1' }] });
  const [{ id }] = seller.items;
  const successor = { id: randomUUID(), name: 'Hộp 200', code: 'A1', price: 1 };
  const takenBy = (name) => ({ code: 'code_taken', details: { name } });

  await expect(seller.send(addCatalogItem, successor)).rejects.toMatchObject(takenBy('Hộp 100'));
  expect(await found(seller, {})).toEqual(['Hộp 100']);
  await seller.send(updateCatalogItem, { id, archived: true });
  await seller.send(addCatalogItem, successor);
  await seller.send(updateCatalogItem, { id, price: 2 });
  await expect(seller.send(updateCatalogItem, { id, archived: false })).rejects.toMatchObject(
    takenBy('Hộp 200'),
  );
});

test('an ordered item is archived and can be restored; another is deleted', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [{}, {}] })]);
  const [ordered, unused] = seller.items;
  await givenOrder(owner, seller);
  const onOffer = async () => (await owner.send(searchOffers, { supplier_id: seller.supplier.id })).rows;

  expect((await seller.client.from('catalog_items').delete().eq('id', ordered.id)).status).toBe(403);
  expect(await seller.send(removeCatalogItem, ordered)).toMatchObject({ archived: true });
  expect(await seller.send(removeCatalogItem, unused)).toMatchObject({ archived: false });
  expect(await outcomeOf(seller.send(catalogItemDetail, unused))).toBe('not_found');
  expect(await onOffer()).toEqual([]);
  expect(await outcomeOf(givenOrder(owner, seller))).toBe('offer_changed');

  await seller.send(updateCatalogItem, { id: ordered.id, archived: false });
  expect(await onOffer()).toMatchObject([{ id: ordered.id }]);
});

test('a pack is fixed once ordered or linked, though what is unknown can be filled in', async () => {
  const [owner, seller] = await Promise.all([givenOwner(), givenSupplier({ items: [BOX, {}, BOX, BOX] })]);
  const [ordered, unclear, linked, unused] = seller.items;
  await givenOrder(owner, seller, { quantities: [1, 1] });
  const product = await givenProduct(owner);
  await sql`insert into product_links values (${owner.pharmacy.id}, ${linked.id}, ${product.id}, 100)`;
  const update = ({ id }, change) => outcomeOf(seller.send(updateCatalogItem, { id, ...change }));

  for (const change of [{ pack_size: 50 }, { pack_size: null }, { unit: 'thùng' }, { base_unit: 'vỉ' }]) {
    expect(await update(ordered, change)).toBe('pack_fixed');
    expect(await update(linked, change)).toBe('pack_fixed');
    expect(await update(unused, change)).toBe('ok');
    const { error } = await seller.client.from('catalog_items').update(change).eq('id', ordered.id);
    expect(error?.message).toBe('pack_fixed');
  }
  expect(await update(ordered, { ...BOX, unit: 'HỘP', price: 1 })).toBe('ok');
  expect(await update(unclear, BOX)).toBe('ok');
  expect(await update(unclear, { pack_size: 50 })).toBe('pack_fixed');
});

test('search ignores accents and word order, puts names first, and keeps to its filter', async () => {
  const seller = await givenSupplier({
    items: [
      { ...BOX, name: 'Dầu gió đỏ', code: 'DG-7', barcode: '036000291452' },
      { ...BOX, name: 'Paracetamol 500mg', maker: 'Núi Xanh', in_stock: false },
      { name: 'Hạ sốt', ingredient: 'Paracetamol', reg_no: 'VD-777-19' },
      { name: 'Paracetamol cũ', archived: true },
    ],
  });
  for (const query of ['do dau gio', 'dg-7', '0036000291452']) {
    expect(await found(seller, { query }), query).toEqual(['Dầu gió đỏ']);
  }
  expect(await found(seller, { query: 'VD-777' })).toEqual(['Hạ sốt']);
  const query = 'paracetamol';
  expect(await found(seller, { query })).toEqual(['Paracetamol 500mg', 'Hạ sốt']);
  expect(await found(seller, { query, filter: 'in_stock' })).toEqual(['Hạ sốt']);
  expect(await found(seller, { query, filter: 'out_of_stock' })).toEqual(['Paracetamol 500mg']);
  expect(await found(seller, { query, filter: 'archived' })).toEqual(['Paracetamol cũ']);
  expect(await found(seller, { filter: 'unknown_pack' })).toEqual(['Hạ sốt']);
  const counts = { listed: 3, in_stock: 2, out_of_stock: 1, unknown_pack: 1, archived: 1 };
  expect(await seller.send(countOwnCatalog, {})).toEqual(counts);
});

test('pages hold each of many items of one name once', async () => {
  const seller = await givenSupplier({
    items: times(55, (index) => ({
      name: index % 2 ? 'Paracetamol 500mg' : 'Hạ sốt',
      ingredient: 'Paracetamol',
    })),
  });
  const seen = [];
  let after;
  do {
    const page = await seller.send(listOwnCatalog, { query: 'paracetamol', after });
    seen.push(...page.rows.map(({ id }) => id));
    after = page.next;
  } while (after);
  expect(seen.sort()).toEqual(seller.items.map(({ id }) => id).sort());
});
