import {
  type DateRange,
  getDayDifference,
  getPreviousYearDate,
  type IsoDate,
  listDates,
} from './calendar';
import { type DailyStatistics, getDailyStatistics } from './dailyStatistics';
import {
  type DailyColumn,
  listNormalValues,
  listObservedValues,
  type NormalSeries,
  type ObservationSeries,
  type WeatherElement,
} from './weather';

export const SEARCH_DATA_TYPES = ['mean', 'maxMin', 'precipitation', 'sunshine'] as const;
export type SearchDataType = (typeof SEARCH_DATA_TYPES)[number];

/** How a period is summarised: temperatures are averaged and amounts are added up. */
export type Aggregation = 'mean' | 'total';

type NonEmptyArray<Item> = [Item, ...Item[]];

const DATA_TYPE_RULES: Record<
  SearchDataType,
  { elements: NonEmptyArray<WeatherElement>; aggregation: Aggregation }
> = {
  mean: { elements: ['meanC'], aggregation: 'mean' },
  maxMin: { elements: ['maxC', 'minC'], aggregation: 'mean' },
  precipitation: { elements: ['precipMm'], aggregation: 'total' },
  sunshine: { elements: ['sunshineH'], aggregation: 'total' },
};

/** Each column has one entry per day of the searched range. */
export interface SearchSeries {
  element: WeatherElement;
  values: DailyColumn;
  statistics: DailyStatistics;
  /** Null when the normals or last year's observations are absent for the whole range. */
  normalValues: DailyColumn | null;
  lastYearValues: DailyColumn | null;
  /** The aggregate of the normals on the observed days only, so that a gap does not bias a comparison. */
  normalAggregate: number | null;
}

export interface SearchResult {
  dataType: SearchDataType;
  aggregation: Aggregation;
  range: DateRange;
  dates: IsoDate[];
  /** All in one unit. */
  series: NonEmptyArray<SearchSeries>;
  /** Days on which every series has a value. */
  completeDayCount: number;
  /** The last day on which any series has a value. */
  lastObservedDate: IsoDate | null;
}

export interface SearchWeather {
  observations: ObservationSeries;
  normals: NormalSeries | null;
  lastYearObservations: ObservationSeries | null;
}

export function isObservedAtStation(
  dataType: SearchDataType,
  station: { hasSunshine: boolean },
): boolean {
  return dataType !== 'sunshine' || station.hasSunshine;
}

function discardIfEmpty(column: DailyColumn | null): DailyColumn | null {
  return column?.some((value) => value !== null) ? column : null;
}

/** Pairs days by month and day, not by position, so that a leap day does not shift the rest. */
function listLastYearValues(
  series: ObservationSeries,
  element: WeatherElement,
  dates: readonly IsoDate[],
): DailyColumn {
  return dates.map(
    (date) =>
      series[element][getDayDifference(series.startDate, getPreviousYearDate(date))] ?? null,
  );
}

function getNormalAggregate(
  values: DailyColumn,
  normalValues: DailyColumn | null,
  aggregation: Aggregation,
): number | null {
  const pairedNormals = (normalValues ?? []).filter((_, dayIndex) => values[dayIndex] !== null);
  return pairedNormals.includes(null) ? null : getDailyStatistics(pairedNormals)[aggregation];
}

export function buildSearchResult(
  dataType: SearchDataType,
  range: DateRange,
  weather: SearchWeather,
): SearchResult {
  const { elements, aggregation } = DATA_TYPE_RULES[dataType];
  const { observations, normals, lastYearObservations } = weather;
  const dates = listDates(range);
  const createSeries = (element: WeatherElement): SearchSeries => {
    const values = listObservedValues(observations, element, range);
    const normalValues = discardIfEmpty(normals && listNormalValues(normals, element, range));
    return {
      element,
      values,
      statistics: getDailyStatistics(values),
      normalValues,
      lastYearValues: discardIfEmpty(
        lastYearObservations && listLastYearValues(lastYearObservations, element, dates),
      ),
      normalAggregate: getNormalAggregate(values, normalValues, aggregation),
    };
  };
  const [firstElement, ...otherElements] = elements;
  const series: SearchResult['series'] = [
    createSeries(firstElement),
    ...otherElements.map(createSeries),
  ];
  const observedDates = dates.filter((_, dayIndex) =>
    series.some(({ values }) => values[dayIndex] !== null),
  );
  const completeDates = dates.filter((_, dayIndex) =>
    series.every(({ values }) => values[dayIndex] !== null),
  );
  return {
    dataType,
    aggregation,
    range,
    dates,
    series,
    completeDayCount: completeDates.length,
    lastObservedDate: observedDates[observedDates.length - 1] ?? null,
  };
}

/** A mean's difference from normal in °C, or a total's percentage of normal. Null without a basis. */
export function compareSeriesWithNormal(
  { statistics, normalAggregate }: SearchSeries,
  aggregation: Aggregation,
): number | null {
  const aggregate = statistics[aggregation];
  if (aggregate === null || normalAggregate === null) return null;
  if (aggregation === 'mean') return aggregate - normalAggregate;
  return normalAggregate > 0 ? (aggregate / normalAggregate) * 100 : null;
}
