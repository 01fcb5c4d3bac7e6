import { addDays, getEarlierDate, type IsoDate } from '@/domain/calendar';
import { getCoveredEndDate } from '@/domain/observationCoverage';
import type { MeanSeries } from '@/domain/weather';
import type { LoadState } from '@/services/loadState';
import { createMeansResource } from '@/services/weather/resources';

import { useStationResources } from './useStationResources';
import { useToday } from './useToday';

export interface HistoryRequest {
  stationId: string;
  referenceToday: IsoDate;
}

/**
 * Daily means from 16 years before each request's reference date up to the day before it.
 * Requests for one station and year share one download.
 */
export function useMeanHistories(requests: HistoryRequest[]): LoadState<MeanSeries>[] {
  const today = useToday();
  const downloads = requests.map(({ stationId, referenceToday }) => {
    const lastDate = addDays(getEarlierDate(referenceToday, today), -1);
    return { lastDate, resource: createMeansResource(stationId, lastDate) };
  });
  const { getState, getLoadState } = useStationResources(downloads.map(({ resource }) => resource));

  return downloads.map(({ lastDate, resource }) => {
    const state = getState(resource);
    const isCovered = state.payload !== null && getCoveredEndDate(state.payload) >= lastDate;
    return getLoadState(resource.stationId, isCovered ? state.payload : null, [state]);
  });
}

/** A null stationId loads nothing. */
export function useMeanHistory(
  stationId: string | null,
  referenceToday: IsoDate,
): LoadState<MeanSeries> {
  const [history] = useMeanHistories(stationId ? [{ stationId, referenceToday }] : []);
  const { getLoadState } = useStationResources([]);
  return history ?? getLoadState<MeanSeries>(null, null, []);
}
