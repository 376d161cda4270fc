import {
  blankLabForm,
  labFormSchema,
  lastUsedUnit,
  toLabForm,
  toLabResult,
  type LabForm,
} from '@/src/labs/lab-form';
import type { Analyte, LabResult } from '@/src/labs/lab-result';

import { useToday } from './use-clock';
import { useForm, type Form } from './use-form';
import { goBack, useDiscardGuard } from './use-leaving';
import { useRouteParam } from './use-route-param';
import { useRecords, useStore } from './use-store';

interface LabEditor extends Pick<Form<LabForm, LabForm>, 'field'> {
  /** Also preselects the unit that was last used for it. */
  chooseAnalyte(analyte: Analyte): void;
  save(): void;
}

export function useLabEditor(existing: LabResult | undefined): LabEditor {
  const store = useStore();
  const results = useRecords('labs');
  const today = useToday();
  const firstAnalyte = useRouteParam('analyte') === 'hemoglobin' ? 'hemoglobin' : 'ferritin';
  const form = useForm(
    labFormSchema,
    existing ? toLabForm(existing) : blankLabForm(results, firstAnalyte, today),
  );
  // Once the result is deleted, there is nothing left to keep editing.
  useDiscardGuard(existing && !results.includes(existing) ? undefined : form);

  return {
    field: form.field,
    chooseAnalyte(analyte) {
      if (analyte === form.values.analyte) return;
      form.field('analyte').onChange(analyte);
      form.field('unit').onChange(lastUsedUnit(results, analyte));
    },
    save: () =>
      form.submit((fields) => {
        store.commit({ collection: 'labs', put: [toLabResult(fields, Date.now(), existing)] });
        goBack();
      }),
  };
}
