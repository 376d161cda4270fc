import { useMemo, useState } from 'react';

import type { Donation } from '@/src/donations/donation';
import {
  DEFAULT_LOSS_MG,
  donationFormSchema,
  toDonation,
  toDonationForm,
  type DonationFields,
  type DonationForm,
} from '@/src/donations/donation-form';
import { progressOfDonations, type Progress } from '@/src/donations/progress';

import { goBack } from './navigation';
import { useToday } from './use-clock';
import { useForm, type Form } from './use-form';
import { useDayTotals } from './use-history';
import { useDiscardGuard } from './use-leaving';
import { useRecords, useStore } from './use-store';

export function useDonationProgress(): Progress[] {
  const donations = useRecords('donations');
  const totals = useDayTotals();
  return useMemo(() => progressOfDonations(donations, totals), [donations, totals]);
}

interface DonationEditor extends Pick<Form<DonationForm, DonationFields>, 'field'> {
  /** Also fills in its usual loss, unless the user has typed their own. */
  chooseType(type: Donation['type']): void;
  save(): void;
}

export function useDonationEditor(existing: Donation | undefined): DonationEditor {
  const store = useStore();
  const [schema] = useState(() =>
    donationFormSchema(store.getState().data.donations.filter(({ id }) => id !== existing?.id)),
  );
  const form = useForm(schema, toDonationForm(existing, useToday()));
  useDiscardGuard(form);

  return {
    field: form.field,
    chooseType(type) {
      const loss = form.field('estLossMg');
      if (['', DEFAULT_LOSS_MG[form.values.type]].includes(loss.value))
        loss.onChange(DEFAULT_LOSS_MG[type]);
      form.field('type').onChange(type);
    },
    save: () =>
      form.submit((fields) => {
        store.commit({ collection: 'donations', put: [toDonation(fields, existing)] });
        goBack();
      }),
  };
}
