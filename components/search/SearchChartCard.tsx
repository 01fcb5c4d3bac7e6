import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyChart } from '@/components/charts/DailyChart';
import { usePresentation } from '@/components/charts/usePresentation';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/theme';
import type { SearchResult } from '@/domain/searchResult';
import type { LoadState } from '@/services/loadState';

import { LastYearControl } from './LastYearControl';
import { createSearchChartContent } from './searchChartContent';
import { SearchSummary } from './SearchSummary';

interface SearchChartCardProps {
  result: SearchResult;
  lastYearState: LoadState<unknown> | null;
}

export const SEARCH_PLOT_HEIGHT = 164;

export function SearchChartCard({ result, lastYearState }: SearchChartCardProps): ReactElement {
  const presentation = usePresentation();
  const { translate } = presentation;
  const content = useMemo(
    () => createSearchChartContent(result, presentation),
    [result, presentation],
  );
  return (
    <Card style={styles.card}>
      {result.lastObservedDate === null ? (
        <View style={styles.emptyPlot}>
          <AppText variant="heading" align="center">
            {translate('search.noObservations')}
          </AppText>
          <AppText variant="secondary" color="muted" align="center">
            {translate('search.noObservationsMessage')}
          </AppText>
        </View>
      ) : (
        <>
          <DailyChart
            content={content}
            plotHeight={SEARCH_PLOT_HEIGHT}
            readoutSize="large"
            testID="search-chart"
          />
          <LastYearControl
            state={lastYearState}
            hasValues={result.series.some(({ lastYearValues }) => lastYearValues !== null)}
          />
        </>
      )}
      <Divider />
      <SearchSummary result={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  emptyPlot: { minHeight: SEARCH_PLOT_HEIGHT, justifyContent: 'center', gap: SPACING.small },
});
