import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import type { CrashReporter } from '@/services/adapters';
import { toApiError } from '@/services/api/apiError';

import { selectUserId, type SessionState } from './sessionSlice';

/**
 * Keeps the reporter's user id current, and reports requests that fail because of a defect rather
 * than an outage. A report names the endpoint but not its arguments, which may hold user content.
 */
export function createCrashReporting(
  crashReporter: CrashReporter,
): Middleware<object, { session: SessionState }> {
  return (store) => (next) => (action) => {
    const previousUserId = selectUserId(store.getState());
    const result = next(action);
    const userId = selectUserId(store.getState());
    if (userId !== previousUserId) crashReporter.setUserId(userId);

    if (isRejectedWithValue(action) && toApiError(action.payload).status === 500) {
      const { endpointName } = action.meta.arg as { endpointName?: string };
      crashReporter.recordError(new Error(`Endpoint ${endpointName} answered status 500`));
    }
    return result;
  };
}
