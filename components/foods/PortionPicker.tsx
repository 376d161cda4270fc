import { useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/use-form';
import type { Portion } from '@/src/foods/food';
import type { PortionFields, PortionForm } from '@/src/foods/portion-form';
import { plain } from '@/src/numbers/decimal';

const HUNDRED_GRAMS: Portion = { label: '100 g', grams: 100 };
const COUNTS = [
  { value: 0.5, label: '× ½' },
  { value: 1, label: '× 1' },
  { value: 1.5, label: '× 1½' },
  { value: 2, label: '× 2' },
  { value: 3, label: '× 3' },
];

interface Props {
  form: Form<PortionForm, PortionFields>;
  portions: readonly Portion[];
}

/** A household portion and a count fill in the grams, which can also be typed. */
export function PortionPicker({ form, portions }: Props): ReactElement {
  const [chosen, setChosen] = useState({ portion: portions[0] ?? HUNDRED_GRAMS, count: 1 });
  const grams = form.field('grams');
  const matchesGrams = grams.value === plain(chosen.portion.grams * chosen.count);

  function choose(portion: Portion, count: number): void {
    setChosen({ portion, count });
    grams.onChange(plain(portion.grams * count));
  }

  return (
    <>
      <Field label="Portion">
        <ChipGroup
          label="Portion"
          options={[...portions, HUNDRED_GRAMS].map((value) => ({ value, label: value.label }))}
          value={matchesGrams ? chosen.portion : undefined}
          onChange={(portion) => choose(portion, matchesGrams ? chosen.count : 1)}
        />
        <ChipGroup
          label="How many"
          options={COUNTS}
          value={matchesGrams ? chosen.count : undefined}
          onChange={(count) => choose(chosen.portion, count)}
        />
      </Field>
      <TextField label="Grams" unit="g" inputMode="decimal" selectTextOnFocus {...grams} />
    </>
  );
}
