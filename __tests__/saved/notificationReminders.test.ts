import * as Notifications from 'expo-notifications';

import { createNotificationReminders } from '@/services/reminders/notificationReminders';

const mockRequestById = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...mockRequestById.values()]),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequestById.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: jest.fn(async (identifier) =>
    mockRequestById.delete(identifier),
  ),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const createReminder = (simulationId, triggerAt = 1000) => ({
  simulationId,
  triggerAt,
  title: 'Plot A',
  body: 'Soon',
});
const createResponse = (identifier) => ({ notification: { request: { identifier } } });

beforeEach(() => {
  mockRequestById.clear();
  jest.clearAllMocks();
});

test('schedules a reminder at its time under the id of its simulation', async () => {
  await createNotificationReminders().replaceReminders(
    [createReminder('first', 5000)],
    'Reminders',
  );
  expect(mockRequestById.get('first')).toMatchObject({
    content: { title: 'Plot A', body: 'Soon' },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

test('scheduling never prompts for permission', async () => {
  await createNotificationReminders().replaceReminders([createReminder('first')], 'Reminders');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the later of two overlapping replacements wins', async () => {
  const reminders = createNotificationReminders();
  await Promise.all([
    reminders.replaceReminders([createReminder('first'), createReminder('second')], 'Reminders'),
    reminders.replaceReminders([createReminder('third')], 'Reminders'),
  ]);
  expect([...mockRequestById.keys()]).toEqual(['third']);
});

test('a failed replacement does not block the next', async () => {
  const reminders = createNotificationReminders();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Unavailable'));
  await expect(reminders.replaceReminders([createReminder('first')], 'Reminders')).rejects.toThrow(
    'Unavailable',
  );
  await reminders.replaceReminders([createReminder('second')], 'Reminders');
  expect([...mockRequestById.keys()]).toEqual(['second']);
});

test('keeps the 64 earliest reminders', async () => {
  const latestFirst = Array.from({ length: 70 }, (_, index) =>
    createReminder(`plot-${index}`, 70 - index),
  );
  await createNotificationReminders().replaceReminders(latestFirst, 'Reminders');
  const triggerTimes = [...mockRequestById.values()].map(({ trigger }) => trigger.date);
  expect(triggerTimes).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});

test('creates the Android channel before it prompts', async () => {
  await createNotificationReminders().requestPermission('Reminders');
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('reports the reminder that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('first'));
  createNotificationReminders().addOpenListener(listener);
  expect(listener.mock.calls).toEqual([['first']]);
});

test('clears a tap once it is reported, so that a later listener does not get it again', () => {
  createNotificationReminders().addOpenListener(jest.fn());
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('second'));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
