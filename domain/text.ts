const FULL_WIDTH_ASCII_PATTERN = /[！-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

const HALF_WIDTH_KANA_PATTERN = /([ｦ-ﾝ])([ﾞﾟ]?)/g;
const FIRST_HALF_WIDTH_KANA_CODE = 0xff66;
/** In the order of U+FF66 to U+FF9D. */
const HIRAGANA_BY_HALF_WIDTH_INDEX =
  'をぁぃぅぇぉゃゅょっーあいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわん';

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

export function toHalfWidthAscii(text: string): string {
  return text.replace(FULL_WIDTH_ASCII_PATTERN, (character) =>
    shiftCharacter(character, -FULL_WIDTH_OFFSET),
  );
}

/** A voiced hiragana follows its base character in Unicode, and a semi-voiced one follows that. */
function convertHalfWidthKana(_match: string, kana: string, soundMark: string): string {
  const hiragana = HIRAGANA_BY_HALF_WIDTH_INDEX.charAt(
    kana.charCodeAt(0) - FIRST_HALF_WIDTH_KANA_CODE,
  );
  if (soundMark === 'ﾞ' && /[かきくけこさしすせそたちつてとはひふへほ]/.test(hiragana))
    return shiftCharacter(hiragana, 1);
  if (soundMark === 'ﾟ' && /[はひふへほ]/.test(hiragana)) return shiftCharacter(hiragana, 2);
  return hiragana;
}

/** Converts full- and half-width katakana to hiragana, one to one, without `String.normalize`. */
export function convertKatakanaToHiragana(text: string): string {
  return text
    .replace(HALF_WIDTH_KANA_PATTERN, convertHalfWidthKana)
    .replace(KATAKANA_PATTERN, (character) => shiftCharacter(character, -KATAKANA_OFFSET));
}

/** Removes the differences of kana, width and case that every search ignores. */
export function normalizeSearchText(text: string): string {
  return convertKatakanaToHiragana(toHalfWidthAscii(text)).toLowerCase();
}

/** The length of `text` as the server counts it, which differs from `length` for emoji. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
