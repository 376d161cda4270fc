import { z } from 'zod';

import { factorSchema } from '@/src/absorption/factors';
import { doseSchema, ironSplitSchema, servingSchema } from '@/src/absorption/iron-source';
import { MODIFIER_TYPES } from '@/src/absorption/modifiers';
import { instantSchema } from '@/src/time/instant';

const openWindowSchema = z.object({
  id: z.string(),
  state: z.literal('open'),
  startAt: instantSchema,
  endAt: instantSchema,
  modelVersion: z.string(),
});

/**
 * A closed window holds all that Summary, History and the CSV show. So it is written in one piece,
 * and no later change to a supplement, the food table or the model can alter it.
 */
const closedWindowSchema = openWindowSchema.extend({
  state: z.literal('closed'),
  closedAt: instantSchema,
  absorbedMg: z.number(),
  bestChange: z.string(),
  ironIn: ironSplitSchema,
  factors: z.array(factorSchema),
  contents: z.array(
    z.object({ kind: z.enum(['supplement', 'food']), name: z.string(), amount: z.string() }),
  ),
  /** The taps that counted, in time order. */
  taps: z.array(z.enum(MODIFIER_TYPES)),
  /** Set if it closed while its items or events couldn't be read. It is recomputed once they can. */
  provisional: z.literal(true).optional(),
});

export const windowSchema = z.discriminatedUnion('state', [openWindowSchema, closedWindowSchema]);

const inWindow = { id: z.string(), windowId: z.string() };

export const itemSchema = z.discriminatedUnion('kind', [
  doseSchema.extend(inWindow),
  servingSchema.extend(inWindow),
]);

export const eventSchema = z.object({
  ...inWindow,
  type: z.enum(MODIFIER_TYPES),
  at: instantSchema,
});

export type AbsorptionWindow = z.infer<typeof windowSchema>;
export type ClosedWindow = z.infer<typeof closedWindowSchema>;
export type IronItem = z.infer<typeof itemSchema>;
export type ModifierEvent = z.infer<typeof eventSchema>;

/** A window with everything that was logged in it. */
export interface Intake {
  window: AbsorptionWindow;
  items: readonly IronItem[];
  events: readonly ModifierEvent[];
}
