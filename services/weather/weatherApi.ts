import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query';

import { getJapanDate } from '@/domain/calendar';

import { UNEXPECTED_ERROR } from '../api/apiError';
import { baseQuery } from '../api/baseQuery';
import type { CacheEntry } from '../cache/responseCache';
import type { Services } from '../services';
import {
  getResourceKey,
  getResourceRequest,
  isResourcePayload,
  type WeatherResource,
} from './resources';

const REVALIDATE_AFTER_SECONDS = 300;

/** Weather belongs to no account, so this state is separate from baseApi's and outlives a session. */
const entryApi = createApi({
  reducerPath: 'weatherApi',
  baseQuery,
  tagTypes: ['Revalidation'],
  keepUnusedDataFor: REVALIDATE_AFTER_SECONDS,
  serializeQueryArgs: ({ endpointName, queryArgs }) =>
    `${endpointName}(${getResourceKey(queryArgs as WeatherResource)})`,
  endpoints: (builder) => ({
    /** Holds a resource's data: first what the device has, then what `revalidateEntry` stores. */
    getEntry: builder.query<CacheEntry | null, WeatherResource>({
      async queryFn(resource, { extra }) {
        const entry = await (extra as Services).responseCache.readEntry(getResourceKey(resource));
        return { data: entry && isResourcePayload(resource, entry.payload) ? entry : null };
      },
    }),
  }),
});

function setEntry(resource: WeatherResource, entry: CacheEntry | null): UnknownAction {
  return entryApi.util.upsertQueryEntries([
    { endpointName: 'getEntry', arg: resource, value: entry },
  ]);
}

export const weatherApi = entryApi.injectEndpoints({
  endpoints: (builder) => ({
    /** Holds the state of a resource's request. */
    revalidateEntry: builder.query<null, WeatherResource>({
      providesTags: ['Revalidation'],
      async queryFn(resource, { dispatch, extra }, _options, sendRequest) {
        const { adapters, responseCache } = extra as Services;
        const key = getResourceKey(resource);
        const { data: cachedEntry } = await dispatch(
          entryApi.endpoints.getEntry.initiate(resource, { subscribe: false }),
        );
        const { data, error, meta } = await sendRequest({
          ...getResourceRequest(resource, getJapanDate(adapters.clock.now())),
          headers: { 'If-None-Match': cachedEntry?.etag ?? undefined },
        });

        if (error) {
          if (error.code === 'normals_missing' || error.code === 'station_not_found') {
            dispatch(setEntry(resource, null));
            void responseCache.removeEntry(key);
          }
          return { error };
        }

        const response = meta?.response;
        const { payload, etag } =
          cachedEntry && response?.status === 304
            ? cachedEntry
            : { payload: data, etag: response?.headers.get('ETag') ?? null };
        if (!isResourcePayload(resource, payload)) return { error: UNEXPECTED_ERROR };
        const entry = { key, fetchedAt: adapters.clock.now(), etag, payload };
        dispatch(setEntry(resource, entry));
        void responseCache.writeEntry(entry);
        return { data: null };
      },
    }),
  }),
});

export const REVALIDATION_OPTIONS = { forceRefetch: REVALIDATE_AFTER_SECONDS };

/** Revalidates the weather and station data that is on screen, and the rest when next shown. */
export function refreshWeather(): UnknownAction {
  return weatherApi.util.invalidateTags(['Revalidation']);
}
