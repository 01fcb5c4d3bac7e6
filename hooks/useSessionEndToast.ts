import { useEffect, useEffectEvent } from 'react';

import type { SessionEndReason } from '@/store/sessionSlice';

import { useAppSelector } from './useRedux';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** Tells the user why the app has returned to Welcome. */
export function useSessionEndToast(): void {
  const showToast = useToast();
  const { translate } = useTranslation();
  const sessionEndReason = useAppSelector((state) => state.signIn.sessionEndReason);
  const announceReason = useEffectEvent((reason: SessionEndReason) =>
    showToast(translate(`account.sessionEnded.${reason}`)),
  );

  useEffect(() => {
    if (sessionEndReason) announceReason(sessionEndReason);
  }, [sessionEndReason]);
}
