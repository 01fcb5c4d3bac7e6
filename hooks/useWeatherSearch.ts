import { useMemo } from 'react';

import type { DateRange } from '@/domain/calendar';
import {
  getDefaultSearchRange,
  getLastYearRange,
  getSearchBounds,
  isSameRange,
  validateSearchRange,
} from '@/domain/searchRange';
import { buildSearchResult, isObservedAtStation, type SearchResult } from '@/domain/searchResult';
import type { ObservationSeries } from '@/domain/weather';
import type { Station } from '@/services/api/generated';
import { getLoadedData, type LoadState } from '@/services/loadState';
import { searchSubmitted } from '@/store/searchSlice';

import { useNormals } from './useNormals';
import { useObservations } from './useObservations';
import { useOpenPlansWhenLocked } from './useOpenPlansWhenLocked';
import { useAppDispatch, useAppSelector } from './useRedux';
import { useToday } from './useToday';
import { useTrackEvent } from './useTrackEvent';

export interface WeatherSearch {
  bounds: DateRange;
  draftRange: DateRange;
  /** False when the station does not measure the chosen data type. */
  isObserved: boolean;
  /** Null while there is nothing to load. */
  loadState: LoadState<ObservationSeries> | null;
  /** Null while the overlay is off. */
  lastYearState: LoadState<ObservationSeries> | null;
  /** It waits for the observations only; the normals and last year join when they arrive. */
  result: SearchResult | null;
  submit: (range: DateRange) => void;
  refresh: () => Promise<void>;
}

export function useWeatherSearch(station: Station): WeatherSearch {
  const dispatch = useAppDispatch();
  const trackEvent = useTrackEvent();
  const { dataType, draftRange, submittedRange, isLastYearShown } = useAppSelector(
    (state) => state.search,
  );
  const bounds = getSearchBounds(station.firstObservationDate, useToday());

  // A range that was valid for the previous station may start before this one's records.
  const isSearchable =
    submittedRange !== null && validateSearchRange(submittedRange, bounds) === null;
  const isObserved = isObservedAtStation(dataType, station);
  const range = isSearchable && isObserved ? submittedRange : null;
  const stationId = range && station.id;
  const lastYearRange = range && isLastYearShown ? getLastYearRange(range) : null;

  const observationState = useObservations(stationId, range);
  const normalState = useNormals(stationId);
  const lastYearState = useObservations(lastYearRange && stationId, lastYearRange);
  useOpenPlansWhenLocked(observationState, stationId, range);

  const observations = getLoadedData(observationState);
  const normals = getLoadedData(normalState);
  const lastYearObservations = getLoadedData(lastYearState);
  const result = useMemo(
    () =>
      range &&
      observations &&
      buildSearchResult(dataType, range, { observations, normals, lastYearObservations }),
    [dataType, range, observations, normals, lastYearObservations],
  );

  async function refresh(): Promise<void> {
    await Promise.all([observationState.retry(), normalState.retry(), lastYearState.retry()]);
  }

  function submit(nextRange: DateRange): void {
    // A new range loads by itself; repeating the one on screen asks the server again.
    if (range && isSameRange(range, nextRange)) void refresh();
    dispatch(searchSubmitted(nextRange));
    trackEvent('weather_searched', { dataType });
  }

  return {
    bounds,
    draftRange: draftRange ?? getDefaultSearchRange(bounds),
    isObserved,
    loadState: range && { ...observationState, retry: refresh },
    lastYearState: lastYearRange && lastYearState,
    result,
    submit,
    refresh,
  };
}
