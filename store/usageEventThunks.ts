import { v4 as createUuid } from 'uuid';

import { toApiError } from '@/services/api/apiError';
import { api, type UsageEvent, type UsageEventProps } from '@/services/api/generated';
import { UNTRACKED_REQUEST } from '@/services/api/requestOptions';

import type { AppThunk } from './types';
import { eventQueued, eventsDequeued } from './usageEventsSlice';

export const MAX_BATCH_SIZE = 50;

export function trackEvent(name: UsageEvent['name'], props: UsageEventProps = {}): AppThunk {
  return (dispatch, _getState, { adapters }) => {
    const at = new Date(adapters.clock.now()).toISOString();
    dispatch(eventQueued({ id: createUuid(), name, at, props }));
  };
}

/** Sends the queue in batches until it is empty or a request fails. The server ignores repeats. */
export function uploadUsageEvents(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (getState().usageEvents.queue.length > 0) {
      const events = getState().usageEvents.queue.slice(0, MAX_BATCH_SIZE);
      const { error } = await dispatch(
        api.endpoints.createEvents.initiate({ usageEventBatch: { events } }, UNTRACKED_REQUEST),
      );
      // An invalid batch would fail at every retry and block the events behind it.
      if (error && toApiError(error).code !== 'validation_failed') return;
      dispatch(eventsDequeued(events.map((event) => event.id)));
    }
  };
}
