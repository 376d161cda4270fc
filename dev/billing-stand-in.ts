import { PurchaseCancelled, type Billing, type Entitlement } from '@/src/billing/billing';
import { PRODUCT_ID } from '@/src/billing/tier';
import { toInstant } from '@/src/time/instant';

interface StoreSettings {
  owned: boolean;
  delayMs: number;
  behaviour: 'answers' | 'cancels' | 'fails';
}

/** A pretend app store. Change its `settings` at any time. */
export function createBillingStandIn(
  initial: Partial<StoreSettings> = {},
): Billing & { settings: StoreSettings } {
  const settings: StoreSettings = { owned: false, delayMs: 0, behaviour: 'answers', ...initial };

  async function answer(): Promise<Entitlement> {
    if (settings.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, settings.delayMs));
    if (settings.behaviour === 'fails') throw new Error('The store is unreachable');
    return { productId: PRODUCT_ID, active: settings.owned, checkedAt: toInstant(Date.now()) };
  }

  return {
    settings,
    getEntitlement: answer,
    restore: answer,
    async purchase() {
      const entitlement = await answer();
      if (settings.behaviour === 'cancels') throw new PurchaseCancelled();
      settings.owned = true;
      return { ...entitlement, active: true };
    },
  };
}
