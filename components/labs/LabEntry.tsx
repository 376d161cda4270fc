import type { ReactElement } from 'react';

import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { useLabEditor } from '@/hooks/use-lab-editor';
import { LAB_UNITS } from '@/src/labs/lab-form';
import { ANALYTE_OPTIONS, type LabResult } from '@/src/labs/lab-result';

const UNIT_OPTIONS = LAB_UNITS.map((unit) => ({ value: unit, label: unit }));

export function LabEntry({ existing }: { existing?: LabResult }): ReactElement {
  const { field, chooseAnalyte, save } = useLabEditor(existing);
  return (
    <Screen
      title={existing ? 'Edit result' : 'New result'}
      headerAction={
        existing && (
          <DeleteRecordButton
            collection="labs"
            id={existing.id}
            what="result"
            consequence="This can’t be undone."
          />
        )
      }
      dock={<Button grow label="Save" onPress={save} />}
    >
      <Segments
        label="Test"
        options={ANALYTE_OPTIONS}
        value={field('analyte').value}
        onChange={chooseAnalyte}
      />
      <TextField
        label="Value"
        hint="Kept exactly as you type it."
        // A report can say "<5", which a number pad can't type.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        {...field('rawValue')}
      />
      <Field label="Unit">
        <ChipGroup label="Unit" options={UNIT_OPTIONS} {...field('unit')} />
      </Field>
      <DayField label="Date" {...field('takenOn')} />
      <TextField label="Note (optional)" multiline {...field('note')} />
    </Screen>
  );
}
