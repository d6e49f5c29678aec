import { applyLotEffect, calculateLotEffects } from './lotEffects';

const lot = { id: 'lot-1', qty_on_hand: 20, qty_reserved: 0 };

const countOf18 = {
  command: 'post_stock_check',
  made_at: '2027-01-08T10:10:00Z',
  input: { lines: [{ lot_id: lot.id, counted: 18, counted_at: '2027-01-08T10:00:00Z' }] },
};

const buildQueuedSale = (qty, made_at) => ({
  command: 'post_sale',
  made_at,
  receipt: { lines: [{ lots: [{ lot_id: lot.id, qty }] }] },
});

const calculateOnHand = (items) => applyLotEffect(lot, calculateLotEffects(items).get(lot.id)).qty_on_hand;

test('a sale made after a count is subtracted from it, although the stock check was queued later', () => {
  expect(calculateOnHand([buildQueuedSale(3, '2027-01-08T10:05:00Z'), countOf18])).toBe(15);
});

test('a sale made before a count is not subtracted from it', () => {
  expect(calculateOnHand([buildQueuedSale(1, '2027-01-08T09:55:00Z'), countOf18])).toBe(18);
});
