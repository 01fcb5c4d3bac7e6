import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface ChartCardProps {
  title: string;
  figure?: string;
  /** Small text after the figure: its unit and what it rests on. */
  caption?: string;
  children: ReactNode;
  testID: string;
}

export function ChartCard({
  title,
  figure,
  caption,
  children,
  testID,
}: ChartCardProps): ReactElement {
  // Left to wrap, some cards of one screen would stack their figure and others not.
  const isStacked = useIsNarrow() && figure !== undefined;

  return (
    <Card style={styles.card} testID={testID}>
      <View accessible role="heading" style={!isStacked && [styles.row, styles.heading]}>
        <AppText variant="bodyStrong">{title}</AppText>
        <View style={styles.row}>
          {figure !== undefined && <AppText variant="statistic">{figure}</AppText>}
          {caption !== undefined && (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tight,
    maxWidth: '100%',
  },
  heading: { justifyContent: 'space-between' },
});
