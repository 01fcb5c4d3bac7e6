import type { BaseMethod } from './heatSum';

export const PRESET_CATEGORIES = ['rice', 'vegetable', 'pest'] as const;
export type PresetCategory = (typeof PRESET_CATEGORIES)[number];

export type StartEvent = 'heading' | 'flowering' | 'sowing' | 'newYear' | 'afterControl';
export type EndEvent =
  'harvest' | 'maturity' | 'fullRipeness' | 'emergence' | 'peakHatch' | 'nextControl';
export type PresetRegion = 'niigata' | 'yamagata' | 'nagano' | 'shizuoka' | 'kagoshima';

export const PRESET_SOURCE_URLS = {
  niigata: 'https://www.pref.niigata.lg.jp/site/nosoken-seika-r06/seika-shosai-r06-05.html',
  yamagata: 'https://agrin.jp/crop/suito/inasaku/karitori_tekiki.html',
  nagano: 'https://www.pref.nagano.lg.jp/suwachi/nosei-aec/kannai/r7suitousyuukakuokure.html',
  kikumasamune: 'https://www.kikumasamune.co.jp/monogatari/oujukuki.html',
  sakata: 'https://faq.sakataseed.co.jp/faq/show/1054',
  takii: 'https://www.takii.co.jp/tsk/hinmoku/acr/p2_bdy.html',
  harvestTimer: 'https://harvest-timer.com/temperature',
  maff: 'https://agresearcher.maff.go.jp/seika/show/221245',
  naroKanto: 'https://www.naro.affrc.go.jp/org/narc/seika/kanto15/08/15_08_01.html',
  naroKyushu: 'https://www.naro.affrc.go.jp/org/karc/seika/kyushu_seika/2001/2001407.html',
} as const;
export type PresetSource = keyof typeof PRESET_SOURCE_URLS;

export type PresetCrop =
  | 'koshihikari'
  | 'koshihikariHaenuki'
  | 'akitakomachiHitomebore'
  | 'sasanishiki'
  | 'tsukiakari'
  | 'yamadanishiki'
  | 'largeWatermelon'
  | 'smallWatermelon'
  | 'sweetCorn'
  | 'tomato'
  | 'melon'
  | 'pumpkin'
  | 'edamame'
  | 'broadBean'
  | 'mulberryScaleFirst'
  | 'mulberryScaleLater';

/** A published heat-sum target. A figure without a source does not belong here. */
export interface Preset {
  /** Stored in saved simulations, so it never changes. */
  id: string;
  crop: PresetCrop;
  category: PresetCategory;
  /** Null when the source names none. */
  region: PresetRegion | null;
  source: PresetSource;
  startEvent: StartEvent;
  endEvent: EndEvent;
  targetCD: number;
  /** The upper end of a published range. */
  secondTargetCD: number | null;
  baseC: number | null;
  baseMethod: BaseMethod;
  /** The source is not a field trial, or leaves its base method to be inferred. */
  isRoughGuide: boolean;
}

const PLAIN_SUM = {
  region: null,
  endEvent: 'harvest',
  secondTargetCD: null,
  baseC: null,
  baseMethod: 'threshold',
  isRoughGuide: false,
} as const;
const RICE = { ...PLAIN_SUM, category: 'rice', startEvent: 'heading' } as const;
const YAMAGATA_RICE = { ...RICE, region: 'yamagata', source: 'yamagata' } as const;
const VEGETABLE = { ...PLAIN_SUM, category: 'vegetable', startEvent: 'flowering' } as const;
const WATERMELON = { ...VEGETABLE, source: 'sakata' } as const;
const ROUGH_VEGETABLE = { ...VEGETABLE, source: 'harvestTimer', isRoughGuide: true } as const;
const PEST = {
  ...PLAIN_SUM,
  category: 'pest',
  baseMethod: 'subtract',
  isRoughGuide: true,
} as const;

// prettier-ignore
export const PRESETS: readonly Preset[] = [
  { ...RICE, id: 'koshihikari-niigata', crop: 'koshihikari', region: 'niigata', source: 'niigata', targetCD: 1000 },
  { ...YAMAGATA_RICE, id: 'koshihikari-yamagata', crop: 'koshihikariHaenuki', targetCD: 1000, secondTargetCD: 1200 },
  { ...YAMAGATA_RICE, id: 'akitakomachi-yamagata', crop: 'akitakomachiHitomebore', targetCD: 950, secondTargetCD: 1100 },
  { ...YAMAGATA_RICE, id: 'sasanishiki-yamagata', crop: 'sasanishiki', targetCD: 950, secondTargetCD: 1050 },
  { ...RICE, id: 'tsukiakari-nagano', crop: 'tsukiakari', region: 'nagano', source: 'nagano', endEvent: 'maturity', targetCD: 1100 },
  { ...RICE, id: 'yamadanishiki', crop: 'yamadanishiki', source: 'kikumasamune', endEvent: 'fullRipeness', targetCD: 1000, secondTargetCD: 1050 },
  { ...WATERMELON, id: 'watermelon-large', crop: 'largeWatermelon', targetCD: 1000, secondTargetCD: 1100 },
  { ...WATERMELON, id: 'watermelon-small', crop: 'smallWatermelon', targetCD: 850, secondTargetCD: 900 },
  { ...VEGETABLE, id: 'sweet-corn-emergence', crop: 'sweetCorn', source: 'takii', startEvent: 'sowing', endEvent: 'emergence', targetCD: 125, secondTargetCD: 175 },
  { ...ROUGH_VEGETABLE, id: 'sweet-corn-harvest', crop: 'sweetCorn', startEvent: 'sowing', targetCD: 1700, secondTargetCD: 1800 },
  { ...ROUGH_VEGETABLE, id: 'tomato', crop: 'tomato', targetCD: 1100, secondTargetCD: 1200 },
  { ...ROUGH_VEGETABLE, id: 'melon', crop: 'melon', targetCD: 1100, secondTargetCD: 1200 },
  { ...ROUGH_VEGETABLE, id: 'pumpkin', crop: 'pumpkin', targetCD: 900, secondTargetCD: 1000 },
  { ...ROUGH_VEGETABLE, id: 'edamame', crop: 'edamame', targetCD: 600, secondTargetCD: 700 },
  { ...ROUGH_VEGETABLE, id: 'broad-bean-kagoshima', crop: 'broadBean', region: 'kagoshima', source: 'maff', targetCD: 635, baseC: 2.9, baseMethod: 'subtract' },
  { ...PEST, id: 'mulberry-scale-shizuoka', crop: 'mulberryScaleFirst', region: 'shizuoka', source: 'naroKanto', startEvent: 'newYear', endEvent: 'peakHatch', targetCD: 287, baseC: 10.5 },
  { ...PEST, id: 'mulberry-scale-kagoshima', crop: 'mulberryScaleLater', region: 'kagoshima', source: 'naroKyushu', startEvent: 'afterControl', endEvent: 'nextControl', targetCD: 1000, baseC: 7.1 },
];

/** Returns null for an unknown id too, which a newer version of the app may have saved. */
export function findPreset(presetId: string | null): Preset | null {
  return PRESETS.find(({ id }) => id === presetId) ?? null;
}
