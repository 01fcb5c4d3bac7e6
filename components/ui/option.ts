import type { LucideIcon } from 'lucide-react-native';

/** One choice of a `ChipGroup`, `SegmentedControl` or `OptionSheet`. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}
