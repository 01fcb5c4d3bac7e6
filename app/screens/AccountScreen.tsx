import Constants from 'expo-constants';
import { useCallback, useEffect } from 'react';

import { AboutCard } from '@/components/account/AboutCard';
import { AccountSummaryCard } from '@/components/account/AccountSummaryCard';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { SettingsCard } from '@/components/account/SettingsCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { UnconfirmedEmailNotice } from '@/components/account/UnconfirmedEmailNotice';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { useUser } from '@/hooks/useUser';
import { refreshEntitlement, syncAccount } from '@/store/sessionThunks';

export function AccountScreen() {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const version = Constants.expoConfig?.version;

  const refreshAccount = useCallback(
    () => Promise.all([dispatch(syncAccount()), dispatch(refreshEntitlement())]),
    [dispatch],
  );
  // The address may have been confirmed on another device.
  useEffect(() => void refreshAccount(), [refreshAccount]);

  return (
    <Screen title={translate('account.title')} onRefresh={user ? refreshAccount : undefined}>
      <AccountSummaryCard />
      <UnconfirmedEmailNotice />
      <SettingsCard />
      <AboutCard />
      {user && (
        <ListCard>
          <SignOutRow />
          <DeleteAccountRow accountEmail={user.email} />
        </ListCard>
      )}
      {version !== undefined && (
        <AppText variant="caption" color="muted" align="center">
          {translate('account.version', { version })}
        </AppText>
      )}
    </Screen>
  );
}
