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

/** Japan's customary areas, as ranges of JIS prefecture codes. */
export const AREAS = [
  { id: 'hokkaidoTohoku', firstCode: 1, lastCode: 7 },
  { id: 'kanto', firstCode: 8, lastCode: 14 },
  { id: 'chubu', firstCode: 15, lastCode: 23 },
  { id: 'kinki', firstCode: 24, lastCode: 30 },
  { id: 'chugokuShikoku', firstCode: 31, lastCode: 39 },
  { id: 'kyushuOkinawa', firstCode: 40, lastCode: 47 },
] as const;
