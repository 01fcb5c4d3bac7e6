import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { toApiError } from '@/services/api/apiError';
import { FRESH_REQUEST } from '@/services/api/requestOptions';
import {
  getResourceKey,
  type PayloadByKind,
  type WeatherResource,
} from '@/services/weather/resources';
import type { ResourceState } from '@/services/weather/resourceState';
import { REVALIDATION_OPTIONS, weatherApi } from '@/services/weather/weatherApi';

import { useAppDispatch, useAppSelector } from './useRedux';

const { getEntry, revalidateEntry } = weatherApi.endpoints;
const UNREQUESTED_STATE = { payload: null, fetchedAt: null, isFetching: true, error: null };

export interface Resources {
  getState<Resource extends WeatherResource>(
    resource: Resource,
  ): ResourceState<PayloadByKind[Resource['kind']]>;
  retry(): Promise<void>;
}

/** Loads any number of resources: from the device at once, then from the server. */
export function useResources(requestedResources: WeatherResource[]): Resources {
  const dispatch = useAppDispatch();
  const resourceByKey = new Map(
    requestedResources.map((resource) => [getResourceKey(resource), resource]),
  );
  const resourcesJson = JSON.stringify([...resourceByKey.values()]);
  const resources = useMemo(() => JSON.parse(resourcesJson) as WeatherResource[], [resourcesJson]);

  useEffect(() => {
    const subscriptions = resources.flatMap((resource) => [
      dispatch(getEntry.initiate(resource)),
      dispatch(revalidateEntry.initiate(resource, REVALIDATION_OPTIONS)),
    ]);
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, resources]);

  const retry = useCallback(async () => {
    await Promise.all(
      resources.map((resource) => dispatch(revalidateEntry.initiate(resource, FRESH_REQUEST))),
    );
  }, [dispatch, resources]);

  const entrySelectors = useMemo(
    () => resources.map((resource) => getEntry.select(resource)),
    [resources],
  );
  const requestSelectors = useMemo(
    () => resources.map((resource) => revalidateEntry.select(resource)),
    [resources],
  );
  const entries = useAppSelector(
    (state) => entrySelectors.map((select) => select(state).data),
    shallowEqual,
  );
  const requests = useAppSelector(
    (state) => requestSelectors.map((select) => select(state)),
    shallowEqual,
  );

  return useMemo(() => {
    const stateByKey = new Map<string, ResourceState>();
    resources.forEach((resource, index) => {
      const request = requests[index];
      stateByKey.set(getResourceKey(resource), {
        payload: entries[index]?.payload ?? null,
        fetchedAt: entries[index]?.fetchedAt ?? null,
        isFetching: !request?.isSuccess && !request?.isError,
        error: request?.error ? toApiError(request.error) : null,
      });
    });
    // isResourcePayload has matched every stored payload to its resource's kind.
    const getState = (resource: WeatherResource): ResourceState<never> =>
      (stateByKey.get(getResourceKey(resource)) ?? UNREQUESTED_STATE) as ResourceState<never>;
    return { getState, retry };
  }, [entries, requests, resources, retry]);
}
