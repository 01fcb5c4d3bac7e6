import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { EmailField } from '@/components/account/EmailField';
import { FormFooter } from '@/components/account/FormFooter';
import { FormHeadline } from '@/components/account/FormHeadline';
import { useCredentialsForm } from '@/components/account/useCredentialsForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { normalizeEmail } from '@/domain/credentials';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useTranslation } from '@/hooks/useTranslation';
import { requestPasswordReset } from '@/store/accountThunks';

export function PasswordResetScreen({ navigation }: ScreenProps<'PasswordReset'>) {
  const { translate } = useTranslation();
  const form = useCredentialsForm(['email']);
  const [recipient, setRecipient] = useState<string | null>(null);
  useAnnouncement(recipient && translate('account.reset.sentTitle'));

  async function handleSubmit() {
    const email = normalizeEmail(form.email.value);
    if (await form.submit(requestPasswordReset(email))) setRecipient(email);
  }

  if (recipient !== null) {
    return (
      <Screen
        title={translate('account.reset.title')}
        footer={
          <Button
            label={translate('account.reset.backToSignIn')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <EmptyState
          icon={MailCheck}
          title={translate('account.reset.sentTitle')}
          message={translate('account.reset.sentMessage', { email: recipient })}
          action={{ label: translate('account.reset.tryAgain'), onPress: () => setRecipient(null) }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      variant="form"
      title={translate('account.reset.title')}
      footer={
        <FormFooter
          form={form}
          submitLabel={translate('account.reset.submit')}
          onSubmit={() => void handleSubmit()}
        />
      }
    >
      <FormHeadline
        title={translate('account.reset.headline')}
        message={translate('account.reset.message')}
      />
      <Card>
        <EmailField
          {...form.email}
          label={translate('account.email')}
          returnKeyType="send"
          onSubmitEditing={() => void handleSubmit()}
        />
      </Card>
    </Screen>
  );
}
