import { afterKey, countingUnits, totalOf } from './tally';

const typeIn = (tally, size, keys) => keys.reduce((before, key) => afterKey(before, size, key), tally);

test('packs and units add up in base units', () => {
  expect(totalOf(typeIn(typeIn({}, 100, [1, 2]), 1, [0, 7]))).toBe(1_207);
});

test('zero is a count, and erasing it leaves a blank', () => {
  expect(totalOf(typeIn({}, 1, [0]))).toBe(0);
  expect(totalOf(typeIn({}, 1, [0, 0, 'erase']))).toBeUndefined();
  expect(typeIn({ 10: 3 }, 1, [4, 5, 'erase', 'erase', 'erase'])).toEqual({ 10: 3 });
  expect(totalOf(typeIn({ 10: 3, 1: 2 }, 1, ['clear']))).toBeUndefined();
});

test('each size has one field, and a pack of one is the base unit', () => {
  const pack = (name, size) => ({ id: name, name, size, price: 0, barcode: null });
  expect(countingUnits({ unit: 'chai', packs: [pack('hộp', 1), pack('lốc', 6), pack('thùng', 24)] })).toEqual(
    [
      { size: 24, name: 'thùng' },
      { size: 6, name: 'lốc' },
      { size: 1, name: 'chai' },
    ],
  );
});
