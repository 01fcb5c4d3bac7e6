import type { Region, Station } from '@/services/api/generated';

/** The stored dates are added per request, because they follow the clock. */
export type FakeStation = Omit<Station, 'firstObservationDate' | 'lastObservationDate'>;

export const STATION_IDS = {
  /** The trial station. */
  yokohama: 'demo-yokohama',
  ebina: 'demo-ebina',
  /** Observes no sunshine. */
  miura: 'demo-miura',
  tokyo: 'demo-tokyo',
  /** Has no normals. */
  hachioji: 'demo-hachioji',
  osaka: 'demo-osaka',
  sapporo: 'demo-sapporo',
  asahikawa: 'demo-asahikawa',
} as const;

function createRegion(
  order: number,
  id: string,
  prefectureCode: number,
  name: string,
  nameEn: string,
): Region {
  return { id, order, prefectureCode, name, nameEn };
}

const HOKKAIDO_NORTH = createRegion(
  1,
  'hokkaido-north-east',
  1,
  '北海道（道北・道東）',
  'Hokkaido North/East',
);
const HOKKAIDO_SOUTH = createRegion(
  2,
  'hokkaido-central-south',
  1,
  '北海道（道央・道南）',
  'Hokkaido Central/South',
);
const TOKYO = createRegion(14, 'tokyo', 13, '東京都', 'Tokyo');
const KANAGAWA = createRegion(15, 'kanagawa', 14, '神奈川県', 'Kanagawa');
const OSAKA = createRegion(28, 'osaka', 27, '大阪府', 'Osaka');

export const REGIONS = [HOKKAIDO_NORTH, HOKKAIDO_SOUTH, TOKYO, KANAGAWA, OSAKA];

type StationRow = [
  id: string,
  region: Region,
  name: string,
  nameKana: string,
  nameEn: string,
  lat: number,
  lon: number,
  elevationM: number,
];

function createStation([
  id,
  region,
  name,
  nameKana,
  nameEn,
  lat,
  lon,
  elevationM,
]: StationRow): FakeStation {
  return {
    id,
    regionId: region.id,
    prefectureCode: region.prefectureCode,
    name,
    nameKana,
    nameEn,
    lat,
    lon,
    elevationM,
    hasSunshine: id !== STATION_IDS.miura,
    isTrial: id === STATION_IDS.yokohama,
  };
}

const STATION_ROWS: StationRow[] = [
  [STATION_IDS.asahikawa, HOKKAIDO_NORTH, '旭川', 'アサヒカワ', 'Asahikawa', 43.77, 142.37, 115],
  [STATION_IDS.sapporo, HOKKAIDO_SOUTH, '札幌', 'サッポロ', 'Sapporo', 43.06, 141.35, 20],
  [STATION_IDS.tokyo, TOKYO, '東京', 'トウキョウ', 'Tokyo', 35.68, 139.76, 25],
  [STATION_IDS.hachioji, TOKYO, '八王子', 'ハチオウジ', 'Hachioji', 35.66, 139.32, 120],
  [STATION_IDS.yokohama, KANAGAWA, '横浜', 'ヨコハマ', 'Yokohama', 35.44, 139.64, 40],
  [STATION_IDS.ebina, KANAGAWA, '海老名', 'エビナ', 'Ebina', 35.45, 139.39, 20],
  [STATION_IDS.miura, KANAGAWA, '三浦', 'ミウラ', 'Miura', 35.14, 139.62, 40],
  [STATION_IDS.osaka, OSAKA, '大阪', 'オオサカ', 'Osaka', 34.69, 135.5, 20],
];

export const STATIONS = STATION_ROWS.map(createStation);

/** A station in Kanagawa that is not the trial station, with `fields` replaced. */
export function createExtraStation(fields: Partial<FakeStation> & { id: string }): FakeStation {
  const { id } = fields;
  return { ...createStation([id, KANAGAWA, id, id, id, 35.4, 139.3, 50]), ...fields };
}
