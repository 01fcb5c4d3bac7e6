import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, getFontFamily, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  ref?: Ref<TextInput>;
}

function getInputFontFamily({
  value,
  placeholder = '',
  inputMode,
  keyboardType,
  secureTextEntry,
}: AppTextInputProps): string {
  // Free text keeps one font, because restyling an input can interrupt a kana-to-kanji conversion.
  const isFreeText = !inputMode && !keyboardType && !secureTextEntry;
  if (isFreeText) return FONT_FAMILIES.japaneseRegular;
  return value === '' ? getFontFamily('regular', placeholder) : getFontFamily('strong', value);
}

/** An unframed, themed input. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  const fontFamily = getInputFontFamily(inputProps);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      // iOS colours the caret from `selectionColor`; Android would fill a selection with it.
      selectionColor={Platform.OS === 'ios' ? colors.accentText : undefined}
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
