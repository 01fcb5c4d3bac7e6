import { roundDecimal } from '../domain/numbers';

export const MISSING_VALUE = '—';

/** Formats with thousands separators, U+2212 and exactly `decimalCount` decimals; never "−0.0". */
export function formatNumber(value: number | null, decimalCount = 1): string {
  if (value === null) return MISSING_VALUE;
  return roundDecimal(value, decimalCount)
    .toFixed(decimalCount)
    .replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(?:\d{3})+$)/g, ','))
    .replace('-', '−');
}

/** Like `formatNumber`, with "+" before a value that rounds to more than zero. */
export function formatSignedNumber(value: number, decimalCount = 1): string {
  const sign = roundDecimal(value, decimalCount) > 0 ? '+' : '';
  return sign + formatNumber(value, decimalCount);
}

/** Formats a value that the user entered: up to three decimals, without trailing zeros. */
export function formatCompactNumber(value: number): string {
  return formatNumber(value, 3).replace(/\.?0+$/, '');
}
