import { useEffect } from 'react';

import { resultsPruned } from '@/store/savedSimulations/resultsSlice';
import { selectSimulations } from '@/store/savedSimulations/selectors';
import { simulationSyncRequested } from '@/store/savedSimulations/slice';
import { runSimulationSync } from '@/store/savedSimulations/syncThunks';

import { useAppDispatch, useAppSelector } from './useRedux';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Keeps the saved simulations of this phone and of the account in step. Mounted once. */
export function useSimulationSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isReachable = useAppSelector(({ device }) => device.isOnline && device.isInForeground);
  const sync = useAppSelector((state) => state.savedSimulations.sync);
  const simulations = useAppSelector(selectSimulations);

  useEffect(() => {
    if (isReachable) dispatch(simulationSyncRequested());
  }, [dispatch, isReachable]);

  useEffect(() => {
    if (token !== null && sync.isRequested) void dispatch(runSimulationSync());
  }, [dispatch, sync, token]);

  const failureCount = sync.consecutiveFailureCount;
  useEffect(() => {
    if (token === null || !isReachable || failureCount === 0) return undefined;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => dispatch(simulationSyncRequested()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, failureCount, isReachable, token]);

  useEffect(() => {
    dispatch(resultsPruned(simulations.map(({ id }) => id)));
  }, [dispatch, simulations]);
}
