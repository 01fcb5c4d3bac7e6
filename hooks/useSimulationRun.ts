import { weakMapMemoize } from '@reduxjs/toolkit';

import type { IsoDate } from '@/domain/calendar';
import {
  getDownloadRange,
  getRequiredRange,
  runOnDownloadedWeather,
  runThroughDownloadedEnd,
  type SimulationRequest,
  type SimulationRun,
} from '@/domain/simulationRun';
import type { NormalSeries, ObservationSeries } from '@/domain/weather';
import type { LoadState } from '@/services/loadState';
import { listObservationResources } from '@/services/weather/resources';

import {
  type StationResource,
  type StationResources,
  useStationResources,
} from './useStationResources';
import { useToday } from './useToday';

export type SimulationRunState = LoadState<SimulationRun> & {
  /** While recent days cannot be loaded: the run with its reference date after the cached days. */
  fallbackRun: SimulationRun | null;
};

const NO_RUNS = { run: null, fallbackRun: null };

/** Keyed weakly by the downloads, so a run is computed once and freed with the data it used. */
const runMemoized = weakMapMemoize(
  (
    normals: NormalSeries,
    requestJson: string,
    today: IsoDate,
    ...yearlySeries: ObservationSeries[]
  ) => {
    const request = JSON.parse(requestJson) as SimulationRequest;
    const weather = { normals, yearlySeries };
    const run = runOnDownloadedWeather(request, weather, today);
    return { run, fallbackRun: run ? null : runThroughDownloadedEnd(request, weather, today) };
  },
);

function listResources({ stationId, input }: SimulationRequest, today: IsoDate): StationResource[] {
  return [
    { kind: 'normals', stationId },
    ...listObservationResources(stationId, getDownloadRange(input, today)),
  ];
}

function getRunState(
  { stationId, input }: SimulationRequest,
  today: IsoDate,
  { getState, getLoadState }: StationResources,
): SimulationRunState {
  const normalsState = getState({ kind: 'normals', stationId });
  const downloadRange = getDownloadRange(input, today);
  const yearlySeries = listObservationResources(stationId, downloadRange).flatMap(
    (resource) => getState(resource).payload ?? [],
  );
  const { run, fallbackRun } = normalsState.payload
    ? runMemoized(
        normalsState.payload,
        JSON.stringify({ stationId, input }),
        today,
        ...yearlySeries,
      )
    : NO_RUNS;

  const usedResources = listObservationResources(
    stationId,
    run ? getRequiredRange(run, today) : downloadRange,
  );
  const state = getLoadState(stationId, run, [
    normalsState,
    ...usedResources.map((resource) => getState(resource)),
  ]);
  return { ...state, fallbackRun: state.status === 'locked' ? null : fallbackRun };
}

/** A null request loads nothing. `data` keeps its identity until it changes. */
export function useSimulationRun(request: SimulationRequest | null): SimulationRunState {
  const today = useToday();
  const resources = useStationResources(request ? listResources(request, today) : []);
  if (request) return getRunState(request, today, resources);
  return { ...resources.getLoadState<SimulationRun>(null, null, []), fallbackRun: null };
}
