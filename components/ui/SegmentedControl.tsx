import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onInverse' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.tight, bottom: SPACING.tight }}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <AppText variant="secondaryStrong" color={color} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.tight,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
}));
