import type { ShadedRegion } from '@/components/charts/chartLayer';
import type { SimulationResult } from '@/domain/simulation';
import type { ElementSource } from '@/domain/simulationElements';

/** The run to the second target when that is reached, since its days include the result's own. */
export function getDisplayedResult(
  result: SimulationResult,
  secondResult?: SimulationResult | null,
): SimulationResult {
  return secondResult?.status === 'reached' ? secondResult : result;
}

/** The days that rest on normals; undefined when the whole period is in the past. */
export function getNormalRegion(sources: readonly ElementSource[]): ShadedRegion | undefined {
  const startIndex = sources.indexOf('normal');
  return startIndex === -1 ? undefined : { startIndex };
}
