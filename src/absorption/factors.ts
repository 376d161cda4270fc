import { z } from 'zod';

import type { FoodEffects } from './food-effects';
import { MODEL } from './model';
import { MODIFIER_LABELS, type ModifierType } from './modifiers';

/** One multiplier for each form of iron, and the taps or foods that brought it. */
export const factorSchema = z.object({
  kind: z.enum(['base', 'phytate', 'polyphenol', 'vitamin_c', 'tea', 'coffee', 'calcium']),
  heme: z.number(),
  nonHeme: z.number(),
  causes: z.array(z.string()),
});

export type Factor = z.infer<typeof factorSchema>;

type Taps = readonly ModifierType[];
type Foods = readonly FoodEffects[];

export function countTaps(taps: Taps, ...types: ModifierType[]): number {
  return taps.filter((tap) => types.includes(tap)).length;
}

function tapCauses(taps: Taps, ...types: ModifierType[]): string[] {
  return types.flatMap((type) => {
    const count = countTaps(taps, type);
    if (count === 0) return [];
    return count === 1 ? MODIFIER_LABELS[type] : `${MODIFIER_LABELS[type]} (${count} times)`;
  });
}

function namesOf(foods: Foods): string[] {
  return foods.map((food) => food.name);
}

function onNonHeme(kind: Factor['kind'], factor: number, causes: string[]): Factor {
  return { kind, heme: 1, nonHeme: factor, causes };
}

/** The strongest class present applies once, to all the non-heme iron in the window. */
function classFactor(kind: 'phytate' | 'polyphenol', foods: Foods): Factor {
  const factorOf = (food: FoodEffects): number => MODEL.classFactor[food[`${kind}Class`]];
  const lowest = Math.min(1, ...foods.map(factorOf));
  const responsible = foods.filter((food) => lowest < 1 && factorOf(food) === lowest);
  return onNonHeme(kind, lowest, namesOf(responsible));
}

function vitaminCFactor(foods: Foods, taps: Taps): Factor {
  const rich = foods.filter((food) => food.countsAsVitaminC);
  const causes = [...tapCauses(taps, 'vitamin_c'), ...namesOf(rich)];
  return onNonHeme('vitamin_c', MODEL.vitaminC.factor, causes);
}

function drinkFactor(drink: 'tea' | 'coffee', taps: Taps): Factor {
  return onNonHeme(drink, MODEL[drink].factor ** countTaps(taps, drink), tapCauses(taps, drink));
}

function calciumFactor(foods: Foods, taps: Taps): Factor {
  const rich = foods.filter((food) => food.countsAsCalcium);
  const events = countTaps(taps, 'milk_cheese', 'calcium_pill') + rich.length;
  const factor = Math.max(MODEL.calcium.factor ** events, MODEL.calcium.floor);
  const causes = [...tapCauses(taps, 'milk_cheese', 'calcium_pill'), ...namesOf(rich)];
  return { kind: 'calcium', heme: factor, nonHeme: factor, causes };
}

/** The base rates, then each factor that something in the window causes. */
export function factorsFor(foods: Foods, taps: Taps): Factor[] {
  const caused = [
    classFactor('phytate', foods),
    classFactor('polyphenol', foods),
    vitaminCFactor(foods, taps),
    drinkFactor('tea', taps),
    drinkFactor('coffee', taps),
    calciumFactor(foods, taps),
  ].filter((factor) => factor.causes.length > 0);
  return [{ kind: 'base', ...MODEL.baseRate, causes: [] }, ...caused];
}
