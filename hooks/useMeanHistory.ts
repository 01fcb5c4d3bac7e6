import type { IsoDate } from '@/domain/calendar';
import { getCoveredEndDate, getLastPastDate } from '@/domain/observationCoverage';
import type { MeanSeries } from '@/domain/weather';
import type { LoadState } from '@/services/loadState';
import { createMeansResource } from '@/services/weather/resources';

import { useStationResources } from './useStationResources';
import { useToday } from './useToday';

/**
 * Daily means from 16 years before referenceToday up to the day before it. A null stationId loads
 * nothing.
 */
export function useMeanHistory(
  stationId: string | null,
  referenceToday: IsoDate,
): LoadState<MeanSeries> {
  const lastDate = getLastPastDate(referenceToday, useToday());
  const resources = stationId ? [createMeansResource(stationId, lastDate)] : [];
  const { getState, getLoadState } = useStationResources(resources);

  const states = resources.map((resource) => getState(resource));
  const history = states[0]?.payload ?? null;
  const isCovered = history !== null && getCoveredEndDate(history) >= lastDate;
  return getLoadState(stationId, isCovered ? history : null, states);
}
