import { useMemo } from 'react';

import type { LoadResult, LoadState } from '@/services/loadState';
import type { WeatherResource } from '@/services/weather/resources';
import {
  getLoadResult,
  type ResourceState,
  STATION_NOT_FOUND,
} from '@/services/weather/resourceState';
import type { IndexedCatalog } from '@/store/stationSelectors';

import { type Access, useAccess } from './useAccess';
import { useAppSelector } from './useRedux';
import { type Resources, useResources } from './useResources';
import { useStationCatalog } from './useStationCatalog';

export type StationResource = Exclude<WeatherResource, { kind: 'stations' }>;

export interface StationResources {
  /** A locked station's resources are never requested, so their payloads are null. */
  getState: Resources['getState'];
  /** The state of a view of one station, whose `data` was built from `states`. */
  getLoadState<Data>(
    stationId: string | null,
    data: Data | null,
    states: ResourceState[],
  ): LoadState<Data>;
}

/** What a view shows instead of the station's data, or null when the station can be loaded. */
function getBlockingResult(
  stationId: string | null,
  catalog: LoadResult<IndexedCatalog>,
  access: Access,
): LoadResult<never> | null {
  if (catalog.status !== 'ready') return catalog;
  if (stationId === null) return { status: 'loading' };
  const station = catalog.data.stationById.get(stationId);
  if (!station) return STATION_NOT_FOUND;
  return access.canUseStation(station) ? null : { status: 'locked' };
}

/** Loads the resources of those stations that the plan opens. */
export function useStationResources(resources: StationResource[]): StationResources {
  const catalog = useStationCatalog();
  const access = useAccess();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const { getState, retry } = useResources(
    resources.filter(({ stationId }) => !getBlockingResult(stationId, catalog, access)),
  );

  return useMemo(
    () => ({
      getState,
      getLoadState(stationId, data, states) {
        const blockingResult = getBlockingResult(stationId, catalog, access);
        if (blockingResult)
          return { ...blockingResult, isFetching: catalog.isFetching, retry: catalog.retry };
        const isFetching = states.some((state) => state.isFetching);
        return { ...getLoadResult(data, states, isOnline), isFetching, retry };
      },
    }),
    [access, catalog, getState, isOnline, retry],
  );
}
