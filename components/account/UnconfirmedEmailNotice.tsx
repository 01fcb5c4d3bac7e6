import MailWarning from 'lucide-react-native/icons/mail-warning';

import { Notice } from '@/components/ui/Notice';
import { useSubmission } from '@/hooks/useSubmission';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { resendConfirmation } from '@/store/accountThunks';

import { RequestError } from './RequestError';

/** Renders nothing for a trial visitor or a confirmed address. */
export function UnconfirmedEmailNotice() {
  const { translate } = useTranslation();
  const showToast = useToast();
  const user = useUser();
  const { submit, isPending, error } = useSubmission();
  if (!user || user.isEmailConfirmed) return null;

  async function handleResend() {
    if (await submit(resendConfirmation())) showToast(translate('account.unconfirmed.resent'));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={MailWarning}
        title={translate('account.unconfirmed.title')}
        message={translate('account.unconfirmed.message', { email: user.email })}
        action={{
          label: translate('account.unconfirmed.resend'),
          isBusy: isPending,
          onPress: () => void handleResend(),
        }}
      />
      <RequestError error={error} />
    </>
  );
}
