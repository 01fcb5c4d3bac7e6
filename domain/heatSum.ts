/**
 * The arithmetic of a heat sum, shared by the simulator and its ensemble. Temperatures and totals
 * are integer thousandths (see toMilli), so a total that equals its target compares as equal.
 */
import { toMilli } from './numbers';

/** `threshold` adds the whole mean of a day above the base; `subtract` adds only the excess. */
export type BaseMethod = 'threshold' | 'subtract';

export interface ContributionRule {
  baseC: number | null;
  baseMethod: BaseMethod;
  upperCutoffC: number | null;
  fieldOffsetC: number;
}

/** The days from `firstIndex` up to but excluding `endIndex`, and their total. */
export interface CountedSpan {
  isReached: boolean;
  firstIndex: number;
  endIndex: number;
  totalMilli: number;
}

/** Applies the field offset, then the upper cutoff, then the base to each daily mean. */
export function listContributions(meansMilli: readonly number[], rule: ContributionRule): number[] {
  const offset = toMilli(rule.fieldOffsetC);
  const cutoff = rule.upperCutoffC === null ? Infinity : toMilli(rule.upperCutoffC);
  const base = rule.baseC === null ? null : toMilli(rule.baseC);
  const deduction = base !== null && rule.baseMethod === 'subtract' ? base : 0;
  return meansMilli.map((mean) => {
    const value = mean + offset < cutoff ? mean + offset : cutoff;
    return base === null || value > base ? value - deduction : 0;
  });
}

/** Counts from the first day until the total first reaches `targetMilli`. */
export function countForward(contributions: readonly number[], targetMilli: number): CountedSpan {
  let totalMilli = 0;
  let endIndex = 0;
  while (endIndex < contributions.length && totalMilli < targetMilli) {
    totalMilli += contributions[endIndex] ?? 0;
    endIndex += 1;
  }
  return { isReached: totalMilli >= targetMilli, firstIndex: 0, endIndex, totalMilli };
}

/** Counts back from the last day until the total first reaches `targetMilli`. */
export function countBackward(contributions: readonly number[], targetMilli: number): CountedSpan {
  const span = countForward([...contributions].reverse(), targetMilli);
  const endIndex = contributions.length;
  return { ...span, firstIndex: endIndex - span.endIndex, endIndex };
}

export function countAll(contributions: readonly number[]): CountedSpan {
  return { ...countForward(contributions, Infinity), isReached: true };
}

export function listRunningTotals(contributions: readonly number[]): number[] {
  let totalMilli = 0;
  return contributions.map((contribution) => (totalMilli += contribution));
}
