import { randomUUID } from 'node:crypto';

import { addDays, today } from '@/lib/clock';
import { placePurchaseOrder, purchaseOrderTransition } from '@contracts/orders';

import { grantTier, hireStaff, openPharmacy, openSupplier } from '../../dev/accounts';
import { database } from '../../dev/localSupabase';

export const sql = (...query) => database()(...query);

/** The marketplace is shared by tests that run side by side, so what they search for must be their own. */
export const uniqueWord = () =>
  randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghklmnpqrs'[digit]);

export const newLogin = () => ({
  email: `${uniqueWord()}@${process.env.TEST_DOMAIN}`,
  password: randomUUID(),
});

export const inDays = (days) => addDays(today(), days);

/** An owner, signed in, with her `pharmacy`. */
export const givenOwner = (details = {}) =>
  openPharmacy(newLogin(), {
    user_name: 'Lý Thanh Mai',
    name: 'Nhà thuốc Hoa Sen',
    license_no: `GP-${uniqueWord()}`,
    province: 'Huế',
    district: 'Phú Xuân',
    ...details,
  });

export const givenStaff = (owner, user_name = 'Hồ Gia Huy') =>
  hireStaff(newLogin(), { user_name, invite_code: owner.pharmacy.invite_code });

/** A representative, signed in, with their `supplier` and its catalog `items` in the order given. */
export async function givenSupplier({ items = [], approved = true, ...details } = {}) {
  const seller = await openSupplier(
    newLogin(),
    {
      user_name: 'Đỗ Văn Khoa',
      name: `Dược ${uniqueWord()}`,
      tax_code: '0312345678',
      phone: '028 0000 0001',
      ...details,
    },
    approved,
  );
  const listed = [];
  for (const item of items) {
    const row = { supplier_id: seller.supplier.id, name: `Thuốc ${uniqueWord()}`, price: 100_000, ...item };
    listed.push(...(await sql`insert into catalog_items ${sql(row)} returning *`));
  }
  return { ...seller, items: listed };
}

export const givenTier = (seller, owner, percent, name = 'Vàng') =>
  grantTier(seller.supplier.id, owner.pharmacy.id, name, percent);

/** The input of an order for `quantities` of the seller's first items. */
export const orderOf = (seller, quantities, percent = 0) => ({
  id: randomUUID(),
  supplier_id: seller.supplier.id,
  percent,
  lines: quantities.map((qty, index) => ({
    catalog_item_id: seller.items[index].id,
    price: seller.items[index].price,
    qty,
  })),
});

const ROAD_TO = {
  sent: [],
  confirmed: ['confirmed'],
  shipped: ['confirmed', 'shipped'],
  delivered: ['confirmed', 'shipped', 'delivered'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

export async function givenOrder(owner, seller, { quantities = [1], percent = 0, status = 'sent' } = {}) {
  let order = await owner.send(placePurchaseOrder, orderOf(seller, quantities, percent));
  for (const to of ROAD_TO[status]) {
    const reason = to === 'rejected' ? 'Hết hàng' : undefined;
    order = await (to === 'cancelled' ? owner : seller).send(purchaseOrderTransition, {
      id: order.id,
      to,
      reason,
    });
  }
  return order;
}

/** A product with its `packs`, and its `lots` ({ qty, lot_no, expiry, cost, at }) received a month ago. */
export async function givenProduct(owner, { lots = [], packs = [], ...fields } = {}) {
  const pharmacy_id = owner.pharmacy.id;
  const [product] = await sql`
    insert into products ${sql({ pharmacy_id, name: 'Paracetamol 500mg', sell_price: 1_000, ...fields })} returning *`;
  const ofProduct = { pharmacy_id, product_id: product.id };
  const made = { ...product, packs: [], lots: [] };

  for (const pack of packs) {
    made.packs.push(...(await sql`insert into product_packs ${sql({ ...ofProduct, ...pack })} returning *`));
  }
  for (const [index, given] of lots.entries()) {
    const {
      qty,
      cost = 600,
      at = `${inDays(-30)}T02:00:00Z`,
      lot_no = `L0${index + 1}`,
      expiry = inDays(365),
    } = given;
    const [lot] =
      await sql`insert into lots ${sql({ ...ofProduct, lot_no, expiry, created_at: at })} returning id, lot_no, expiry`;
    const receipt = { pharmacy_id, lot_id: lot.id, type: 'in', source: 'goods_in', ref_id: randomUUID() };
    await sql`insert into stock_movements ${sql({ ...receipt, qty, value: qty * cost, at })}`;
    made.lots.push(lot);
  }
  return made;
}

/** What is on hand in each of a product's lots, by lot number. */
export async function onHand(product) {
  const lots = await sql`select lot_no, qty_on_hand from lots where product_id = ${product.id}`;
  return Object.fromEntries(lots.map((lot) => [lot.lot_no, lot.qty_on_hand]));
}
