import { postGoodsIn } from '@contracts/goods';
import { onlineOrderTransition } from '@contracts/onlineOrders';
import { postSale } from '@contracts/sales';
import { requestDeletion, updateMember } from '@contracts/settings';
import { postStockCheck } from '@contracts/stockChecks';

import { recordOf } from './authority';
import {
  givenOrder,
  givenOwner,
  givenProduct,
  givenStaff,
  givenSupplier,
  givenTier,
  inDays,
  newLogin,
  sql,
  uniqueWord,
} from './given';
import { BOX_OF_100, countOf, receiptOf, takeOut } from './goods';
import { lineOf, minutesAgo, queuedSaleOf, sell } from './sales';
import { signUp } from '../../dev/accounts';
import { asOperator, signedOut } from '../../dev/localSupabase';
import { orderOnline } from '../../dev/onlineOrders';

/** The owner creates every document, so the staff caller is the author of none. */
async function createDocuments(owner, supplier, product, privateText) {
  const createOrder = (status) => givenOrder(owner, supplier, { percent: 5, status });
  const createOnlineOrder = () =>
    orderOnline(owner.pharmacy.id, [{ barcode: product.barcode, name: privateText, qty: 1 }], {
      contact_name: privateText,
    });

  const stockCheck = await owner.send(postStockCheck, countOf([[product.lots[0], 90, 5]]));
  const sale = await sell(owner, [lineOf(product, 2)]);
  const receiptLine = {
    product_id: product.id,
    catalog_item_id: supplier.items[0].id,
    units_per_pack: 100,
    lot_no: privateText,
    expiry: inDays(700),
    qty: 100,
  };
  const receivedOrder = await createOrder('shipped');
  const receipt = await owner.send(
    postGoodsIn,
    receiptOf([receiptLine], { invoice_no: privateText, purchase_order_id: receivedOrder.id }),
  );
  const [receiptLot] =
    await sql`select id from lots where lot_no = ${privateText} and product_id = ${product.id}`;
  const acceptedOnlineOrder = await createOnlineOrder();
  await owner.send(onlineOrderTransition, { id: acceptedOnlineOrder.id, to: 'accepted' });

  return {
    stockCheck,
    sale,
    receipt,
    receiptLot,
    acceptedOnlineOrder,
    newOnlineOrder: await createOnlineOrder(),
    authorityRecord: await recordOf(sale),
    sentOrder: await createOrder('sent'),
    shippedOrder: await createOrder('shipped'),
    goodsOut: await takeOut(owner, product.lots[0], 1, { reason: privateText }),
    flaggedSale: await owner.send(postSale, queuedSaleOf(owner, minutesAgo(1), [lineOf(product, 9_999)])),
    deletionRequest: await owner.send(requestDeletion, {}),
  };
}

/**
 * Creates a pharmacy and a supplier with one document of each type, and one caller of each type.
 * Tenant-private text fields contain `privateText`, so that a test can detect a leak.
 */
export async function createFullDataset() {
  const privateText = uniqueWord();
  const owner = await givenOwner({ name: privateText, user_name: privateText });
  const staff = await givenStaff(owner, privateText);
  const deactivatedStaff = await givenStaff(owner);
  await owner.send(updateMember, { id: deactivatedStaff.profile.id, active: false });
  const supplier = await givenSupplier({ items: [BOX_OF_100], user_name: privateText });
  await givenTier(supplier, owner, 5, privateText);
  const product = await givenProduct(owner, {
    name: privateText,
    barcode: privateText,
    min_stock: 5_000,
    packs: [{ name: 'vỉ', size: 10, price: 9_000 }],
    lots: [{ qty: 100 }],
  });
  await sql`insert into private.authority_units values (${owner.pharmacy.id}, 'viên', 'Viên', true)`;
  const [tier] = await sql`select id from discount_tiers where supplier_id = ${supplier.supplier.id}`;
  const newsRow = { slug: uniqueWord(), title: 'Tin', body: 'Tin', published_at: '2001-01-01' };
  const [newsItem] = await sql`insert into news_items ${sql(newsRow)} returning id`;

  return {
    privateText,
    pharmacy_id: owner.pharmacy.id,
    supplier_id: supplier.supplier.id,
    item: supplier.items[0],
    tier,
    newsItem,
    product,
    lot: product.lots[0],
    unusedProduct: await givenProduct(owner, { name: privateText }),
    ...(await createDocuments(owner, supplier, product, privateText)),
    callers: {
      owner,
      staff,
      supplier,
      unapprovedSupplier: await givenSupplier({ approved: false }),
      deactivatedStaff,
      userWithoutProfile: await signUp(newLogin()),
      anonymous: { ...signedOut(), role: 'anon' },
      operator: { ...asOperator(), role: 'service_role' },
    },
    otherTenants: { otherOwner: await givenOwner(), otherSupplier: await givenSupplier() },
  };
}

/** A news item belongs to no account, so deleting the test accounts does not delete it. */
export const deleteNewsItem = (id) => sql`delete from news_items where id = ${id}`;
