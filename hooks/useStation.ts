import type { Station } from '@/services/api/generated';
import { selectCurrentStation, selectStation } from '@/store/stationSelectors';

import { useAppSelector } from './useRedux';

/** Null until the station list has been loaded, and for an unknown id. */
export function useStation(stationId: string | null): Station | null {
  return useAppSelector((state) => selectStation(state, stationId));
}

/** Null until the station list has been loaded. */
export function useCurrentStation(): Station | null {
  return useAppSelector(selectCurrentStation);
}
