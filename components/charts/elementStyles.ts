import type { ColorName } from '@/constants/theme';
import type { WeatherElement } from '@/domain/weather';
import type { TranslationKey } from '@/locales';

interface ElementStyle {
  shape: 'line' | 'bars';
  color: ColorName;
  textColor: ColorName;
  unitKey: TranslationKey;
}

const WARM_LINE: ElementStyle = {
  shape: 'line',
  color: 'warm',
  textColor: 'warmText',
  unitKey: 'common.units.celsius',
};

export const ELEMENT_STYLES: Record<WeatherElement, ElementStyle> = {
  meanC: WARM_LINE,
  maxC: WARM_LINE,
  minC: { ...WARM_LINE, color: 'cool', textColor: 'coolText' },
  precipMm: {
    shape: 'bars',
    color: 'cool',
    textColor: 'coolText',
    unitKey: 'common.units.millimeters',
  },
  sunshineH: {
    shape: 'bars',
    color: 'sunshine',
    textColor: 'sunshineText',
    unitKey: 'common.units.hours',
  },
};
