import * as Notifications from 'expo-notifications';

import type { Reminder, Reminders } from './reminders';

const CHANNEL_ID = 'reminders';
/** iOS drops the pending notifications of an app beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

/** Does nothing on iOS. Android 13 and later prompt for permission only once a channel exists. */
async function createChannel(name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminders(
  reminders: readonly Reminder[],
  channelName: string,
): Promise<void> {
  const earliestReminders = [...reminders]
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_SCHEDULED_COUNT);
  const retainedIds = new Set(earliestReminders.map(({ simulationId }) => simulationId));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!retainedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (earliestReminders.length > 0) await createChannel(channelName);
  // A request replaces the one with the same identifier, so an interruption loses no reminder.
  for (const { simulationId, triggerAt, title, body } of earliestReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: simulationId,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNotificationReminders(): Reminders {
  let lastReplacement: Promise<void> = Promise.resolve();

  // Without a handler, a notification that falls due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },

    async requestPermission(channelName) {
      await createChannel(channelName);
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    replaceReminders(reminders, channelName) {
      // Calls run one at a time, so that an earlier list cannot overwrite a later one.
      const replacement = lastReplacement.then(() => scheduleReminders(reminders, channelName));
      lastReplacement = replacement.catch(() => undefined);
      return replacement;
    },

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    addOpenListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
