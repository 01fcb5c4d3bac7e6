import { useEffect, useRef } from 'react';

import { scheduleReminders, selectPlanEndTime } from '@/store/savedSimulations/reminderThunks';
import { selectReminderEntries } from '@/store/savedSimulations/selectors';
import { selectUserId } from '@/store/sessionSlice';
import { selectLanguage } from '@/store/settingsSlice';

import { useAdapters } from './useAdapters';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch, useAppSelector } from './useRedux';

/** Keeps the phone's reminders in step with the saved simulations, and opens a tapped one. */
export function useReminderScheduling(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { reminders, crashReporter } = useAdapters();
  const entries = useAppSelector(selectReminderEntries);
  const language = useAppSelector(selectLanguage);
  const planEndTime = useAppSelector(selectPlanEndTime);
  const userId = useAppSelector(selectUserId);
  const hasStarted = useAppSelector((state) => state.session.hasStarted);
  const isInForeground = useAppSelector((state) => state.device.isInForeground);

  // Also on return to the app, because the user may have granted the permission in Settings.
  useEffect(() => {
    void dispatch(scheduleReminders());
  }, [dispatch, entries, isInForeground, language, planEndTime]);

  // A delivered reminder shows a simulation's name to whoever uses the phone next.
  const previousUserId = useRef(userId);
  useEffect(() => {
    if (previousUserId.current !== null && previousUserId.current !== userId) {
      reminders.dismissDelivered().catch(crashReporter.recordError);
    }
    previousUserId.current = userId;
  }, [crashReporter, reminders, userId]);

  useEffect(() => {
    if (!hasStarted) return undefined;
    return reminders.addOpenListener((simulationId) =>
      navigation.navigate('SimulationDetail', { simulationId }),
    );
  }, [hasStarted, navigation, reminders]);
}
