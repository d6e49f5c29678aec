import fc from 'fast-check';

import { positiveQuantity } from '@contracts/fields';

import { readPacking, shorthandIn } from './packing';

const SEEDED = { seed: 5, numRuns: 400 };

test.each([
  ['Hộp 03 vỉ x 10 viên', 'hộp', 30, 'viên'],
  ['HOP 1 TUI X 5 VI X10 VIEN, vỉ nhôm/PVC', 'hộp', 50, 'viên'],
  ['Hộp 4 vỉ (nhôm) × 5 ống 7,5ml', 'hộp', 20, 'ống'],
  ['Hộp 10 vỉ, vỉ 12 viên', 'hộp', 120, 'viên'],
  ['Hộp 100 viên (10 vỉ x 10 viên)', 'hộp', 100, 'viên'],
  ['Hộp 3x10 viên', 'hộp', 30, 'viên'],
  ['Hộp 3 × 10 viên', 'hộp', 30, 'viên'],
  ['Hộp 1 chai 60ml, kèm 1 ống đong', 'hộp', 1, 'chai'],
  ['Chai 1.000 viên', 'chai', 1_000, 'viên'],
  ['Box of 2 blisters x 14 tablets', 'hộp', 28, 'viên'],
  ['h/100v', 'hộp', 100, 'viên'],
  ['H/10vỉx10v', 'hộp', 100, 'viên'],
  ['h/24 gói', 'hộp', 24, 'gói'],
  ['c/100ml', 'chai', 1, 'chai'],
  ['t/10g', 'tuýp', 1, 'tuýp'],
])('%s is a %s of %i %s', (text, unit, pack_size, base_unit) => {
  expect(readPacking(text)).toEqual({ unit, size: { pack_size, base_unit } });
});

test.each([
  'Hộp 3 vỉ, 10 vỉ x 10 viên',
  'Hộp 10, 20 hoặc 30 gói',
  'Chai 50,100 viên',
  'Hộp 5 vỉ x 4 viên Hộp 10 vỉ x 4 viên',
  'Hộp 20 gói x 5ml; chai 100ml',
  'Hộp 10 ống + 10 viên',
  'Hộp 5 vỉ x 6',
  'Hộp 0 viên',
  'Hộp 2000 vỉ x 2000 viên',
  'Vỉ nhôm-PVC',
])('%s has no clear size', (text) => {
  expect(readPacking(text).size).toBeUndefined();
});

test.each([
  ['hộp', 50],
  ['vỉ', 10],
  ['viên', 1],
  ['thùng', undefined],
])('"Hộp 5 vỉ x 10 viên" sold by the %s has size %p', (sellingUnit, expected) => {
  expect(readPacking('Hộp 5 vỉ x 10 viên', sellingUnit).size?.pack_size).toBe(expected);
});

test('"h/24g" in a name gives a proposal of 24 gói and no size', () => {
  expect(readPacking(shorthandIn('Hạ sốt 250 (h/24g)'))).toEqual({
    unit: 'hộp',
    proposal: { pack_size: 24, base_unit: 'gói' },
  });
});

test.each(['Siro 120mg/5ml', 'Vitamin C/500mg'])('the strength in %s is not pack shorthand', (name) => {
  expect(shorthandIn(name)).toBe('');
});

const countArbitrary = fc.integer({ min: 1, max: 99 });
const operatorArbitrary = fc.constantFrom(' x ', 'x', ' × ', ' X', ' * ');

test('nested counts multiply', () => {
  fc.assert(
    fc.property(countArbitrary, countArbitrary, operatorArbitrary, (stripCount, tabletCount, operator) => {
      const { size } = readPacking(`Hộp ${stripCount} vỉ${operator}${tabletCount} viên`);
      expect(size.pack_size).toBe(stripCount * tabletCount);
    }),
    SEEDED,
  );
});

test('two alternative counts give no size', () => {
  const separatorArbitrary = fc.constantFrom(', ', ',', ' vỉ, ', ' vỉ; hộp ', ' hoặc ', ' vỉ và ', '/', '-');
  fc.assert(
    fc.property(countArbitrary, separatorArbitrary, operatorArbitrary, (count, separator, operator) => {
      expect(readPacking(`Hộp ${count}${separator}${count + 1} vỉ${operator}10 viên`).size).toBeUndefined();
    }),
    SEEDED,
  );
});

test('any text gives no size, or an integer within the quantity limit', () => {
  const tokenArbitrary = fc.constantFrom('hộp ', 'h/', 'vỉ', 'viên', 'g', 'ml', ...' x,.(019');
  fc.assert(
    fc.property(fc.string({ unit: tokenArbitrary, maxLength: 14 }), (text) => {
      const { pack_size = 1 } = readPacking(text).size ?? {};
      expect(positiveQuantity.safeParse(pack_size).success).toBe(true);
    }),
    SEEDED,
  );
});
