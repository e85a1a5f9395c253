import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  /** Resolves with "purchased", "pending" or "canceled". */
  purchaseProduct(productId: string): Promise<string>;
  restorePurchases(): Promise<void>;
  isProductOwned(productId: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
