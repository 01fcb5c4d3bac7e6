import type { SimulationInput, SimulationResult } from '@/domain/simulation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** Says what the figure of `AnswerRow` is. */
export function useAnswerLabel(
  {
    pattern,
    targetCD,
    referenceToday,
  }: Pick<SimulationInput, 'pattern' | 'targetCD' | 'referenceToday'>,
  { status, resultStart, resultEnd }: Omit<SimulationResult, 'dailyValues'>,
): string {
  const { translate } = useTranslation();
  const { formatCompactNumber, formatDateRange, formatShortDate } = useFormatters();

  if (status === 'notReached' || resultEnd === null)
    return translate('results.totals.partialTotal');
  if (targetCD === null)
    return translate('results.hero.period', { period: formatDateRange(resultStart, resultEnd) });
  const target = formatCompactNumber(targetCD);
  if (pattern === 3)
    return translate('results.hero.startBy', { target, date: formatShortDate(resultEnd) });
  return translate(resultEnd >= referenceToday ? 'results.hero.reaches' : 'results.hero.reached', {
    target,
  });
}
