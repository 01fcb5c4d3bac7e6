import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { addDays } from '@/domain/calendar';
import { summarizeSimulation } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import type { ReportPartProps } from './reportProps';

/** Says when the result rests on fewer observations than its dates suggest. */
export function DataNotices({ run, report }: ReportPartProps): ReactElement {
  const { translate } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { sourceCounts, lastObservedDate } = summarizeSimulation(run.result);
  const count = sourceCounts.filled;

  function formatFilledDays(): string {
    if (lastObservedDate === null) return translate('results.filled.all', { count });
    const lastPastDay = run.result.dailyValues[sourceCounts.observed + count - 1];
    if (lastPastDay?.source === 'observed') return translate('results.filled.gaps', { count });
    return translate('results.filled.outdated', { count, date: formatMonthDay(lastObservedDate) });
  }
  return (
    <>
      {run === report.fallbackRun && (
        <Notice
          icon={CloudOff}
          message={translate('results.fallback.notice', {
            date: formatMonthDay(addDays(run.input.referenceToday, -1)),
          })}
        />
      )}
      {count > 0 && <Notice tone="warning" message={formatFilledDays()} />}
    </>
  );
}
