import { getLocales } from 'expo-localization';

import { getJapanDate } from '@/domain/calendar';

import { deviceChanged } from './deviceSlice';
import type { AppThunk } from './types';

/** Reads the values that can change without an event: the date and the system language. */
export function readDeviceSettings(): AppThunk {
  return (dispatch, _getState, { adapters }) => {
    const preferredLanguage = getLocales().find(
      ({ languageCode }) => languageCode === 'ja' || languageCode === 'en',
    );
    dispatch(
      deviceChanged({
        today: getJapanDate(adapters.clock.now()),
        systemLanguage: preferredLanguage?.languageCode === 'ja' ? 'ja' : 'en',
      }),
    );
  };
}
