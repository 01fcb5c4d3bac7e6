import { addYears } from 'date-fns/addYears';

import type { PlanId, StoreName } from '@/domain/plans';
import type { Billing, PurchaseResult, StorePurchase } from '@/services/billing/billing';

export type FakePurchaseOutcome = 'succeed' | 'cancel' | 'fail' | 'pending';

/** The JSON in a fake receipt. server/dev/store_verifier.py reads the same fields. */
export interface FakeReceipt {
  subscriptionId: string;
  planId: PlanId;
  userId: string;
  purchasedAt: string;
  expiresAt: string;
}

export interface FakeBilling extends Billing {
  /** Sets how later calls of `buy` end. The default is `succeed`. */
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void;
  /** While `false`, every store call rejects. */
  setStoreAvailable(isAvailable: boolean): void;
  /** Completes the pending purchase, as a parent's approval or a cash payment does. */
  approvePendingPurchase(): void;
  /** Adds another device's purchase to the store account, where only `restore` finds it. */
  addRestorablePurchase(purchase: StorePurchase): void;
  getUnfinishedPurchases(): StorePurchase[];
}

interface FakeBillingOptions {
  store?: StoreName;
  getCurrentTime?: () => Date;
}

export function parseFakeReceipt(receipt: string): FakeReceipt {
  return JSON.parse(receipt) as FakeReceipt;
}

export function createFakeBilling({
  store = 'apple',
  getCurrentTime = () => new Date(),
}: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<() => void>();
  const unfinishedPurchases = new Map<string, StorePurchase>();
  let outcome: FakePurchaseOutcome = 'succeed';
  let isStoreAvailable = true;
  let currentPurchase: StorePurchase | null = null;
  let restorablePurchase: StorePurchase | null = null;
  let pendingOrder: { planId: PlanId; userId: string } | null = null;

  function assertStoreAvailable(): void {
    if (!isStoreAvailable) throw new Error('The fake store is unavailable');
  }

  function completePurchase(planId: PlanId, userId: string): StorePurchase {
    const purchasedAt = getCurrentTime();
    // A plan change continues the account's subscription, as within an App Store group.
    const receipt: FakeReceipt = {
      subscriptionId: `fake-${userId}`,
      planId,
      userId,
      purchasedAt: purchasedAt.toISOString(),
      expiresAt: addYears(purchasedAt, 1).toISOString(),
    };
    currentPurchase = { id: `${planId}-${receipt.purchasedAt}`, receipt: JSON.stringify(receipt) };
    unfinishedPurchases.set(currentPurchase.id, currentPurchase);
    return currentPurchase;
  }

  async function getPurchases(): Promise<StorePurchase[]> {
    assertStoreAvailable();
    const purchases = new Map(unfinishedPurchases);
    if (currentPurchase) purchases.set(currentPurchase.id, currentPurchase);
    return [...purchases.values()];
  }

  return {
    store,
    getPurchases,
    async getPrices() {
      assertStoreAvailable();
      return { prefecture: '¥1,200', all: '¥3,600' };
    },
    async buy(planId, userId): Promise<PurchaseResult> {
      assertStoreAvailable();
      switch (outcome) {
        case 'succeed':
          return { status: 'purchased', purchase: completePurchase(planId, userId) };
        case 'pending':
          pendingOrder = { planId, userId };
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          throw new Error('The fake store declined the payment');
      }
    },
    async restore() {
      assertStoreAvailable();
      currentPurchase = restorablePurchase ?? currentPurchase;
      restorablePurchase = null;
      return getPurchases();
    },
    async finish(purchase) {
      assertStoreAvailable();
      unfinishedPurchases.delete(purchase.id);
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPurchaseOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setStoreAvailable(isAvailable) {
      isStoreAvailable = isAvailable;
    },
    approvePendingPurchase() {
      if (!pendingOrder) throw new Error('No purchase is pending');
      completePurchase(pendingOrder.planId, pendingOrder.userId);
      pendingOrder = null;
      listeners.forEach((listener) => listener());
    },
    addRestorablePurchase(purchase) {
      restorablePurchase = purchase;
    },
    getUnfinishedPurchases: () => [...unfinishedPurchases.values()],
  };
}
