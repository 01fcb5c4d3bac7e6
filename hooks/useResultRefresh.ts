import { useEffect, useMemo, useRef } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { addDays, getEarlierDate, type IsoDate } from '@/domain/calendar';
import type { SavedSimulation } from '@/domain/savedSimulation';
import {
  getCurrentSnapshot,
  getSettingsKey,
  refreshSnapshot,
  type ResultSnapshot,
} from '@/domain/savedSimulationSnapshot';
import { getDownloadRange } from '@/domain/simulationRun';
import { toSimulationInput } from '@/domain/simulationSettings';
import { createMeansResource, listObservationResources } from '@/services/weather/resources';
import { resultsRefreshed } from '@/store/savedSimulations/resultsSlice';
import type { RootState } from '@/store/types';

import { useStationResources } from './useStationResources';
import { useToday } from './useToday';

/** The other simulations wait for a later task, so that a long list never blocks a touch. */
const RUNS_PER_TASK = 2;
/** Every dispatch re-sorts the list and rewrites the stored results. */
const RESULTS_PER_DISPATCH = 50;

function createJob(simulation: SavedSimulation, today: IsoDate) {
  const { stationId } = simulation;
  const input = toSimulationInput(simulation, today);
  return {
    simulation,
    normalsResource: { kind: 'normals', stationId } as const,
    historyResource: createMeansResource(
      stationId,
      addDays(getEarlierDate(input.referenceToday, today), -1),
    ),
    yearResources: listObservationResources(stationId, getDownloadRange(input, today)),
  };
}

/**
 * Re-runs `simulations` whenever their weather or the date changes, and stores the results on the
 * device. Simulations on one station share their downloads. The list must keep its identity.
 */
export function useResultRefresh(simulations: readonly SavedSimulation[]): void {
  const store = useStore<RootState>();
  const today = useToday();
  const jobs = useMemo(
    () => simulations.map((simulation) => createJob(simulation, today)),
    [simulations, today],
  );
  const { getState } = useStationResources(
    useMemo(
      () => jobs.flatMap((job) => [job.normalsResource, ...job.yearResources, job.historyResource]),
      [jobs],
    ),
  );
  const lastArgumentsById = useRef(new Map<string, unknown[]>());

  useEffect(() => {
    const pendingJobs = [...jobs];
    let snapshotById: Record<string, ResultSnapshot> = {};

    /** Returns false when the job had nothing new to compute. */
    function runJob({
      simulation,
      normalsResource,
      yearResources,
      historyResource,
    }: (typeof jobs)[number]): boolean {
      const { id } = simulation;
      const normals = getState(normalsResource).payload;
      const history = getState(historyResource).payload;
      const yearlySeries = yearResources.flatMap((resource) => getState(resource).payload ?? []);
      const storedSnapshot = store.getState().savedResults.latestById[id];
      const runArguments = [getSettingsKey(simulation), today, normals, history, ...yearlySeries];
      if (
        !normals ||
        (storedSnapshot && shallowEqual(lastArgumentsById.current.get(id), runArguments))
      )
        return false;
      lastArgumentsById.current.set(id, runArguments);

      const previousSnapshot = getCurrentSnapshot(simulation, storedSnapshot);
      const snapshot = refreshSnapshot(
        simulation,
        previousSnapshot,
        { normals, yearlySeries, history },
        today,
      );
      if (JSON.stringify(snapshot) !== JSON.stringify(previousSnapshot))
        snapshotById[id] = snapshot;
      return true;
    }

    function dispatchResults(): void {
      if (Object.keys(snapshotById).length > 0) store.dispatch(resultsRefreshed(snapshotById));
      snapshotById = {};
    }

    function runTask(): void {
      let runCount = 0;
      while (runCount < RUNS_PER_TASK) {
        const job = pendingJobs.shift();
        if (!job) return dispatchResults();
        if (runJob(job)) runCount += 1;
      }
      if (Object.keys(snapshotById).length >= RESULTS_PER_DISPATCH) dispatchResults();
      timer = setTimeout(runTask, 0);
    }

    let timer = setTimeout(runTask, 0);
    return () => {
      clearTimeout(timer);
      dispatchResults();
    };
  }, [getState, jobs, store, today]);
}
