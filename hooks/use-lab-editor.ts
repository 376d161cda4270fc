import {
  blankLabForm,
  labFormSchema,
  lastUsedUnit,
  toLabForm,
  toLabResult,
  type LabForm,
} from '@/src/labs/lab-form';
import type { Analyte, LabResult } from '@/src/labs/lab-result';

import { goBack } from './navigation';
import { useToday } from './use-clock';
import { useForm, type Form } from './use-form';
import { useDiscardGuard } from './use-leaving';
import { useRouteParam } from './use-route-param';
import { useRecords, useStore } from './use-store';

interface LabEditor extends Pick<Form<LabForm, LabForm>, 'field'> {
  /** Also preselects the unit that was last used for it, unless the user has chosen one. */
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
      const isPreselected =
        !existing && form.values.unit === lastUsedUnit(results, form.values.analyte);
      form.field('analyte').onChange(analyte);
      if (isPreselected) form.field('unit').onChange(lastUsedUnit(results, analyte));
    },
    save: () =>
      form.submit((fields) => {
        store.commit({ collection: 'labs', put: [toLabResult(fields, Date.now(), existing)] });
        goBack();
      }),
  };
}
