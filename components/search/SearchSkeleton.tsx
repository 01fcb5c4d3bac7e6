import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/theme';

import { SEARCH_PLOT_HEIGHT } from './SearchChartCard';

export function SearchSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={48} radius={RADII.pill} />
      <Card style={styles.card}>
        <View style={styles.row}>
          <Skeleton height={18} width="30%" />
          <Skeleton height={28} width="26%" />
        </View>
        <Skeleton height={SEARCH_PLOT_HEIGHT + 40} />
        <View style={styles.row}>
          <Skeleton height={44} width="30%" />
          <Skeleton height={44} width="30%" />
          <Skeleton height={44} width="30%" />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
