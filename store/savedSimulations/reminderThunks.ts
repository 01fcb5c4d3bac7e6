import { getJapanDate, type IsoDate } from '@/domain/calendar';
import { getHeadlineDate, type SavedEntry } from '@/domain/savedSimulationList';
import { getReminderBaseDate, getReminderTime } from '@/domain/savedSimulationReminder';
import { createTranslate, type Language } from '@/locales';
import { createFormatters } from '@/locales/formatters';
import type { Reminder } from '@/services/reminders/reminders';

import { selectLanguage } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';
import { remindersScheduled } from './resultsSlice';
import { selectReminderEntries } from './selectors';

const BODY_KEYS = {
  1: 'saved.reminder.periodBody',
  2: 'saved.reminder.targetBody',
  3: 'saved.reminder.startBody',
} as const;

function createBody(entry: SavedEntry, language: Language, deliveryDate: IsoDate): string {
  const translate = createTranslate(language);
  const { formatDateWithWeekday } = createFormatters(language, deliveryDate);
  const headlineDate = getHeadlineDate(entry);
  const baseDate = getReminderBaseDate(entry);
  const sentences: string[] = [];
  if (headlineDate !== null) {
    sentences.push(
      translate(BODY_KEYS[entry.simulation.pattern], { date: formatDateWithWeekday(headlineDate) }),
    );
  }
  if (baseDate !== null && baseDate !== headlineDate) {
    sentences.push(
      translate('saved.reminder.earlyBody', { date: formatDateWithWeekday(baseDate) }),
    );
  }
  return sentences.join('\n');
}

/** A store subscription renews by itself, so its reminders end only once the app sees it expired. */
export function selectPlanEndTime({ session: { entitlement } }: RootState): number | null {
  const isEndKnown = entitlement?.status === 'active' && !entitlement.subscription;
  return isEndKnown ? Date.parse(entitlement.expiresAt) : null;
}

/** Replaces the phone's reminders with those that the saved simulations call for now. */
export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const state = getState();
    const language = selectLanguage(state);
    const context = { now: adapters.clock.now(), planEndsAt: selectPlanEndTime(state) };
    const reminders = selectReminderEntries(state).flatMap((entry): Reminder[] => {
      const { id, name } = entry.simulation;
      const scheduledAt = state.savedResults.reminderTimeById[id] ?? null;
      const triggerAt = getReminderTime(entry, { ...context, scheduledAt });
      if (triggerAt === null) return [];
      return [
        {
          simulationId: id,
          triggerAt,
          title: name,
          body: createBody(entry, language, getJapanDate(triggerAt)),
        },
      ];
    });

    dispatch(
      remindersScheduled(
        Object.fromEntries(reminders.map((item) => [item.simulationId, item.triggerAt])),
      ),
    );
    await adapters.reminders
      .replaceReminders(reminders, createTranslate(language)('saved.reminder.channelName'))
      .catch(adapters.crashReporter.recordError);
  };
}
