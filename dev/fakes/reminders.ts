import type { Reminder, Reminders } from '@/services/reminders/reminders';

export interface FakeReminders extends Reminders {
  /** Sets the answer to later permission prompts, and withdraws a permission when false. */
  setPermissionAnswer(isAllowed: boolean): void;
  getPermissionRequestCount(): number;
  getScheduledReminders(): readonly Reminder[];
  /** Acts as a tap on the notification of simulationId. */
  openReminder(simulationId: string): void;
}

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<(simulationId: string) => void>();
  let scheduledReminders: readonly Reminder[] = [];
  let isPermissionAllowed = true;
  let permissionRequestCount = 0;

  return {
    hasPermission: async () => isPermissionAllowed,
    async requestPermission() {
      permissionRequestCount += 1;
      return isPermissionAllowed;
    },
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    dismissDelivered: async () => undefined,
    addOpenListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPermissionAnswer(isAllowed) {
      isPermissionAllowed = isAllowed;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    getScheduledReminders: () => scheduledReminders,
    openReminder(simulationId) {
      listeners.forEach((listener) => listener(simulationId));
    },
  };
}
