import { type ApiError, toApiError } from '@/services/api/apiError';
import { api } from '@/services/api/generated';
import { UNTRACKED_REQUEST } from '@/services/api/requestOptions';
import type { StorePurchase } from '@/services/billing/billing';

import { operationFinished, purchaseSettled } from './purchaseSlice';
import { entitlementChanged } from './sessionSlice';
import { refreshEntitlement } from './sessionThunks';
import type { AppThunk } from './types';

/** True when sending the same receipt again, as the same user, cannot succeed. */
export function isFinalRefusal({ code }: ApiError): boolean {
  return code === 'invalid_receipt' || code === 'purchase_owned_by_another_account';
}

/** Has the server verify `purchase`, and only then finishes it. Resolves to the error, if any. */
export function deliverPurchase(purchase: StorePurchase): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState, { adapters: { billing, crashReporter } }) => {
    const { token } = getState().session;
    const isSameSession = (): boolean => getState().session.token === token;
    const purchaseReceipt = { store: billing.store, receipt: purchase.receipt };
    const result = await dispatch(
      api.endpoints.verifyPurchase.initiate({ purchaseReceipt }, UNTRACKED_REQUEST),
    );
    const error = result.error ? toApiError(result.error) : null;
    if (isSameSession() && (!error || isFinalRefusal(error)))
      dispatch(purchaseSettled(purchase.id));
    if (error) return error;

    await billing.finish(purchase).catch(crashReporter.recordError);
    // The refresh outranks an older request that is still in flight; the answer is its fallback.
    const isRefreshed = await dispatch(refreshEntitlement());
    if (!isRefreshed && isSameSession()) dispatch(entitlementChanged(result.data ?? null));
    return null;
  };
}

/** Delivers the device's unfinished and current purchases, each once per launch. Never prompts. */
export function recoverPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { billing } }) => {
    const { token } = getState().session;
    if (!token) return;
    // A phone without a store account fails here at every launch, which is not a defect.
    const purchases = await billing.getPurchases().catch(() => []);
    for (const purchase of purchases) {
      if (getState().session.token !== token) return;
      if (getState().purchase.settledPurchaseIds.includes(purchase.id)) continue;
      const error = await dispatch(deliverPurchase(purchase));
      if (error && isFinalRefusal(error) && getState().purchase.outcome?.status === 'unconfirmed') {
        dispatch(operationFinished({ status: 'failed', code: error.code }));
      }
    }
  };
}
