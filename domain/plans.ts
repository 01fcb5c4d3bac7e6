export type PlanId = 'prefecture' | 'all';

export type StoreName = 'apple' | 'google';

export interface Subscription {
  store: StoreName;
  scope: PlanId;
}

/**
 * The plans that can be bought in `store` without paying twice. A store replaces only its own
 * subscription, and the app offers no downgrade.
 */
export function listPurchasablePlans(
  subscription: Subscription | null,
  store: StoreName,
): PlanId[] {
  if (!subscription) return ['prefecture', 'all'];
  return subscription.store === store && subscription.scope === 'prefecture' ? ['all'] : [];
}
