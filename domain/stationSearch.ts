import { toHiragana, toRomaji } from 'wanakana';

import { normalizeSearchText } from './text';

interface SearchableRegion {
  id: string;
  name: string;
  nameEn: string;
}

interface SearchableStation {
  regionId: string;
  name: string;
  nameKana: string;
  nameEn: string;
}

export interface StationSearchEntry<Station> {
  station: Station;
  nameKeys: string[];
  regionKeys: string[];
}

const VOWELS_WITHOUT_MACRON: Record<string, string> = { ā: 'a', ī: 'i', ū: 'u', ē: 'e', ō: 'o' };

/** Removes the differences of script, width, case and punctuation that a search ignores. */
function toSearchKey(text: string): string {
  return (
    normalizeSearchText(text)
      .replace(/[āīūēō]/g, (vowel) => VOWELS_WITHOUT_MACRON[vowel] ?? vowel)
      // Place names such as 鰺ヶ沢 are written with either size of ケ.
      .replace(/ゖ/g, 'け')
      .replace(/[\s'’.・-]/g, '')
  );
}

export function buildStationSearchIndex<Station extends SearchableStation>(
  stations: readonly Station[],
  regions: readonly SearchableRegion[],
): StationSearchEntry<Station>[] {
  const keysByRegionId = new Map(
    regions.map((region) => [region.id, [region.name, region.nameEn].map(toSearchKey)]),
  );
  return stations.map((station) => ({
    station,
    // The English name drops long vowels ("Tokyo"); the romanised reading keeps them ("toukyou").
    nameKeys: [station.name, station.nameKana, station.nameEn, toRomaji(station.nameKana)].map(
      toSearchKey,
    ),
    regionKeys: keysByRegionId.get(station.regionId) ?? [],
  }));
}

/** Returns exact matches, then prefix matches, other substring matches and a named region's stations. */
export function searchStations<Station>(
  index: readonly StationSearchEntry<Station>[],
  query: string,
): Station[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return [];
  // Reading the query as kana also accepts Kunrei spellings such as "hukusima".
  const terms = [queryKey, toHiragana(queryKey, { convertLongVowelMark: false })];
  const rankedMatchers: ((entry: StationSearchEntry<Station>, term: string) => boolean)[] = [
    ({ nameKeys }, term) => nameKeys.includes(term),
    ({ nameKeys }, term) => nameKeys.some((key) => key.startsWith(term)),
    ({ nameKeys }, term) => nameKeys.some((key) => key.includes(term)),
    ({ regionKeys }, term) => regionKeys.some((key) => key.startsWith(term)),
  ];
  const matches = rankedMatchers.flatMap((isMatch) =>
    index.filter((entry) => terms.some((term) => isMatch(entry, term))),
  );
  return [...new Set(matches)].map((entry) => entry.station);
}
