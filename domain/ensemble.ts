/**
 * The likely range of a simulation: its future days are replayed with the weather of each recent
 * year, moved to the present temperature level. docs/calculation.md has the method and its backtest.
 */
import { addDays, addYears, type DateRange, getDayDifference, type IsoDate } from './calendar';
import { type CountedSpan, listContributions, listRunningTotals } from './heatSum';
import { fromMilli, toMilli } from './numbers';
import {
  buildResult,
  type CandidateDays,
  findCountedSpan,
  getCandidateDays,
  listDayContributions,
  type SimulationInput,
  type SimulationPattern,
  type SimulationResult,
} from './simulation';
import { type DailyColumn, listNormalMeans, listObservedValues, type MeanWeather } from './weather';

export const HISTORY_YEAR_COUNT = 15;
export const MIN_MEMBER_COUNT = 8;
const MIN_YEAR_COVERAGE = 0.9;
const LEVEL_DAY_COUNT = 730;

/** The 10th and 90th percentile of the members' running totals on one day. */
export interface BandPoint {
  date: IsoDate;
  low: number;
  high: number;
}

/** Percentiles ascend in the pattern's unknown: the total, the end date or the start date. */
export interface EnsembleResult {
  p10: SimulationResult;
  p50: SimulationResult;
  p90: SimulationResult;
  memberCount: number;
  notReachedCount: number;
  /**
   * One point per day from the plain simulation's resultStart to its end, or to p90's end when that
   * is later. Before referenceToday, low equals high.
   */
  band: BandPoint[];
}

interface Member {
  days: CandidateDays;
  contributions: number[];
  span: CountedSpan;
}

/** The days whose observed means runEnsemble reads. */
export function getHistoryRange(referenceToday: IsoDate): DateRange {
  return {
    startDate: addYears(referenceToday, -HISTORY_YEAR_COUNT),
    endDate: addDays(referenceToday, -1),
  };
}

/** Observed minus normal, in thousandths, for each day of `range`. */
function listAnomalies(weather: MeanWeather, range: DateRange): DailyColumn {
  const observedMeans = listObservedValues(weather.observations, 'meanC', range);
  return listNormalMeans(weather.normals, range).map((normalMean, index) => {
    const observedMean = observedMeans[index] ?? null;
    return observedMean === null ? null : toMilli(observedMean - normalMean);
  });
}

function sumPresent(values: DailyColumn): { count: number; total: number } {
  let count = 0;
  let total = 0;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? null;
    if (value !== null) {
      count += 1;
      total += value;
    }
  }
  return { count, total };
}

/** How much warmer the last two years were than the whole history, in thousandths. */
function getLevelShift(anomalies: DailyColumn): number {
  const recent = sumPresent(anomalies.slice(-LEVEL_DAY_COUNT));
  // The mean of a few weeks is weather, not a level.
  if (recent.count < LEVEL_DAY_COUNT / 2) return 0;
  const overall = sumPresent(anomalies);
  return Math.round(recent.total / recent.count - overall.total / overall.count);
}

/** The index in `anomalies` at which each sufficiently observed year starts. */
function listUsableYearIndexes(anomalies: DailyColumn, referenceToday: IsoDate): number[] {
  const getYearIndex = (yearsAgo: number): number =>
    anomalies.length - getDayDifference(addYears(referenceToday, -yearsAgo), referenceToday);
  const yearIndexes: number[] = [];
  for (let yearsAgo = 1; yearsAgo <= HISTORY_YEAR_COUNT; yearsAgo += 1) {
    const yearIndex = getYearIndex(yearsAgo);
    const year = anomalies.slice(yearIndex, getYearIndex(yearsAgo - 1));
    if (sumPresent(year).count >= year.length * MIN_YEAR_COVERAGE) yearIndexes.push(yearIndex);
  }
  return yearIndexes;
}

function listMembers(input: SimulationInput, days: CandidateDays, weather: MeanWeather): Member[] {
  const anomalies = listAnomalies(weather, getHistoryRange(input.referenceToday));
  const levelShift = getLevelShift(anomalies);
  const firstLeadDay = getDayDifference(input.referenceToday, days.range.startDate);
  const { pastDayCount } = days;
  const historyLength = anomalies.length;
  return listUsableYearIndexes(anomalies, input.referenceToday).map((yearIndex) => {
    const firstIndex = yearIndex + firstLeadDay;
    // A member that runs past the end of the history continues with the history's oldest year.
    const meansMilli = days.meansMilli.map((mean, index) =>
      index < pastDayCount
        ? mean
        : mean + levelShift + (anomalies[(firstIndex + index) % historyLength] ?? 0),
    );
    const contributions = listContributions(meansMilli, input);
    const span = findCountedSpan(input, contributions);
    return { days: { ...days, meansMilli }, contributions, span };
  });
}

/** A member that never reaches the target ranks as one day longer than any that does. */
function getRankKey(pattern: SimulationPattern, span: CountedSpan): number {
  if (pattern === 1) return span.totalMilli;
  const dayCount = span.endIndex - span.firstIndex + (span.isReached ? 0 : 1);
  return pattern === 2 ? dayCount : -dayCount;
}

function getNearestRank<Value>(sortedValues: ArrayLike<Value>, percent: number): Value {
  const value = sortedValues[Math.ceil((percent * sortedValues.length) / 100) - 1];
  if (value === undefined) throw new RangeError(`no value at percent ${percent} of an empty list`);
  return value;
}

function buildBand(
  members: readonly Member[],
  dates: readonly IsoDate[],
  firstIndex: number,
  endIndex: number,
): BandPoint[] {
  const totalsByMember = members.map(({ contributions }) =>
    listRunningTotals(contributions.slice(firstIndex, endIndex)),
  );
  // A typed array sorts numerically without a comparator call, which matters without a JIT.
  const dayTotals = new Float64Array(members.length);
  return dates.slice(firstIndex, endIndex).map((date, dayIndex) => {
    for (let memberIndex = 0; memberIndex < totalsByMember.length; memberIndex += 1) {
      dayTotals[memberIndex] = totalsByMember[memberIndex]?.[dayIndex] ?? 0;
    }
    dayTotals.sort();
    return {
      date,
      low: fromMilli(getNearestRank(dayTotals, 10)),
      high: fromMilli(getNearestRank(dayTotals, 90)),
    };
  });
}

/**
 * Returns null when the simulation counts no day from referenceToday on, or when fewer than
 * MIN_MEMBER_COUNT years are usable. The members ignore forecastOffsetC.
 */
export function runEnsemble(input: SimulationInput, weather: MeanWeather): EnsembleResult | null {
  const days = getCandidateDays(input, weather);
  const plainSpan = findCountedSpan(input, listDayContributions(input, days));
  if (plainSpan.endIndex <= days.pastDayCount) return null;

  const members = listMembers(input, days, weather);
  if (members.length < MIN_MEMBER_COUNT) return null;
  members.sort(
    (first, second) =>
      getRankKey(input.pattern, first.span) - getRankKey(input.pattern, second.span),
  );

  const buildPercentile = (percent: number): SimulationResult => {
    const member = getNearestRank(members, percent);
    return buildResult(input, member.days, member.contributions);
  };
  const bandEndIndex = Math.max(plainSpan.endIndex, getNearestRank(members, 90).span.endIndex);
  return {
    p10: buildPercentile(10),
    p50: buildPercentile(50),
    p90: buildPercentile(90),
    memberCount: members.length,
    notReachedCount: members.filter(({ span }) => !span.isReached).length,
    band: buildBand(members, days.dates, plainSpan.firstIndex, bandEndIndex),
  };
}
