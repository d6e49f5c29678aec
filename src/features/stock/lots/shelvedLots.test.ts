import { evidentLot } from './shelvedLots';

const lot = (lot_no, expiry, qty_on_hand) => ({
  id: `${lot_no} ${expiry}`,
  lot_no,
  expiry,
  qty_on_hand,
  qty_reserved: 0,
  cost: 1,
});
const [empty, march, june] = [
  lot('A1', '2028-01-31', 0),
  lot('B2', '2028-03-31', 5),
  lot('B2', '2028-06-30', 5),
];

test('a plain barcode means a lot only when no other is in stock', () => {
  expect(evidentLot({ lots: [empty, march] })).toBe(march);
  expect(evidentLot({ lots: [march, june] })).toBeUndefined();
  expect(evidentLot({ lots: [march, lot(null, null, 5)] })).toBeUndefined();
});

test('a GS1 code names its lot, even an empty one, and its date tells namesakes apart', () => {
  const product = { lots: [empty, march, june] };
  expect(evidentLot(product, { lot_no: 'a1' })).toBe(empty);
  expect(evidentLot(product, { lot_no: 'B2', expiry: '2028-06-30' })).toBe(june);
  expect(evidentLot(product, { lot_no: 'B2' })).toBeUndefined();
});

test('a box of an unknown lot is never taken for the one in stock', () => {
  expect(evidentLot({ lots: [march] }, { lot_no: 'Z9', expiry: march.expiry })).toBeUndefined();
});
