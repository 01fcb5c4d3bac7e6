import { Platform } from 'react-native';

import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

// The iOS decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps extends Omit<TextFieldProps, 'keyboardType' | 'trailing'> {
  allowsNegative?: boolean;
  unit?: string;
}

/** Holds the text as typed; the caller parses it. */
export function NumberField({ allowsNegative = false, unit, ...fieldProps }: NumberFieldProps) {
  return (
    <TextField
      keyboardType={allowsNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      returnKeyType="done"
      autoCorrect={false}
      trailing={
        unit !== undefined && (
          <AppText variant="secondary" color="muted">
            {unit}
          </AppText>
        )
      }
      {...fieldProps}
    />
  );
}
