import fc from 'fast-check';

import { readList } from './readList';

const read = (text) => readList(text)[0];
const SEEDED = { seed: 7, numRuns: 500 };

test.each([
  ['panadol extra 5 hộp', 'panadol extra', 5, 'hộp'],
  ['2h efferalgan 500', 'efferalgan 500', 2, 'hộp'],
  ['- Amox 500mg x10', 'amox 500mg', 10, undefined],
  ['3. berberin: 20 lọ', 'berberin', 20, 'lọ'],
  ['12) Dầu gió đỏ × 6', 'dau gio do', 6, undefined],
  ['1 panadol 5 hộp', 'panadol', 5, 'hộp'],
  ['5 panadol', 'panadol', 5, undefined],
  ['10x cetirizin', 'cetirizin', 10, undefined],
  ['para500x10', 'para 500', 10, undefined],
  ['para 500mg 10', 'para 500mg', 10, undefined],
  ['biragan 500 - 12', 'biragan 500', 12, undefined],
  ['oresol\t40', 'oresol', 40, undefined],
  ['smecta sl: 3', 'smecta', 3, undefined],
  ['vitamin b1 1.000 viên', 'vitamin b1', 1000, 'viên'],
  ['natri clorid 0,9% 2 thùng', 'natri clorid 0.9pct', 2, 'thùng'],
  ['lấy thêm 3 hộp vitamin a nhé', 'vitamin a', 3, 'hộp'],
  ['panadol hộp 10 vỉ x 12 viên: 4', 'panadol', 4, undefined],
  ['para 500 hộp 100 viên x 3', 'para 500', 3, undefined],
  ['para 500 h/100v 2 hộp', 'para 500', 2, 'hộp'],
  ['efferalgan 500 hộp x5', 'efferalgan 500 hop', 5, undefined],
  ['5 bổ phế', 'bo phe', 5, undefined],
  ['nexium 24h 5 hộp', 'nexium 24h', 5, 'hộp'],
  ['siro ho 2 chai x 100 ml', 'siro ho 100 ml', 2, 'chai'],
])('%s', (text, name, qty, unit) => {
  expect(read(text)).toMatchObject({ text, name, qty, unit });
});

test.each([
  'efferalgan 500',
  'efferalgan - 500',
  'efferalgan: 500mg',
  '500 mg amoxicillin',
  'coveram 5mg/10',
  'augmentin 500 125',
  'clotrimax 500',
  'efferalgan 500 viên sủi',
  `${'a'.repeat(197)} x100`,
  'vitamin 3b',
  'panadol hộp 120 viên',
  'para 500 hộp 100 viên',
  'panadol 1,5 hộp',
  'panadol 1000001 hộp',
])('%s has no quantity', (text) => {
  expect(read(text).qty).toBeUndefined();
});

test('a bare last number is kept for her to settle', () => {
  expect(read('terbicon 7')).toMatchObject({ name: 'terbicon 7', doubtful: 7 });
});

test('however a line is laid out, the quantity is read and the strength stays in the name', () => {
  const layouts = [
    (item, qty) => `${item} ${qty} hộp`,
    (item, qty) => `${qty}h ${item}`,
    (item, qty) => `${qty} lọ ${item}`,
    (item, qty) => `${item} x${qty}`,
    (item, qty) => `${item}: ${qty}`,
    (item, qty) => `${item} (${qty} chai)`,
    (item, qty) => `${item} SL ${qty} ạ`,
  ];
  const line = fc.record({
    bullet: fc.constantFrom('', '- ', '• ', '7. ', '12) ', '3/ '),
    brand: fc.stringMatching(/^[b-df-hj-np-tvxz][aeiou][a-z]{4,8}$/),
    strength: fc.integer({ min: 1, max: 2000 }),
    measure: fc.constantFrom('', 'mg', ' mg', 'ml', ' iu'),
    qty: fc.integer({ min: 1, max: 5000 }),
    layout: fc.constantFrom(...layouts),
  });
  fc.assert(
    fc.property(line, ({ bullet, brand, strength, measure, qty, layout }) => {
      const name = `${brand} ${strength}${measure}`;
      expect(read(bullet + layout(name, qty))).toMatchObject({ name, qty });
      expect(read(bullet + name).qty).toBeUndefined();
    }),
    SEEDED,
  );
});

test('no line of any text vanishes, and every quantity is one that can be ordered', () => {
  const scrap = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('\n', '\r\n', ' ', 'x', ':', 'hộp', 'mg', '.', '%'.repeat(300), '1.'.repeat(5000)),
    fc.nat().map(String),
  );
  fc.assert(
    fc.property(fc.array(scrap, { maxLength: 30 }), (scraps) => {
      const list = scraps.join('');
      const lines = readList(list);
      const squeezed = (text) => text.replace(/\s/g, '');
      expect(squeezed(lines.map(({ text }) => text).join(''))).toBe(squeezed(list));
      for (const { name, qty = 1 } of lines) {
        expect(name.length).toBeLessThanOrEqual(200);
        expect(Number.isInteger(qty) && qty >= 1 && qty <= 1_000_000).toBe(true);
      }
    }),
    SEEDED,
  );
});
