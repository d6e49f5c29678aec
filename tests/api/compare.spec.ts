import { expect, test } from '@playwright/test';

import { postGoodsIn, voidGoodsIn } from '@contracts/goods';
import { cheaperOffers, compareOffers, likelyItems, linkItem, unlinkItem } from '@contracts/restock';

import { givenOwner, givenProduct, givenStaff, givenTier, sql, uniqueWord } from '../support/given';
import { receiptOf } from '../support/goods';
import { directly, outcomeOf } from '../support/outcomes';
import { boxOf, givenStocked, givenWholesaler, uniqueRegNo } from '../support/restock';

/** One medicine: a box of 100 at 900 a tablet after her tier, one of 30 at 950, one sold out and one of no size. */
async function givenMarket() {
  const reg_no = uniqueRegNo();
  const [owner, bulk, other] = await Promise.all([
    givenOwner(),
    givenWholesaler([boxOf(100, { reg_no, price: 100_000 })]),
    givenWholesaler([
      boxOf(30, { reg_no, price: 28_500 }),
      boxOf(10, { reg_no, price: 5_000, in_stock: false }),
      { reg_no, price: 100, min_order_qty: 2 },
    ]),
  ]);
  await givenTier(bulk, owner, 10);
  const [small, soldOut, unsized] = other.items;
  return { owner, large: bulk.items[0], small, soldOut, unsized };
}

const figures = ({ offers }) => offers.map(({ unit_price, qty }) => [unit_price, qty]);
const linkOf = (product, item) => ({ product_id: product.id, catalog_item_id: item.id, units_per_pack: 10 });

test("an item's offers rank by price per unit, each with the packs that hold as much", async () => {
  const { owner, small } = await givenMarket();
  const compared = await owner.send(compareOffers, { item_id: small.id, qty: 4 });
  expect(compared).toMatchObject({ name: small.name, unit: 'viên', product: null, links: [] });
  expect(figures(compared)).toEqual([
    [500, 12],
    [900, 2],
    [950, 4],
    [null, 4],
  ]);

  await sql`update catalog_items set archived = true where id = ${small.id}`;
  expect((await owner.send(compareOffers, { item_id: small.id })).offers).toHaveLength(3);
});

test("a product's offers are in her own unit, for her need, beside what she last paid", async () => {
  const { owner, small, large } = await givenMarket();
  const items = [{ id: small.id, pack_size: 3 }];
  const product = await givenStocked(owner, { unit: 'vỉ', min_stock: 40, items });
  const receive = (line) =>
    owner.send(postGoodsIn, receiptOf([{ product_id: product.id, ...line }], { invoice_no: uniqueWord() }));
  await receive({ qty: 10, free_qty: 2, amount: 96_000 });
  const mistake = await receive({ qty: 1, amount: 1_000_000 });
  await owner.send(voidGoodsIn, { id: mistake.id, reason: 'Nhập nhầm' });

  const compared = await owner.send(compareOffers, { product_id: product.id });
  expect(compared).toMatchObject({
    unit: 'vỉ',
    product: { available: 12 },
    last_paid: { unit_price: 8_000, supplier_name: 'Dược Cửu Long' },
    links: [{ catalog_item_id: small.id, units_per_pack: 3 }],
  });
  expect(figures(compared)).toEqual([
    [5_000, 28],
    [9_000, 3],
    [9_500, 10],
    [null, 2],
  ]);
  expect(await owner.send(compareOffers, { item_id: large.id })).toEqual({ ...compared, name: large.name });
});

test('a placeholder, a declaration number or a shop code makes no two items the same', async () => {
  const shared = [{ reg_no: 'Không có' }, { reg_no: '170000123/PCBA-HN' }, { barcode: 'SP001' }];
  const [owner, seller] = await Promise.all([givenOwner(), givenWholesaler(shared), givenWholesaler(shared)]);
  for (const { id } of seller.items) {
    expect((await owner.send(compareOffers, { item_id: id })).offers).toHaveLength(1);
  }
});

