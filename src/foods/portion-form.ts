import { z } from 'zod';

import { amountField } from '@/src/numbers/parse-number';

export const portionFormSchema = z.object({ grams: amountField('g', 2000) });

export type PortionForm = z.input<typeof portionFormSchema>;
export type PortionFields = z.output<typeof portionFormSchema>;
