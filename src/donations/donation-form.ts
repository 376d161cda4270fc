import type { z } from 'zod';

import { plain } from '@/src/numbers/decimal';
import { amountField } from '@/src/numbers/parse-number';
import { newId } from '@/src/store/id';
import { noteField } from '@/src/text/text-field';
import { daySchema, type Day } from '@/src/time/day';

import { donationSchema, type Donation } from './donation';

export const DEFAULT_LOSS_MG: Record<Donation['type'], string> = {
  whole_blood: '220',
  double_red: '470',
  other: '',
};

const formSchema = donationSchema
  .omit({ id: true })
  .extend({ estLossMg: amountField('mg', 1000), note: noteField });

export type DonationForm = z.input<typeof formSchema>;
export type DonationFields = z.output<typeof formSchema>;

/** One donation a date, so that each window counts towards exactly one. */
export function donationFormSchema(
  others: readonly Donation[],
): z.ZodType<DonationFields, DonationForm> {
  return formSchema.extend({
    date: daySchema.refine(
      (date) => !others.some((other) => other.date === date),
      'A donation is already logged on this date.',
    ),
  });
}

export function toDonationForm(existing: Donation | undefined, today: Day): DonationForm {
  if (!existing)
    return { date: today, type: 'whole_blood', estLossMg: DEFAULT_LOSS_MG.whole_blood, note: '' };
  const { date, type, estLossMg, note = '' } = existing;
  return { date, type, estLossMg: plain(estLossMg), note };
}

export function toDonation(fields: DonationFields, existing?: Donation): Donation {
  return { ...fields, id: existing?.id ?? newId(), note: fields.note || undefined };
}
