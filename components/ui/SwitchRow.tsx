import { Switch } from 'react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { type RowContent, RowLayout } from './RowLayout';

// The thumb is white in both themes, so the active track keeps the dark green. react-native-web
// colours the active thumb from a separate prop, which a phone ignores.
const THUMB_COLORS = {
  thumbColor: LIGHT_THEME.colors.card,
  activeThumbColor: LIGHT_THEME.colors.card,
};
const ACTIVE_TRACK_COLOR = LIGHT_THEME.colors.accentText;

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <RowLayout {...content}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.muted, true: ACTIVE_TRACK_COLOR }}
        {...THUMB_COLORS}
      />
    </RowLayout>
  );
}
