import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useDonationEditor } from '@/hooks/use-donations';
import { DONATION_LABELS, donationSchema, type Donation } from '@/src/donations/donation';

import { BloodCenterNote } from './BloodCenterNote';

const TYPE_OPTIONS = donationSchema.shape.type.options.map((value) => ({
  value,
  label: DONATION_LABELS[value],
}));

export function DonationEntry({ existing }: { existing?: Donation }): ReactElement {
  const { field, chooseType, save } = useDonationEditor(existing);
  return (
    <Screen
      title={existing ? 'Edit donation' : 'New donation'}
      dock={<Button grow label="Save" onPress={save} />}
    >
      <DayField label="Date" {...field('date')} />
      <Field label="Type">
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={field('type').value}
          onChange={chooseType}
        />
      </Field>
      <TextField
        label="Estimated iron loss"
        unit="mg"
        inputMode="decimal"
        hint="A prefilled amount is an estimate for that type. Use your blood center’s figure if you have one."
        {...field('estLossMg')}
      />
      <TextField label="Note (optional)" multiline {...field('note')} />
      <BloodCenterNote />
    </Screen>
  );
}
