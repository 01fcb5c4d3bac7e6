import { Platform } from 'react-native';

import type { PlanId } from '@/domain/plans';
import { requireStoreBillingModule } from '@/modules/store-billing';

import type { Billing } from './billing';

/** The same ids in both stores. server/minoribi/billing/products.py maps them to scopes. */
const PRODUCT_IDS: Record<PlanId, string> = {
  prefecture: 'minoribi.prefecture.yearly',
  all: 'minoribi.all.yearly',
};

export function createStoreBilling(): Billing {
  const nativeModule = requireStoreBillingModule();

  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    async getPrices() {
      const prices = await nativeModule.getPrices(Object.values(PRODUCT_IDS));
      const getPrice = (productId: string): string => {
        const price = prices[productId];
        if (price === undefined) throw new Error(`The store has no product with id ${productId}`);
        return price;
      };
      return { prefecture: getPrice(PRODUCT_IDS.prefecture), all: getPrice(PRODUCT_IDS.all) };
    },
    buy: (planId, userId) => nativeModule.buy(PRODUCT_IDS[planId], userId),
    getPurchases: () => nativeModule.getPurchases(),
    async restore() {
      const isSynchronized = await nativeModule.synchronize();
      return isSynchronized ? nativeModule.getPurchases() : null;
    },
    finish: (purchase) => nativeModule.finish(purchase.id),
    addPurchaseListener(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
