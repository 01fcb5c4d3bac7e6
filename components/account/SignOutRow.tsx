import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useRedux';
import { useSubmission } from '@/hooks/useSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { signOut } from '@/store/accountThunks';
import { selectUnsentChangeCount } from '@/store/savedSimulations/selectors';

export function SignOutRow() {
  const { translate } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { submit, isPending } = useSubmission();
  const unsentChangeCount = useAppSelector(selectUnsentChangeCount);
  const hasUnsentChanges = unsentChangeCount > 0;

  return (
    <>
      <ListRow
        icon={LogOut}
        title={translate('account.signOut.action')}
        trailingIcon={null}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={translate('account.signOut.title')}
        message={hasUnsentChanges ? undefined : translate('account.signOut.message')}
        confirmLabel={translate('account.signOut.confirm')}
        isDestructive={hasUnsentChanges}
        isBusy={isPending}
        onConfirm={() => void submit(signOut())}
      >
        {hasUnsentChanges && (
          <Notice
            tone="warning"
            message={translate('account.signOut.unsentChanges', { count: unsentChangeCount })}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
