import { useEffect } from 'react';

import { selectIsReachable } from '@/store/deviceSlice';
import { resultsPruned } from '@/store/savedSimulations/resultsSlice';
import { selectSimulations } from '@/store/savedSimulations/selectors';
import { simulationSyncRequested } from '@/store/savedSimulations/slice';
import { runSimulationSync } from '@/store/savedSimulations/syncThunks';

import { useAppDispatch, useAppSelector } from './useRedux';
import { useRetry } from './useRetry';

/** Keeps the saved simulations of this phone and of the account in step. Mounted once. */
export function useSimulationSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isReachable = useAppSelector(selectIsReachable);
  const sync = useAppSelector((state) => state.savedSimulations.sync);
  const simulations = useAppSelector(selectSimulations);

  useEffect(() => {
    if (isReachable) dispatch(simulationSyncRequested());
  }, [dispatch, isReachable]);

  useEffect(() => {
    if (token !== null && sync.isRequested) void dispatch(runSimulationSync());
  }, [dispatch, sync, token]);

  useRetry(sync.consecutiveFailureCount, () => dispatch(simulationSyncRequested()));

  useEffect(() => {
    dispatch(resultsPruned(simulations.map(({ id }) => id)));
  }, [dispatch, simulations]);
}
