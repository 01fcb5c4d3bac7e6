import fastCheck from 'fast-check';

import { parseTypedNumber, roundDecimal, sumExactly } from '@/domain/numbers';

test.each([
  ['１０００', 1000],
  ['１０．５', 10.5],
  ['1,000', 1000],
  ['１，０００', 1000],
  [' 12 ', 12],
  ['　12　', 12],
  ['.5', 0.5],
  ['5.', 5],
  ['+2', 2],
  ['-2', -2],
  ['−2', -2],
  ['－２', -2],
  ['ー2', -2],
  ['-0', 0],
])('"%s" is read as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each([
  '',
  '-',
  '.',
  '0x10',
  '1e3',
  '12abc',
  '10,5',
  '0,500',
  '1 000',
  'Infinity',
  '--2',
  '9'.repeat(400),
])('"%s" is not a number', (text) => {
  expect(parseTypedNumber(text)).toBeNull();
});

test('any text gives null or a finite number', () => {
  const numberLikeText = fastCheck.string({ unit: fastCheck.constantFrom(...'019０．.,-−+e x') });
  fastCheck.assert(
    fastCheck.property(numberLikeText, (text) => {
      expect(Number.isFinite(parseTypedNumber(text) ?? 0)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [1.05, 1.1],
  [-1.05, -1.1],
  [1004.649, 1004.6],
  [-0.04, 0],
])('%d rounds to %d', (value, expected) => {
  expect(roundDecimal(value)).toBe(expected);
});

test('a sum of decimals has no binary error and skips missing values', () => {
  expect(sumExactly([10.1, null, 10.1, 10.1])).toBe(30.3);
});
