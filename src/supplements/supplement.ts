import { z } from 'zod';

import { MODEL } from '@/src/absorption/model';
import { denoise, percent, plain } from '@/src/numbers/decimal';
import { instantSchema } from '@/src/time/instant';

export const IRON_FORMS = [
  'ferrous_sulfate',
  'ferrous_gluconate',
  'ferrous_fumarate',
  'ferrous_bisglycinate',
  'carbonyl',
  'elemental_label',
] as const;

export type IronForm = (typeof IRON_FORMS)[number];

export const IRON_FORM_LABELS: Record<IronForm, string> = {
  ferrous_sulfate: 'Ferrous sulfate',
  ferrous_gluconate: 'Ferrous gluconate',
  ferrous_fumarate: 'Ferrous fumarate',
  ferrous_bisglycinate: 'Ferrous bisglycinate',
  carbonyl: 'Carbonyl iron',
  elemental_label: 'Elemental iron',
};

export const tabletsSchema = z.object({
  form: z.enum(IRON_FORMS),
  tabletMg: z.number().positive(),
  tabletCount: z.number().positive(),
});

export const supplementSchema = tabletsSchema.extend({
  id: z.string(),
  name: z.string(),
  /** In one tablet. */
  elementalMg: z.number(),
  createdAt: instantSchema,
});

export type Tablets = z.infer<typeof tabletsSchema>;
export type Supplement = z.infer<typeof supplementSchema>;

export function elementalMgOf({ form, tabletMg, tabletCount }: Tablets): number {
  return denoise(tabletMg * MODEL.elementalFraction[form] * tabletCount);
}

/** "325 mg × 20% × 1". */
export function elementalWorking({ form, tabletMg, tabletCount }: Tablets): string {
  return `${plain(tabletMg)} mg × ${percent(MODEL.elementalFraction[form])} × ${tabletCount}`;
}
