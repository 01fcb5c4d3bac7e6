import { useEffect, useEffectEvent } from 'react';

import { selectIsReachable } from '@/store/deviceSlice';
import { getBackoffDelay } from '@/utils/backoff';

import { useAppSelector } from './useRedux';

export const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Calls `retry` with backoff after each consecutive failure, while online and in the foreground. */
export function useRetry(failureCount: number, retry: () => void): void {
  const isReachable = useAppSelector(selectIsReachable);
  const handleTimeout = useEffectEvent(retry);

  useEffect(() => {
    if (!isReachable || failureCount === 0) return undefined;
    const delayMs = getBackoffDelay(failureCount, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [failureCount, isReachable]);
}
