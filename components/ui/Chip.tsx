import type { LucideIcon } from 'lucide-react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 38;
const VERTICAL_HIT_SLOP = (SIZES.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for a shortcut. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
