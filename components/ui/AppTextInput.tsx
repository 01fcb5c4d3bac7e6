import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getFontFamily, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  ref?: Ref<TextInput>;
}

/** An unframed, themed input. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  const { value, placeholder = '' } = inputProps;
  const fontFamily =
    value === '' ? getFontFamily('regular', placeholder) : getFontFamily('strong', value);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TEXT_VARIANTS.heading.maxFontScale}
      {...inputProps}
      style={[styles.input, { color: colors.text, fontFamily }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 24,
    minWidth: 0,
    padding: 0,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    includeFontPadding: false,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
