import fastCheck from 'fast-check';

import { addDays } from '@/domain/calendar';
import {
  getDefaultSearchRange,
  getSearchBounds,
  listQuickRanges,
  validateSearchRange,
} from '@/domain/searchRange';

fastCheck.configureGlobal({ seed: 1 });

const BOUNDS = { startDate: '2010-01-01', endDate: '2026-08-25' };
const dateArbitrary = fastCheck
  .integer({ min: 0, max: 1461 })
  .map((offset) => addDays('2024-01-01', offset));

function getQuickRange(id, today) {
  return listQuickRanges(today, getSearchBounds('2010-01-01', today)).find(
    (quickRange) => quickRange.id === id,
  )?.range;
}

describe('getSearchBounds', () => {
  it('runs from 1 January of the earliest stored year to yesterday', () => {
    expect(getSearchBounds('2010-06-15', '2026-08-26')).toEqual(BOUNDS);
  });

  it('covers the year of yesterday for a station without observations', () => {
    expect(getSearchBounds(null, '2027-01-01')).toEqual({
      startDate: '2026-01-01',
      endDate: '2026-12-31',
    });
  });
});

describe('validateSearchRange', () => {
  it.each([
    ['a single day', '2026-08-25', '2026-08-25'],
    ['the first stored day', '2010-01-01', '2010-01-31'],
    ['366 days', '2025-01-01', '2026-01-01'],
  ])('accepts %s', (_, startDate, endDate) => {
    expect(validateSearchRange({ startDate, endDate }, BOUNDS)).toBeNull();
  });

  it.each([
    ['a start before the first stored year', '2009-12-31', '2010-01-31', 'startDate', 'tooEarly'],
    ['an end on today', '2026-08-01', '2026-08-26', 'endDate', 'tooLate'],
    ['a start on today', '2026-08-26', '2026-08-25', 'startDate', 'tooLate'],
    ['an end before the start', '2026-08-10', '2026-08-09', 'endDate', 'endBeforeStart'],
    ['367 days', '2025-01-01', '2026-01-02', 'endDate', 'tooLong'],
  ])('rejects %s', (_, startDate, endDate, field, code) => {
    expect(validateSearchRange({ startDate, endDate }, BOUNDS)).toEqual({ field, code });
  });
});

describe('getDefaultSearchRange', () => {
  it('is the 30 days up to yesterday', () => {
    expect(getDefaultSearchRange(BOUNDS)).toEqual({
      startDate: '2026-07-27',
      endDate: '2026-08-25',
    });
  });

  it('is valid for any station on any day', () => {
    fastCheck.assert(
      fastCheck.property(
        fastCheck.option(dateArbitrary),
        dateArbitrary,
        (firstObservationDate, today) => {
          const bounds = getSearchBounds(firstObservationDate, today);
          return validateSearchRange(getDefaultSearchRange(bounds), bounds) === null;
        },
      ),
    );
  });
});

describe('listQuickRanges', () => {
  it.each([
    ['lastSevenDays', '2026-08-26', '2026-08-19', '2026-08-25'],
    ['lastMonth', '2026-01-15', '2025-12-01', '2025-12-31'],
    ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['thisYear', '2026-08-26', '2026-01-01', '2026-08-25'],
  ])('gives %s on %s as %s to %s', (id, today, startDate, endDate) => {
    expect(getQuickRange(id, today)).toEqual({ startDate, endDate });
  });

  it('leaves out this year on 1 January', () => {
    expect(getQuickRange('thisYear', '2027-01-01')).toBeUndefined();
  });
});
