import { Platform } from 'react-native';

import { requireStoreBillingModule } from '@/modules/store-billing';
import { createStoreBilling } from '@/services/billing/storeBilling';

jest.mock('@/modules/store-billing');

const PURCHASE = { id: '2000', receipt: 'signed-transaction' };

function createBilling(nativeMethods = {}) {
  requireStoreBillingModule.mockReturnValue(nativeMethods);
  return createStoreBilling();
}

test('names the store of the platform', () => {
  expect(createBilling().store).toBe({ ios: 'apple', android: 'google' }[Platform.OS]);
});

test('maps product prices to plans', async () => {
  const billing = createBilling({
    getPrices: async () => ({
      'minoribi.prefecture.yearly': '¥1,000',
      'minoribi.all.yearly': '¥3,000',
    }),
  });

  await expect(billing.getPrices()).resolves.toEqual({ prefecture: '¥1,000', all: '¥3,000' });
});

test('rejects when the store lacks a product', async () => {
  const billing = createBilling({
    getPrices: async () => ({ 'minoribi.prefecture.yearly': '¥1,000' }),
  });

  await expect(billing.getPrices()).rejects.toThrow('minoribi.all.yearly');
});

test("buys the plan's product for the user", async () => {
  const buy = jest.fn();

  await createBilling({ buy }).buy('all', 'user-1');

  expect(buy).toHaveBeenCalledWith('minoribi.all.yearly', 'user-1');
});

test('restores the purchases that synchronizing brings', async () => {
  let purchases = [];
  const billing = createBilling({
    async synchronize() {
      purchases = [PURCHASE];
      return true;
    },
    getPurchases: async () => purchases,
  });

  await expect(billing.restore()).resolves.toEqual([PURCHASE]);
});

test('reports a cancelled restore as null', async () => {
  await expect(createBilling({ synchronize: async () => false }).restore()).resolves.toBeNull();
});

test('finishes a purchase by its id', async () => {
  const finish = jest.fn();

  await createBilling({ finish }).finish(PURCHASE);

  expect(finish).toHaveBeenCalledWith('2000');
});

test('forwards purchase changes until the listener is removed', () => {
  const listeners = new Map();
  const billing = createBilling({
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  const listener = jest.fn();

  const removeListener = billing.addPurchaseListener(listener);
  listeners.get('onPurchasesChanged')();
  removeListener();
  listeners.get('onPurchasesChanged')?.();

  expect(listener).toHaveBeenCalledTimes(1);
});
