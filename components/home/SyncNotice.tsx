import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/locales';
import { getErrorKey } from '@/locales/errorKey';
import { selectIsListComplete, selectUnsentChangeCount } from '@/store/savedSimulations/selectors';
import { simulationSyncRequested } from '@/store/savedSimulations/slice';

const UNSENT_MESSAGE_KEYS: Partial<Record<string, TranslationKey>> = {
  offline: 'home.sync.offline',
  validation_failed: 'home.sync.refused',
  simulation_limit_reached: 'home.sync.limitReached',
};

/** Says why changes are unsent or the list is not up to date. Renders nothing when all is well. */
export function SyncNotice() {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const { error, isRunning } = useAppSelector((state) => state.savedSimulations.sync);
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  const unsentCount = useAppSelector(selectUnsentChangeCount);
  const isListComplete = useAppSelector(selectIsListComplete);
  if (!error || !isSignedIn) return null;

  const isOffline = error.code === 'offline';
  // A stored list that cannot be confirmed offline is the ordinary case in a field.
  if (isOffline && isListComplete && unsentCount === 0) return null;

  const unsentMessageKey = unsentCount > 0 ? UNSENT_MESSAGE_KEYS[error.code] : undefined;
  const retryAction = {
    label: translate('common.retry'),
    isBusy: isRunning,
    onPress: () => dispatch(simulationSyncRequested()),
  };
  return (
    <Notice
      tone={isOffline ? 'info' : 'warning'}
      icon={isOffline ? CloudOff : undefined}
      title={
        unsentCount > 0
          ? translate('home.sync.unsentTitle', { count: unsentCount })
          : translate('home.sync.listFailedTitle')
      }
      message={translate(unsentMessageKey ?? getErrorKey(error.code))}
      action={isOffline && isListComplete ? undefined : retryAction}
    />
  );
}
