import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { addDays } from '@/domain/calendar';
import type { SimulationRun } from '@/domain/simulationRun';
import { summarizeSimulation } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** How much of the result is already past, and the date through which that is known. */
export function HeroProgress({ run: { input, result } }: { run: SimulationRun }): ReactElement {
  const { translate } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const { sourceCounts, pastTotal } = summarizeSimulation(result);
  const pastDayCount = sourceCounts.observed + sourceCounts.filled;

  function formatBasis(): string {
    if (pastDayCount === 0) return translate('results.hero.normalsOnly');
    // The figure above is already this total.
    if (input.pattern === 1 && sourceCounts.observed === result.dailyValues.length)
      return translate('results.hero.observationsOnly');
    return translate(
      sourceCounts.filled === 0 ? 'results.hero.observedTotal' : 'results.hero.filledTotal',
      {
        date: formatShortDate(addDays(result.resultStart, pastDayCount - 1)),
        total: formatNumber(pastTotal),
      },
    );
  }

  const { targetCD } = input;
  const percent =
    targetCD === null || pastDayCount === 0
      ? null
      : Math.min(Math.max(Math.floor((pastTotal / targetCD) * 100), 0), 100);

  return (
    <View style={styles.progress}>
      {percent !== null && (
        <ProgressBar
          tone="hero"
          fraction={percent / 100}
          accessibilityLabel={translate('results.hero.progress')}
        />
      )}
      <View style={styles.row}>
        <AppText variant="secondary" color="onAccent" style={styles.basis}>
          {formatBasis()}
        </AppText>
        {percent !== null && (
          <AppText variant="secondaryStrong" color="onAccent">
            {`${percent}%`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.small, paddingTop: SPACING.tight },
  row: { flexDirection: 'row', gap: SPACING.gap },
  basis: { flex: 1 },
});
