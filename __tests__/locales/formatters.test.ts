import fastCheck from 'fast-check';

import { parseTypedNumber } from '@/domain/numbers';
import { formatCompactNumber, formatNumber, formatSignedNumber } from '@/locales/formatNumber';
import { createFormatters } from '@/locales/formatters';

const japanese = createFormatters('ja', '2026-08-26');
const english = createFormatters('en', '2026-08-26');

test.each([
  ['formatDate', ['2026-08-04'], '2026/8/4', '4 Aug 2026'],
  ['formatLongDate', ['2027-04-01'], '2027年4月1日', '1 Apr 2027'],
  ['formatShortDate', ['2026-09-09'], '9/9', '9 Sep'],
  ['formatShortDate', ['2025-09-09'], '2025/9/9', '9 Sep 2025'],
  ['formatMonthDay', ['2026-09-09'], '9月9日', '9 Sep'],
  ['formatMonthDay', ['2027-01-02'], '2027年1月2日', '2 Jan 2027'],
  ['formatDateWithWeekday', ['2026-08-25'], '8月25日(火)', 'Tue 25 Aug'],
  ['formatDateWithWeekday', ['2028-02-29'], '2028年2月29日(火)', 'Tue 29 Feb 2028'],
  ['formatDateRange', ['2026-09-07', '2026-09-07'], '9/7', '7 Sep'],
  ['formatDateRange', ['2026-09-07', '2026-09-10'], '9/7〜9/10', '7 – 10 Sep'],
  ['formatDateRange', ['2025-08-30', '2025-09-02'], '2025/8/30〜9/2', '30 Aug – 2 Sep 2025'],
  [
    'formatDateRange',
    ['2026-12-30', '2027-01-02'],
    '2026/12/30〜2027/1/2',
    '30 Dec 2026 – 2 Jan 2027',
  ],
  ['formatTimestamp', ['2026-08-25T21:12:00Z'], '8月26日 06:12', '26 Aug, 06:12'],
])('%s(%j) gives %s and %s', (name, parameters, expectedJapanese, expectedEnglish) => {
  expect([japanese[name](...parameters), english[name](...parameters)]).toEqual([
    expectedJapanese,
    expectedEnglish,
  ]);
});

test.each([
  [1004.55, '1,004.6'],
  [0, '0.0'],
  [-0.04, '0.0'],
  [-3.2, '−3.2'],
  [null, '—'],
])('the value %p is shown as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [1.4, '+1.4'],
  [0.04, '0.0'],
  [-0.6, '−0.6'],
])('the difference %d is shown as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test('a compact number can be typed back unchanged', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.integer({ min: -20_000_000, max: 20_000_000 }), (thousandths) => {
      expect(parseTypedNumber(formatCompactNumber(thousandths / 1000))).toBe(thousandths / 1000);
    }),
    { seed: 1, examples: [[0], [1_000_000]] },
  );
});
