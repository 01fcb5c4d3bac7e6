import { getDayDifference, type IsoDate } from '@/domain/calendar';
import { MAX_SIMULATION_DAYS } from '@/domain/simulation';
import type { SimulationRun } from '@/domain/simulationRun';
import { getCountedRange, getSolvedDate } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { SimulationReportState } from '@/hooks/useSimulationReport';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

export interface HeroTexts {
  label: string;
  figure: string;
  /** The weekday of a date, or the unit of a total. */
  suffix: string;
  countdown: string | null;
  harvestWindow: string | null;
}

/** The texts of the hero card of a result that reached its target. */
export function useHeroTexts(
  { input, result }: SimulationRun,
  { settings, secondResult }: SimulationReportState,
): HeroTexts {
  const { translate } = useTranslation();
  const formatters = useFormatters();
  const { formatCompactNumber, formatDateRange, formatShortDate } = formatters;
  const today = useToday();
  const { startDate, endDate } = getCountedRange(result);
  const solvedDate = getSolvedDate(input.pattern, result);
  const hasNormalDays = endDate >= input.referenceToday;

  function formatQuestion(): string {
    if (input.targetCD === null) {
      return translate('results.hero.period', { period: formatDateRange(startDate, endDate) });
    }
    const target = formatCompactNumber(input.targetCD);
    if (input.pattern === 3)
      return translate('results.hero.startBy', { target, date: formatShortDate(endDate) });
    return translate(hasNormalDays ? 'results.hero.reaches' : 'results.hero.reached', { target });
  }

  function formatLabel(): string {
    const label = formatQuestion();
    if (!hasNormalDays || startDate >= input.referenceToday) return label;
    if (input.referenceToday === today)
      return translate('results.hero.normalsFromToday', { label });
    return translate('results.hero.normalsFromDate', {
      label,
      date: formatShortDate(input.referenceToday),
    });
  }

  function formatCountdown(date: IsoDate): string {
    const count = getDayDifference(today, date);
    if (count === 0) return translate('common.today');
    return translate(count > 0 ? 'results.hero.daysAhead' : 'results.hero.daysAgo', {
      count: Math.abs(count),
    });
  }

  function formatHarvestWindow(): string | null {
    if (settings.secondTargetCD === null) return null;
    const target = formatCompactNumber(settings.secondTargetCD);
    if (!secondResult) return translate('results.hero.windowPending', { target });
    if (secondResult.resultEnd === null) {
      return translate('results.hero.windowNotReached', { target, count: MAX_SIMULATION_DAYS });
    }
    return translate('results.hero.window', {
      target,
      period: formatDateRange(endDate, secondResult.resultEnd),
    });
  }

  if (solvedDate === null) {
    return {
      label: formatLabel(),
      figure: formatters.formatNumber(result.resultTotal),
      suffix: translate('common.units.degreeDays'),
      countdown: null,
      harvestWindow: null,
    };
  }
  return {
    label: formatLabel(),
    figure: formatters.formatMonthDay(solvedDate),
    suffix: translate('results.hero.weekday', { weekday: formatters.formatWeekday(solvedDate) }),
    countdown: formatCountdown(solvedDate),
    harvestWindow: formatHarvestWindow(),
  };
}
