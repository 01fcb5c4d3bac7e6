import {
  addDays,
  type DateRange,
  getDayCount,
  getDayDifference,
  getEarlierDate,
  type IsoDate,
  listDates,
} from './calendar';
import {
  type ContributionRule,
  countAll,
  countBackward,
  type CountedSpan,
  countForward,
  listContributions,
} from './heatSum';
import { fromMilli, toMilli } from './numbers';
import {
  type DailyColumn,
  listNormalMeans,
  listNormalValues,
  listObservedValues,
  type MeanWeather,
  type StationWeather,
  type WeatherElement,
} from './weather';

export type { BaseMethod } from './heatSum';

export const MAX_SIMULATION_DAYS = 731;

/** What is unknown. 1: the total of a period; 2: the end date; 3: the start date. */
export type SimulationPattern = 1 | 2 | 3;
export type SimulationStatus = 'reached' | 'notReached';
/** `filled` is a past day whose observed mean is missing, so that its normal is used. */
export type DaySource = 'observed' | 'filled' | 'normal';

/** Fields that the pattern does not use are null. */
export interface SimulationInput extends ContributionRule {
  pattern: SimulationPattern;
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  targetCD: number | null;
  /** The first day that takes its normal instead of its observation. */
  referenceToday: IsoDate;
  /** Added to the days from referenceToday on. */
  forecastOffsetC: number;
}

export interface DailyValue {
  date: IsoDate;
  source: DaySource;
  /** The station's observed or normal mean, before any offset or cutoff. */
  meanC: number;
  maxC: number | null;
  minC: number | null;
  precipMm: number | null;
  sunshineH: number | null;
  /** What the day adds to the total, in °C·days. */
  contribution: number;
  /** The total from resultStart through this day. */
  runningTotal: number;
}

export interface SimulationResult {
  status: SimulationStatus;
  resultStart: IsoDate;
  /** Null when pattern 2 does not reach its target. */
  resultEnd: IsoDate | null;
  resultTotal: number;
  /** In calendar order for every pattern. */
  dailyValues: DailyValue[];
}

/** The days that a simulation may count, as columns in calendar order. */
export interface CandidateDays {
  range: DateRange;
  dates: readonly IsoDate[];
  /** The number of leading days that precede referenceToday. */
  pastDayCount: number;
  observedMeans: DailyColumn;
  /** The observed mean of a past day that has one, otherwise the normal. */
  meansMilli: readonly number[];
}

type OtherColumns = Partial<Record<Exclude<WeatherElement, 'meanC'>, DailyColumn>>;

function requireField<Name extends 'startDate' | 'endDate' | 'targetCD'>(
  input: SimulationInput,
  name: Name,
): NonNullable<SimulationInput[Name]> {
  const value = input[name];
  if (value === null) throw new RangeError(`pattern ${input.pattern} requires ${name}`);
  return value;
}

/** The period of pattern 1, or the 731 days in which patterns 2 and 3 look for the target. */
export function getCandidateRange(input: SimulationInput): DateRange {
  if (input.pattern === 3) {
    const endDate = requireField(input, 'endDate');
    return { startDate: addDays(endDate, 1 - MAX_SIMULATION_DAYS), endDate };
  }
  const startDate = requireField(input, 'startDate');
  if (input.pattern === 2) {
    return { startDate, endDate: addDays(startDate, MAX_SIMULATION_DAYS - 1) };
  }
  const range = { startDate, endDate: requireField(input, 'endDate') };
  const dayCount = getDayCount(range);
  if (dayCount < 1 || dayCount > MAX_SIMULATION_DAYS) {
    throw new RangeError(
      `startDate ${startDate} to endDate ${range.endDate} must span 1 to ${MAX_SIMULATION_DAYS} days`,
    );
  }
  return range;
}

/** The days whose observations a run may read, or null when it reads only normals. */
export function getObservationRange(input: SimulationInput): DateRange | null {
  const { startDate, endDate } = getCandidateRange(input);
  if (startDate >= input.referenceToday) return null;
  return { startDate, endDate: getEarlierDate(endDate, addDays(input.referenceToday, -1)) };
}

