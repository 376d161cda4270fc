import { z } from 'zod';

import { compareDates, daySchema } from '@/src/time/day';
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
export type Analyte = LabResult['analyte'];

export const ANALYTE_LABELS: Record<Analyte, string> = {
  ferritin: 'Ferritin',
  hemoglobin: 'Hemoglobin',
};

export const ANALYTE_OPTIONS = labResultSchema.shape.analyte.options.map((value) => ({
  value,
  label: ANALYTE_LABELS[value],
}));

/** "45 ng/mL". A unit that was typed with the value isn't repeated. */
export function describeResult({ rawValue, unit }: LabResult): string {
  const hasUnit = rawValue.trim().toLowerCase().endsWith(unit.toLowerCase());
  return hasUnit ? rawValue : `${rawValue} ${unit}`;
}

export function oldestFirst(results: readonly LabResult[]): LabResult[] {
  return [...results].sort((a, b) =>
    compareDates(a.takenOn + a.createdAt, b.takenOn + b.createdAt),
  );
}
