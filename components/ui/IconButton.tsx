import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** `plain` has no fill, for use inside a field or a row. */
  variant?: 'outlined' | 'plain';
  isBusy?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  isBusy = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon icon={icon} color={isOutlined ? 'text' : 'muted'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
