import { useEffect, useState } from 'react';

import type { PlanPrices } from '@/services/billing/billing';

import { useAdapters } from './useAdapters';
import { useAppSelector } from './useRedux';

export interface PlanPricesState {
  prices: PlanPrices | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Asks the store for its prices, and again after a failure when the connection changes. */
export function usePlanPrices(): PlanPricesState {
  const { billing } = useAdapters();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const [prices, setPrices] = useState<PlanPrices | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!prices) billing.getPrices().then(setPrices, () => setHasFailed(true));
  }, [attemptCount, billing, isOnline, prices]);

  return {
    prices,
    hasFailed: hasFailed && !prices,
    retry() {
      setHasFailed(false);
      setAttemptCount(attemptCount + 1);
    },
  };
}
