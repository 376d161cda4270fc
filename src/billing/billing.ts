import { z } from 'zod';

import { instantSchema } from '@/src/time/instant';

export const entitlementSchema = z.object({
  productId: z.string(),
  active: z.boolean(),
  checkedAt: instantSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/**
 * The app stores' billing, which the publisher implements and hands to the root.
 * A call rejects if the store is unreachable or refuses.
 */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Rejects with `PurchaseCancelled` if the user backs out. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export class PurchaseCancelled extends Error {}
