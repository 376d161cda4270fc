import { denoise, sumBy } from '@/src/numbers/decimal';

import { amountIn, type IronSource, type Serving } from './iron-source';
import { MODEL } from './model';

/** What one food does to a window, with all its portions added up. */
export interface FoodEffects extends Pick<
  Serving,
  'foodId' | 'name' | 'phytateClass' | 'polyphenolClass'
> {
  vitaminCMg: number;
  calciumMg: number;
  countsAsVitaminC: boolean;
  countsAsCalcium: boolean;
}

export function effectsOfFood(food: Serving, portions: readonly Serving[] = [food]): FoodEffects {
  const { foodId, name, phytateClass, polyphenolClass } = food;
  const total = (nutrient: 'vitCMgPer100g' | 'calciumMgPer100g'): number =>
    denoise(sumBy(portions, (portion) => amountIn(portion.grams, portion[nutrient])));
  const vitaminCMg = total('vitCMgPer100g');
  const calciumMg = total('calciumMgPer100g');
  return {
    foodId,
    name,
    phytateClass,
    polyphenolClass,
    vitaminCMg,
    calciumMg,
    countsAsVitaminC: vitaminCMg >= MODEL.vitaminC.foodThresholdMg,
    countsAsCalcium: calciumMg >= MODEL.calcium.foodThresholdMg,
  };
}

/** One entry for each different food, in logged order. */
export function effectsOfFoods(sources: readonly IronSource[]): FoodEffects[] {
  const servings = sources.filter((source) => source.kind === 'food');
  const oneOfEach = new Map(servings.map((serving) => [serving.foodId, serving]));
  return [...oneOfEach.values()].map((food) =>
    effectsOfFood(
      food,
      servings.filter((serving) => serving.foodId === food.foodId),
    ),
  );
}

export function isInhibiting(food: FoodEffects): boolean {
  return food.countsAsCalcium || food.phytateClass !== 'low' || food.polyphenolClass !== 'low';
}
