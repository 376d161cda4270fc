import { z } from 'zod';

import { entitlementSchema } from '@/src/billing/billing';
import { donationSchema } from '@/src/donations/donation';
import { labResultSchema } from '@/src/labs/lab-result';
import { supplementSchema } from '@/src/supplements/supplement';
import { eventSchema, itemSchema, windowSchema } from '@/src/windows/window';

// Windows come first: keys are erased in this order, and entries without a window are ignored.
const records = z.object({
  windows: windowSchema,
  items: itemSchema,
  events: eventSchema,
  supplements: supplementSchema,
  labs: labResultSchema,
  donations: donationSchema,
  // These two hold one record each. A fixed id lets them be stored like the rest.
  entitlement: entitlementSchema.extend({ id: z.literal('entitlement') }),
  meta: z.object({
    id: z.literal('meta'),
    disclaimerAcceptedVersion: z.string(),
    modelVersion: z.string(),
  }),
});

export type Records = z.infer<typeof records>;
export type Collection = keyof Records;
export type Data = { [C in Collection]: readonly Records[C][] };

export const RECORD_SCHEMAS: { [C in Collection]: z.ZodType<Records[C], Records[C]> } =
  records.shape;
export const COLLECTIONS: readonly Collection[] = records.keyof().options;

export const NO_DATA: Data = {
  windows: [],
  items: [],
  events: [],
  supplements: [],
  labs: [],
  donations: [],
  entitlement: [],
  meta: [],
};
