import { findLatestDay, getLatestDayRange, type LatestDay } from '@/domain/latestDay';
import { joinObservations } from '@/domain/observationCoverage';
import type { LoadState } from '@/services/loadState';
import { listObservationResources } from '@/services/weather/resources';

import { useStation } from './useStation';
import { useStationResources } from './useStationResources';
import { useToday } from './useToday';

/**
 * A station's latest observed day, which is null at a station without observations. Unlike
 * useObservations, it answers from a cache that ends before yesterday.
 */
export function useLatestDay(stationId: string | null): LoadState<{ day: LatestDay | null }> {
  const lastObservationDate = useStation(stationId)?.lastObservationDate ?? null;
  const range = getLatestDayRange(lastObservationDate, useToday());
  const resources = stationId === null ? [] : listObservationResources(stationId, range);
  const { getState, getLoadState } = useStationResources(resources);

  const states = resources.map((resource) => getState(resource));
  const yearlySeries = states.flatMap(({ payload }) => payload ?? []);
  const day =
    stationId === null ? null : findLatestDay(joinObservations(stationId, yearlySeries, range));
  const isConfirmed = states.every(({ isFetching, error }) => !isFetching && !error);
  return getLoadState(stationId, day || isConfirmed ? { day } : null, states);
}
