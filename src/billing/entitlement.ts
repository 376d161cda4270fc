import type { Store } from '@/src/store/store';

import type { Billing, Entitlement } from './billing';

/** Stores what the app store answered. "Not active" ends a stored entitlement at once. */
export function recordAnswer(store: Store, entitlement: Entitlement): void {
  const isNews = entitlement.active || store.getState().data.entitlement.length > 0;
  if (isNews)
    store.commit({ collection: 'entitlement', put: [{ ...entitlement, id: 'entitlement' }] });
}

export async function refreshEntitlement(store: Store, billing: Billing): Promise<void> {
  const before = store.getState().data.entitlement;
  // An unreachable app store changes nothing: the stored entitlement runs out by itself.
  const answer = await billing.getEntitlement().catch(() => undefined);
  // A slow answer must not undo a purchase that was made meanwhile.
  if (answer && store.getState().data.entitlement === before) recordAnswer(store, answer);
}
