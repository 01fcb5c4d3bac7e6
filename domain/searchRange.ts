import {
  addDays,
  type DateRange,
  getDateParts,
  getDayCount,
  getLaterDate,
  getPreviousYearDate,
  getYear,
  getYearRange,
  type IsoDate,
  toIsoDate,
} from './calendar';

export const MAX_SEARCH_DAYS = 366;
const DEFAULT_SEARCH_DAYS = 30;

const QUICK_RANGE_IDS = ['lastSevenDays', 'lastMonth', 'thisYear'] as const;
export type QuickRangeId = (typeof QUICK_RANGE_IDS)[number];

export interface QuickRange {
  id: QuickRangeId;
  range: DateRange;
}

export interface SearchRangeError {
  field: keyof DateRange;
  code: 'tooEarly' | 'tooLate' | 'endBeforeStart' | 'tooLong';
}

/**
 * The searchable days: from 1 January of the station's earliest stored year to yesterday. Without
 * any stored day, the year of yesterday stands in, so that the bounds are never reversed.
 */
export function getSearchBounds(firstObservationDate: IsoDate | null, today: IsoDate): DateRange {
  const yesterday = addDays(today, -1);
  const firstYear = Math.min(getYear(firstObservationDate ?? yesterday), getYear(yesterday));
  return { startDate: getYearRange(firstYear).startDate, endDate: yesterday };
}

/** Returns the first rule that `range` breaks, or null when it can be searched. */
export function validateSearchRange(range: DateRange, bounds: DateRange): SearchRangeError | null {
  for (const field of ['startDate', 'endDate'] as const) {
    if (range[field] < bounds.startDate) return { field, code: 'tooEarly' };
    if (range[field] > bounds.endDate) return { field, code: 'tooLate' };
  }
  if (range.endDate < range.startDate) return { field: 'endDate', code: 'endBeforeStart' };
  if (getDayCount(range) > MAX_SEARCH_DAYS) return { field: 'endDate', code: 'tooLong' };
  return null;
}

export function getDefaultSearchRange(bounds: DateRange): DateRange {
  const startDate = addDays(bounds.endDate, 1 - DEFAULT_SEARCH_DAYS);
  return { startDate: getLaterDate(startDate, bounds.startDate), endDate: bounds.endDate };
}

function getMonthStart(date: IsoDate): IsoDate {
  return toIsoDate({ ...getDateParts(date), day: 1 });
}

/** The quick ranges that can be searched today: "this year" has no day yet on 1 January. */
export function listQuickRanges(today: IsoDate, bounds: DateRange): QuickRange[] {
  const yesterday = addDays(today, -1);
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const ranges: Record<QuickRangeId, DateRange> = {
    lastSevenDays: { startDate: addDays(today, -7), endDate: yesterday },
    lastMonth: { startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd },
    thisYear: { startDate: getYearRange(getYear(today)).startDate, endDate: yesterday },
  };
  return QUICK_RANGE_IDS.map((id) => ({ id, range: ranges[id] })).filter(
    ({ range }) => validateSearchRange(range, bounds) === null,
  );
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function getLastYearRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: getPreviousYearDate(startDate), endDate: getPreviousYearDate(endDate) };
}
