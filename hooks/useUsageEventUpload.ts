import { useEffect } from 'react';

import { uploadUsageEvents } from '@/store/usageEventThunks';

import { useAppDispatch, useAppSelector } from './useRedux';

export const UPLOAD_INTERVAL_MS = 30_000;

/** Sends queued usage events periodically, and once more when the app leaves the foreground. */
export function useUsageEventUpload(): void {
  const dispatch = useAppDispatch();
  const canUpload = useAppSelector(
    ({ device, usageEvents }) => device.isOnline && usageEvents.queue.length > 0,
  );
  const isInForeground = useAppSelector(({ device }) => device.isInForeground);

  useEffect(() => {
    if (!canUpload) return;
    if (!isInForeground) {
      void dispatch(uploadUsageEvents());
      return;
    }
    const timer = setInterval(() => void dispatch(uploadUsageEvents()), UPLOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canUpload, dispatch, isInForeground]);
}
