import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlanId } from '@/domain/plans';

import { entitlementChanged, sessionEnded } from './sessionSlice';

/** The store has not been paid yet (`pending`), or the server has not confirmed the payment. */
interface OpenOutcome {
  status: 'pending' | 'unconfirmed';
  planId: PlanId;
}

export type ClosedOutcome =
  | { status: 'purchased' | 'restored' | 'prefectureSaved' | 'cancelled' | 'nothingToRestore' }
  /** `code` is an API error code, `purchase_failed` or `restore_failed`. */
  | { status: 'failed'; code: string };

export type PurchaseOutcome = OpenOutcome | ClosedOutcome;

export type PurchaseOperation = 'buy' | 'restore';

export interface PurchaseState {
  operation: PurchaseOperation | null;
  outcome: PurchaseOutcome | null;
  /** Purchases that the server has given a final answer to since launch. */
  settledPurchaseIds: string[];
}

export function isOpenOutcome(outcome: PurchaseOutcome | null): outcome is OpenOutcome {
  return outcome?.status === 'pending' || outcome?.status === 'unconfirmed';
}

const initialState: PurchaseState = { operation: null, outcome: null, settledPurchaseIds: [] };

const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    operationStarted(state, action: PayloadAction<PurchaseOperation>) {
      state.operation = action.payload;
      state.outcome = null;
    },
    operationFinished(state, action: PayloadAction<PurchaseOutcome | null>) {
      state.operation = null;
      state.outcome = action.payload;
    },
    outcomeDismissed(state) {
      state.outcome = null;
    },
    /** An open purchase stays on the screen for the user's return. */
    plansClosed(state) {
      if (!isOpenOutcome(state.outcome)) state.outcome = null;
    },
    purchaseSettled(state, action: PayloadAction<string>) {
      state.settledPurchaseIds.push(action.payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(entitlementChanged, (state, { payload: entitlement }) => {
        if (!isOpenOutcome(state.outcome)) return;
        if (entitlement?.subscription?.scope === state.outcome.planId) {
          state.outcome = { status: 'purchased' };
        }
      });
  },
});

export const {
  operationStarted,
  operationFinished,
  outcomeDismissed,
  plansClosed,
  purchaseSettled,
} = purchaseSlice.actions;
export const purchaseReducer = purchaseSlice.reducer;
