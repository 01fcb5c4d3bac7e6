import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Statistic } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/theme';
import type { Comparison } from '@/domain/comparison';
import { getCountedRange } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { LikelyRangeTile } from './LikelyRangeTile';
import type { ReportPartProps } from './reportProps';

/** Wide enough for "14 days early" and "9/27〜10/12" on one line. */
const MIN_TILE_WIDTH = 156;

/** The likely range while days are still to come, and the comparisons with normal and last year. */
export function OutlookTiles({ run, report }: ReportPartProps): ReactElement {
  const { translate } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const { normalComparison, lastYearComparison, historyState } = report;
  const hasFutureDays = getCountedRange(run.result).endDate >= run.input.referenceToday;

  function formatComparison(comparison: Comparison | null): string {
    if (!comparison) return formatNumber(null);
    const { leadDayCount, totalDifference } = comparison;
    if (leadDayCount === null) {
      return translate('results.comparison.total', {
        difference: formatSignedNumber(totalDifference),
      });
    }
    if (leadDayCount === 0) return translate('results.comparison.level');
    // Warm weather moves a start date later, so "early" would read the wrong way round there.
    const [faster, slower] =
      run.input.pattern === 3 ? (['shorter', 'longer'] as const) : (['early', 'late'] as const);
    return translate(`results.comparison.${leadDayCount > 0 ? faster : slower}`, {
      count: Math.abs(leadDayCount),
    });
  }

  function formatLastYearCaption(): string | undefined {
    if (!lastYearComparison) return undefined;
    if (lastYearComparison.leadDayCount === 0) return translate('results.comparison.lastYearLevel');
    return translate('results.comparison.lastYearCaption', {
      difference: formatComparison(lastYearComparison),
    });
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
      <Card style={styles.tile}>
        <Statistic
          testID="normal-comparison"
          label={translate('results.comparison.normal')}
          value={formatComparison(normalComparison)}
          caption={hasFutureDays ? formatLastYearCaption() : undefined}
        />
      </Card>
      {!hasFutureDays && (
        <Card style={styles.tile}>
          <Statistic
            testID="last-year-comparison"
            label={translate('results.comparison.lastYear')}
            value={formatComparison(lastYearComparison)}
            caption={formatMissingReason()}
          />
        </Card>
      )}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
