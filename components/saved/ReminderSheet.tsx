import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getJapanDate } from '@/domain/calendar';
import type { SavedEntry } from '@/domain/savedSimulationList';
import {
  DEFAULT_REMINDER_DAYS,
  getReminderBaseDate,
  REMINDER_DAY_CHOICES,
  REMINDER_HOUR,
} from '@/domain/savedSimulationReminder';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { useTrackEvent } from '@/hooks/useTrackEvent';
import { useTranslation } from '@/hooks/useTranslation';
import { updateSimulation } from '@/store/savedSimulations/editThunks';

import { formatReminderTiming } from './reminderTiming';
import { useReminderPermission } from './useReminderPermission';

function ScheduleNotice({ entry }: { entry: SavedEntry }) {
  const { translate } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const time = useAppSelector((state) => state.savedResults.reminderTimeById[entry.simulation.id]);
  if (time === undefined) {
    const hasDate = getReminderBaseDate(entry) !== null;
    return (
      <Notice
        icon={BellOff}
        message={translate(hasDate ? 'saved.reminder.notScheduled' : 'saved.reminder.noDate')}
      />
    );
  }
  const date = formatDateWithWeekday(getJapanDate(time));
  return (
    <Notice
      tone="success"
      icon={BellRing}
      message={translate('saved.reminder.scheduled', { date, hour: REMINDER_HOUR })}
    />
  );
}

interface ReminderSheetProps {
  entry: SavedEntry;
  isVisible: boolean;
  onClose: () => void;
}

export function ReminderSheet({ entry, isVisible, onClose }: ReminderSheetProps) {
  const { translate } = useTranslation();
  const dispatch = useAppDispatch();
  const trackEvent = useTrackEvent();
  const { isGranted, wasRefused, requestPermission } = useReminderPermission();
  const { id, reminderDaysBefore } = entry.simulation;
  const isEnabled = reminderDaysBefore !== null;
  const isBlocked = wasRefused || (isEnabled && isGranted === false);
  const setDaysBefore = (dayCount: number | null) =>
    dispatch(updateSimulation(id, { reminderDaysBefore: dayCount }));

  async function enableReminder() {
    if (!(await requestPermission())) return;
    setDaysBefore(DEFAULT_REMINDER_DAYS);
    trackEvent('reminder_enabled');
  }

  const permissionAction = wasRefused
    ? {
        label: translate('saved.reminder.openSettings'),
        onPress: () => void Linking.openSettings(),
      }
    : { label: translate('saved.reminder.allow'), onPress: () => void requestPermission() };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={translate('saved.detail.remind')}
      message={translate('saved.reminder.explanation')}
      footer={<Button label={translate('common.done')} onPress={onClose} />}
    >
      <SwitchRow
        title={translate('saved.reminder.title')}
        value={isEnabled}
        onChange={(shouldEnable) => (shouldEnable ? void enableReminder() : setDaysBefore(null))}
      />
      {isEnabled && (
        <ChipGroup<number>
          accessibilityLabel={translate('saved.reminder.timing')}
          options={REMINDER_DAY_CHOICES.map((value) => ({
            value,
            label: formatReminderTiming(value, translate),
          }))}
          value={reminderDaysBefore}
          onChange={setDaysBefore}
        />
      )}
      {isBlocked && (
        <Notice
          tone="warning"
          message={translate('saved.reminder.denied')}
          action={permissionAction}
        />
      )}
      {isEnabled && !isBlocked && <ScheduleNotice entry={entry} />}
    </Sheet>
  );
}
