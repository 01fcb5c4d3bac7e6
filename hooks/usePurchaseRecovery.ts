import { useEffect } from 'react';

import { recoverPurchases } from '@/store/purchaseDelivery';

import { useAdapters } from './useAdapters';
import { useAppDispatch, useAppSelector } from './useRedux';

export const CONFIRMATION_RETRY_INTERVAL_MS = 30_000;

/**
 * Sends the device's purchases to the server at launch, after sign-in, on returning online or to
 * the foreground, when the store reports a change, and repeatedly while a payment is unconfirmed.
 */
export function usePurchaseRecovery(): void {
  const { billing } = useAdapters();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isActive = useAppSelector(({ device }) => device.isOnline && device.isInForeground);
  const isUnconfirmed = useAppSelector((state) => state.purchase.outcome?.status === 'unconfirmed');

  useEffect(() => {
    if (!token || !isActive) return undefined;
    const recover = (): void => void dispatch(recoverPurchases());
    recover();
    return billing.addPurchaseListener(recover);
  }, [billing, dispatch, isActive, token]);

  useEffect(() => {
    if (!isUnconfirmed || !isActive) return undefined;
    const timer = setInterval(
      () => void dispatch(recoverPurchases()),
      CONFIRMATION_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isActive, isUnconfirmed]);
}
