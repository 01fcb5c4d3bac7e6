import { useEffect, useMemo, useRef } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import {
  getCurrentSnapshot,
  refreshSnapshot,
  type ResultSnapshot,
} from '@/domain/savedSimulationSnapshot';
import {
  createRefreshJob,
  listJobResources,
  type RefreshJob,
} from '@/store/savedSimulations/refreshJobs';
import { resultsRefreshed } from '@/store/savedSimulations/resultsSlice';
import { selectRunnableSimulations, selectSortedEntries } from '@/store/savedSimulations/selectors';
import type { RootState } from '@/store/types';

import { useAppSelector } from './useRedux';
import { useStationResources } from './useStationResources';
import { useToday } from './useToday';

/** Every dispatch re-sorts the list and rewrites the stored results. */
const RESULTS_PER_DISPATCH = 50;

/**
 * Re-runs the saved simulations, in the order of Home's list, whenever their weather or the date
 * changes, and stores the results on the device. Simulations on one station share their downloads.
 */
export function useResultRefresh(): void {
  const store = useStore<RootState>();
  const today = useToday();
  const simulations = useAppSelector(selectRunnableSimulations);
  const jobById = useMemo(
    () =>
      new Map(
        simulations.map((simulation) => [simulation.id, createRefreshJob(simulation, today)]),
      ),
    [simulations, today],
  );
  const { getState } = useStationResources(
    useMemo(() => listJobResources([...jobById.values()]), [jobById]),
  );
  const lastArgumentsById = useRef(new Map<string, unknown[]>());

  useEffect(() => {
    const pendingJobs = selectSortedEntries(store.getState()).flatMap(
      ({ simulation }) => jobById.get(simulation.id) ?? [],
    );
    let snapshotById: Record<string, ResultSnapshot> = {};

    /** Returns false when the job had nothing new to compute. */
    function runJob(job: RefreshJob): boolean {
      const { simulation } = job;
      const normals = getState(job.normalsResource).payload;
      if (!normals) return false;
      const history = getState(job.historyResource).payload;
      const yearlySeries = job.yearResources.flatMap(
        (resource) => getState(resource).payload ?? [],
      );
      const storedSnapshot = store.getState().savedResults.latestById[simulation.id];
      const runArguments = [job.settingsKey, today, normals, history, ...yearlySeries];
      if (
        storedSnapshot &&
        shallowEqual(lastArgumentsById.current.get(simulation.id), runArguments)
      )
        return false;
      lastArgumentsById.current.set(simulation.id, runArguments);

      const previousSnapshot = getCurrentSnapshot(simulation, storedSnapshot);
      const snapshot = refreshSnapshot(
        simulation,
        previousSnapshot,
        { normals, yearlySeries, history },
        today,
      );
      if (JSON.stringify(snapshot) !== JSON.stringify(previousSnapshot))
        snapshotById[simulation.id] = snapshot;
      return true;
    }

    function dispatchResults(): void {
      if (Object.keys(snapshotById).length > 0) store.dispatch(resultsRefreshed(snapshotById));
      snapshotById = {};
    }

    /** One run per task, so that a long list never blocks a touch. */
    function runTask(): void {
      let job = pendingJobs.shift();
      while (job && !runJob(job)) job = pendingJobs.shift();
      if (!job) return dispatchResults();
      if (Object.keys(snapshotById).length >= RESULTS_PER_DISPATCH) dispatchResults();
      timer = setTimeout(runTask, 0);
    }

    let timer = setTimeout(runTask, 0);
    return () => {
      clearTimeout(timer);
      dispatchResults();
    };
  }, [getState, jobById, store, today]);
}
