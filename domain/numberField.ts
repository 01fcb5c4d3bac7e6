import { isMultipleOf, parseTypedNumber } from './numbers';

export interface NumberRule {
  minimum: number;
  maximum: number;
  isMinimumExcluded?: boolean;
  isRequired?: boolean;
  step?: number;
}

export type NumberError =
  | { code: 'required' | 'notNumber' }
  | { code: 'belowMinimum' | 'notAboveMinimum' | 'aboveMaximum' | 'offStep'; limit: number };

/** `value` is null when the text is empty or has an error. */
export interface ParsedNumber {
  value: number | null;
  error: NumberError | null;
}

function findRangeError(value: number, rule: NumberRule): NumberError | null {
  const { minimum, maximum, step } = rule;
  if (rule.isMinimumExcluded && value <= minimum)
    return { code: 'notAboveMinimum', limit: minimum };
  if (value < minimum) return { code: 'belowMinimum', limit: minimum };
  if (value > maximum) return { code: 'aboveMaximum', limit: maximum };
  if (step !== undefined && !isMultipleOf(value, step)) return { code: 'offStep', limit: step };
  return null;
}

export function parseNumberField(text: string, rule: NumberRule): ParsedNumber {
  if (text.trim() === '')
    return { value: null, error: rule.isRequired ? { code: 'required' } : null };
  const value = parseTypedNumber(text);
  if (value === null) return { value: null, error: { code: 'notNumber' } };
  const error = findRangeError(value, rule);
  return { value: error ? null : value, error };
}
