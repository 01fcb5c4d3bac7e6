import { useEffect } from 'react';

import { recoverPurchases } from '@/store/purchaseDelivery';

import { useAdapters } from './useAdapters';
import { useAppDispatch, useAppSelector } from './useRedux';

/**
 * Sends the device's purchases to the server at launch, after sign-in, on returning online or to
 * the foreground, and when the store reports a change.
 */
export function usePurchaseRecovery(): void {
  const { billing } = useAdapters();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isActive = useAppSelector(({ device }) => device.isOnline && device.isInForeground);

  useEffect(() => {
    if (!token || !isActive) return undefined;
    const recover = (): void => void dispatch(recoverPurchases());
    recover();
    return billing.addPurchaseListener(recover);
  }, [billing, dispatch, isActive, token]);
}
