import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../adapters';

/** A development build made without the Firebase service files has no app to report to. */
export function createCrashlyticsReporter(): CrashReporter {
  // Getting the instance also installs the handlers for uncaught errors and rejections.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    setUserId(userId) {
      if (crashlytics) void setUserId(crashlytics, userId ?? '');
    },
    recordError(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}
