import { getDayDifference, type IsoDate } from '@/domain/calendar';
import { MAX_SIMULATION_DAYS } from '@/domain/simulation';
import type { SimulationRun } from '@/domain/simulationRun';
import { getCountedRange, getSolvedDate } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import type { SimulationReportState } from '@/hooks/useSimulationReport';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

import { useAnswerLabel } from './useAnswerLabel';

export interface HeroTexts {
  label: string;
  /** From which date normals are used, when the result has both past and future days. */
  normalsNote: string | null;
  countdown: string | null;
  harvestWindow: string | null;
}

/** The texts of the hero card of a result that reached its target. */
export function useHeroTexts(
  { input, result }: SimulationRun,
  { settings, secondResult }: SimulationReportState,
): HeroTexts {
  const { translate } = useTranslation();
  const { formatCompactNumber, formatDateRange, formatShortDate } = useFormatters();
  const today = useToday();
  const label = useAnswerLabel(input, result);
  const { startDate, endDate } = getCountedRange(result);
  const solvedDate = getSolvedDate(input.pattern, result);

  function formatNormalsNote(): string | null {
    const { referenceToday } = input;
    if (endDate < referenceToday || startDate >= referenceToday) return null;
    if (referenceToday === today) return translate('results.hero.normalsFromToday');
    return translate('results.hero.normalsFromDate', { date: formatShortDate(referenceToday) });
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
      period: formatDateRange(endDate, secondResult.resultEnd),
    });
  }

  return {
    label,
    normalsNote: formatNormalsNote(),
    countdown: solvedDate && formatCountdown(solvedDate),
    harvestWindow: formatHarvestWindow(),
  };
}
