import { useEffect, useRef } from 'react';

import type { LoadState } from '@/services/loadState';

import { useAppNavigation } from './useAppNavigation';

/**
 * Opens Plans when the answer to what the user just asked for is that the station is locked.
 * A station that locks later, behind data that is already on screen, opens nothing.
 * `request` identifies what was asked for; null is no request.
 */
export function useOpenPlansWhenLocked(
  state: LoadState<unknown>,
  stationId: string | null,
  request: unknown,
): void {
  const navigation = useAppNavigation();
  const answeredRequest = useRef<unknown>(null);
  const { status, isFetching } = state;

  useEffect(() => {
    if (request === null || stationId === null || answeredRequest.current === request) return;
    if (status !== 'locked' && (status === 'loading' || isFetching)) return;
    answeredRequest.current = request;
    if (status === 'locked' && navigation.isFocused()) navigation.navigate('Plans', { stationId });
  }, [isFetching, navigation, request, stationId, status]);
}
