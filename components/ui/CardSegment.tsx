import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: SPACING.gutter,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: SPACING.tight,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: SPACING.tight,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
