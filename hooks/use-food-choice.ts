import { useState } from 'react';

import { servingOf, type Serving } from '@/src/absorption/iron-source';
import { findFood, type Food } from '@/src/foods/food';
import { portionFormSchema, type PortionFields, type PortionForm } from '@/src/foods/portion-form';
import { plain } from '@/src/numbers/decimal';

import { useForm, type Form } from './use-form';

/** The Food half of the picker. */
export interface FoodChoice {
  food: Food | undefined;
  portion: Form<PortionForm, PortionFields>;
  /** The food in its portion, while the portion is valid. */
  serving: Serving | undefined;
  choose(food: Food | undefined): void;
  take(onServing: (serving: Serving) => void): void;
}

function usualPortion(food: Food | undefined): PortionForm {
  return { grams: food ? plain(food.portions[0].grams) : '' };
}

export function useFoodChoice(initialId: string | undefined): FoodChoice {
  const [food, setFood] = useState(() => findFood(initialId));
  const portion = useForm(portionFormSchema, usualPortion(food));
  const serving = food && portion.parsed && servingOf(food, portion.parsed.grams);
  return {
    food,
    portion,
    serving,
    choose(chosen) {
      setFood(chosen);
      portion.reset(usualPortion(chosen));
    },
    take: (onServing) => portion.submit(() => serving && onServing(serving)),
  };
}
