import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

import { RequestError } from './RequestError';
import type { CredentialsForm } from './useCredentialsForm';

interface FormFooterProps {
  form: CredentialsForm;
  submitLabel: string;
  onSubmit: () => void;
}

/** The error is beside the button, so that it stays visible above the keyboard. */
export function FormFooter({ form, submitLabel, onSubmit }: FormFooterProps) {
  return (
    <View style={styles.footer}>
      <RequestError error={form.requestError} />
      <Button
        label={submitLabel}
        isBusy={form.isPending}
        isDisabled={form.isSubmitDisabled}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.gap } });
