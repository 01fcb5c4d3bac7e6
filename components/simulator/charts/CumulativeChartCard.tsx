import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyChart } from '@/components/charts/DailyChart';
import { OverlayToggle } from '@/components/charts/OverlayToggle';
import { usePresentation } from '@/components/charts/usePresentation';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';

import { ChartCard } from './ChartCard';
import { createCumulativeContent } from './cumulativeContent';
import type { CumulativeData } from './cumulativeModel';

const PLOT_HEIGHT = 180;

export function CumulativeChartCard(props: CumulativeData): ReactElement {
  const presentation = usePresentation();
  const { translate } = presentation;
  const today = useToday();
  const [isNormalShown, setIsNormalShown] = useState(false);
  const [isLastYearShown, setIsLastYearShown] = useState(false);

  const { input, result, secondTargetCD, secondResult, band } = props;
  const normalTotals = isNormalShown ? props.normalTotals : undefined;
  const lastYearTotals = isLastYearShown ? props.lastYearTotals : undefined;
  const content = useMemo(() => {
    const data = {
      input,
      result,
      secondTargetCD,
      secondResult,
      band,
      normalTotals,
      lastYearTotals,
    };
    return createCumulativeContent(data, today, presentation);
  }, [
    input,
    result,
    secondTargetCD,
    secondResult,
    band,
    normalTotals,
    lastYearTotals,
    today,
    presentation,
  ]);

  return (
    <ChartCard
      title={translate('charts.cumulative.title')}
      caption={translate('common.units.degreeDays')}
      testID="cumulative-card"
    >
      <DailyChart
        content={content}
        plotHeight={PLOT_HEIGHT}
        readoutSize="large"
        testID="cumulative-chart"
      />
      {(props.normalTotals ?? props.lastYearTotals) && (
        <View style={styles.toggles}>
          {props.normalTotals && (
            <OverlayToggle
              label={translate('charts.cumulative.compareNormal')}
              isShown={isNormalShown}
              onToggle={() => setIsNormalShown(!isNormalShown)}
            />
          )}
          {props.lastYearTotals && (
            <OverlayToggle
              label={translate('charts.cumulative.compareLastYear')}
              isShown={isLastYearShown}
              onToggle={() => setIsLastYearShown(!isLastYearShown)}
            />
          )}
        </View>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.small },
});
