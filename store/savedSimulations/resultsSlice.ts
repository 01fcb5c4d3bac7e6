import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as valibot from 'valibot';

import {
  type DatedResult,
  datedResultSchema,
  type ResultSnapshot,
  resultSnapshotSchema,
} from '@/domain/savedSimulationSnapshot';

import type { PersistedFormat } from '../persistence';
import { createLenientRecordSchema } from './schemas';

/** What this device has computed for saved simulations. None of it is sent to the server. */
export interface SavedResultsState {
  latestById: Record<string, ResultSnapshot>;
  lastViewedById: Record<string, DatedResult>;
  /** Milliseconds since the epoch. */
  reminderTimeById: Record<string, number>;
}

export const savedResultsFormat: PersistedFormat<SavedResultsState> = {
  key: 'savedResults',
  version: 1,
  schema: valibot.object({
    latestById: createLenientRecordSchema(resultSnapshotSchema),
    lastViewedById: createLenientRecordSchema(datedResultSchema),
    reminderTimeById: createLenientRecordSchema(valibot.number()),
  }),
};

const initialState: SavedResultsState = {
  latestById: {},
  lastViewedById: {},
  reminderTimeById: {},
};

const savedResultsSlice = createSlice({
  name: 'savedResults',
  initialState,
  reducers: {
    resultsRefreshed(
      state,
      { payload: snapshotById }: PayloadAction<Record<string, ResultSnapshot>>,
    ) {
      Object.assign(state.latestById, snapshotById);
    },
    resultViewed(state, { payload }: PayloadAction<{ simulationId: string; result: DatedResult }>) {
      state.lastViewedById[payload.simulationId] = payload.result;
    },
    remindersScheduled(state, { payload: timeById }: PayloadAction<Record<string, number>>) {
      if (!shallowEqual(state.reminderTimeById, timeById)) state.reminderTimeById = timeById;
    },
    /** Drops the results of every simulation whose id is not in the payload. */
    resultsPruned(state, action: PayloadAction<string[]>) {
      const retainedIds = new Set(action.payload);
      for (const resultById of [state.latestById, state.lastViewedById]) {
        for (const id of Object.keys(resultById)) {
          if (!retainedIds.has(id)) delete resultById[id];
        }
      }
    },
  },
});

export const { resultsRefreshed, resultViewed, remindersScheduled, resultsPruned } =
  savedResultsSlice.actions;
export const savedResultsReducer = savedResultsSlice.reducer;
