import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Statistic } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/theme';
import type { Comparison } from '@/domain/comparison';
import type { SimulationPattern } from '@/domain/simulation';
import { getCountedRange, summarizeSimulation } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { LikelyRangeTile } from './LikelyRangeTile';
import type { ReportPartProps } from './reportProps';

/** Wide enough for "14 days early" and "9/27〜10/12" on one line. */
export const MIN_TILE_WIDTH = 156;

type Wording = 'total' | 'same' | 'early' | 'late' | 'shorter' | 'longer';

function getWording(pattern: SimulationPattern, leadDayCount: number | null): Wording {
  if (leadDayCount === null) return 'total';
  if (leadDayCount === 0) return 'same';
  // Warm weather moves a start date later, so "early" would read the wrong way round there.
  if (pattern === 3) return leadDayCount > 0 ? 'shorter' : 'longer';
  return leadDayCount > 0 ? 'early' : 'late';
}

/** The likely range while days are still to come, and the comparisons with normal and last year. */
export function OutlookTiles({ run, report }: ReportPartProps): ReactElement {
  const { translate } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const { normalComparison, lastYearComparison, historyState } = report;
  const hasFutureDays = getCountedRange(run.result).endDate >= run.input.referenceToday;
  // A result made of plain normals always equals the normal year.
  const isNormalCompared =
    summarizeSimulation(run.result).sourceCounts.observed > 0 || run.input.forecastOffsetC !== 0;
  const hasLastYearTile = !hasFutureDays || !isNormalCompared;

  function formatComparison(comparison: Comparison, form: 'figure' | 'lastYearCaption'): string {
    const { leadDayCount, totalDifference } = comparison;
    return translate(`results.comparison.${form}.${getWording(run.input.pattern, leadDayCount)}`, {
      count: Math.abs(leadDayCount ?? 0),
      difference: formatSignedNumber(totalDifference),
    });
  }

  function formatFigure(comparison: Comparison | null): string {
    return comparison ? formatComparison(comparison, 'figure') : formatNumber(null);
  }

  function getUnit(comparison: Comparison | null): string | undefined {
    return comparison?.leadDayCount === null ? translate('common.units.degreeDays') : undefined;
  }

  function formatMissingReason(): string | undefined {
    if (lastYearComparison) return undefined;
    if (historyState.status === 'ready') return translate('results.comparison.lastYearMissing');
    return translate(
      historyState.status === 'loading' ? 'results.range.loading' : 'results.range.loadFailed',
    );
  }

  return (
    <EqualColumns minColumnWidth={MIN_TILE_WIDTH} gap={SPACING.gap}>
      {hasFutureDays && <LikelyRangeTile run={run} report={report} />}
      {isNormalCompared && (
        <Card style={styles.tile}>
          <Statistic
            testID="normal-comparison"
            label={translate('results.comparison.normal')}
            value={formatFigure(normalComparison)}
            unit={getUnit(normalComparison)}
            caption={
              !hasLastYearTile && lastYearComparison
                ? formatComparison(lastYearComparison, 'lastYearCaption')
                : undefined
            }
          />
        </Card>
      )}
      {hasLastYearTile && (
        <Card style={styles.tile}>
          <Statistic
            testID="last-year-comparison"
            label={translate('results.comparison.lastYear')}
            value={formatFigure(lastYearComparison)}
            unit={getUnit(lastYearComparison)}
            caption={formatMissingReason()}
          />
        </Card>
      )}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
