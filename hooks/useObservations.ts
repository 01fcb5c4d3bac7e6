import { weakMapMemoize } from '@reduxjs/toolkit';

import type { DateRange, IsoDate } from '@/domain/calendar';
import { getPastRange, isRangeCovered, joinObservations } from '@/domain/observationCoverage';
import type { ObservationSeries } from '@/domain/weather';
import type { LoadState } from '@/services/loadState';
import { listObservationResources } from '@/services/weather/resources';

import { useStationResources } from './useStationResources';
import { useToday } from './useToday';

/** Keeps the series' identity while its years are unchanged, so that charts do not re-render. */
const joinMemoized = weakMapMemoize(
  (stationId: string, startDate: IsoDate, endDate: IsoDate, ...yearlySeries: ObservationSeries[]) =>
    joinObservations(stationId, yearlySeries, { startDate, endDate }),
);

/** One entry per day of `range`. A null argument loads nothing. */
export function useObservations(
  stationId: string | null,
  range: DateRange | null,
): LoadState<ObservationSeries> {
  const today = useToday();
  const pastRange = range && getPastRange(range, today);
  const resources = stationId ? listObservationResources(stationId, pastRange) : [];
  const { getState, getLoadState } = useStationResources(resources);

  const states = resources.map((resource) => getState(resource));
  const yearlySeries = states.flatMap(({ payload }) => payload ?? []);
  const series =
    stationId && range && isRangeCovered(yearlySeries, pastRange)
      ? joinMemoized(stationId, range.startDate, range.endDate, ...yearlySeries)
      : null;
  return getLoadState(stationId, series, states);
}
