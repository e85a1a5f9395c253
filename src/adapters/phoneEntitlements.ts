import { z } from 'zod';
import StoreBilling from '../../specs/NativeStoreBilling';
import { PREMIUM_PRODUCT_ID, type Entitlements } from '../native';

const outcomeSchema = z.enum(['purchased', 'pending', 'canceled']);

export function createPhoneEntitlements(): Entitlements {
  return {
    getPrice: productId => StoreBilling.getPrice(productId),
    purchaseProduct: async productId =>
      outcomeSchema.parse(await StoreBilling.purchaseProduct(productId)),
    restorePurchases: () => StoreBilling.restorePurchases(),
    isPremium: () => StoreBilling.isProductOwned(PREMIUM_PRODUCT_ID),
  };
}
