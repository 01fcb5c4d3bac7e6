import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ELEMENT_STYLES } from '@/components/charts/elementStyles';
import { AppText } from '@/components/ui/AppText';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Statistic } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/theme';
import { compareSeriesWithNormal, type SearchResult } from '@/domain/searchResult';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

const MIN_STATISTIC_WIDTH = 76;

function getBasisName({
  range,
  dates,
  completeDayCount,
  lastObservedDate,
}: SearchResult): 'basis' | 'partialBasis' | 'truncatedBasis' {
  if (lastObservedDate !== range.endDate) return 'truncatedBasis';
  return completeDayCount < dates.length ? 'partialBasis' : 'basis';
}

function NormalComparison({
  comparison,
  isRatio,
}: {
  comparison: number;
  isRatio: boolean;
}): ReactElement {
  const { translate } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  return isRatio ? (
    <Statistic
      label={translate('search.statistics.normalRatio')}
      value={formatNumber(comparison, 0)}
      unit="%"
    />
  ) : (
    <Statistic
      label={translate('search.statistics.normalDifference')}
      value={formatSignedNumber(comparison)}
      unit={translate('common.units.celsius')}
    />
  );
}

export function SearchSummary({ result }: { result: SearchResult }): ReactElement {
  const { translate } = useTranslation();
  const { formatNumber, formatDateRange, formatShortDate } = useFormatters();
  const { series, aggregation, range, dates, completeDayCount, lastObservedDate } = result;
  const missingDayCount = dates.length - completeDayCount;
  // Two series fill the row with their own figures.
  const comparison = series.length === 1 ? compareSeriesWithNormal(series[0], aggregation) : null;
  const period = formatDateRange(range.startDate, range.endDate);

  return (
    <View testID="search-summary" style={styles.summary}>
      <EqualColumns minColumnWidth={MIN_STATISTIC_WIDTH}>
        {series.map(({ element, statistics }) => (
          <Statistic
            key={element}
            label={translate(`search.statistics.${element}`)}
            value={formatNumber(statistics[aggregation])}
            unit={translate(ELEMENT_STYLES[element].unitKey)}
          />
        ))}
        {comparison !== null && (
          <NormalComparison comparison={comparison} isRatio={aggregation === 'total'} />
        )}
        <Statistic
          label={translate('search.statistics.missing')}
          value={formatNumber(missingDayCount, 0)}
          unit={translate('search.dayUnit', { count: missingDayCount })}
        />
      </EqualColumns>
      {lastObservedDate !== null && (
        <AppText variant="caption" color="muted">
          {translate(`search.${getBasisName(result)}`, {
            period,
            count: completeDayCount,
            lastDate: formatShortDate(lastObservedDate),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.small } });
