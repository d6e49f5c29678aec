import fc from 'fast-check';

import { readMoney, readPercent, readWhole } from './numbers';

test.each([
  ['15000', 15_000],
  ['15.000', 15_000],
  ['15,000', 15_000],
  ['15 000', 15_000],
  [' 1.250.000 đ', 1_250_000],
  ['31.000₫', 31_000],
  ['42,000.00', 42_000],
  ['42.000,00 VND', 42_000],
  ['28500.0', 28_500],
  ['15k', 15_000],
  ['12,5K', 12_500],
  ['2k5', 2_500],
  ['1tr2', 1_200_000],
  ['1tr05', 1_050_000],
  ['1,5 triệu', 1_500_000],
  ['1 tỷ', 1_000_000_000],
  ['0', 0],
])('reads %s as %d đồng', (text, value) => {
  expect(readMoney(text)).toEqual({ value });
});

test.each(['12,5', '15.00', '1.500k', '0.500', '1234.567'])('asks what %s means', (text) => {
  expect(readMoney(text)).toEqual({ problem: 'ambiguous' });
});

test.each(['', 'Liên hệ', '-500', '1.000,000', '1e6', '1,2tr5', '9'.repeat(20)])('refuses "%s"', (text) => {
  expect(readMoney(text)).toEqual({ problem: 'unreadable' });
});

test('a count takes no shorthand, and a percent at most two decimals', () => {
  expect(readWhole('15k').problem).toBe('unreadable');
  expect(readPercent('2,35 %').value).toBe(2.35);
  expect(readPercent('2.355').problem).toBe('unreadable');
});

test('any amount reads back as either language writes it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10 ** 12 }), fc.constantFrom('vi', 'en'), (value, locale) => {
      expect(readMoney(`${value.toLocaleString(locale)}\u00a0₫`)).toEqual({ value });
    }),
    { seed: 1 },
  );
});

test('any text gives whole đồng or a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159., k-đ', 'tr') }), (text) => {
      const { value, problem } = readMoney(text);
      return problem !== undefined || (Number.isSafeInteger(value) && value >= 0 && !text.includes('-'));
    }),
    { seed: 2, numRuns: 2_000 },
  );
});

test('"k" and "tr" shorthand scales exactly', () => {
  const scaleArbitrary = fc.constantFrom(['k', 1_000], ['tr', 1_000_000]);
  fc.assert(
    fc.property(fc.nat(999), fc.nat(9), scaleArbitrary, (integerPart, tenths, [suffix, multiplier]) => {
      const expected = { value: integerPart * multiplier + (tenths * multiplier) / 10 };
      expect(readMoney(`${integerPart}${suffix}${tenths}`)).toEqual(expected);
      expect(readMoney(`${integerPart},${tenths}${suffix}`)).toEqual(expected);
    }),
    { seed: 3 },
  );
});

test('any percent with two decimals round-trips in both locales', () => {
  fc.assert(
    fc.property(fc.nat(10_000), fc.constantFrom('vi', 'en'), (hundredths, locale) => {
      const value = hundredths / 100;
      expect(readPercent(`${value.toLocaleString(locale)}%`)).toEqual({ value });
    }),
    { seed: 4 },
  );
});
