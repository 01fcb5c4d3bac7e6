import fastCheck from 'fast-check';

import {
  addDays,
  fromDayNumber,
  getDayDifference,
  getJapanDate,
  getJapanMidnight,
  getPreviousYearDate,
  isValidDate,
  listDates,
  listMonthDayIndexes,
  MONTH_DAYS,
} from '@/domain/calendar';

const anyDate = fastCheck.integer({ min: -26_000, max: 48_000 }).map(fromDayNumber);
const anyRange = fastCheck
  .tuple(anyDate, fastCheck.nat(800))
  .map(([startDate, dayCount]) => ({ startDate, endDate: addDays(startDate, dayCount) }));

test('the date in Japan changes at 15:00 UTC', () => {
  expect(getJapanDate(Date.parse('2026-03-31T14:59:59Z'))).toBe('2026-03-31');
  expect(getJapanDate(Date.parse('2026-03-31T15:30:00Z'))).toBe('2026-04-01');
});

test('midnight in Japan is 15:00 UTC of the day before', () => {
  expect(getJapanMidnight('2026-04-01')).toBe(Date.parse('2026-03-31T15:00:00Z'));
});

test('last year of 29 February is 28 February', () => {
  expect(getPreviousYearDate('2028-02-29')).toBe('2027-02-28');
});

test.each(['2028-02-29', '2000-02-29', '2026-12-31'])('%s is a valid date', (text) => {
  expect(isValidDate(text)).toBe(true);
});

test.each(['2026-02-29', '2100-02-29', '2026-13-01', '2026-04-00', '2026-4-1', ''])(
  '"%s" is not a valid date',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);

test('a reversed range has no dates', () => {
  expect(listDates({ startDate: '2026-04-02', endDate: '2026-04-01' })).toEqual([]);
});

test('getDayDifference undoes addDays', () => {
  fastCheck.assert(
    fastCheck.property(anyDate, fastCheck.integer({ min: -1000, max: 1000 }), (date, dayCount) => {
      expect(getDayDifference(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('listDates gives consecutive days across any year end', () => {
  fastCheck.assert(
    fastCheck.property(anyRange, (range) => {
      const dates = listDates(range);
      expect(dates).toEqual(dates.map((_, index) => addDays(range.startDate, index)));
      expect(dates.at(-1)).toBe(range.endDate);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('each date maps to its own month and day, and 29 February to 28 February', () => {
  fastCheck.assert(
    fastCheck.property(anyRange, (range) => {
      const expected = listDates(range).map((date) => date.slice(5).replace('02-29', '02-28'));
      expect(listMonthDayIndexes(range).map((index) => MONTH_DAYS[index])).toEqual(expected);
    }),
    { seed: 1, numRuns: 40 },
  );
});
