import { addDays, type DateRange, getDayCount, getPreviousYearDate } from './calendar';
import { countForward, listContributions, listRunningTotals } from './heatSum';
import { fromMilli, toMilli } from './numbers';
import {
  findCountedSpan,
  MAX_SIMULATION_DAYS,
  type SimulationInput,
  type SimulationResult,
} from './simulation';
import { getCountedRange } from './simulationSummary';
import {
  listNormalMeans,
  listObservedValues,
  type MeanWeather,
  type NormalSeries,
} from './weather';

const MIN_LAST_YEAR_COVERAGE = 0.9;

/** A result against the same simulation under reference weather: normals, or last year's. */
export interface Comparison {
  /**
   * How many days faster the result accumulates than the reference; negative when slower. Null when
   * either of them does not reach the target.
   */
  leadDayCount: number | null;
  /** The result's total minus the reference's total over the same days. */
  totalDifference: number;
  /** The reference's running total for each of the result's dailyValues. */
  runningTotals: number[];
}

/**
 * The 731 days on which the reference may look for the target. They start with the counted days,
 * or end with them in pattern 3.
 */
function getReferenceRange(input: SimulationInput, counted: DateRange): DateRange {
  return input.pattern === 3
    ? { startDate: addDays(counted.endDate, 1 - MAX_SIMULATION_DAYS), endDate: counted.endDate }
    : {
        startDate: counted.startDate,
        endDate: addDays(counted.startDate, MAX_SIMULATION_DAYS - 1),
      };
}

/** Of one value per day of the reference range, those of the `count` days that the result counts. */
function sliceCountedDays<Value>(input: SimulationInput, values: Value[], count: number): Value[] {
  return input.pattern === 3 ? values.slice(-count) : values.slice(0, count);
}

/** Pattern 1 has no target, so the reference is timed to the day nearest to the result's total. */
function getPeriodLead(result: SimulationResult, contributions: readonly number[]): number | null {
  const { dailyValues, resultTotal } = result;
  const lastContribution = dailyValues[dailyValues.length - 1]?.contribution ?? 0;
  // A total that is not rising stands on many days, so it names no single one.
  if (resultTotal <= 0 || lastContribution <= 0) return null;
  const { isReached, endIndex, totalMilli } = countForward(contributions, toMilli(resultTotal));
  if (!isReached) return null;
  const excess = totalMilli - toMilli(resultTotal);
  const isPreviousDayNearer = excess * 2 > (contributions[endIndex - 1] ?? 0);
  return endIndex - (isPreviousDayNearer ? 1 : 0) - dailyValues.length;
}

function getLeadDayCount(
  input: SimulationInput,
  result: SimulationResult,
  contributions: readonly number[],
): number | null {
  if (input.pattern === 1) return getPeriodLead(result, contributions);
  const { isReached, firstIndex, endIndex } = findCountedSpan(input, contributions);
  if (!isReached || result.status === 'notReached') return null;
  return endIndex - firstIndex - result.dailyValues.length;
}

function compareWithMeans(
  input: SimulationInput,
  result: SimulationResult,
  referenceMeans: readonly number[],
): Comparison {
  const contributions = listContributions(referenceMeans.map(toMilli), input);
  const totals = listRunningTotals(
    sliceCountedDays(input, contributions, result.dailyValues.length),
  );
  return {
    leadDayCount: getLeadDayCount(input, result, contributions),
    totalDifference: fromMilli(toMilli(result.resultTotal) - (totals[totals.length - 1] ?? 0)),
    runningTotals: totals.map(fromMilli),
  };
}

export function compareWithNormal(
  input: SimulationInput,
  result: SimulationResult,
  normals: NormalSeries,
): Comparison {
  const range = getReferenceRange(input, getCountedRange(result));
  return compareWithMeans(input, result, listNormalMeans(normals, range));
}

/** Returns null when less than 90% of the same days of last year were observed before referenceToday. */
export function compareWithLastYear(
  input: SimulationInput,
  result: SimulationResult,
  weather: MeanWeather,
): Comparison | null {
  const counted = getCountedRange(result);
  const range = getReferenceRange(input, {
    startDate: getPreviousYearDate(counted.startDate),
    endDate: getPreviousYearDate(counted.endDate),
  });
  const pastDayCount = getDayCount({ ...range, endDate: addDays(input.referenceToday, -1) });
  const observedMeans = listObservedValues(weather.observations, 'meanC', range).map(
    (mean, index) => (index < pastDayCount ? mean : null),
  );
  const countedMeans = sliceCountedDays(input, observedMeans, result.dailyValues.length);
  const observedCount = countedMeans.filter((mean) => mean !== null).length;
  if (observedCount < countedMeans.length * MIN_LAST_YEAR_COVERAGE) return null;

  const normalMeans = listNormalMeans(weather.normals, range);
  const referenceMeans = normalMeans.map((normalMean, index) => observedMeans[index] ?? normalMean);
  return compareWithMeans(input, result, referenceMeans);
}
