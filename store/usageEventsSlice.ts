import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as valibot from 'valibot';

import type { UsageEvent } from '@/services/api/generated';

import type { PersistedFormat } from './persistence';
import { sessionEnded } from './sessionSlice';

export const MAX_QUEUE_LENGTH = 500;

export interface UsageEventsState {
  /** Events that the server has not acknowledged, oldest first. */
  queue: UsageEvent[];
}

// The server validates names and props, and a batch that it refuses is dropped.
const storedEventSchema = valibot.object({ id: valibot.string() });

export const usageEventsFormat: PersistedFormat<UsageEventsState> = {
  key: 'usageEvents',
  version: 1,
  schema: valibot.object({
    queue: valibot.array(
      valibot.custom<UsageEvent>((event) => valibot.is(storedEventSchema, event)),
    ),
  }),
};

const initialState: UsageEventsState = { queue: [] };

const usageEventsSlice = createSlice({
  name: 'usageEvents',
  initialState,
  reducers: {
    eventQueued(state, action: PayloadAction<UsageEvent>) {
      state.queue = [...state.queue, action.payload].slice(-MAX_QUEUE_LENGTH);
    },
    eventsDequeued(state, { payload: eventIds }: PayloadAction<string[]>) {
      state.queue = state.queue.filter((event) => !eventIds.includes(event.id));
    },
  },
  extraReducers: (builder) => {
    // Otherwise they would be sent under the next account's token.
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { eventQueued, eventsDequeued } = usageEventsSlice.actions;
export const usageEventsReducer = usageEventsSlice.reducer;
