import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function EmailField(fieldProps: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only beside a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