test('an item is cheaper elsewhere only by an offer in stock and of known size', async () => {
  const { owner, large, small, unsized } = await givenMarket();
  expect(await owner.send(cheaperOffers, { item_ids: [large.id, small.id, unsized.id] })).toMatchObject([
    { item_id: small.id, saving_percent: 5.3 },
  ]);
});

test("likely items lead with her product's own number, and leave out other products' items", async () => {
  const [name, reg_no] = [uniqueWord(), uniqueRegNo()];
  const [owner, seller] = await Promise.all([
    givenOwner(),
    givenWholesaler([
      { name: `${name} 250mg` },
      { name: `${name} 500mg` },
      { name: 'Tên khác', reg_no },
      boxOf(10, { name: `${name} 500mg sủi` }),
    ]),
  ]);
  await givenStocked(owner, { items: [seller.items[3]] });
  const product = await givenProduct(owner, { name: `${name} 500`, reg_no });

  expect(await owner.send(likelyItems, { product_id: product.id })).toMatchObject([
    { name: 'Tên khác', same_code: true },
    { name: `${name} 500mg`, same_code: false },
    { name: `${name} 250mg` },
  ]);
  expect((await owner.send(compareOffers, { product_id: product.id })).offers).toEqual([]);
});

test('an item that matches by both registration number and name is listed once', async () => {
  const medicine = { name: uniqueWord(), reg_no: uniqueRegNo() };
  const [owner] = await Promise.all([givenOwner(), givenWholesaler([medicine])]);
  const product = await givenProduct(owner, medicine);

  expect(await owner.send(likelyItems, { product_id: product.id })).toMatchObject([
    { ...medicine, same_code: true },
  ]);
});

test('undoing a link takes back the details it filled in, and keeps her own', async () => {
  const listed = {
    reg_no: uniqueRegNo(),
    ingredient: 'Cefixim',
    strength: '200mg',
    maker: 'Lá Me',
    rx: true,
  };
  const [owner, seller] = await Promise.all([givenOwner(), givenWholesaler([listed])]);
  const product = await givenProduct(owner, { maker: 'Lá Me' });
  const link = linkOf(product, seller.items[0]);
  const details = async () =>
    (await sql`select ${sql(Object.keys(listed))} from products where id = ${product.id}`)[0];

  await owner.send(linkItem, link);
  await owner.send(linkItem, link);
  expect(await details()).toEqual(listed);

  await sql`update products set strength = '100mg' where id = ${product.id}`;
  await owner.send(unlinkItem, link);
  await owner.send(unlinkItem, link);
  expect(await details()).toEqual({
    reg_no: null,
    ingredient: '',
    strength: '100mg',
    maker: 'Lá Me',
    rx: false,
  });
  expect((await owner.send(compareOffers, { product_id: product.id })).links).toEqual([]);
});

test("links and comparisons keep to an owner's own products and to what is on offer", async () => {
  const [owner, neighbour, seller, hidden] = await Promise.all([
    givenOwner(),
    givenOwner(),
    givenWholesaler([boxOf(10)]),
    givenWholesaler([boxOf(10)], { approved: false }),
  ]);
  const staff = await givenStaff(owner);
  const product = await givenStocked(owner, { items: seller.items });
  const link = linkOf(product, seller.items[0]);

  for (const contract of [linkItem, unlinkItem, likelyItems, compareOffers, cheaperOffers]) {
    const input = { ...link, item_ids: [link.catalog_item_id] };
    expect(await outcomeOf(staff.send(contract, input))).toBe('forbidden');
  }
  for (const contract of [linkItem, likelyItems, compareOffers]) {
    expect(await outcomeOf(neighbour.send(contract, link))).toBe('not_found');
  }
  await neighbour.send(unlinkItem, link);
  const second = await givenProduct(owner);
  expect(await outcomeOf(owner.send(linkItem, linkOf(second, seller.items[0])))).toBe('item_linked');
  expect(await outcomeOf(owner.send(linkItem, linkOf(second, hidden.items[0])))).toBe('not_found');
  expect(await outcomeOf(owner.send(compareOffers, { item_id: hidden.items[0].id }))).toBe('not_found');
  expect(await outcomeOf(directly(owner, 'link_item', { ...link, units_per_pack: 0 }))).toBe('out_of_bounds');
});
