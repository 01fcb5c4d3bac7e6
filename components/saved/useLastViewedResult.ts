import { useEffect, useState } from 'react';

import type { StoredResult } from '@/domain/savedSimulation';
import type { SavedEntry } from '@/domain/savedSimulationList';
import { pickDatedResult } from '@/domain/savedSimulationSnapshot';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { resultViewed } from '@/store/savedSimulations/resultsSlice';

/**
 * The result of the previous visit, or of the last save when there was none with these settings.
 * It also records the result on screen for the next visit.
 */
export function useLastViewedResult({ simulation, snapshot }: SavedEntry): StoredResult {
  const dispatch = useAppDispatch();
  const simulationId = simulation.id;
  const [resultAtMount] = useState(
    useAppSelector((state) => state.savedResults.lastViewedById[simulationId]),
  );

  useEffect(() => {
    dispatch(resultViewed({ simulationId, result: pickDatedResult(snapshot) }));
  }, [dispatch, simulationId, snapshot]);

  const isViewCurrent =
    resultAtMount?.settingsKey === snapshot.settingsKey &&
    resultAtMount.referenceToday >= simulation.referenceToday;
  return isViewCurrent ? resultAtMount : simulation;
}
