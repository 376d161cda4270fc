import type { ReactElement } from 'react';

import { PortionPicker } from '@/components/foods/PortionPicker';
import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import type { FoodChoice } from '@/hooks/use-food-choice';
import { previewServing } from '@/src/absorption/describe';
import type { IronSource } from '@/src/absorption/iron-source';
import { describeFood } from '@/src/foods/food';

interface Props {
  choice: FoodChoice;
  /** What the window that it joins already holds. */
  alongside: readonly IronSource[];
}

export function ChosenFood({ choice, alongside }: Props): ReactElement | null {
  const { food, portion, serving, choose } = choice;
  if (!food) return null;
  return (
    <>
      <ListCard>
        <Row
          title={food.name}
          detail={describeFood(food)}
          actions={
            <Chip label="Change" purpose="choose another food" onPress={() => choose(undefined)} />
          }
        />
      </ListCard>
      <PortionPicker form={portion} portions={food.portions} />
      {serving && <Note {...previewServing(serving, alongside)} />}
    </>
  );
}
