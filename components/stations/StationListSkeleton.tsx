import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';

const ROW_COUNT = 6;

export function StationListSkeleton() {
  return (
    <ListCard>
      {Array.from({ length: ROW_COUNT }, (_item, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={16} width="30%" />
          <Skeleton height={12} width="55%" />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.small, paddingVertical: 14 } });
