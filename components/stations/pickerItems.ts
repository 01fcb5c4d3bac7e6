import { findNearestStations, type Coordinates } from '@/domain/geo';
import type { Region, Station } from '@/services/api/generated';
import type { IndexedCatalog } from '@/store/stationSelectors';

const NEAREST_STATION_COUNT = 10;

export interface StationEntry {
  type: 'station';
  station: Station;
  /** Omitted where the whole list belongs to one region. */
  region?: Region;
  distanceKm?: number;
}

export interface RegionEntry {
  type: 'region';
  region: Region;
  stations: Station[];
}

type Entry = StationEntry | RegionEntry;

export type PickerItem =
  | { type: 'heading'; key: string; title: string }
  | (Entry & { key: string; isFirst: boolean; isLast: boolean });

/** Flattens one card of rows, with an optional heading, into list items. */
export function createSection(title: string | null, entries: Entry[]): PickerItem[] {
  const rows = entries.map((entry, index) => ({
    ...entry,
    key: `${entry.type}:${entry.type === 'station' ? entry.station.id : entry.region.id}`,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return title === null || rows.length === 0
    ? rows
    : [{ type: 'heading', key: title, title }, ...rows];
}

export function toStationEntry(catalog: IndexedCatalog, station: Station): StationEntry {
  return { type: 'station', station, region: catalog.regionById.get(station.regionId) };
}

/** Lists the regions that have stations, in their defined order. */
export function listRegionEntries({ regions, stations }: IndexedCatalog): RegionEntry[] {
  return [...regions]
    .sort((first, second) => first.order - second.order)
    .map((region) => ({
      type: 'region' as const,
      region,
      stations: stations.filter((station) => station.regionId === region.id),
    }))
    .filter((entry) => entry.stations.length > 0);
}

/** Lists the trial station first, then the others in the order of their readings. */
export function listRegionStationEntries(
  catalog: IndexedCatalog,
  regionId: string,
): StationEntry[] {
  return catalog.stations
    .filter((station) => station.regionId === regionId)
    .sort(
      (first, second) =>
        Number(second.isTrial) - Number(first.isTrial) ||
        (first.nameKana < second.nameKana ? -1 : 1),
    )
    .map((station) => ({ type: 'station', station }));
}

/** Lists each known station of `stationIds` once, in the given order. */
export function listStationEntries(catalog: IndexedCatalog, stationIds: string[]): StationEntry[] {
  return [...new Set(stationIds)]
    .flatMap((stationId) => catalog.stationById.get(stationId) ?? [])
    .map((station) => toStationEntry(catalog, station));
}

export function listNearestEntries(catalog: IndexedCatalog, position: Coordinates): StationEntry[] {
  return findNearestStations(catalog.stations, position, NEAREST_STATION_COUNT).map(
    ({ station, distanceKm }) => ({
      ...toStationEntry(catalog, station),
      distanceKm,
    }),
  );
}
