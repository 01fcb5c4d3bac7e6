import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as valibot from 'valibot';

import { isEntitlementActive } from '@/domain/access';

import type { PersistedFormat } from './persistence';
import { accountLoaded, entitlementChanged, sessionEnded, sessionStarted } from './sessionSlice';

const MAX_RECENT_STATION_COUNT = 5;

const stationSchema = valibot.object({
  /** Null stands for the trial station. */
  currentStationId: valibot.nullable(valibot.string()),
  recentStationIds: valibot.array(valibot.string()),
  /** True until the account's lastStationId has been set to the station chosen on this phone. */
  isChoiceUnsent: valibot.boolean(),
});

export type StationState = valibot.InferOutput<typeof stationSchema>;

export const stationFormat: PersistedFormat<StationState> = {
  key: 'station',
  version: 1,
  schema: stationSchema,
};

const initialState: StationState = {
  currentStationId: null,
  recentStationIds: [],
  isChoiceUnsent: false,
};

const stationSlice = createSlice({
  name: 'station',
  initialState,
  reducers: {
    stationChosen(state, { payload: stationId }: PayloadAction<string>) {
      const otherIds = state.recentStationIds.filter((recentId) => recentId !== stationId);
      state.currentStationId = stationId;
      state.recentStationIds = [stationId, ...otherIds].slice(0, MAX_RECENT_STATION_COUNT);
      state.isChoiceUnsent = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload: { user } }) => ({
        ...initialState,
        currentStationId: user.lastStationId,
      }))
      .addCase(sessionEnded, () => initialState)
      .addCase(accountLoaded, (state, { payload: user }) => {
        if (user.lastStationId === state.currentStationId) state.isChoiceUnsent = false;
      })
      .addCase(entitlementChanged, (state, { payload: entitlement }) => {
        if (isEntitlementActive(entitlement)) return;
        state.currentStationId = null;
        state.isChoiceUnsent = false;
      });
  },
});

export const { stationChosen } = stationSlice.actions;
export const stationReducer = stationSlice.reducer;
