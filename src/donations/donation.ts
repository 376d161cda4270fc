import { z } from 'zod';

import { daySchema } from '@/src/time/day';

export const donationSchema = z.object({
  id: z.string(),
  date: daySchema,
  type: z.enum(['whole_blood', 'double_red', 'other']),
  estLossMg: z.number().positive(),
  note: z.string().optional(),
});

export type Donation = z.infer<typeof donationSchema>;

export const DONATION_LABELS: Record<Donation['type'], string> = {
  whole_blood: 'Whole blood',
  double_red: 'Double red cells',
  other: 'Other',
};
