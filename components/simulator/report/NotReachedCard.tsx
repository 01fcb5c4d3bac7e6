import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Paragraph } from '@/components/ui/Paragraph';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { SimulationResult } from '@/domain/simulation';
import { summarizeSimulation } from '@/domain/simulationSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface NotReachedCardProps {
  targetCD: number;
  result: SimulationResult;
}

export function NotReachedCard({ targetCD, result }: NotReachedCardProps): ReactElement {
  const { translate } = useTranslation();
  const { formatCompactNumber, formatMonthDay, formatNumber } = useFormatters();
  const { firstNormalDate } = summarizeSimulation(result);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="headline">
        {translate('results.notReached.title')}
      </AppText>
      <Paragraph>
        {translate('results.notReached.message', {
          count: result.dailyValues.length,
          total: formatNumber(result.resultTotal),
          target: formatCompactNumber(targetCD),
        })}
      </Paragraph>
      <ProgressBar
        fraction={result.resultTotal / targetCD}
        accessibilityLabel={translate('results.hero.progress')}
      />
      {firstNormalDate !== null && (
        <AppText variant="secondary" color="muted">
          {translate('results.notReached.normalsFrom', { date: formatMonthDay(firstNormalDate) })}
        </AppText>
      )}
      <AppText variant="secondary" color="muted">
        {translate('results.notReached.advice')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.small } });
