import type { NormalSeries } from '@/domain/weather';
import type { LoadState } from '@/services/loadState';

import { useStationResources } from './useStationResources';

/** A null stationId loads nothing. A station without normals is the error `normals_missing`. */
export function useNormals(stationId: string | null): LoadState<NormalSeries> {
  const resources = stationId ? [{ kind: 'normals', stationId } as const] : [];
  const { getState, getLoadState } = useStationResources(resources);
  const states = resources.map((resource) => getState(resource));
  return getLoadState(stationId, states[0]?.payload ?? null, states);
}
