import { z } from 'zod';

import { plain } from '@/src/numbers/decimal';
import { amountField } from '@/src/numbers/parse-number';
import { newId } from '@/src/store/id';
import { textField } from '@/src/text/text-field';
import { toInstant } from '@/src/time/instant';

import { elementalMgOf, IRON_FORM_LABELS, IRON_FORMS, type Supplement } from './supplement';

export const TABLET_COUNTS = [1, 2, 3, 4];

export const tabletsFormSchema = z.object({
  form: z.enum(IRON_FORMS),
  tabletMg: amountField('mg', 1000),
  tabletCount: z.literal(TABLET_COUNTS),
});

export const supplementFormSchema = tabletsFormSchema.extend({ name: textField(80) });

export type SupplementForm = z.input<typeof supplementFormSchema>;
export type SupplementFields = z.output<typeof supplementFormSchema>;

export const BLANK_SUPPLEMENT_FORM: SupplementForm = {
  name: '',
  form: 'ferrous_sulfate',
  tabletMg: '',
  tabletCount: 1,
};

export function toSupplementForm({
  name,
  form,
  tabletMg,
  tabletCount,
}: Supplement): SupplementForm {
  // A name that only repeats the form stays blank, so that it follows a change of form.
  const ownName = name === IRON_FORM_LABELS[form] ? '' : name;
  return { name: ownName, form, tabletMg: plain(tabletMg), tabletCount };
}

/** A new supplement, or `existing` with the form's fields. A blank name becomes the form's. */
export function toSupplement(
  fields: SupplementFields,
  now: number,
  existing?: Supplement,
): Supplement {
  return {
    ...fields,
    id: existing?.id ?? newId(),
    name: fields.name.trim() || IRON_FORM_LABELS[fields.form],
    elementalMg: elementalMgOf({ ...fields, tabletCount: 1 }),
    createdAt: existing?.createdAt ?? toInstant(now),
  };
}
