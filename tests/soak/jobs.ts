import { randomUUID } from 'node:crypto';

import { authorityExport } from '@contracts/authority';
import { deliveryDetail, postGoodsIn } from '@contracts/goods';
import { postGoodsOut } from '@contracts/goodsOut';
import { onlineOrderTransition } from '@contracts/onlineOrders';
import { placePurchaseOrder, purchaseOrderTransition } from '@contracts/orders';
import { postSale, voidSale } from '@contracts/sales';
import { postStockCheck } from '@contracts/stockChecks';

import { untilAnswered } from './badNetwork';
import { orderOnline } from '../../dev/onlineOrders';
import { theseDays } from '../support/authority';
import { orderOf } from '../support/given';
import { lineOf, minutesAgo, saleOf } from '../support/sales';

// Each job is what one person does in one go. It gets `send`, `roll`, its `shop` and the `sellers`.

const lotOf = ({ lots }, roll) => roll.pick(lots);

const receiptLine = (product, roll, qty, amount) => {
  const { lot_no, expiry } = lotOf(product, roll);
  return { product_id: product.id, lot_no, expiry, qty, amount };
};

const basket = (shop, roll) =>
  roll.some(shop.products, 4).map((product) => lineOf(product, 1 + roll.below(12)));

async function sell({ send, roll, shop }) {
  const sale = saleOf(basket(shop, roll), { discount: roll.below(500) });
  await send(postSale, sale);
  if (roll.below(10) === 0) await send(voidSale, { id: sale.id, reason: 'Khách trả', in_count: false });
}

const sellOffline = ({ send, roll, shop }) =>
  send(
    postSale,
    saleOf(basket(shop, roll), { at: minutesAgo(roll.below(3) / 60), queued: true, pharmacy_id: shop.id }),
  );

const takeIn = ({ send, roll, shop }) =>
  send(postGoodsIn, {
    id: randomUUID(),
    invoice_no: `HD${roll.below(10_000)}`,
    supplier_name: 'Chợ thuốc',
    tax_code: '0312345678',
    lines: roll
      .some(shop.products, 3)
      .map((product) => receiptLine(product, roll, 1 + roll.below(40), roll.below(30_000))),
  });

const writeOff = ({ send, roll, shop }) =>
  send(postGoodsOut, {
    id: randomUUID(),
    kind: roll.pick(['return', 'destroy', 'loss']),
    reason: 'Hỏng',
    lines: [{ lot_id: lotOf(roll.pick(shop.products), roll).id, qty: 1 + roll.below(5) }],
  });

const count = ({ send, roll, shop }) =>
  send(postStockCheck, {
    id: randomUUID(),
    queued: true,
    pharmacy_id: shop.id,
    lines: roll.some(shop.products, 3).map((product) => ({
      lot_id: lotOf(product, roll).id,
      counted: roll.below(60),
      counted_at: minutesAgo(roll.below(2) / 60),
    })),
  });

async function serveOnline({ send, roll, shop }) {
  const items = roll
    .some(shop.products, 2)
    .map(({ barcode, name }) => ({ barcode, name, qty: 1 + roll.below(4) }));
  const external_ref = randomUUID();
  const { id } = await untilAnswered(() => orderOnline(shop.id, items, { external_ref }));
  const completed = ['accepted', 'ready', 'completed'];
  const road =
    roll.below(10) === 0 ? ['accepted'] : roll.pick([completed, completed, ['accepted', 'rejected']]);
  for (const to of road) await send(onlineOrderTransition, { id, to, pay_type: 'cash' });
}

async function buy({ send, roll, shop, sellers }) {
  const seller = roll.pick(sellers);
  const order = orderOf(
    seller,
    roll.some(seller.items, 6).map(() => 2 + roll.below(3)),
    seller.percent,
  );
  const { id } = await send(placePurchaseOrder, order);

  const lines = order.lines.map((line) => ({ ...line, qty: line.qty - roll.below(2) }));
  const race = await Promise.allSettled([
    seller.send(purchaseOrderTransition, { id, to: 'confirmed', lines }),
    roll.below(5) === 0 && send(purchaseOrderTransition, { id, to: 'cancelled' }),
  ]);
  const lost = race.find(({ status }) => status === 'rejected');
  if (lost) throw lost.reason;

  await seller.send(purchaseOrderTransition, { id, to: 'shipped' });
  const delivery = await send(deliveryDetail, { id });
  await send(postGoodsIn, {
    id: randomUUID(),
    invoice_no: delivery.number,
    purchase_order_id: id,
    lines: delivery.lines.map(({ catalog_item_id, confirmed_qty, amount }, index) => ({
      ...receiptLine(shop.products[index], roll, confirmed_qty * 10, amount),
      catalog_item_id,
      units_per_pack: 10,
    })),
  });
}

async function report({ send, roll, shop }) {
  if (roll.below(3) === 0) await shop.authority.tell({ mishaps: [roll.pick(['drop', 'crash'])] });
  await send(authorityExport, { ...theseDays(), retry: true });
}

/** Repeated by how often each happens. */
export const JOBS = [
  ...Array(9).fill(sell),
  ...Array(3).fill(sellOffline),
  takeIn,
  takeIn,
  takeIn,
  buy,
  buy,
  serveOnline,
  serveOnline,
  writeOff,
  count,
  report,
];

/** What a busy day brings about by itself. Any other refusal fails the soak. */
export const FAIR_REFUSALS = [
  'short_stock',
  'lot_short',
  'online_order_blocked',
  'order_moved_on',
  'authority_busy',
  'authority_unreachable',
];
