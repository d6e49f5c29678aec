import { expect, test } from '@playwright/test';

import { voidGoodsIn } from '@contracts/goods';
import { prescriptionReview, previewProductImport } from '@contracts/productImport';
import { updateProduct } from '@contracts/products';
import { stockChanges } from '@contracts/stockCopy';

import { givenOwner, givenProduct, givenStaff, givenSupplier, inDays, sql } from '../support/given';
import { takeOut } from '../support/goods';
import { bringIn, productsOf } from '../support/moveIn';
import { directly, outcomeOf, times } from '../support/outcomes';

const LOT = { lot_no: '010126', expiry: inDays(400), qty: 50, amount: 20_000 };
const BOX = { name: 'hộp', size: 100, price: 65_000 };
const GTIN = '012345678905';

const receiptsOf = (owner) => sql`
  select id, opening, total, (select count(*) from goods_in_lines where goods_in_id = id) as lines
  from goods_in where pharmacy_id = ${owner.pharmacy.id} order by number`;

test('a product comes with its packs, and its stock as an opening Goods In, lotless or expired too', async () => {
  const owner = await givenOwner();
  const lots = [LOT, { lot_no: 'CŨ', expiry: inDays(-9), qty: 4, amount: 1_000 }, { qty: 7, amount: 0 }];
  const outcome = await bringIn(owner, [{ sell_price: 700, packs: [BOX], lots, estimated_daily_use: 2.5 }]);

  expect(outcome).toEqual({ new: [2], changed: [], unchanged: [], lots: 3, value: 21_000, clashes: [] });
  const [product] = await productsOf(owner);
  expect(product).toMatchObject({
    sell_price: 700,
    packs: [BOX],
    lots: [
      { lot_no: 'CŨ', qty_on_hand: 4, cost: 250 },
      { lot_no: '010126', expiry: LOT.expiry, qty_on_hand: 50, cost: 400 },
      { lot_no: null, expiry: null, qty_on_hand: 7 },
    ],
  });
  expect(await receiptsOf(owner)).toMatchObject([{ opening: true, total: 21_000, lines: 3 }]);
  const [{ use }] =
    await sql`select estimated_daily_use::float as use from products where id = ${product.id}`;
  expect(use).toBe(2.5);
});

test('opening stock is split over as many documents as it takes', async () => {
  const owner = await givenOwner();
  const lots = times(3, (index) => ({ ...LOT, lot_no: `L${index}` }));
  await bringIn(
    owner,
    times(334, (index) => ({ code: `SP${index}`, lots })),
  );

  expect((await receiptsOf(owner)).map(({ lines }) => lines)).toEqual([500, 500, 2]);
  expect(await productsOf(owner)).toHaveLength(334);
});

test('a batch sent twice at once, and again in another order, is imported once', async () => {
  const owner = await givenOwner();
  const products = [
    { maker: 'DHG' },
    { maker: 'Mekophar', barcode: GTIN },
    { name: 'Oresol', code: 'SP1' },
  ].map((fields) => ({ ...fields, packs: [BOX], lots: [LOT] }));
  await Promise.all([bringIn(owner, products), bringIn(owner, products)]);
  const { cursor } = await owner.send(stockChanges, { after: null });

  expect(await bringIn(owner, products.toReversed())).toMatchObject({
    unchanged: [2, 3, 4],
    lots: 0,
    clashes: [],
  });
  expect((await owner.send(stockChanges, { after: cursor })).products).toEqual([]);
  expect(await productsOf(owner)).toMatchObject(
    times(3, () => ({ packs: [BOX], lots: [{ qty_on_hand: 50 }] })),
  );
});

test('importing again fills blanks, and undoes neither an edit nor what has left the shelf', async () => {
  const owner = await givenOwner();
  const strip = { name: 'vỉ', size: 10, price: 7_000 };
  const first = { sell_price: 700, strength: '500mg', packs: [strip, BOX], lots: [LOT] };
  await bringIn(owner, [first]);
  const [{ id, lots, packs }] = await productsOf(owner);
  const edits = { name: 'Hapacol', strength: '0,5 g', sell_price: 900 };
  await owner.send(updateProduct, { id, ...edits, packs: [packs[1]] });
  await takeOut(owner, lots[0], 50);

  const blanks = { maker: 'DHG', reg_no: 'VD-20564-14', min_stock: 30 };
  const again = { ...first, ...blanks, name: 'PARACETAMOL 500 MG', unit: 'VIÊN' };
  const outcome = await bringIn(owner, [{ ...again, packs: [strip, { ...BOX, price: 1, barcode: GTIN }] }]);

  expect(outcome).toMatchObject({ changed: [2], clashes: [{ row: 2, kind: 'stock_kept', name: 'Hapacol' }] });
  expect(await productsOf(owner)).toMatchObject([
    { ...edits, ...blanks, packs: [{ ...BOX, barcode: GTIN }], lots: [{ qty_on_hand: 0 }] },
  ]);
});

test('namesakes stay apart across batches by code, maker, unit or an accent', async () => {
  const owner = await givenOwner();
  const products = [
    { code: 'SP1' },
    { code: 'SP2' },
    { name: 'Berberin', maker: 'DHG' },
    { name: 'Berberin', maker: 'OPC' },
    { name: 'Berberin', maker: 'OPC', unit: 'lọ' },
    { name: 'Kẹo dừa' },
    { name: 'Kẹo dứa' },
  ];
  for (const product of products) expect((await bringIn(owner, [product])).new).toEqual([2]);
  expect(await bringIn(owner, products)).toMatchObject({ new: [], changed: [], clashes: [] });
});

