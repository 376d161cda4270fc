import type { z } from 'zod';

import { newId } from '@/src/store/id';
import { noteField, textField } from '@/src/text/text-field';
import type { Day } from '@/src/time/day';
import { toInstant } from '@/src/time/instant';

import { labResultSchema, type Analyte, type LabResult } from './lab-result';

export const LAB_UNITS = ['ng/mL', 'µg/L', 'g/dL', 'g/L', 'mmol/L'];

const FIRST_UNIT: Record<Analyte, string> = { ferritin: 'ng/mL', hemoglobin: 'g/dL' };

export const labFormSchema = labResultSchema
  .pick({ analyte: true, unit: true, takenOn: true })
  .extend({
    rawValue: textField(20).regex(/\S/, 'Enter the value as it is on your report.'),
    note: noteField,
  });

export type LabForm = z.infer<typeof labFormSchema>;

export function lastUsedUnit(results: readonly LabResult[], analyte: Analyte): string {
  return results.findLast((result) => result.analyte === analyte)?.unit ?? FIRST_UNIT[analyte];
}

export function blankLabForm(results: readonly LabResult[], analyte: Analyte, today: Day): LabForm {
  return { analyte, rawValue: '', unit: lastUsedUnit(results, analyte), takenOn: today, note: '' };
}

export function toLabForm({ analyte, rawValue, unit, takenOn, note = '' }: LabResult): LabForm {
  return { analyte, rawValue, unit, takenOn, note };
}

export function toLabResult(form: LabForm, now: number, existing?: LabResult): LabResult {
  return {
    id: newId(),
    createdAt: toInstant(now),
    ...existing,
    ...form,
    note: form.note || undefined,
  };
}
