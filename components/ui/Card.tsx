import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, named by `accessibilityLabel` or else by its text. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, onPress, accessibilityLabel, style, testID }: CardProps) {
  const styles = useStyles();
  const sharedProps = { style: [styles.card, style], 'aria-label': accessibilityLabel, testID };
  return onPress ? (
    <Touchable {...sharedProps} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View {...sharedProps}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
