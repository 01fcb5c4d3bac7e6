import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { IsoDate } from '@/domain/calendar';
import type { Language } from '@/locales';

export interface DeviceState {
  /** In Japan time. */
  today: IsoDate;
  systemLanguage: Language;
  isOnline: boolean;
  isInForeground: boolean;
  /** True after user data could not be written, even with the cache emptied. */
  isStorageFull: boolean;
}

/** createAppStore replaces `today` and `systemLanguage` with the device's values. */
const initialState: DeviceState = {
  today: '1970-01-01',
  systemLanguage: 'ja',
  isOnline: true,
  isInForeground: true,
  isStorageFull: false,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
