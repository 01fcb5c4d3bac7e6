import { useMemo, useState } from 'react';

import { isFinished, matchesQuery, type SavedEntry } from '@/domain/savedSimulationList';
import { useAppSelector } from '@/hooks/useRedux';
import { useToday } from '@/hooks/useToday';
import { selectSortedEntries } from '@/store/savedSimulations/selectors';
import { selectCatalog } from '@/store/stationSelectors';

const MIN_SEARCHABLE_COUNT = 8;

export type SavedListItem =
  | { type: 'entry'; key: string; entry: SavedEntry }
  | {
      type: 'finishedToggle';
      key: string;
      count: number;
      isExpanded: boolean;
      onPress: () => void;
    };

export interface SavedListItems {
  items: SavedListItem[];
  entryCount: number;
  /** Null while the list is too short to need a search field. */
  query: string | null;
  setQuery: (query: string) => void;
}

function toItems(entries: SavedEntry[]): SavedListItem[] {
  return entries.map((entry) => ({ type: 'entry', key: entry.simulation.id, entry }));
}

/** Home's rows. Finished simulations are collapsed, unless they are searched or are all there is. */
export function useSavedListItems(): SavedListItems {
  const entries = useAppSelector(selectSortedEntries);
  const catalog = useAppSelector(selectCatalog);
  const today = useToday();
  const [typedQuery, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const query = entries.length >= MIN_SEARCHABLE_COUNT ? typedQuery : null;

  const items = useMemo((): SavedListItem[] => {
    if (query?.trim()) {
      const matchingEntries = entries.filter(({ simulation }) => {
        const station = catalog?.stationById.get(simulation.stationId);
        const stationNames = station ? [station.name, station.nameKana, station.nameEn] : [];
        return matchesQuery([simulation.name, ...stationNames], query);
      });
      return toItems(matchingEntries);
    }
    const activeEntries = entries.filter((entry) => !isFinished(entry, today));
    const finishedEntries = entries.filter((entry) => isFinished(entry, today));
    if (activeEntries.length === 0 || finishedEntries.length === 0) return toItems(entries);
    return [
      ...toItems(activeEntries),
      {
        type: 'finishedToggle',
        key: 'finished',
        count: finishedEntries.length,
        isExpanded,
        onPress: () => setIsExpanded(!isExpanded),
      },
      ...(isExpanded ? toItems(finishedEntries) : []),
    ];
  }, [catalog, entries, isExpanded, query, today]);

  return { items, entryCount: entries.length, query, setQuery };
}
