import { addDays, type DateRange, type IsoDate } from './calendar';
import type { ObservationSeries } from './weather';

const LOOKUP_DAY_COUNT = 31;

export interface LatestDay {
  date: IsoDate;
  meanC: number;
  precipMm: number | null;
  sunshineH: number | null;
}

function getRangeEndingOn(endDate: IsoDate): DateRange {
  return { startDate: addDays(endDate, 1 - LOOKUP_DAY_COUNT), endDate };
}

/**
 * The days in which Home looks for a station's latest observation. The range ends yesterday unless
 * `lastObservationDate` precedes that range: a cached station list can lag the observations.
 */
export function getLatestDayRange(lastObservationDate: IsoDate | null, today: IsoDate): DateRange {
  const recentRange = getRangeEndingOn(addDays(today, -1));
  return lastObservationDate !== null && lastObservationDate < recentRange.startDate
    ? getRangeEndingOn(lastObservationDate)
    : recentRange;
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
