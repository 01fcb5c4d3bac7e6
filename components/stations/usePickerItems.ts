import { useMemo } from 'react';

import { buildStationSearchIndex, searchStations } from '@/domain/stationSearch';
import type { PositionState } from '@/hooks/usePosition';
import { useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import type { IndexedCatalog } from '@/store/stationSelectors';

import {
  createSection,
  listNearestEntries,
  listRegionEntries,
  listRegionStationEntries,
  listStationEntries,
  type PickerItem,
  toStationEntry,
} from './pickerItems';

interface PickerInputs {
  catalog: IndexedCatalog;
  query: string;
  position: PositionState;
  regionId?: string;
  selectedStationId?: string;
}

/** Selects the list to show: search results, nearest stations, one region's stations or all regions. */
export function usePickerItems({
  catalog,
  query,
  position,
  regionId,
  selectedStationId,
}: PickerInputs): PickerItem[] {
  const { translate } = useTranslation();
  const recentStationIds = useAppSelector((state) => state.station.recentStationIds);
  const isSearching = query !== '';
  // Built on the first keystroke, so that it does not delay the opening transition.
  const searchIndex = useMemo(
    () => (isSearching ? buildStationSearchIndex(catalog.stations, catalog.regions) : null),
    [catalog, isSearching],
  );

  return useMemo(() => {
    if (searchIndex) {
      const entries = searchStations(searchIndex, query).map((station) =>
        toStationEntry(catalog, station),
      );
      return createSection(translate('stations.resultCount', { count: entries.length }), entries);
    }
    if (position.status === 'granted')
      return createSection(null, listNearestEntries(catalog, position));
    if (position.status !== 'idle') return [];
    if (regionId) return createSection(null, listRegionStationEntries(catalog, regionId));
    const stationIds = selectedStationId
      ? [selectedStationId, ...recentStationIds]
      : recentStationIds;
    return [
      ...createSection(translate('stations.recent'), listStationEntries(catalog, stationIds)),
      ...createSection(translate('stations.regions'), listRegionEntries(catalog)),
    ];
  }, [
    catalog,
    position,
    query,
    recentStationIds,
    regionId,
    searchIndex,
    selectedStationId,
    translate,
  ]);
}
