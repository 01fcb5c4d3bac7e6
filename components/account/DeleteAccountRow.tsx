import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { normalizeEmail } from '@/domain/credentials';
import { useAccess } from '@/hooks/useAccess';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useSubmission } from '@/hooks/useSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { SUBSCRIPTION_SETTINGS_URLS } from '@/services/billing/billing';
import { deleteAccount } from '@/store/accountThunks';

import { EmailField } from './EmailField';
import { RequestError } from './RequestError';

export function DeleteAccountRow({ accountEmail }: { accountEmail: string }) {
  const { translate } = useTranslation();
  const openUrl = useOpenUrl();
  const subscription = useAccess().entitlement?.subscription;
  const { submit, isPending, error, clearError } = useSubmission();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [typedText, setTypedText] = useState('');
  const typedEmail = normalizeEmail(typedText);
  const isMistyped = !accountEmail.startsWith(typedEmail);

  function openSheet() {
    setTypedText('');
    clearError();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={translate('account.delete.action')}
        trailingIcon={null}
        isDestructive
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        // Cancel cannot recall a request that was sent, so the sheet stays to show its outcome.
        onClose={() => setIsSheetVisible(isPending)}
        title={translate('account.delete.title')}
        message={translate('account.delete.message')}
        confirmLabel={translate('common.delete')}
        isDestructive
        isConfirmDisabled={typedEmail !== accountEmail}
        isBusy={isPending}
        onConfirm={() => void submit(deleteAccount())}
      >
        {subscription && (
          <Button
            variant="secondary"
            isCompact
            icon={ExternalLink}
            label={translate('account.delete.openSubscriptions')}
            onPress={() => openUrl(SUBSCRIPTION_SETTINGS_URLS[subscription.store])}
          />
        )}
        <EmailField
          label={translate('account.delete.emailLabel')}
          placeholder={accountEmail}
          autoComplete="off"
          textContentType="none"
          value={typedText}
          onChangeText={setTypedText}
          error={isMistyped ? translate('account.delete.emailMismatch') : undefined}
        />
        <RequestError error={error} />
      </ConfirmationSheet>
    </>
  );
}
