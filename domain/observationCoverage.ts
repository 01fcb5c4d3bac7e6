/** Observations are downloaded per station and calendar year. These rules say which are needed. */
import {
  addDays,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  getYear,
  getYearRange,
  type IsoDate,
} from './calendar';
import {
  listObservedValues,
  type MeanSeries,
  type ObservationSeries,
  type WeatherElement,
} from './weather';

/** The part of `range` before `today`, or null when it has none. */
export function getPastRange(range: DateRange, today: IsoDate): DateRange | null {
  if (range.startDate >= today) return null;
  return { startDate: range.startDate, endDate: getEarlierDate(range.endDate, addDays(today, -1)) };
}

/** The last day whose observation a run may read: before referenceToday, and before today. */
export function getLastPastDate(referenceToday: IsoDate, today: IsoDate): IsoDate {
  return addDays(getEarlierDate(referenceToday, today), -1);
}

export function listYears(range: DateRange | null): number[] {
  if (!range) return [];
  const firstYear = getYear(range.startDate);
  return Array.from(
    { length: getYear(range.endDate) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
}

/** The last date that was downloaded. A null inside the series is a gap, not a missing download. */
export function getCoveredEndDate(series: MeanSeries): IsoDate {
  return addDays(series.startDate, series.meanC.length - 1);
}

function findYear(
  yearlySeries: readonly ObservationSeries[],
  year: number,
): ObservationSeries | undefined {
  return yearlySeries.find((series) => getYear(series.startDate) === year);
}

function clipToYear(range: DateRange, year: number): DateRange {
  const { startDate, endDate } = getYearRange(year);
  return {
    startDate: getLaterDate(range.startDate, startDate),
    endDate: getEarlierDate(range.endDate, endDate),
  };
}

export function isRangeCovered(
  yearlySeries: readonly ObservationSeries[],
  range: DateRange | null,
): boolean {
  if (!range) return true;
  return listYears(range).every((year) => {
    const series = findYear(yearlySeries, year);
    return series !== undefined && getCoveredEndDate(series) >= clipToYear(range, year).endDate;
  });
}

/** One series with an entry per day of `range`, null where no year has a value. */
export function joinObservations(
  stationId: string,
  yearlySeries: readonly ObservationSeries[],
  range: DateRange,
): ObservationSeries {
  const emptySeries = {
    startDate: range.startDate,
    meanC: [],
    maxC: [],
    minC: [],
    precipMm: [],
    sunshineH: [],
  };
  const joinColumn = (element: WeatherElement): (number | null)[] =>
    listYears(range).flatMap((year) =>
      listObservedValues(
        findYear(yearlySeries, year) ?? emptySeries,
        element,
        clipToYear(range, year),
      ),
    );
  return {
    stationId,
    startDate: range.startDate,
    meanC: joinColumn('meanC'),
    maxC: joinColumn('maxC'),
    minC: joinColumn('minC'),
    precipMm: joinColumn('precipMm'),
    sunshineH: joinColumn('sunshineH'),
  };
}