test('a product entered by hand is found by barcode or name, and takes stock if it never had any', async () => {
  const owner = await givenOwner();
  await givenProduct(owner, { name: 'Efferalgan', barcode: GTIN });
  await givenProduct(owner, { lots: [{ qty: 5 }] });
  const outcome = await bringIn(owner, [
    { name: 'Efe sủi', barcode: `0${GTIN}`, lots: [LOT] },
    { lots: [LOT] },
  ]);

  expect(outcome).toMatchObject({
    changed: [2],
    unchanged: [3],
    lots: 1,
    clashes: [{ row: 3, kind: 'stock_kept' }],
  });
  expect(await productsOf(owner)).toMatchObject([
    { name: 'Efferalgan', lots: [{ qty_on_hand: 50 }] },
    { lots: [{ qty_on_hand: 5 }] },
  ]);
});

test('what clashes with the products already there is left out and reported', async () => {
  const owner = await givenOwner();
  await givenProduct(owner, { name: 'Efferalgan', barcode: GTIN, sell_price: null });
  await givenProduct(owner, { name: 'Smecta', barcode: 'S-1' });
  await bringIn(owner, [
    { maker: 'DHG' },
    { maker: 'OPC' },
    { name: 'Oresol', code: '1' },
    { name: 'Kẽm', code: '2' },
  ]);
  const before = await productsOf(owner);

  const { clashes } = await bringIn(owner, [
    { lots: [LOT] },
    { name: 'Bông y tế', code: '1', reg_no: 'VD-1', lots: [LOT] },
    { name: 'Efferalgan', unit: 'hộp', barcode: GTIN, sell_price: 50_000, packs: [BOX], lots: [LOT] },
    { name: 'Kẽm', code: '2', barcode: 'S-1' },
  ]);
  expect(clashes).toEqual([
    { row: 2, kind: 'ambiguous', name: 'Paracetamol 500mg' },
    { row: 3, kind: 'code_taken', name: 'Oresol' },
    { row: 4, kind: 'other_unit', name: 'Efferalgan' },
    { row: 5, kind: 'barcode_taken', name: 'Smecta' },
  ]);
  expect(await productsOf(owner)).toEqual(before);
});

test('a product that was imported in a smaller unit is not doubled by the same sheet in its own', async () => {
  const owner = await givenOwner();
  await bringIn(owner, [{ packs: [BOX], lots: [{ ...LOT, qty: 150 }] }]);
  const outcome = await bringIn(owner, [{ unit: 'hộp', lots: [{ ...LOT, qty: 1 }] }]);

  expect(outcome).toMatchObject({ unchanged: [2], lots: 0, clashes: [{ kind: 'other_unit' }] });
});

test('the preview writes nothing, and says what the import then does', async () => {
  const owner = await givenOwner();
  await bringIn(owner, [{}, { name: 'Kẽm' }]);
  const before = await productsOf(owner);
  const sheet = [{}, { name: 'Kẽm', packs: [BOX] }, { name: 'Oresol', lots: [LOT] }];
  const preview = await bringIn(owner, sheet, previewProductImport);

  expect(preview).toMatchObject({ unchanged: [2], changed: [3], new: [4], lots: 1, value: 20_000 });
  expect(await productsOf(owner)).toEqual(before);
  expect(await bringIn(owner, sheet)).toEqual(preview);
  expect(await outcomeOf(bringIn(await givenStaff(owner), sheet, previewProductImport))).toBe('forbidden');
});

test('once a mistaken opening is voided, the corrected sheet brings its stock', async () => {
  const owner = await givenOwner();
  await bringIn(owner, [{ lots: [{ ...LOT, qty: 5_000 }] }]);
  const [{ id }] = await receiptsOf(owner);
  await owner.send(voidGoodsIn, { id, reason: 'Nhầm tệp' });
  await bringIn(owner, [{ lots: [LOT] }]);

  expect(await productsOf(owner)).toMatchObject([{ lots: [{ qty_on_hand: 50, cost: 400 }] }]);
});

test("importing the pharmacy's own export leaves the prescription review pending", async () => {
  const owner = await givenOwner();
  await bringIn(owner, [{}]);
  const [{ id }] = await productsOf(owner);
  await bringIn(owner, [{ code: id, rx: false }]);

  expect(await owner.send(prescriptionReview, {})).toEqual({ product_ids: [id] });
});

test('only owners import, into their own pharmacy, and a bad batch leaves nothing behind', async () => {
  const [owner, neighbour, seller] = await Promise.all([givenOwner(), givenOwner(), givenSupplier()]);
  for (const person of [await givenStaff(owner), seller])
    expect(await outcomeOf(bringIn(person, [{}]))).toBe('forbidden');

  const good = { row: 2, name: 'Oresol', unit: 'gói' };
  const withGood = (...others) =>
    outcomeOf(
      directly(owner, 'import_products', {
        products: [good, ...others.map((fields) => ({ ...good, name: 'Kẽm', ...fields }))],
      }),
    );
  expect(await withGood({ sell_price: -1 })).toBe('out_of_bounds');
  expect(await withGood({ lots: [{ ...LOT, qty: -3 }] })).toBe('out_of_bounds');
  expect(await withGood({ lots: times(10_001, () => LOT) })).toBe('out_of_bounds');
  expect(await withGood(...times(500, (code) => ({ code })))).toBe('out_of_bounds');
  expect(await withGood({ name: null })).toBe('invalid_input');
  expect(await withGood(good)).toBe('invalid_input');
  expect(await productsOf(owner)).toEqual([]);

  const theirs = await givenProduct(neighbour);
  expect(await bringIn(owner, [{ code: theirs.id, maker: 'DHG', lots: [LOT] }])).toMatchObject({ new: [2] });
  expect(await productsOf(neighbour)).toMatchObject([{ maker: '', lots: [] }]);
});
