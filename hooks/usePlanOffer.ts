import { useState } from 'react';

import { listPurchasablePlans, type PlanId, type Subscription } from '@/domain/plans';
import type { Station } from '@/services/api/generated';
import type { PlanOrder } from '@/store/purchaseThunks';

import { useAccess } from './useAccess';
import { useAdapters } from './useAdapters';
import { type PlanPricesState, usePlanPrices } from './usePlanPrices';
import { useCurrentStation } from './useStation';

export interface PlanOffer extends PlanPricesState {
  /** With an active subscription, the offer is an upgrade or nothing. */
  subscription: Subscription | null;
  planIds: PlanId[];
  selectedPlanId: PlanId | null;
  prefectureCode: number | null;
  /** Null while the selection is incomplete. */
  order: PlanOrder | null;
  selectPlan: (planId: PlanId) => void;
  selectPrefecture: (prefectureCode: number) => void;
}

/** What the user can buy and has selected. The prefecture starts as that of `requestedStation`. */
export function usePlanOffer(requestedStation: Station | null): PlanOffer {
  const { billing } = useAdapters();
  const { entitlement, isPaid } = useAccess();
  const currentStation = useCurrentStation();
  const pricesState = usePlanPrices();
  const [chosenPlanId, selectPlan] = useState<PlanId | null>(null);
  const [chosenPrefectureCode, selectPrefecture] = useState<number | null>(null);

  const subscription = isPaid ? (entitlement?.subscription ?? null) : null;
  const planIds = listPurchasablePlans(subscription, billing.store);
  const selectedPlanId = planIds.find((planId) => planId === chosenPlanId) ?? planIds[0] ?? null;
  const prefectureCode =
    chosenPrefectureCode ??
    requestedStation?.prefectureCode ??
    entitlement?.prefectureCodes[0] ??
    currentStation?.prefectureCode ??
    null;

  function buildOrder(): PlanOrder | null {
    if (selectedPlanId === 'all') return { planId: selectedPlanId };
    return selectedPlanId && prefectureCode ? { planId: selectedPlanId, prefectureCode } : null;
  }

  return {
    ...pricesState,
    planIds,
    subscription,
    selectedPlanId,
    prefectureCode,
    order: buildOrder(),
    selectPlan,
    selectPrefecture,
  };
}
