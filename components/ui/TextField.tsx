import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  isInvalid = false,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.target}
      >
        <FieldFrame
          label={label}
          isInvalid={isInvalid || Boolean(error)}
          isFocused={isFocused}
          trailing={trailing}
        >
          <AppTextInput
            aria-label={label}
            {...inputProps}
            ref={inputRef}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
        </FieldFrame>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  target: { flexGrow: 1 },
});
