import { I18n } from 'i18n-js';

import { en } from './en';
import { ja } from './ja';
import type { Language, TextPath } from './types';

export type { Language } from './types';
export type TranslationKey = TextPath<typeof ja>;
export type TranslationParams = Record<string, string | number>;
export type Translate = (key: TranslationKey, params?: TranslationParams) => string;

/** Each language's name in that language, so that it is recognisable from either UI. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };

const i18n = new I18n({ ja, en });

export function createTranslate(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}
