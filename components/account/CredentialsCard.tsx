import Info from 'lucide-react-native/icons/info';
import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InlineNote } from '@/components/ui/InlineNote';
import { PasswordField } from '@/components/ui/PasswordField';
import { SPACING } from '@/constants/theme';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';
import { useTranslation } from '@/hooks/useTranslation';

import { EmailField } from './EmailField';
import type { FieldBinding } from './useCredentialsForm';

interface CredentialsCardProps {
  email: FieldBinding;
  password: FieldBinding;
  isNewPassword: boolean;
  onSubmit: () => void;
}

export function CredentialsCard({
  email,
  password,
  isNewPassword,
  onSubmit,
}: CredentialsCardProps) {
  const { translate } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  return (
    <Card style={styles.card}>
      <EmailField
        {...email}
        label={translate('account.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...password}
        ref={passwordRef}
        label={translate('account.password')}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      {isNewPassword && !password.error && (
        <InlineNote
          icon={Info}
          message={translate('account.signUp.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.small } });
