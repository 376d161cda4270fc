import { z } from 'zod';

import { daySchema } from '@/src/time/day';
import { instantSchema } from '@/src/time/instant';

export const labResultSchema = z.object({
  id: z.string(),
  analyte: z.enum(['ferritin', 'hemoglobin']),
  /** Exactly as typed: "045", "12,80", "<5". */
  rawValue: z.string(),
  unit: z.string(),
  takenOn: daySchema,
  note: z.string().optional(),
  createdAt: instantSchema,
});

export type LabResult = z.infer<typeof labResultSchema>;
