import type { ApiError } from './api/apiError';

export interface StaleData {
  /** When the oldest part of the data was fetched, in milliseconds since the epoch. */
  cachedAt: number;
  reason: 'offline' | 'error';
}

export type LoadResult<Data> =
  | { status: 'loading' }
  /** `stale` is set when the data comes from the cache and the server cannot confirm it. */
  | { status: 'ready'; data: Data; stale: StaleData | null }
  | { status: 'offline' }
  | { status: 'locked' }
  | { status: 'error'; error: ApiError };

/** What a data view renders. */
export type LoadState<Data> = LoadResult<Data> & {
  /** True while a request is in flight, also behind cached data. */
  isFetching: boolean;
  /** Asks the server again. It resolves when every request has settled, and never rejects. */
  retry: () => Promise<void>;
};

export function getLoadedData<Data>(state: LoadResult<Data>): Data | null {
  return state.status === 'ready' ? state.data : null;
}
