import type { Translate } from '@/locales';

export function formatReminderTiming(daysBefore: number, translate: Translate): string {
  return daysBefore === 0
    ? translate('saved.reminder.onTheDay')
    : translate('saved.reminder.daysBefore', { count: daysBefore });
}
