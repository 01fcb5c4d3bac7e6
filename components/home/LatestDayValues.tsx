import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Skeleton } from '@/components/ui/Skeleton';
import { Statistic } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/theme';
import { addDays } from '@/domain/calendar';
import type { LatestDay } from '@/domain/latestDay';
import { roundDecimal } from '@/domain/numbers';
import { getNormalValue } from '@/domain/weather';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNormals } from '@/hooks/useNormals';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { Station } from '@/services/api/generated';
import { getLoadedData } from '@/services/loadState';

const MIN_COLUMN_WIDTH = 76;

function getDifferenceTone(difference: number): BadgeTone {
  if (difference === 0) return 'neutral';
  return difference > 0 ? 'warm' : 'cool';
}

export function LatestDaySkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton height={26} width="55%" />
      <EqualColumns minColumnWidth={MIN_COLUMN_WIDTH}>
        <Skeleton height={43} />
        <Skeleton height={43} />
        <Skeleton height={43} />
      </EqualColumns>
    </Card>
  );
}

export function LatestDayValues({ station, day }: { station: Station; day: LatestDay }) {
  const { translate } = useTranslation();
  const { formatDateWithWeekday, formatName, formatNumber, formatSignedNumber } = useFormatters();
  const isYesterday = day.date === addDays(useToday(), -1);
  const normals = getLoadedData(useNormals(station.id));
  const normalMean = normals && getNormalValue(normals, 'meanC', day.date);
  const difference = normalMean === null ? null : roundDecimal(day.meanC - normalMean);
  const isNarrow = useIsNarrow();
  const title = (
    <AppText variant="bodyStrong" style={styles.title}>
      {translate(isYesterday ? 'home.latestDay.yesterday' : 'home.latestDay.latest', {
        station: formatName(station),
      })}
    </AppText>
  );

  return (
    <Card style={styles.card} testID="latest-day">
      <View style={styles.heading}>
        {isNarrow && title}
        <View style={styles.header}>
          <View style={styles.titles}>
            {!isNarrow && title}
            <AppText variant="secondary" color="muted">
              {formatDateWithWeekday(day.date)}
            </AppText>
          </View>
          {difference !== null && (
            <Badge
              tone={getDifferenceTone(difference)}
              label={translate('home.latestDay.againstNormal', {
                difference: formatSignedNumber(difference),
              })}
            />
          )}
        </View>
      </View>
      <EqualColumns minColumnWidth={MIN_COLUMN_WIDTH}>
        <Statistic
          label={translate('home.latestDay.mean')}
          value={formatNumber(day.meanC)}
          unit={translate('common.units.celsius')}
        />
        <Statistic
          label={translate('home.latestDay.precipitation')}
          value={formatNumber(day.precipMm)}
          unit={translate('common.units.millimeters')}
        />
        <Statistic
          label={translate('home.latestDay.sunshine')}
          value={formatNumber(day.sunshineH)}
          unit={translate(
            station.hasSunshine ? 'common.units.hours' : 'home.latestDay.notObserved',
          )}
        />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  heading: { gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, minHeight: 26 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  title: { flexShrink: 1 },
});
