import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { getJapanDate, getJapanMidnight, getYear } from '../domain/calendar';
import { toLocalNoon } from '../domain/localDate';
import { formatCompactNumber, formatNumber, formatSignedNumber } from './formatNumber';
import type { Language } from './types';

interface Named {
  name: string;
  nameEn: string;
}

/** Every `date` is an ISO date. Formats marked * add the year when it is not the current one. */
export interface Formatters {
  /** 2026/8/4, 4 Aug 2026 */
  formatDate: (date: string) => string;
  /** 2026年8月4日, 4 Aug 2026 */
  formatLongDate: (date: string) => string;
  /** 8/4, 4 Aug * */
  formatShortDate: (date: string) => string;
  /** 8月4日, 4 Aug * */
  formatMonthDay: (date: string) => string;
  /** 8月4日(火), Tue 4 Aug * */
  formatDateWithWeekday: (date: string) => string;
  /** 火, Tue */
  formatWeekday: (date: string) => string;
  /** 9/7〜9/10, 7 – 10 Sep * */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** 8月26日 06:12, 26 Aug, 06:12 * in Japan time, from epoch milliseconds or an ISO timestamp. */
  formatTimestamp: (timestamp: number | string) => string;
  /** 1,004.6; "—" for null */
  formatNumber: (value: number | null, decimalCount?: number) => string;
  /** +1.4 */
  formatSignedNumber: (value: number, decimalCount?: number) => string;
  /** 1,000 or 10.5 */
  formatCompactNumber: (value: number) => string;
  /** A station's or region's name: 横浜, Yokohama */
  formatName: (named: Named) => string;
  /** 横浜・神奈川県, Yokohama, Kanagawa */
  formatStation: (station: Named, region?: Named | null) => string;
  /** Joins details with ・ or " · " */
  joinDetails: (details: string[]) => string;
}

const DATE_PATTERNS = {
  ja: {
    shortDate: 'M/d',
    date: 'yyyy/M/d',
    monthDay: 'M月d日',
    longDate: 'yyyy年M月d日',
    dayWithWeekday: 'M月d日(EEE)',
    dateWithWeekday: 'yyyy年M月d日(EEE)',
  },
  en: {
    shortDate: 'd MMM',
    date: 'd MMM yyyy',
    monthDay: 'd MMM',
    longDate: 'd MMM yyyy',
    dayWithWeekday: 'EEE d MMM',
    dateWithWeekday: 'EEE d MMM yyyy',
  },
} as const;

export function createFormatters(language: Language, today: string): Formatters {
  const isJapanese = language === 'ja';
  const patterns = DATE_PATTERNS[language];
  const options = { locale: isJapanese ? ja : enUS };

  const applyPattern = (date: string, pattern: string) =>
    format(toLocalNoon(date), pattern, options);
  const isCurrentYear = (date: string) => getYear(date) === getYear(today);
  const formatName = (named: Named) => (isJapanese ? named.name : named.nameEn);
  const formatMonthDay = (date: string) =>
    applyPattern(date, isCurrentYear(date) ? patterns.monthDay : patterns.longDate);
  const formatShortDate = (date: string) =>
    applyPattern(date, isCurrentYear(date) ? patterns.shortDate : patterns.date);

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return formatShortDate(startDate);
    if (getYear(startDate) !== getYear(endDate)) {
      const separator = isJapanese ? '〜' : ' – ';
      return (
        applyPattern(startDate, patterns.date) + separator + applyPattern(endDate, patterns.date)
      );
    }
    // Within one year, Japanese states the year first and English last.
    if (isJapanese)
      return `${formatShortDate(startDate)}〜${applyPattern(endDate, patterns.shortDate)}`;
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return `${applyPattern(startDate, isSameMonth ? 'd' : patterns.shortDate)} – ${formatShortDate(endDate)}`;
  }

  function formatTimestamp(timestamp: number | string): string {
    const epochMs = new Date(timestamp).getTime();
    const date = getJapanDate(epochMs);
    const timeOfDay = new Date(epochMs - getJapanMidnight(date)).toISOString().slice(11, 16);
    return [formatMonthDay(date), timeOfDay].join(isJapanese ? ' ' : ', ');
  }

  return {
    formatDate: (date) => applyPattern(date, patterns.date),
    formatLongDate: (date) => applyPattern(date, patterns.longDate),
    formatShortDate,
    formatMonthDay,
    formatDateWithWeekday: (date) =>
      applyPattern(date, isCurrentYear(date) ? patterns.dayWithWeekday : patterns.dateWithWeekday),
    formatWeekday: (date) => applyPattern(date, 'EEE'),
    formatDateRange,
    formatTimestamp,
    formatNumber,
    formatSignedNumber,
    formatCompactNumber,
    formatName,
    formatStation: (station, region) =>
      (region ? [station, region] : [station]).map(formatName).join(isJapanese ? '・' : ', '),
    joinDetails: (details) => details.join(isJapanese ? '・' : ' · '),
  };
}
