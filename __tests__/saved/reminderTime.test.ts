import { getReminderTime } from '@/domain/savedSimulationReminder';

import { createEntry } from './fixtures';

const parseJapanTime = (text) => Date.parse(`${text}+09:00`);
const CONTEXT = { now: parseJapanTime('2026-08-26T12:00'), scheduledAt: null, planEndsAt: null };
const THREE_DAYS = { reminderDaysBefore: 3 };
const createRange = (low) => ({ likelyRange: { kind: 'date', low, median: low, high: null } });

test('counts back from the date to 7:00 in Japan', () => {
  expect(getReminderTime(createEntry(THREE_DAYS), CONTEXT)).toBe(
    parseJapanTime('2026-09-09T07:00'),
  );
});

test('counts back from p10 when that is earlier', () => {
  const entry = createEntry(THREE_DAYS, createRange('2026-09-08'));
  expect(getReminderTime(entry, CONTEXT)).toBe(parseJapanTime('2026-09-05T07:00'));
});

test('ignores a p10 that is later than the date', () => {
  const entry = createEntry(THREE_DAYS, createRange('2026-09-14'));
  expect(getReminderTime(entry, CONTEXT)).toBe(parseJapanTime('2026-09-09T07:00'));
});

test('treats zero days as a reminder on the day', () => {
  expect(getReminderTime(createEntry({ reminderDaysBefore: 0 }), CONTEXT)).toBe(
    parseJapanTime('2026-09-12T07:00'),
  );
});

test('gives none for a target that is not reached', () => {
  expect(
    getReminderTime(createEntry({ ...THREE_DAYS, status: 'notReached', resultEnd: null }), CONTEXT),
  ).toBeNull();
});

test('does not repeat a reminder that has appeared', () => {
  const entry = createEntry({ ...THREE_DAYS, resultEnd: '2026-08-29' });
  expect(
    getReminderTime(entry, { ...CONTEXT, scheduledAt: parseJapanTime('2026-08-26T07:00') }),
  ).toBeNull();
});

test('moves a pending reminder to the next morning when its day jumps into the past', () => {
  const entry = createEntry({ ...THREE_DAYS, resultEnd: '2026-08-29' });
  const time = getReminderTime(entry, {
    ...CONTEXT,
    scheduledAt: parseJapanTime('2026-08-28T07:00'),
  });
  expect(time).toBe(parseJapanTime('2026-08-27T07:00'));
});

test('gives none after the end of a plan that does not renew', () => {
  expect(
    getReminderTime(createEntry(THREE_DAYS), {
      ...CONTEXT,
      planEndsAt: parseJapanTime('2026-09-01T00:00'),
    }),
  ).toBeNull();
});
