import { useMemo } from 'react';

import { type Comparison, compareWithLastYear, compareWithNormal } from '@/domain/comparison';
import { type EnsembleResult, runEnsemble } from '@/domain/ensemble';
import type { SimulationResult } from '@/domain/simulation';
import type { SimulationRun } from '@/domain/simulationRun';
import { type SimulationSettings, toSimulationInput } from '@/domain/simulationSettings';
import { getLoadedData, type LoadState } from '@/services/loadState';

import { useMeanHistory } from './useMeanHistory';
import { type SimulationRunState, useSimulationRun } from './useSimulationRun';
import { useToday } from './useToday';

/** A run with everything derived from it. The parts that need the history arrive after the run. */
export interface SimulationReportState {
  settings: SimulationSettings;
  state: LoadState<SimulationRun>;
  /** The run on cached days alone, while recent days cannot be loaded. */
  fallbackRun: SimulationRun | null;
  /** The run to the second target; null without one, and until its days have been loaded. */
  secondResult: SimulationResult | null;
  normalComparison: Comparison | null;
  historyState: LoadState<unknown>;
  ensemble: EnsembleResult | null;
  lastYearComparison: Comparison | null;
  /** Asks the server again for the run's data and for the history. */
  refresh: () => Promise<unknown>;
}

function applyFallback(state: SimulationRunState, isAllowed: boolean): LoadState<SimulationRun> {
  const { fallbackRun, isFetching, retry } = state;
  return fallbackRun && isAllowed
    ? { status: 'ready', data: fallbackRun, stale: null, isFetching, retry }
    : state;
}

/** With `isFallbackAllowed`, a run that lacks recent days rests on the cached days instead. */
export function useSimulationReport(
  stationId: string | null,
  settings: SimulationSettings,
  isFallbackAllowed: boolean,
): SimulationReportState {
  const input = toSimulationInput(settings, useToday());
  const runState = useSimulationRun(stationId === null ? null : { stationId, input });
  const state = applyFallback(runState, isFallbackAllowed);
  const run = getLoadedData(state);

  const { secondTargetCD } = settings;
  const secondState = useSimulationRun(
    run && secondTargetCD !== null
      ? { stationId: run.stationId, input: { ...run.input, targetCD: secondTargetCD } }
      : null,
  );
  const secondRun = getLoadedData(applyFallback(secondState, isFallbackAllowed));

  // The history is the largest download, so it starts only once the result is on screen.
  const historyState = useMeanHistory(run?.stationId ?? null, (run?.input ?? input).referenceToday);
  const history = getLoadedData(historyState);

  const normalComparison = useMemo(
    () => run && compareWithNormal(run.input, run.result, run.weather.normals),
    [run],
  );
  const historyResults = useMemo(() => {
    if (!run || !history) return { ensemble: null, lastYearComparison: null };
    const weather = { observations: history, normals: run.weather.normals };
    return {
      ensemble: runEnsemble(run.input, weather),
      lastYearComparison: compareWithLastYear(run.input, run.result, weather),
    };
  }, [run, history]);

  return {
    settings,
    state,
    fallbackRun: runState.fallbackRun,
    secondResult: secondRun?.result ?? null,
    normalComparison,
    historyState,
    ...historyResults,
    refresh: () => Promise.all([state.retry(), historyState.retry()]),
  };
}
