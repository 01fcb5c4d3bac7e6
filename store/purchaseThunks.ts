import { listPurchasablePlans, type PlanId } from '@/domain/plans';
import { type ApiError, toApiError } from '@/services/api/apiError';
import { api } from '@/services/api/generated';
import { UNTRACKED_REQUEST } from '@/services/api/requestOptions';

import { deliverPurchase, isFinalRefusal, recoverPurchases } from './purchaseDelivery';
import {
  isOpenOutcome,
  operationFinished,
  operationStarted,
  type PurchaseOperation,
  type PurchaseOutcome,
} from './purchaseSlice';
import { refreshEntitlement } from './sessionThunks';
import type { AppThunk, RootState } from './types';
import { trackEvent } from './usageEventThunks';

export type PlanOrder = { planId: 'all' } | { planId: 'prefecture'; prefectureCode: number };

type OutcomeThunk = AppThunk<Promise<PurchaseOutcome | null>>;

function selectSubscribedPlanId(state: RootState): PlanId | null {
  return state.session.entitlement?.subscription?.scope ?? null;
}

function savePrefecture(prefectureCode: number): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      api.endpoints.setPrefectureChoice.initiate(
        { prefectureChoiceUpdate: { prefectureCode } },
        UNTRACKED_REQUEST,
      ),
    ).unwrap();
    await dispatch(refreshEntitlement());
  };
}

/** Sets the prefecture of a running subscription. Rejects with an ApiError. */
export function changePrefecture(prefectureCode: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(savePrefecture(prefectureCode));
    const { operation, outcome } = getState().purchase;
    if (operation || isOpenOutcome(outcome)) return;
    dispatch(operationFinished({ status: 'prefectureSaved' }));
  };
}

export function buyPlan(order: PlanOrder): AppThunk<Promise<void>> {
  return runOperation(
    'buy',
    async (dispatch, getState, { adapters: { billing, crashReporter } }) => {
      const { planId } = order;
      // No payment starts unless the server is reachable and knows of no conflicting subscription.
      const isRefreshed = await dispatch(refreshEntitlement());
      const { user, entitlement } = getState().session;
      if (!isRefreshed || !user) {
        return { status: 'failed', code: getState().device.isOnline ? 'server_error' : 'offline' };
      }
      if (
        !listPurchasablePlans(entitlement?.subscription ?? null, billing.store).includes(planId)
      ) {
        return null;
      }
      if (order.planId === 'prefecture') {
        const choiceError = await dispatch(savePrefecture(order.prefectureCode)).catch(toApiError);
        if (choiceError) return { status: 'failed', code: choiceError.code };
      }

      const result = await billing.buy(planId, user.userId).catch((error: Error) => {
        crashReporter.recordError(error);
        return { status: 'failed' } as const;
      });
      dispatch(trackEvent('purchase_finished', { planId, outcome: result.status }));
      if (result.status === 'failed') return { status: 'failed', code: 'purchase_failed' };
      if (result.status === 'cancelled') return { status: 'cancelled' };
      if (result.status === 'pending') return { status: 'pending', planId };

      const error = await dispatch(deliverPurchase(result.purchase));
      if (selectSubscribedPlanId(getState()) === planId) return { status: 'purchased' };
      if (error?.code === 'purchase_pending') return { status: 'pending', planId };
      if (error && !isFinalRefusal(error)) return { status: 'unconfirmed', planId };
      // Without an error, the store returned an old transaction in place of a new one.
      return { status: 'failed', code: error?.code ?? 'purchase_failed' };
    },
  );
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return runOperation('restore', async (dispatch, getState, { adapters }) => {
    let purchases;
    try {
      purchases = await adapters.billing.restore();
    } catch (error) {
      adapters.crashReporter.recordError(error as Error);
      return { status: 'failed', code: 'restore_failed' };
    }
    if (!purchases) return null;

    const errors: ApiError[] = [];
    for (const purchase of purchases) {
      const error = await dispatch(deliverPurchase(purchase));
      if (error) errors.push(error);
    }
    if (errors.length < purchases.length && selectSubscribedPlanId(getState())) {
      dispatch(trackEvent('purchases_restored'));
      return { status: 'restored' };
    }
    return errors[0] ? { status: 'failed', code: errors[0].code } : { status: 'nothingToRestore' };
  });
}

/** Looks for a pending or unconfirmed purchase again. Resolves to true if it is still open. */
export function checkOpenPurchase(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(recoverPurchases());
    await dispatch(refreshEntitlement());
    return isOpenOutcome(getState().purchase.outcome);
  };
}

/** Runs one store operation at a time, and drops its outcome if the session has ended. */
function runOperation(operation: PurchaseOperation, thunk: OutcomeThunk): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { session, purchase } = getState();
    if (purchase.operation) return;
    dispatch(operationStarted(operation));
    const outcome = await dispatch(thunk);
    if (getState().session.token === session.token) dispatch(operationFinished(outcome));
  };
}
