import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, parseJson, type ErrorTexts } from '../common';
import {
  PREMIUM_PRODUCT_ID,
  type AppLifecycle,
  type Entitlements,
  type KeyValueStore,
  type PurchaseOutcome,
} from '../native';

export const ENTITLEMENT_KEY = 'entitlement';

export const PREMIUM_ERROR_TEXTS: ErrorTexts<'premium_required'> = {
  premium_required: 'This needs Atoll Premium.',
};

const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  verifiedAt: z.number(),
});

export interface PremiumService {
  store: StoreApi<{ isPremium: boolean }>;
  /** The one gate of video, music, Vibecode and MCP. Call it before making anything new. */
  assertPremium(): void;
  getPrice(): Promise<string>;
  purchasePremium(): Promise<PurchaseOutcome>;
  /** Resolves with whether the store knows a purchase. */
  restorePremium(): Promise<boolean>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

interface PremiumDependencies {
  appLifecycle: AppLifecycle;
  entitlements: Entitlements;
  keyValueStore: KeyValueStore;
}

export function createPremiumService({
  appLifecycle,
  entitlements,
  keyValueStore,
}: PremiumDependencies): PremiumService {
  const store = createStore(() => ({ isPremium: false }));
  let unsubscribe: (() => void) | undefined;
  /** Lets a check discard its answer when a purchase or another check has started since. */
  let revision = 0;

  async function saveEntitlement(premium: boolean): Promise<void> {
    store.setState({ isPremium: premium });
    const entitlement = {
      premium,
      productId: premium ? PREMIUM_PRODUCT_ID : null,
      verifiedAt: Date.now(),
    };
    await keyValueStore.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
  }

  async function checkEntitlement(): Promise<boolean> {
    const checkedRevision = ++revision;
    const isPremium = await entitlements.isPremium();
    if (checkedRevision === revision) await saveEntitlement(isPremium);
    return isPremium;
  }

  /** An unreachable store leaves the cached entitlement in force. */
  function checkInBackground(): void {
    checkEntitlement().catch(() => undefined);
  }

  return {
    store,
    assertPremium() {
      if (!store.getState().isPremium) throw new AppError('premium_required', 'isPremium is false');
    },
    getPrice: () => entitlements.getPrice(PREMIUM_PRODUCT_ID),
    async purchasePremium() {
      const outcome = await entitlements.purchaseProduct(PREMIUM_PRODUCT_ID);
      if (outcome === 'purchased') {
        revision++;
        await saveEntitlement(true);
      }
      return outcome;
    },
    async restorePremium() {
      await entitlements.restorePurchases();
      return checkEntitlement();
    },
    async reconcileState() {
      const cached = parseJson(await keyValueStore.getItem(ENTITLEMENT_KEY), entitlementSchema);
      store.setState({ isPremium: cached?.premium ?? false });
      checkInBackground();
      // A pending purchase is usually approved outside the app.
      unsubscribe = appLifecycle.subscribe((state, previous) => {
        if (state.isForeground && !previous.isForeground) checkInBackground();
      });
    },
    async stopWork() {
      revision++;
      unsubscribe?.();
    },
  };
}
