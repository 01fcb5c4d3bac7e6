import 'react-native-get-random-values';

import Constants from 'expo-constants';

import { registerApp } from '@/app/registerApp';
import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createCrashlyticsReporter } from '@/services/device/crashlyticsReporter';
import { platformAdapters } from '@/services/device/platformAdapters';
import { secureTokenStore } from '@/services/device/secureTokenStore';
import { shareSheet } from '@/services/device/shareSheet';
import { createNotificationReminders } from '@/services/reminders/notificationReminders';

const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
if (typeof apiBaseUrl !== 'string') {
  throw new Error('extra.apiBaseUrl is missing: set API_BASE_URL when building the app.');
}

registerApp({
  ...platformAdapters,
  apiBaseUrl,
  tokenStore: secureTokenStore,
  billing: createStoreBilling(),
  crashReporter: createCrashlyticsReporter(),
  fileSharing: shareSheet,
  DatePicker: NativeDatePicker,
  reminders: createNotificationReminders(),
});
