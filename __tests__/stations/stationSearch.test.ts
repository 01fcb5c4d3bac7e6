import fastCheck from 'fast-check';

import { buildStationSearchIndex, searchStations } from '@/domain/stationSearch';
import { convertKatakanaToHiragana } from '@/domain/text';

const REGIONS = [
  { id: 'kanagawa', name: '神奈川県', nameEn: 'Kanagawa' },
  { id: 'other', name: '北海道', nameEn: 'Hokkaido' },
];
const STATIONS = [
  ['other', '新横浜', 'シンヨコハマ', 'Shin-Yokohama'],
  ['other', '横浜町', 'ヨコハママチ', 'Yokohamamachi'],
  ['kanagawa', '横浜', 'ヨコハマ', 'Yokohama'],
  ['kanagawa', '茅ヶ崎', 'チガサキ', 'Chigasaki'],
  ['other', '札幌', 'サッポロ', 'Sapporo'],
  ['other', '東京', 'トウキョウ', 'Tokyo'],
  ['other', '福島', 'フクシマ', 'Fukushima'],
  ['other', '紋別', 'モンベツ', 'Mombetsu'],
].map(([regionId, name, nameKana, nameEn]) => ({ regionId, name, nameKana, nameEn }));
const index = buildStationSearchIndex(STATIONS, REGIONS);

function searchNames(query) {
  return searchStations(index, query).map((station) => station.name);
}

test.each([
  ...['よこはま', 'ヨコハマ', 'ﾖｺﾊﾏ', '横浜', 'YOKOHAMA', 'ｙｏｋｏｈａｍａ', '　横浜 '].map(
    (query) => [query, '横浜'],
  ),
  ...['tokyo', 'Tōkyō', 'toukyou', 'touky'].map((query) => [query, '東京']),
  ['ｻｯﾎﾟﾛ', '札幌'],
  ['ﾁｶﾞｻｷ', '茅ヶ崎'],
  ['茅ケ崎', '茅ヶ崎'],
  ['hukusima', '福島'],
  ['monbetsu', '紋別'],
  ['shin yokohama', '新横浜'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('an exact match ranks above a prefix, and a prefix above a substring', () => {
  expect(searchNames('横浜')).toEqual(['横浜', '横浜町', '新横浜']);
});

test("a region's name finds its stations", () => {
  expect(searchNames('神奈川')).toEqual(['横浜', '茅ヶ崎']);
});

test.each(['', ' ', '.*', '(', '名古屋'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('no query lists a station twice', () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.string({ unit: fastCheck.constantFrom(...'aoky-ｶﾞよ横ー🌾'), maxLength: 4 }),
      (query) => {
        const names = searchNames(query);
        expect(names).toEqual([...new Set(names)]);
      },
    ),
    { seed: 1 },
  );
});

test('half-width katakana convert as Unicode normalisation converts them', () => {
  const plainKana = Array.from({ length: 56 }, (_item, offset) =>
    String.fromCharCode(0xff66 + offset),
  ).join('');
  const halfWidthKana = `${plainKana}ｶﾞｷﾞｸﾞｹﾞｺﾞｻﾞｼﾞｽﾞｾﾞｿﾞﾀﾞﾁﾞﾂﾞﾃﾞﾄﾞﾊﾞﾋﾞﾌﾞﾍﾞﾎﾞﾊﾟﾋﾟﾌﾟﾍﾟﾎﾟ`;

  expect(convertKatakanaToHiragana(halfWidthKana)).toBe(
    convertKatakanaToHiragana(halfWidthKana.normalize('NFKC')),
  );
});
