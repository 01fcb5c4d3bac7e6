export interface Prefecture {
  code: number;
  name: string;
  nameEn: string;
  stationCount: number;
}

interface PrefectureCatalog {
  regions: { prefectureCode: number; name: string; nameEn: string }[];
  stations: { prefectureCode: number }[];
}

/** The only prefecture that is split into regions, none of which has its plain name. */
const HOKKAIDO = { code: 1, name: '北海道', nameEn: 'Hokkaido' };

export function listPrefectures({ regions, stations }: PrefectureCatalog): Prefecture[] {
  const prefectures = new Map<number, Prefecture>();
  for (const { prefectureCode: code, name, nameEn } of regions) {
    const names = code === HOKKAIDO.code ? HOKKAIDO : { code, name, nameEn };
    prefectures.set(code, { ...names, stationCount: 0 });
  }
  for (const station of stations) {
    const prefecture = prefectures.get(station.prefectureCode);
    if (prefecture) prefecture.stationCount += 1;
  }
  return [...prefectures.values()];
}
