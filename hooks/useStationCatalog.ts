import { useMemo } from 'react';

import type { LoadState } from '@/services/loadState';
import { STATIONS_RESOURCE } from '@/services/weather/resources';
import { getLoadResult, STATION_NOT_FOUND } from '@/services/weather/resourceState';
import { type IndexedCatalog, selectCatalog } from '@/store/stationSelectors';

import { useAppSelector } from './useRedux';
import { useResources } from './useResources';

export function useStationCatalog(): LoadState<IndexedCatalog> {
  const { getState, retry } = useResources([STATIONS_RESOURCE]);
  const catalog = useAppSelector(selectCatalog);
  const isOnline = useAppSelector((state) => state.device.isOnline);

  return useMemo(() => {
    const state = getState(STATIONS_RESOURCE);
    const result =
      catalog && !catalog.trialStation
        ? STATION_NOT_FOUND
        : getLoadResult(catalog, [state], isOnline);
    return { ...result, isFetching: state.isFetching, retry };
  }, [catalog, getState, isOnline, retry]);
}
