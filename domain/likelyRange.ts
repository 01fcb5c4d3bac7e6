import type { IsoDate } from './calendar';
import type { EnsembleResult } from './ensemble';
import type { SimulationInput, SimulationResult } from './simulation';
import { getSolvedDate } from './simulationSummary';

/** The pattern's unknown at p10, p50 and p90. A date is null where the target is not reached. */
export type LikelyRange =
  | { kind: 'total'; low: number; median: number; high: number }
  | { kind: 'date'; low: IsoDate | null; median: IsoDate | null; high: IsoDate | null };

export function getLikelyRange(
  { pattern }: Pick<SimulationInput, 'pattern'>,
  { p10, p50, p90 }: EnsembleResult,
): LikelyRange {
  if (pattern === 1) {
    return { kind: 'total', low: p10.resultTotal, median: p50.resultTotal, high: p90.resultTotal };
  }
  return {
    kind: 'date',
    low: getSolvedDate(pattern, p10),
    median: getSolvedDate(pattern, p50),
    high: getSolvedDate(pattern, p90),
  };
}

/** Orders results of one input from cool to warm: a higher total, or fewer days to the target. */
function getWarmthKey({ pattern }: SimulationInput, result: SimulationResult): number {
  if (pattern === 1) return result.resultTotal;
  return result.status === 'reached' ? -result.dailyValues.length : -Infinity;
}

/** On which side of `result` the whole range lies, or null when the range contains it. */
export function findRangeSide(
  input: SimulationInput,
  result: SimulationResult,
  { p10, p90 }: EnsembleResult,
): 'warmer' | 'cooler' | null {
  const resultKey = getWarmthKey(input, result);
  const rangeKeys = [getWarmthKey(input, p10), getWarmthKey(input, p90)];
  if (rangeKeys.every((key) => key > resultKey)) return 'warmer';
  if (rangeKeys.every((key) => key < resultKey)) return 'cooler';
  return null;
}
