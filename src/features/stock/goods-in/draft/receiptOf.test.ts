import { i18n } from '@lingui/core';
import fc from 'fast-check';

import { sum } from '@rules/money';

import { checkLine } from './checkLine';
import { withScan, withSurplusFree } from './edits';
import { lineOfItem } from './line';
import { rowsOf } from './receiptOf';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
i18n.loadAndActivate({ locale: 'en', messages: {} });

const PACK_SIZE = 30;

/** A line for `confirmedQty` packs that cost `amount` in all, with one lot per entry of `lotQuantities`. */
const buildOrderLine = ({ confirmedQty = 3, amount = 300, lotQuantities = [3] } = {}) => ({
  ...lineOfItem({ catalog_item_id: 'item', confirmed_qty: confirmedQty, amount }),
  product: { id: 'product', unit: 'viên', is_medicine: true },
  pack: { name: 'hộp', size: PACK_SIZE },
  lots: lotQuantities.map((qty, index) => ({
    lot_no: `L${index}`,
    expiry: '03/2039',
    qty: String(qty),
    free: false,
  })),
});

const sumColumn = (rows, column) => sum(rows.map((row) => row[column]));

describe('a full line, split over any lots, with its surplus taken as free goods', () => {
  const deliveries = fc
    .record({
      lotQuantities: fc.array(fc.integer({ min: 1, max: 5_000 }), { minLength: 1, maxLength: 6 }),
      surplus: fc.nat(),
      amount: fc.integer({ min: 0, max: 1e12 }),
    })
    .map(({ lotQuantities, surplus, amount }) => {
      const freeQty = surplus % sum(lotQuantities);
      const confirmedQty = sum(lotQuantities) - freeQty;
      const line = withSurplusFree(buildOrderLine({ confirmedQty, amount, lotQuantities }));
      return { confirmedQty, freeQty, amount, rows: rowsOf(line, false) };
    });
  const assertProperty = (predicate) => fc.assert(fc.property(deliveries, predicate), { seed: 1 });

  test('converts paid and free packs to base units', () => {
    assertProperty(({ confirmedQty, freeQty, rows }) => {
      expect(sumColumn(rows, 'qty')).toBe(confirmedQty * PACK_SIZE);
      expect(sumColumn(rows, 'free_qty')).toBe(freeQty * PACK_SIZE);
    });
  });

  test("costs exactly the order line's amount", () => {
    assertProperty(({ amount, rows }) => {
      expect(sumColumn(rows, 'amount')).toBe(amount);
    });
  });

  test('assigns no cost to free rows', () => {
    assertProperty(({ rows }) => {
      expect(rows.filter((row) => row.free_qty && row.amount)).toEqual([]);
    });
  });
});

test('a short line costs its share, with halves rounding up', () => {
  const line = buildOrderLine({ confirmedQty: 2, amount: 1_001, lotQuantities: [1] });
  expect(sumColumn(rowsOf(line, false), 'amount')).toBe(501);
});

describe('readiness', () => {
  const blankLots = [{ lot_no: ' ', expiry: '', qty: '3', free: false }];

  test('a complete line is ready', () => {
    expect(checkLine(buildOrderLine(), false).isReady).toBe(true);
  });

  test.each([
    ['more packs than were confirmed', buildOrderLine({ lotQuantities: [4] })],
    ['an ambiguous cost', { ...buildOrderLine(), price: '12,5' }],
    ['no conversion', { ...buildOrderLine(), pack: null }],
    ['no lot number or expiry', { ...buildOrderLine(), lots: blankLots }],
  ])('a line with %s is not ready', (_description, line) => {
    expect(checkLine(line, false).isReady).toBe(false);
  });

  test('opening stock accepts a medicine with no lot number or expiry', () => {
    const rows = rowsOf({ ...buildOrderLine(), lots: blankLots }, true);
    expect(rows).toMatchObject([{ lot_no: null, expiry: null, qty: 90 }]);
  });
});

test('a scan with another expiry adds a lot instead of overwriting the typed one', () => {
  const line = buildOrderLine({ confirmedQty: 5, lotQuantities: [3] });
  expect(withScan(line, { code: '1', lot_no: 'L0', expiry: '2040-01-31' }).lots).toMatchObject([
    { expiry: '03/2039', qty: '3' },
    { lot_no: 'L0', expiry: '01/2040', qty: '2' },
  ]);
});
