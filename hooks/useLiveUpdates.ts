import { useEffect } from 'react';

import { subscribeToUpdates, type UpdateType } from '@/services/liveUpdates';
import { refreshWeather } from '@/services/weather/weatherApi';
import { selectIsReachable } from '@/store/deviceSlice';
import { simulationSyncRequested } from '@/store/savedSimulations/slice';
import { refreshEntitlement } from '@/store/sessionThunks';

import { useAdapters } from './useAdapters';
import { useAppDispatch, useAppSelector } from './useRedux';

/**
 * Refreshes what the server announces as changed, while the app is online and in the foreground.
 * Returning to that state refreshes everything anyway, so the app does not depend on the socket.
 */
export function useLiveUpdates(): void {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isReachable = useAppSelector(selectIsReachable);

  useEffect(() => {
    if (!isReachable) return;
    const refreshers: Record<UpdateType, () => unknown> = {
      observations: () => dispatch(refreshWeather()),
      entitlement: () => dispatch(refreshEntitlement()),
      simulations: () => dispatch(simulationSyncRequested()),
    };
    return subscribeToUpdates(adapters, token, (type) => refreshers[type]());
  }, [adapters, dispatch, isReachable, token]);
}
