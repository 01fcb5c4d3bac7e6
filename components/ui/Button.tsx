import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playImpactHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'card', border: 'border' },
  danger: { content: 'onDanger', fill: 'danger' },
  text: { content: 'accentText' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** 44 high instead of 54, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner beside the label and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { content, fill, border }: ButtonColors = isDisabled
    ? { content: 'muted', fill: enabledColors.fill && 'raised' }
    : enabledColors;

  function handlePress() {
    if (variant === 'primary' || variant === 'danger') playImpactHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      testID={testID}
      style={[
        styles.button,
        { minHeight: isCompact || variant === 'text' ? SIZES.touchTarget : SIZES.button },
        isCompact && styles.compact,
        variant === 'text' && styles.textOnly,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} color={content} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    // A pill while the label has one line; a full pill would crowd a label that wraps.
    borderRadius: 30,
  },
  compact: { paddingHorizontal: 20 },
  textOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
