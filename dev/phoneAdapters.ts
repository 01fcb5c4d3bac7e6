import Constants from 'expo-constants';

import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import type { Adapters } from '@/services/adapters';
import { platformAdapters } from '@/services/device/platformAdapters';
import { secureTokenStore } from '@/services/device/secureTokenStore';
import { shareSheet } from '@/services/device/shareSheet';
import { createNotificationReminders } from '@/services/reminders/notificationReminders';

import { API_PORT } from './apiPort';
import { createFakeBilling } from './fakes/billing';
import { noOpCrashReporter } from './fakes/crashReporter';

/** The real adapters, except for the two that need a native build and store accounts. */
export function createPhoneAdapters(): Adapters {
  // The API runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return {
    ...platformAdapters,
    apiBaseUrl: `http://${host}:${API_PORT}`,
    tokenStore: secureTokenStore,
    billing: createFakeBilling(),
    crashReporter: noOpCrashReporter,
    fileSharing: shareSheet,
    DatePicker: NativeDatePicker,
    reminders: createNotificationReminders(),
  };
}