export function getCandidateDays(input: SimulationInput, weather: MeanWeather): CandidateDays {
  const range = getCandidateRange(input);
  const pastRange = getObservationRange(input);
  const observedMeans = pastRange
    ? listObservedValues(weather.observations, 'meanC', pastRange)
    : [];
  return {
    range,
    dates: listDates(range),
    pastDayCount: observedMeans.length,
    observedMeans,
    meansMilli: listNormalMeans(weather.normals, range).map((normalMean, index) =>
      toMilli(observedMeans[index] ?? normalMean),
    ),
  };
}

/** The contribution of each candidate day, with forecastOffsetC on those from referenceToday on. */
export function listDayContributions(input: SimulationInput, days: CandidateDays): number[] {
  const offset = toMilli(input.forecastOffsetC);
  const { meansMilli, pastDayCount } = days;
  return listContributions(
    meansMilli.map((mean, index) => (index < pastDayCount ? mean : mean + offset)),
    input,
  );
}

/** Solves the pattern: finds which of the candidate days are counted. */
export function findCountedSpan(
  input: SimulationInput,
  contributions: readonly number[],
): CountedSpan {
  if (input.pattern === 1) return countAll(contributions);
  const targetCD = requireField(input, 'targetCD');
  if (!(targetCD > 0)) throw new RangeError(`targetCD must be above 0, got ${targetCD}`);
  // A target below one thousandth would round to 0 and count no day at all.
  const targetMilli = Math.max(toMilli(targetCD), 1);
  const count = input.pattern === 2 ? countForward : countBackward;
  return count(contributions, targetMilli);
}

export function buildResult(
  input: SimulationInput,
  days: CandidateDays,
  contributions: readonly number[],
  { maxC = [], minC = [], precipMm = [], sunshineH = [] }: OtherColumns = {},
): SimulationResult {
  const { isReached, firstIndex, endIndex, totalMilli } = findCountedSpan(input, contributions);
  const { meansMilli, observedMeans, pastDayCount, range } = days;
  let runningTotalMilli = 0;
  const dailyValues = days.dates.slice(firstIndex, endIndex).map((date, dayOffset): DailyValue => {
    const index = firstIndex + dayOffset;
    const contribution = contributions[index] ?? 0;
    const pastSource = observedMeans[index] === null ? 'filled' : 'observed';
    runningTotalMilli += contribution;
    return {
      date,
      source: index < pastDayCount ? pastSource : 'normal',
      meanC: fromMilli(meansMilli[index] ?? 0),
      maxC: maxC[index] ?? null,
      minC: minC[index] ?? null,
      precipMm: precipMm[index] ?? null,
      sunshineH: sunshineH[index] ?? null,
      contribution: fromMilli(contribution),
      runningTotal: fromMilli(runningTotalMilli),
    };
  });
  const hasEnd = isReached || input.pattern === 3;
  return {
    status: isReached ? 'reached' : 'notReached',
    resultStart: addDays(range.startDate, firstIndex),
    resultEnd: hasEnd ? addDays(range.startDate, endIndex - 1) : null,
    resultTotal: fromMilli(totalMilli),
    dailyValues,
  };
}

/** Observed before referenceToday, where a missing value stays a gap, and normal from then on. */
function listElementValues(
  element: WeatherElement,
  range: DateRange,
  referenceToday: IsoDate,
  weather: StationWeather,
): DailyColumn {
  const pastDayCount = Math.max(getDayDifference(range.startDate, referenceToday), 0);
  return [
    ...listObservedValues(weather.observations, element, range).slice(0, pastDayCount),
    ...listNormalValues(weather.normals, element, range).slice(pastDayCount),
  ];
}

/** Throws a RangeError for an input that lacks a field of its pattern, or for incomplete normals. */
export function runSimulation(input: SimulationInput, weather: StationWeather): SimulationResult {
  const days = getCandidateDays(input, weather);
  const listValues = (element: WeatherElement): DailyColumn =>
    listElementValues(element, days.range, input.referenceToday, weather);
  return buildResult(input, days, listDayContributions(input, days), {
    maxC: listValues('maxC'),
    minC: listValues('minC'),
    precipMm: listValues('precipMm'),
    sunshineH: listValues('sunshineH'),
  });
}
