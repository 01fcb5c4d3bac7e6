import type { ReactElement, ReactNode } from 'react';

import { CumulativeChartCard } from '../charts/CumulativeChartCard';
import { DataNotices } from './DataNotices';
import { LikelyRangeNote } from './LikelyRangeNote';
import { NotReachedCard } from './NotReachedCard';
import { OutlookTiles } from './OutlookTiles';
import type { ReportPartProps } from './reportProps';
import { ResultHero } from './ResultHero';
import { TotalsCard } from './TotalsCard';

interface ReportSummaryProps extends ReportPartProps {
  belowAnswer: ReactNode;
}

/** Everything above the Graph/Table toggle. */
export function ReportSummary({ run, report, belowAnswer }: ReportSummaryProps): ReactElement {
  const { input, result } = run;
  const { ensemble } = report;
  return (
    <>
      {result.status === 'notReached' && input.targetCD !== null ? (
        <NotReachedCard targetCD={input.targetCD} result={result} />
      ) : (
        <ResultHero run={run} report={report} />
      )}
      <DataNotices run={run} report={report} />
      {belowAnswer}
      <TotalsCard result={result} settings={report.settings} />
      <OutlookTiles run={run} report={report} />
      {ensemble && <LikelyRangeNote run={run} ensemble={ensemble} />}
      <CumulativeChartCard
        input={input}
        result={result}
        secondTargetCD={report.settings.secondTargetCD}
        secondResult={report.secondResult}
        band={ensemble?.band}
        normalTotals={report.normalComparison?.runningTotals}
        lastYearTotals={report.lastYearComparison?.runningTotals}
      />
    </>
  );
}
