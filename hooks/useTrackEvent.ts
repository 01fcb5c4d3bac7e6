import { useCallback } from 'react';

import { trackEvent } from '@/store/usageEventThunks';

import { useAppDispatch } from './useRedux';

type TrackEvent = (...parameters: Parameters<typeof trackEvent>) => void;

/** Returns a stable function that queues a usage event. */
export function useTrackEvent(): TrackEvent {
  const dispatch = useAppDispatch();
  return useCallback((name, props) => dispatch(trackEvent(name, props)), [dispatch]);
}
