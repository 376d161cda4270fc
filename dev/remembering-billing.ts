import type { Billing, Entitlement } from '@/src/billing/billing';
import type { KeyValueStorage } from '@/src/services';

const RECEIPT_KEY = 'pretend-store.receipt';

/** A real app store remembers a purchase across launches, so the pretend one keeps a receipt. */
export function rememberPurchases(billing: Billing, storage: KeyValueStorage): Billing {
  async function withReceipt(entitlement: Entitlement): Promise<Entitlement> {
    if (entitlement.active) await storage.setItem(RECEIPT_KEY, entitlement.checkedAt);
    return { ...entitlement, active: (await storage.getItem(RECEIPT_KEY)) !== null };
  }
  return {
    getEntitlement: () => billing.getEntitlement().then(withReceipt),
    purchase: (productId) => billing.purchase(productId).then(withReceipt),
    restore: () => billing.restore().then(withReceipt),
  };
}
