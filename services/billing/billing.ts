import type { PlanId, StoreName } from '@/domain/plans';

/** Yearly prices, formatted by the store in the buyer's currency. */
export type PlanPrices = Record<PlanId, string>;

export interface StorePurchase {
  /** Apple's transaction id or Google's purchase token. */
  id: string;
  /** The proof of purchase that the server verifies. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/**
 * The platform's subscription store. Every asynchronous method rejects when the store fails.
 * A purchase grants nothing by itself: access comes from the server, which verifies its receipt.
 */
export interface Billing {
  readonly store: StoreName;
  getPrices(): Promise<PlanPrices>;
  /** Shows the store's payment sheet. `userId` is recorded in the receipt. */
  buy(planId: PlanId, userId: string): Promise<PurchaseResult>;
  /** Unfinished and current purchases of the device's store account. Never prompts. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Like `getPurchases`, but may prompt for store credentials. `null` if the user cancels. */
  restore(): Promise<StorePurchase[] | null>;
  /** Stops the store from redelivering `purchase`. Call only after the server has committed it. */
  finish(purchase: StorePurchase): Promise<void>;
  /**
   * Calls `listener` when a purchase changes outside `buy`: an approval, a renewal or a refund.
   * Returns a function that removes the listener.
   */
  addPurchaseListener(listener: () => void): () => void;
}

/** Where a subscriber cancels or changes a subscription. */
export const SUBSCRIPTION_SETTINGS_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};
