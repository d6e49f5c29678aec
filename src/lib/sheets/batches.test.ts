import { LIMITS } from '@contracts/limits';

import { inBatches } from './batches';

const buildItems = (textLength) =>
  Array.from({ length: 1_001 }, (_, index) => ({ index, text: 'ễ'.repeat(textLength) }));

test('keeps every item in order', () => {
  const items = buildItems(1);
  expect(inBatches(items).flat()).toEqual(items);
});

test('limits the item count of a batch', () => {
  expect(inBatches(buildItems(1)).map((batch) => batch.length)).toEqual([500, 500, 1]);
});

test('limits the byte size of a batch', () => {
  const byteSizes = inBatches(buildItems(4_000)).map((batch) => Buffer.byteLength(JSON.stringify(batch)));
  expect(Math.max(...byteSizes)).toBeLessThan(LIMITS.requestBytes);
});
