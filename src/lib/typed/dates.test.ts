import fc from 'fast-check';
import moment from 'moment';

import { readDay } from './dates';

test.each([
  '31/3/28',
  '31/03/2028',
  '31.03.28',
  '31-3-2028',
  '310328',
  '31032028',
  '2028-03-31',
  '20280331',
  '03/2028',
  '3/28',
  '0328',
  '032028',
  '2028/03',
])('reads %s as 31 March 2028', (text) => {
  expect(readDay(text)).toEqual({ value: '2028-03-31' });
});

test('a month alone ends on its own last day', () => {
  expect(readDay('02/2028').value).toBe('2028-02-29');
});

test('asks about a day and month without a year', () => {
  expect(readDay('03/12').problem).toBe('ambiguous');
});

test.each(['', '31/02/28', '03/31/28', '13/2028', '2028', 'mai'])('refuses "%s"', (text) => {
  expect(readDay(text).problem).toBe('unreadable');
});

test('no spelling of a day is read as another day', () => {
  const days = fc.date({ min: new Date('2013-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
  const spellings = fc.constantFrom('D/M/YY', 'DD.MM.YYYY', 'DDMMYY', 'DDMMYYYY', 'YYYY-MM-DD');
  fc.assert(
    fc.property(days, spellings, (date, spelling) => {
      expect(readDay(moment.utc(date).format(spelling)).value).toBe(date.toISOString().slice(0, 10));
    }),
    { seed: 3, numRuns: 1_000 },
  );
});

test('any text gives a valid calendar date or a problem', () => {
  const tokenArbitrary = fc.constantFrom('0', '2', '12', '29', '31', '2028', ...'/.- ,x');
  fc.assert(
    fc.property(fc.string({ unit: tokenArbitrary, maxLength: 7 }), (text) => {
      const { value, problem } = readDay(text);
      expect(problem !== undefined || moment.utc(value, 'YYYY-MM-DD', true).isValid()).toBe(true);
    }),
    { seed: 4, numRuns: 2_000 },
  );
});
