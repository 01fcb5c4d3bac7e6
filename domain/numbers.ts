import { toHalfWidthAscii } from './text';

/** Hyphens, dashes, U+2212 and the long-vowel marks that a Japanese keyboard types for "-". */
const MINUS_PATTERN = /[‐-―−ーｰ]/g;
const DECIMAL_PATTERN = /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?|\.\d+)$/;
const MAX_TYPED_LENGTH = 32;

/** Enough to tell a decimal tie such as 1.05 from its binary approximation. */
const ROUNDING_SCALE = 1e9;
/** Heat sums are exact for values of up to three decimals. */
const MILLI_SCALE = 1000;

/**
 * Reads a decimal number as typed on a Japanese or English keyboard. Returns null for anything
 * else, including empty text, exponents, hexadecimal and a decimal comma.
 */
export function parseTypedNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TYPED_LENGTH) return null;
  const asciiText = toHalfWidthAscii(trimmedText).replace(MINUS_PATTERN, '-');
  if (!DECIMAL_PATTERN.test(asciiText)) return null;
  return removeNegativeZero(Number(asciiText.replace(/,/g, '')));
}

function removeNegativeZero(value: number): number {
  return value === 0 ? 0 : value;
}

/** Rounds half away from zero, as in decimal arithmetic, and never returns -0. */
export function roundDecimal(value: number, decimalCount = 1): number {
  const scale = 10 ** decimalCount;
  const scaledMagnitude = Math.round(Math.abs(value) * ROUNDING_SCALE) / (ROUNDING_SCALE / scale);
  return removeNegativeZero((Math.sign(value) * Math.round(scaledMagnitude)) / scale);
}

/** Converts to an integer count of thousandths, which sums without rounding error. */
export function toMilli(value: number): number {
  return Math.round(value * MILLI_SCALE);
}

export function fromMilli(milliValue: number): number {
  return milliValue === 0 ? 0 : milliValue / MILLI_SCALE;
}

/** The exact sum of values of up to three decimals. Missing values are skipped. */
export function sumExactly(values: readonly (number | null)[]): number {
  return fromMilli(values.reduce<number>((total, value) => total + toMilli(value ?? 0), 0));
}

export function isMultipleOf(value: number, step: number): boolean {
  return fromMilli(toMilli(value)) === value && toMilli(value) % toMilli(step) === 0;
}
