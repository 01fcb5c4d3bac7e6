import { runSimulation, type SimulationInput, type SimulationResult } from './simulation';
import type { StationWeather } from './weather';

/** The run to the second target, whose end closes the harvest window; null when there is none. */
export function runSecondTarget(
  input: SimulationInput,
  secondTargetCD: number | null,
  weather: StationWeather,
): SimulationResult | null {
  if (input.pattern !== 2 || secondTargetCD === null) return null;
  return runSimulation({ ...input, targetCD: secondTargetCD }, weather);
}
