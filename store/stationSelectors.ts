import { createSelector } from '@reduxjs/toolkit';

import { canUseStation } from '@/domain/access';
import type { Region, Station, StationCatalog } from '@/services/api/generated';
import { STATIONS_RESOURCE } from '@/services/weather/resources';
import { weatherApi } from '@/services/weather/weatherApi';

import type { RootState } from './types';

export interface IndexedCatalog extends StationCatalog {
  stationById: ReadonlyMap<string, Station>;
  regionById: ReadonlyMap<string, Region>;
  trialStation: Station | null;
}

const selectCatalogEntry = weatherApi.endpoints.getEntry.select(STATIONS_RESOURCE);

/** Null until the station list has been loaded. */
export const selectCatalog = createSelector(
  [(state: RootState) => selectCatalogEntry(state).data?.payload as StationCatalog | undefined],
  (catalog): IndexedCatalog | null =>
    catalog
      ? {
          ...catalog,
          stationById: new Map(catalog.stations.map((station) => [station.id, station])),
          regionById: new Map(catalog.regions.map((region) => [region.id, region])),
          trialStation: catalog.stations.find((station) => station.isTrial) ?? null,
        }
      : null,
);

export function selectStation(state: RootState, stationId: string | null): Station | null {
  return stationId === null ? null : (selectCatalog(state)?.stationById.get(stationId) ?? null);
}

/** The chosen station while the plan opens it, otherwise the trial station. */
export function selectCurrentStation(state: RootState): Station | null {
  const station = selectStation(state, state.station.currentStationId);
  if (station && canUseStation(station, state.session.entitlement)) return station;
  return selectCatalog(state)?.trialStation ?? null;
}
