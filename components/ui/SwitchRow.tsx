import { Switch } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

import { type RowContent, RowLayout } from './RowLayout';

// The thumb is white in both themes, so the track has the same two colours too. react-native-web
// colours the active thumb from a separate prop, which a phone ignores.
const THUMB_COLORS = {
  thumbColor: LIGHT_THEME.colors.card,
  activeThumbColor: LIGHT_THEME.colors.card,
};
const TRACK_COLORS = { false: DARK_THEME.colors.muted, true: LIGHT_THEME.colors.accentText };

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  return (
    <RowLayout {...content}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={TRACK_COLORS}
        {...THUMB_COLORS}
      />
    </RowLayout>
  );
}
