import { Keyboard } from 'react-native';

import { formFitQuestion } from '@/src/supplements/form-fit';
import type { Supplement, Tablets } from '@/src/supplements/supplement';
import {
  BLANK_SUPPLEMENT_FORM,
  supplementFormSchema,
  tabletsFormSchema,
  toSupplement,
  toSupplementForm,
  type SupplementFields,
  type SupplementForm,
} from '@/src/supplements/supplement-form';

import { useForm, type Form } from './use-form';
import { useStore } from './use-store';
import { showToast } from './use-toast';

export interface SupplementEditor extends Form<SupplementForm, SupplementFields> {
  /** The tablets, while their own fields are valid. */
  tablets: Tablets | undefined;
  /** Stores the supplement if the form is valid. */
  save(onSaved: (supplement: Supplement) => void): void;
}

/** The form for a new supplement, or for changing `existing`. */
export function useSupplementEditor(existing?: Supplement): SupplementEditor {
  const store = useStore();
  const form = useForm(
    supplementFormSchema,
    existing ? toSupplementForm(existing) : BLANK_SUPPLEMENT_FORM,
  );
  const tablets = tabletsFormSchema.safeParse(form.values).data;
  return {
    ...form,
    tablets,
    save(onSaved) {
      // The keyboard may be hiding the question, so the first tap only uncovers it.
      const hasQuestion = tablets && formFitQuestion(tablets.form, tablets.tabletMg);
      if (hasQuestion && Keyboard.isVisible()) return Keyboard.dismiss();
      form.submit((fields) => {
        const supplement = toSupplement(fields, Date.now(), existing);
        store.commit({ collection: 'supplements', put: [supplement] });
        onSaved(supplement);
      });
    },
  };
}

export function useDeleteSupplement(supplement: Supplement): () => void {
  const store = useStore();
  return () => {
    store.commit({ collection: 'supplements', remove: [supplement.id] });
    showToast(`Deleted ${supplement.name}`, () =>
      store.commit({ collection: 'supplements', put: [supplement] }),
    );
  };
}
