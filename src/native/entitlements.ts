export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled';

/** The app store's billing. Each call rejects when the store is unreachable or refuses. */
export interface Entitlements {
  /** In the store's currency and format. */
  getPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store, so call it only after a tap on Restore. */
  restorePurchases(): Promise<void>;
  isPremium(): Promise<boolean>;
}

export const PREMIUM_PRODUCT_ID = 'app.atoll.mobile.premium';
