import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { IsoDate } from '@/domain/calendar';
import type { Language } from '@/locales';

export interface DeviceState {
  /** In Japan time. */
  today: IsoDate;
  systemLanguage: Language;
  isOnline: boolean;
  isInForeground: boolean;
  /** True while user data cannot be written, even with the cache emptied. */
  isStorageFull: boolean;
  /** True when a row could not be read at launch. It is not written until the next launch. */
  isStorageUnreadable: boolean;
}

/** createAppStore replaces `today` and `systemLanguage` with the device's values. */
const initialState: DeviceState = {
  today: '1970-01-01',
  systemLanguage: 'ja',
  isOnline: true,
  isInForeground: true,
  isStorageFull: false,
  isStorageUnreadable: false,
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

/** True while background work may use the network: online and in the foreground. */
export function selectIsReachable({ device }: { device: DeviceState }): boolean {
  return device.isOnline && device.isInForeground;
}
