/** The figures of a run that stay on the device, so that Home shows them without weather data. */
import * as valibot from 'valibot';

import { addDays, getDayDifference, type IsoDate } from './calendar';
import { runEnsemble } from './ensemble';
import { runSecondTarget } from './harvestWindow';
import { getLikelyRange, type LikelyRange } from './likelyRange';
import { roundDecimal } from './numbers';
import { getCoveredEndDate } from './observationCoverage';
import {
  isoDateSchema,
  pickStoredResult,
  type SavedSimulation,
  type StoredResult,
  storedResultSchema,
} from './savedSimulation';
import type { SimulationPattern } from './simulation';
import {
  type DownloadedWeather,
  runOnDownloadedWeather,
  runThroughDownloadedEnd,
  type SimulationRun,
} from './simulationRun';
import { toSimulationInput } from './simulationSettings';
import { getSolvedDate, summarizeSimulation } from './simulationSummary';
import type { MeanSeries } from './weather';

const optionalDateSchema = valibot.nullable(isoDateSchema);
const PERCENTILE_NAMES = ['low', 'median', 'high'] as const;

const likelyRangeSchema = valibot.variant('kind', [
  valibot.object({
    kind: valibot.literal('total'),
    ...valibot.entriesFromList(PERCENTILE_NAMES, valibot.number()),
  }),
  valibot.object({
    kind: valibot.literal('date'),
    ...valibot.entriesFromList(PERCENTILE_NAMES, optionalDateSchema),
  }),
]);

export const datedResultSchema = valibot.object({
  ...storedResultSchema.entries,
  /** See getSettingsKey. */
  settingsKey: valibot.string(),
  referenceToday: isoDateSchema,
});

export const resultSnapshotSchema = valibot.object({
  ...datedResultSchema.entries,
  /** Null when only the result of the last save is known, and it includes days to come. */
  pastTotal: valibot.nullable(valibot.number()),
  lastObservedDate: optionalDateSchema,
  filledDayCount: valibot.nullable(valibot.number()),
  secondEndDate: optionalDateSchema,
  likelyRange: valibot.nullable(likelyRangeSchema),
});

export type DatedResult = valibot.InferOutput<typeof datedResultSchema>;
export type ResultSnapshot = valibot.InferOutput<typeof resultSnapshotSchema>;

/** Changes with every edit that affects the result, and not with the passing of days. */
export function getSettingsKey(simulation: SavedSimulation): string {
  const input = toSimulationInput(simulation, 'today');
  return [simulation.stationId, simulation.secondTargetCD, ...Object.values(input)].join();
}

export function pickDatedResult(result: DatedResult): DatedResult {
  return {
    ...pickStoredResult(result),
    settingsKey: result.settingsKey,
    referenceToday: result.referenceToday,
  };
}

/** `storedSnapshot` if it belongs to the present settings, otherwise the result of the last save. */
export function getCurrentSnapshot(
  simulation: SavedSimulation,
  storedSnapshot: ResultSnapshot | undefined,
): ResultSnapshot {
  const settingsKey = getSettingsKey(simulation);
  if (storedSnapshot?.settingsKey === settingsKey) return storedSnapshot;
  const { referenceToday, resultEnd, resultTotal } = simulation;
  return {
    ...pickDatedResult({ ...simulation, settingsKey }),
    pastTotal: resultEnd !== null && resultEnd < referenceToday ? resultTotal : null,
    lastObservedDate: null,
    filledDayCount: null,
    secondEndDate: null,
    likelyRange: null,
  };
}

function runLikelyRange(
  { input, weather }: SimulationRun,
  history: MeanSeries,
): LikelyRange | null {
  const ensemble = runEnsemble(input, { observations: history, normals: weather.normals });
  return ensemble && getLikelyRange(input, ensemble);
}

interface SnapshotWeather extends DownloadedWeather {
  history: MeanSeries | null;
}

/**
 * Runs the simulation on the downloaded weather, or through the end of it when recent days are
 * missing. Returns previousSnapshot when that is the more recent result. Until `history` reaches
 * the run's reference date, the previous likely range is kept.
 */
export function refreshSnapshot(
  simulation: SavedSimulation,
  previousSnapshot: ResultSnapshot,
  { history, ...downloadedWeather }: SnapshotWeather,
  today: IsoDate,
): ResultSnapshot {
  const request = { stationId: simulation.stationId, input: toSimulationInput(simulation, today) };
  const currentRun = runOnDownloadedWeather(request, downloadedWeather, today);
  const run = currentRun ?? runThroughDownloadedEnd(request, downloadedWeather, today);
  if (!run || (!currentRun && run.input.referenceToday < previousSnapshot.referenceToday))
    return previousSnapshot;

  const { input, result, weather } = run;
  const { pastTotal, lastObservedDate, sourceCounts, firstNormalDate } =
    summarizeSimulation(result);
  const isHistoryCurrent =
    history !== null && getCoveredEndDate(history) >= getCoveredEndDate(weather.observations);
  const retainedRange = firstNormalDate === null ? null : previousSnapshot.likelyRange;
  return {
    ...pickStoredResult(result),
    settingsKey: getSettingsKey(simulation),
    referenceToday: input.referenceToday,
    pastTotal,
    lastObservedDate,
    filledDayCount: sourceCounts.filled,
    secondEndDate: runSecondTarget(input, simulation.secondTargetCD, weather)?.resultEnd ?? null,
    likelyRange: isHistoryCurrent ? runLikelyRange(run, history) : retainedRange,
  };
}

/** True when the observations end earlier than those of an up-to-date station would. */
export function hasOutdatedObservations(snapshot: ResultSnapshot, today: IsoDate): boolean {
  const { lastObservedDate, resultEnd } = snapshot;
  const yesterday = addDays(today, -1);
  const expectedDate = resultEnd !== null && resultEnd < yesterday ? resultEnd : yesterday;
  return lastObservedDate !== null && lastObservedDate < expectedDate;
}

export type ResultMovement =
  /** A positive dayCount is later. */
  | { type: 'date'; dayCount: number; previousDate: IsoDate }
  | { type: 'total'; difference: number }
  | { type: 'becameReached' | 'becameNotReached' };

/** How the pattern's unknown changed between two runs of the same settings; null for no change. */
export function getResultMovement(
  pattern: SimulationPattern,
  previousResult: StoredResult,
  result: StoredResult,
): ResultMovement | null {
  if (pattern === 1) {
    const difference = roundDecimal(result.resultTotal - previousResult.resultTotal);
    return difference === 0 ? null : { type: 'total', difference };
  }
  const previousDate = getSolvedDate(pattern, previousResult);
  const date = getSolvedDate(pattern, result);
  if (previousDate === date) return null;
  if (previousDate === null) return { type: 'becameReached' };
  if (date === null) return { type: 'becameNotReached' };
  return { type: 'date', dayCount: getDayDifference(previousDate, date), previousDate };
}
