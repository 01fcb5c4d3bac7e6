import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTranslation } from '@/hooks/useTranslation';
import { scheduleReminders } from '@/store/savedSimulations/reminderThunks';

interface ReminderPermission {
  /** Null until it has been read. */
  isGranted: boolean | null;
  /** True after a request that the user or the system refused; only Settings can change that. */
  wasRefused: boolean;
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { translate } = useTranslation();
  const { reminders, crashReporter } = useAdapters();
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector((state) => state.device.isInForeground);
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [wasRequested, setWasRequested] = useState(false);

  // Read again on return to the app, because the user may come from Settings.
  useEffect(() => {
    if (isInForeground) reminders.hasPermission().then(setIsGranted, crashReporter.recordError);
  }, [crashReporter, isInForeground, reminders]);

  async function requestPermission(): Promise<boolean> {
    const isAllowed = await reminders
      .requestPermission(translate('saved.reminder.channelName'))
      .catch((error: Error) => {
        crashReporter.recordError(error);
        return false;
      });
    setIsGranted(isAllowed);
    setWasRequested(true);
    // Reminders that were synced from another phone can be scheduled only now.
    if (isAllowed) void dispatch(scheduleReminders());
    return isAllowed;
  }

  return { isGranted, wasRefused: wasRequested && isGranted === false, requestPermission };
}
