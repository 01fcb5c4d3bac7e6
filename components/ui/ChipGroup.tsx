import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './option';

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A wrapping row of chips of which at most one is selected. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
