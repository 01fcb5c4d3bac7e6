import {
  type DateRange,
  getDayCount,
  getDayDifference,
  type IsoDate,
  listMonthDayIndexes,
  MONTH_DAYS,
} from './calendar';

export const WEATHER_ELEMENTS = ['meanC', 'maxC', 'minC', 'precipMm', 'sunshineH'] as const;
export type WeatherElement = (typeof WEATHER_ELEMENTS)[number];

/** One entry per day; null is a missing value. */
export type DailyColumn = readonly (number | null)[];

export interface MeanSeries {
  stationId: string;
  /** The date of each column's first entry. */
  startDate: IsoDate;
  meanC: DailyColumn;
}

export interface ObservationSeries extends MeanSeries, Record<WeatherElement, DailyColumn> {}

/** 365 entries in calendar order, without 29 February. */
export interface NormalSeries extends Record<WeatherElement, DailyColumn> {
  stationId: string;
  monthDay: readonly string[];
  meanC: readonly number[];
}

export interface StationWeather {
  observations: ObservationSeries;
  normals: NormalSeries;
}

/** The part of StationWeather that a heat sum depends on. */
export interface MeanWeather {
  observations: MeanSeries;
  normals: NormalSeries;
}

/** One value per day of `range`; days that `series` does not cover are null. */
export function listObservedValues<Element extends WeatherElement>(
  series: { startDate: IsoDate } & Record<Element, DailyColumn>,
  element: Element,
  range: DateRange,
): (number | null)[] {
  const column: DailyColumn = series[element];
  const firstIndex = getDayDifference(series.startDate, range.startDate);
  const endIndex = firstIndex + getDayCount(range);
  const values: (number | null)[] = [];
  for (let index = firstIndex; index < endIndex; index += 1) {
    values.push(index < 0 ? null : (column[index] ?? null));
  }
  return values;
}

/** One normal per day of `range`. 29 February takes the normal of 28 February. */
export function listNormalValues(
  normals: NormalSeries,
  element: WeatherElement,
  range: DateRange,
): (number | null)[] {
  const column = normals[element];
  return listMonthDayIndexes(range).map((index) => column[index] ?? null);
}

/** As listNormalValues, for the one element that is never missing. */
export function listNormalMeans(normals: NormalSeries, range: DateRange): number[] {
  const { meanC, stationId } = normals;
  return listMonthDayIndexes(range).map((index) => {
    const normalMean = meanC[index];
    if (normalMean === undefined) {
      throw new RangeError(`normals of station ${stationId} lack meanC for ${MONTH_DAYS[index]}`);
    }
    return normalMean;
  });
}

export function getNormalValue(
  normals: NormalSeries,
  element: WeatherElement,
  date: IsoDate,
): number | null {
  return listNormalValues(normals, element, { startDate: date, endDate: date })[0] ?? null;
}
