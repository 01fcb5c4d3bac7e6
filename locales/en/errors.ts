import type { errors as source } from '../ja/errors';
import type { Translation } from '../types';

export const errors: Translation<typeof source> = {
  offlineTitle: 'Offline — connect to load data',
  offlineMessage: 'What you entered is kept.',
  loadFailedTitle: 'Couldn’t load data',
  lockedTitle: 'This station isn’t in your plan',
  lockedMessage: 'Choose a plan to use the stations near your fields.',
  cachedOffline: 'Offline · cached at %{time}',
  cachedAfterError: 'Couldn’t refresh · cached at %{time}',
  exportFailed: 'Couldn’t export the file. Please try again.',
  codes: {
    offline: 'You’re offline. Try again once you have a connection.',
    timeout: 'The server took too long to answer. Check your connection and try again.',
    server_error: 'Something went wrong on our side. Please try again in a moment.',
    validation_failed: 'Please check what you entered.',
    rate_limited: 'Too many attempts. Please wait a while and try again.',
    invalid_token: 'Your session has ended. Please sign in again.',
    station_locked: 'This station isn’t in your plan.',
    station_not_found: 'This station is no longer available. Please choose another.',
    normals_missing:
      'This station has no normals, so the total can’t be calculated. Choose another station nearby.',
  },
};
