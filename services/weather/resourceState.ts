import { type ApiError, UNEXPECTED_ERROR } from '../api/apiError';
import type { LoadResult, StaleData } from '../loadState';

export interface ResourceState<Payload = unknown> {
  payload: Payload | null;
  fetchedAt: number | null;
  /** True until the current request has settled. */
  isFetching: boolean;
  /** Of the last request that settled. */
  error: ApiError | null;
}

export const STATION_NOT_FOUND: LoadResult<never> = {
  status: 'error',
  error: { ...UNEXPECTED_ERROR, code: 'station_not_found' },
};

function getStaleData(states: ResourceState[], isOnline: boolean): StaleData | null {
  const unconfirmedStates = states.filter(({ error }) => !isOnline || error);
  const fetchTimes = unconfirmedStates.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  if (fetchTimes.length === 0) return null;
  const isOffline = !isOnline || unconfirmedStates.some(({ error }) => error?.code === 'offline');
  return { cachedAt: Math.min(...fetchTimes), reason: isOffline ? 'offline' : 'error' };
}

/** Combines the resources behind a view. `data` is null when they do not hold all that it needs. */
export function getLoadResult<Data>(
  data: Data | null,
  states: ResourceState[],
  isOnline: boolean,
): LoadResult<Data> {
  const errors = states.flatMap(({ error, isFetching }) => (error && !isFetching ? [error] : []));
  if (errors.some(({ code }) => code === 'station_locked')) return { status: 'locked' };
  if (data !== null) return { status: 'ready', data, stale: getStaleData(states, isOnline) };

  const [error] = errors;
  if (!error || states.some(({ isFetching }) => isFetching)) return { status: 'loading' };
  return error.code === 'offline' ? { status: 'offline' } : { status: 'error', error };
}
