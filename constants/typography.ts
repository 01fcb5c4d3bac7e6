import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for loaded fonts. */
export const FONT_FAMILIES = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Geist_400Regular',
  strong: 'Geist_600SemiBold',
  japaneseRegular: 'NotoSansJP_400Regular',
  japaneseStrong: 'NotoSansJP_700Bold',
} as const;

export type FontRole = 'display' | 'regular' | 'strong';

interface TextVariantStyle {
  fontRole: FontRole;
  fontSize: number;
  lineHeight: number;
  /** Upper limit of the system font scale; text that starts large needs less magnification. */
  maxFontScale: number;
}

export const TEXT_VARIANTS = {
  hero: { fontRole: 'display', fontSize: 44, lineHeight: 54, maxFontScale: 1.4 },
  headline: { fontRole: 'display', fontSize: 28, lineHeight: 36, maxFontScale: 1.5 },
  title: { fontRole: 'display', fontSize: 21, lineHeight: 28, maxFontScale: 1.8 },
  statistic: { fontRole: 'display', fontSize: 20, lineHeight: 26, maxFontScale: 2 },
  heading: { fontRole: 'strong', fontSize: 16, lineHeight: 22, maxFontScale: 2 },
  body: { fontRole: 'regular', fontSize: 15, lineHeight: 22, maxFontScale: 2 },
  bodyStrong: { fontRole: 'strong', fontSize: 15, lineHeight: 22, maxFontScale: 2 },
  secondary: { fontRole: 'regular', fontSize: 13, lineHeight: 19, maxFontScale: 2 },
  secondaryStrong: { fontRole: 'strong', fontSize: 13, lineHeight: 19, maxFontScale: 2 },
  caption: { fontRole: 'regular', fontSize: 12, lineHeight: 17, maxFontScale: 2 },
  captionStrong: { fontRole: 'strong', fontSize: 12, lineHeight: 17, maxFontScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

// ℃, ※, CJK punctuation, kana, kanji, and full- and half-width forms.
const JAPANESE_RUN = /([\u2103\u203B\u3000-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]+)/;

export function containsJapanese(text: string): boolean {
  return JAPANESE_RUN.test(text);
}

/** Splits `text` into alternating runs of Japanese and other characters. */
export function splitByScript(text: string): string[] {
  return text.split(JAPANESE_RUN).filter((run) => run !== '');
}

/**
 * Chooses the family from the content, not the UI language: the system's fallback for kanji
 * in an English locale draws Chinese glyph forms.
 */
export function getFontFamily(fontRole: FontRole, text: string): string {
  if (!containsJapanese(text)) return FONT_FAMILIES[fontRole];
  return fontRole === 'regular' ? FONT_FAMILIES.japaneseRegular : FONT_FAMILIES.japaneseStrong;
}

export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };
