import { useEffect } from 'react';

import { selectIsReachable } from '@/store/deviceSlice';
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
  const isReachable = useAppSelector(selectIsReachable);
  const isUnconfirmed = useAppSelector((state) => state.purchase.outcome?.status === 'unconfirmed');

  useEffect(() => {
    if (!token || !isReachable) return undefined;
    const recover = (): void => void dispatch(recoverPurchases());
    recover();
    return billing.addPurchaseListener(recover);
  }, [billing, dispatch, isReachable, token]);

  useEffect(() => {
    if (!isUnconfirmed || !isReachable) return undefined;
    const timer = setInterval(
      () => void dispatch(recoverPurchases()),
      CONFIRMATION_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isReachable, isUnconfirmed]);
}
