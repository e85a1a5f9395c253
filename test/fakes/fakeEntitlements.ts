import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { Entitlements } from '../../src/native';

/** A store that answers from the fake phone's state, and is unreachable while it is offline. */
export function createFakeEntitlements(phone: FakePhone): Entitlements {
  async function assertReachable(): Promise<void> {
    if (!phone.getState().isOnline) throw new Error('The store is unreachable');
  }
  return {
    getPrice: () => assertReachable().then(() => '$14.99'),
    restorePurchases: assertReachable,
    isPremium: () => assertReachable().then(() => phone.getState().ownsPremium),
    async purchaseProduct() {
      await assertReachable();
      const { nextPurchaseOutcome } = phone.getState();
      if (nextPurchaseOutcome === 'failed') throw new Error('The store refused the purchase');
      if (nextPurchaseOutcome === 'purchased') phone.setState({ ownsPremium: true });
      return nextPurchaseOutcome;
    },
  };
}
