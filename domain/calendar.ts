/**
 * Calendar dates without a time zone. The arithmetic is on integers, so the device's zone cannot
 * shift a date.
 */

/** A calendar date in Japan time, as `YYYY-MM-DD`. String order equals calendar order. */
export type IsoDate = string;

/** Both ends are included. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
const JAPAN_OFFSET_MS = 9 * HOUR_MS;
const ISO_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const LEAP_DAY_INDEX = 59;

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function getMonthLength(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

function listMonthDays(year: number): string[] {
  const monthDays: string[] = [];
  for (let month = 1; month <= 12; month += 1) {
    for (let day = 1; day <= getMonthLength(year, month); day += 1) {
      monthDays.push(`${padTwoDigits(month)}-${padTwoDigits(day)}`);
    }
  }
  return monthDays;
}

/** The 365 `MM-DD` keys of a common year, in calendar order. */
export const MONTH_DAYS: readonly string[] = listMonthDays(2001);
const LEAP_YEAR_MONTH_DAYS: readonly string[] = listMonthDays(2000);

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getDateParts(date: IsoDate): DateParts {
  return { year: getYear(date), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function toIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function isValidDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= getMonthLength(year, month);
}

/** Days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Keeps the month and day; 29 February becomes 28 February in a common year. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  const { year, month, day } = getDateParts(date);
  const shiftedYear = year + yearCount;
  return toIsoDate({
    year: shiftedYear,
    month,
    day: Math.min(day, getMonthLength(shiftedYear, month)),
  });
}

export function getPreviousYearDate(date: IsoDate): IsoDate {
  return addYears(date, -1);
}

/** Positive when `to` is later than `from`. */
export function getDayDifference(from: IsoDate, to: IsoDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function getDayCount({ startDate, endDate }: DateRange): number {
  return getDayDifference(startDate, endDate) + 1;
}

export function getJapanDate(epochMs: number): IsoDate {
  return fromDayNumber(Math.floor((epochMs + JAPAN_OFFSET_MS) / DAY_MS));
}

/** The instant at which `date` starts in Japan, in epoch milliseconds. */
export function getJapanMidnight(date: IsoDate): number {
  return toDayNumber(date) * DAY_MS - JAPAN_OFFSET_MS;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first <= second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first >= second ? first : second;
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Maps each day of `range`, given as its year and its zero-based index in that year. */
function mapDays<Value>(
  range: DateRange,
  mapDay: (year: number, dayIndex: number, isLeap: boolean) => Value,
): Value[] {
  const values: Value[] = [];
  let year = getYear(range.startDate);
  let isLeap = isLeapYear(year);
  let dayIndex = getDayDifference(getYearRange(year).startDate, range.startDate);
  for (let remainingCount = getDayCount(range); remainingCount > 0; remainingCount -= 1) {
    values.push(mapDay(year, dayIndex, isLeap));
    dayIndex += 1;
    if (dayIndex === (isLeap ? 366 : 365)) {
      year += 1;
      isLeap = isLeapYear(year);
      dayIndex = 0;
    }
  }
  return values;
}

/** Every date of `range` in calendar order; empty when the range is reversed. */
export function listDates(range: DateRange): IsoDate[] {
  return mapDays(
    range,
    (year, dayIndex, isLeap) => `${year}-${(isLeap ? LEAP_YEAR_MONTH_DAYS : MONTH_DAYS)[dayIndex]}`,
  );
}

/** For each date of `range`, its index in MONTH_DAYS. 29 February takes the index of 28 February. */
export function listMonthDayIndexes(range: DateRange): number[] {
  return mapDays(range, (_year, dayIndex, isLeap) =>
    isLeap && dayIndex >= LEAP_DAY_INDEX ? dayIndex - 1 : dayIndex,
  );
}
