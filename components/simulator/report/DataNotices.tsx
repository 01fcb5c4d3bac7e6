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
      {count > 0 && (
        <Notice
          tone="warning"
          message={
            lastObservedDate === null
              ? translate('results.filled.all', { count })
              : translate('results.filled.some', { count, date: formatMonthDay(lastObservedDate) })
          }
        />
      )}
    </>
  );
}
