import { useState } from 'react';

import { doseOf, type Dose } from '@/src/absorption/iron-source';
import type { Data } from '@/src/store/collections';
import type { Supplement } from '@/src/supplements/supplement';
import { BLANK_SUPPLEMENT_FORM } from '@/src/supplements/supplement-form';

import { useRecords, useStore } from './use-store';
import { useSupplementEditor, type SupplementEditor } from './use-supplements';

/** The Supplement half of the picker. */
export interface SupplementChoice {
  saved: readonly Supplement[];
  /** The chosen saved supplement's dose. With none, the form for a new one shows. */
  dose: Dose | undefined;
  newForm: SupplementEditor;
  choose(supplementId: string | undefined, tabletCount?: number): void;
  saveNew(onSaved?: (dose: Dose) => void): void;
  /** Hands over the dose to log, saving a new supplement on the way. */
  take(onDose: (dose: Dose) => void): void;
}

function lastUsedId({ items, supplements }: Data): string | undefined {
  const lastDose = items.findLast((item) => item.kind === 'supplement');
  return (supplements.find(({ id }) => id === lastDose?.supplementId) ?? supplements.at(-1))?.id;
}

export function useSupplementChoice(initialId: string | undefined): SupplementChoice {
  const store = useStore();
  const saved = useRecords('supplements');
  const newForm = useSupplementEditor();
  const [chosen, setChosen] = useState<{ id?: string; tabletCount?: number }>(() => ({
    id: initialId ?? lastUsedId(store.getState().data),
  }));
  const supplement = saved.find(({ id }) => id === chosen.id);
  const dose = supplement && doseOf(supplement, chosen.tabletCount);

  function saveNew(onSaved?: (dose: Dose) => void): void {
    newForm.save((created) => {
      setChosen({ id: created.id });
      newForm.reset(BLANK_SUPPLEMENT_FORM);
      onSaved?.(doseOf(created));
    });
  }

  return {
    saved,
    dose,
    newForm,
    choose: (id, tabletCount) => setChosen({ id, tabletCount }),
    saveNew,
    take: (onDose) => (dose ? onDose(dose) : saveNew(onDose)),
  };
}
