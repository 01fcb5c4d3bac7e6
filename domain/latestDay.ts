import { addDays, type DateRange, type IsoDate } from './calendar';
import type { ObservationSeries } from './weather';

const RECENT_DAY_COUNT = 31;

export interface LatestDay {
  date: IsoDate;
  meanC: number;
  precipMm: number | null;
  sunshineH: number | null;
}

/** The days in which Home looks for a station's latest observation. */
export function getRecentRange(today: IsoDate): DateRange {
  return { startDate: addDays(today, -RECENT_DAY_COUNT), endDate: addDays(today, -1) };
}

/** The last day of `series` that has a mean temperature. */
export function findLatestDay(series: ObservationSeries): LatestDay | null {
  for (let index = series.meanC.length - 1; index >= 0; index -= 1) {
    const meanC = series.meanC[index] ?? null;
    if (meanC === null) continue;
    return {
      date: addDays(series.startDate, index),
      meanC,
      precipMm: series.precipMm[index] ?? null,
      sunshineH: series.sunshineH[index] ?? null,
    };
  }
  return null;
}
