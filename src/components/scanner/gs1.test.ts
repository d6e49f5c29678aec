import fc from 'fast-check';

import { barcodeKey, isGtin } from '@rules/barcode';

import { parseGs1, readGs1Date } from './gs1';
import { readScan } from './readScan';

const GS = '\u001d';
const GTIN = '08935000000014';
const PRINTED = '8935000000014';
const SEEDED = { seed: 27, numRuns: 300 };

describe('a scan', () => {
  test.each([
    `01${GTIN}1728033110AB-1${GS}21777`,
    `01${GTIN}10AB-1${GS}${GS}17280331`,
    `]d201${GTIN}21777${GS}1728030010AB-1`,
    `]C101${GTIN}31030001951728033110AB-1\r\n`,
    `${GS}01${GTIN}1528033110AB-1`,
    `(01)${GTIN}(17)280331(10)AB-1`,
    `https://thuoc.example/x/01/${PRINTED}/10/AB%2d1/21/777?utm=qr&17=280331#top`,
  ])('of %j gives the product, lot and expiry', (text) => {
    expect(readScan(text)).toEqual({ code: PRINTED, lot_no: 'AB-1', expiry: '2028-03-31' });
  });

  test.each([
    '00123',
    '012345678905',
    '10614141000415',
    'SP000128',
    'https://thuoc.example/sp/128',
    `https://thuoc.example/01/${PRINTED}/21/777/10/AB`,
    `https://thuoc.example/01/${PRINTED}/17/280331`,
    '01089350000000151728033110AB',
  ])('of %j is a code as it stands', (text) => {
    expect(readScan(text)).toEqual({ code: text });
  });

  test.each([
    ['a day that does not exist', `01${GTIN}1728023010AB`],
    ['two expiry dates', `01${GTIN}1728033117290331`],
    ['its separators lost', `01${GTIN}2177700000000001728033110AB`],
  ])('with %s gives the product and guesses nothing', (_, text) => {
    expect(readScan(text)).toEqual({ code: PRINTED });
  });
});

test('dates are real days, and day 00 is the last of its month', () => {
  expect(['280200', '270200', '280229', '271231'].map(readGs1Date)).toEqual([
    '2028-02-29',
    '2027-02-28',
    '2028-02-29',
    '2027-12-31',
  ]);
  const unreal = ['270229', '270431', '271301', '270015', '270000', '27123', '2712310', '27x231', '2700'];
  expect(unreal.filter(readGs1Date)).toEqual([]);
});

describe('any pack', () => {
  const gtin = fc
    .stringMatching(/^\d{13}$/)
    .map((body) => [...'0123456789'].map((check) => body + check).find(isGtin));
  const value = fc.stringMatching(/^[A-Za-z0-9%&+,./:=?_-]{1,20}$/);
  const expiry = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const order = fc.shuffledSubarray(['10', '17', '21'], { minLength: 3 });

  test('reads the same scanned, in brackets and as a link, in any order', () => {
    fc.assert(
      fc.property(gtin, value, value, expiry, order, (key, lot, serial, day, identifiers) => {
        const values = { 10: lot, 17: day.slice(2).replaceAll('-', ''), 21: serial };
        const spellings = [
          `01${key}${identifiers.map((each) => each + values[each] + (each === '17' ? '' : GS)).join('')}`,
          `(01)${key}${identifiers.map((each) => `(${each})${values[each]}`).join('')}`,
          `https://a.example/01/${key}/10/${encodeURIComponent(lot)}/21/${encodeURIComponent(serial)}?17=${values[17]}`,
        ];
        for (const text of spellings) {
          const { code, ...rest } = readScan(text);
          expect(parseGs1(text)).toEqual({ '01': key, ...values });
          expect([barcodeKey(code), rest]).toEqual([key, { lot_no: lot, expiry: day }]);
        }
      }),
      SEEDED,
    );
  });

  test('is refused with one digit of its GTIN misread', () => {
    fc.assert(
      fc.property(gtin, fc.nat(13), fc.integer({ min: 1, max: 9 }), (key, place, slip) => {
        const misread = [...key].map((digit, at) => (at === place ? (Number(digit) + slip) % 10 : digit));
        expect(parseGs1(`01${misread.join('')}10AB`)).toBeUndefined();
      }),
      SEEDED,
    );
  });
});

test('garbled text never throws, and gives a lot or an expiry only with a sound GTIN', () => {
  const piece = fc.oneof(
    fc.constantFrom('01', '10', '17', GTIN, '280331', GS, '(', ')', '/', '%', '?', '=', 'https://a/01/'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const { code, lot_no, expiry } = readScan(pieces.join(''));
      expect(isGtin(code) || (lot_no === undefined && expiry === undefined)).toBe(true);
    }),
    { ...SEEDED, numRuns: 3_000 },
  );
});
