import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Note } from '@/components/ui/Note';
import { TextField } from '@/components/ui/TextField';
import type { SupplementEditor } from '@/hooks/use-supplements';
import { formFitQuestion } from '@/src/supplements/form-fit';
import { IRON_FORM_LABELS, IRON_FORMS } from '@/src/supplements/supplement';
import { TABLET_COUNTS } from '@/src/supplements/supplement-form';

const FORM_OPTIONS = IRON_FORMS.map((value) => ({ value, label: IRON_FORM_LABELS[value] }));
const COUNT_OPTIONS = TABLET_COUNTS.map((value) => ({ value, label: String(value) }));
const DRIED_HINT =
  'If the label says “dried”, choose Elemental iron and enter its elemental amount.';

/** Form, strength and count: the fields that the calculator and the supplement form share. */
export function TabletFields({ editor }: { editor: SupplementEditor }): ReactElement {
  const { values, tablets, field } = editor;
  const question = tablets && formFitQuestion(tablets.form, tablets.tabletMg);
  return (
    <>
      <Field label="Iron form">
        <ChipGroup label="Iron form" options={FORM_OPTIONS} {...field('form')} />
      </Field>
      <TextField
        label={values.form === 'elemental_label' ? 'Elemental mg' : 'Tablet mg'}
        placeholder="As on the label"
        unit="mg"
        inputMode="decimal"
        hint={values.form === 'ferrous_sulfate' ? DRIED_HINT : undefined}
        {...field('tabletMg')}
      />
      {question && (
        <Note tone="gain" icon={CircleQuestionMark} text={question.text}>
          {question.mayBeElemental && (
            <Chip
              label="Yes, it’s elemental"
              onPress={() => field('form').onChange('elemental_label')}
            />
          )}
        </Note>
      )}
      <TabletCountField {...field('tabletCount')} />
    </>
  );
}

export function TabletCountField(props: {
  value: number;
  onChange: (count: number) => void;
}): ReactElement {
  return (
    <Field label="Tablet count">
      <ChipGroup label="Tablet count" options={COUNT_OPTIONS} {...props} />
    </Field>
  );
}
