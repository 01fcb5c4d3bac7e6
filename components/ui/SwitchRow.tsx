import { Switch } from 'react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { type RowContent, RowLayout } from './RowLayout';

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
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        // The thumb is white in both themes, so the active track keeps the dark green.
        trackColor={{ false: colors.muted, true: LIGHT_THEME.colors.accentText }}
        thumbColor={LIGHT_THEME.colors.card}
      />
    </RowLayout>
  );
}
