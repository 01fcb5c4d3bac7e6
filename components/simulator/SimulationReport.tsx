import { type ReactElement, type ReactNode, useState } from 'react';

import { DailyTableList } from '@/components/table/DailyTableList';
import { type ResultView, ResultViewToggle } from '@/components/table/ResultViewToggle';
import { Button } from '@/components/ui/Button';
import { CachedAtLabel } from '@/components/ui/CachedAtLabel';
import { LoadStateView } from '@/components/ui/LoadStateView';
import { addDays } from '@/domain/calendar';
import { useFormatters } from '@/hooks/useFormatters';
import type { SimulationReportState } from '@/hooks/useSimulationReport';
import { useStation } from '@/hooks/useStation';
import { useTranslation } from '@/hooks/useTranslation';
import type { StaleData } from '@/services/loadState';

import { DailyWeatherCards } from './charts/DailyWeatherCards';
import { useSimulationTable } from './charts/useSimulationTable';
import { ReferencesCard } from './report/ReferencesCard';
import type { ReportPartProps } from './report/reportProps';
import { ReportSkeleton } from './report/ReportSkeleton';
import { ReportSummary } from './report/ReportSummary';

interface SimulationReportProps {
  report: SimulationReportState;
  /** Shown above the report in every load state. */
  header?: ReactNode;
  /** Shown directly below the answer, or below the load state that takes its place. */
  belowAnswer?: ReactNode;
  /** Offers the run on cached days while recent days cannot be loaded. */
  onAllowFallback?: () => void;
}

interface LoadedReportProps extends SimulationReportProps, ReportPartProps {
  stale: StaleData | null;
}

function LoadedReport({
  run,
  report,
  stale,
  header,
  belowAnswer,
}: LoadedReportProps): ReactElement {
  const [view, setView] = useState<ResultView>('graph');
  const hasSunshine = useStation(run.stationId)?.hasSunshine ?? true;
  const table = useSimulationTable(run.input, run.result, hasSunshine, report.secondResult);
  return (
    <DailyTableList
      hasScreenFooter
      table={view === 'table' ? table : null}
      onRefresh={report.refresh}
      header={
        <>
          {header}
          <CachedAtLabel stale={stale} />
          <ReportSummary run={run} report={report} belowAnswer={belowAnswer} />
          <ResultViewToggle value={view} onChange={setView} />
          {view === 'graph' && <DailyWeatherCards result={run.result} hasSunshine={hasSunshine} />}
        </>
      }
      footer={<ReferencesCard presetId={report.settings.presetId} />}
    />
  );
}

function PendingReport({
  report,
  header,
  belowAnswer,
  onAllowFallback,
}: SimulationReportProps): ReactElement {
  const { translate } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { state, fallbackRun } = report;
  return (
    <DailyTableList
      hasScreenFooter
      table={null}
      onRefresh={report.refresh}
      header={
        <>
          {header}
          <LoadStateView state={state} skeleton={<ReportSkeleton />} />
          {onAllowFallback && fallbackRun && state.status !== 'loading' && (
            <Button
              label={translate('results.fallback.run', {
                date: formatMonthDay(addDays(fallbackRun.input.referenceToday, -1)),
              })}
              onPress={onAllowFallback}
              testID="run-on-cached-days"
            />
          )}
          {belowAnswer}
        </>
      }
    />
  );
}

/** The body of Results and of a saved simulation: the scroller of a `list` screen with a footer. */
export function SimulationReport(props: SimulationReportProps): ReactElement {
  const { state } = props.report;
  if (state.status !== 'ready') return <PendingReport {...props} />;
  return <LoadedReport {...props} run={state.data} stale={state.stale} />;
}
