import {
  addDays,
  getEarlierDate,
  getJapanDate,
  getJapanMidnight,
  HOUR_MS,
  type IsoDate,
} from './calendar';
import { getHeadlineDate, type SavedEntry } from './savedSimulationList';

export const REMINDER_DAY_CHOICES = [0, 1, 3, 7, 14] as const;
export const DEFAULT_REMINDER_DAYS = 3;
/** In Japan time. */
export const REMINDER_HOUR = 7;

function getReminderInstant(date: IsoDate): number {
  return getJapanMidnight(date) + REMINDER_HOUR * HOUR_MS;
}

/** The earlier of the headline date and p10: a late harvest costs more than an early look. */
export function getReminderBaseDate(entry: SavedEntry): IsoDate | null {
  const { likelyRange } = entry.snapshot;
  const headlineDate = getHeadlineDate(entry);
  const earlyDate = likelyRange?.kind === 'date' ? likelyRange.low : null;
  return headlineDate && earlyDate
    ? getEarlierDate(headlineDate, earlyDate)
    : (headlineDate ?? earlyDate);
}

export interface ReminderContext {
  /** Milliseconds since the epoch, as are the other fields. */
  now: number;
  /** When the entry's reminder was last scheduled to appear. */
  scheduledAt: number | null;
  /** When a plan that does not renew ends, which may be while the app is closed. */
  planEndsAt: number | null;
}

function getDueTime(dueDate: IsoDate, { now, scheduledAt }: ReminderContext): number | null {
  const dueAt = getReminderInstant(dueDate);
  if (dueAt > now) return dueAt;
  if (scheduledAt === null || scheduledAt <= now) return null;
  // The date has moved so far forward that its reminder, which has not appeared yet, is overdue.
  const today = getJapanDate(now);
  return getReminderInstant(getReminderInstant(today) > now ? today : addDays(today, 1));
}

/** When to show the entry's reminder, in milliseconds since the epoch; null for no reminder. */
export function getReminderTime(entry: SavedEntry, context: ReminderContext): number | null {
  const { reminderDaysBefore } = entry.simulation;
  if (reminderDaysBefore === null || entry.readOnlyReason !== null) return null;
  const baseDate = getReminderBaseDate(entry);
  const time =
    baseDate === null ? null : getDueTime(addDays(baseDate, -reminderDaysBefore), context);
  const planEndsAt = entry.isDeviceOnly ? null : context.planEndsAt;
  return time !== null && planEndsAt !== null && time >= planEndsAt ? null : time;
}
