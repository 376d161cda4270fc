import { useState, type ReactElement } from 'react';

import { PortionPicker } from '@/components/foods/PortionPicker';
import { TabletCountField } from '@/components/supplements/TabletFields';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/use-form';
import {
  withGrams,
  withTabletCount,
  type Dose,
  type IronSource,
  type Serving,
} from '@/src/absorption/iron-source';
import { findFood } from '@/src/foods/food';
import { portionFormSchema } from '@/src/foods/portion-form';
import { plain } from '@/src/numbers/decimal';

interface Props<Source> {
  source: Source;
  onSave: (source: IronSource) => void;
  onClose: () => void;
}

export function GramsSheet({ source, onSave, onClose }: Props<Serving>): ReactElement {
  const form = useForm(portionFormSchema, { grams: plain(source.grams) });
  const save = (): void => form.submit(({ grams }) => onSave(withGrams(source, grams)));
  return (
    <Sheet title={source.name} confirmLabel="Save" onConfirm={save} onCancel={onClose}>
      <PortionPicker form={form} portions={findFood(source.foodId)?.portions ?? []} />
    </Sheet>
  );
}

export function TabletCountSheet({ source, onSave, onClose }: Props<Dose>): ReactElement {
  const [count, setCount] = useState(source.tabletCount);
  const save = (): void => onSave(withTabletCount(source, count));
  return (
    <Sheet title={source.name} confirmLabel="Save" onConfirm={save} onCancel={onClose}>
      <TabletCountField value={count} onChange={setCount} />
    </Sheet>
  );
}
