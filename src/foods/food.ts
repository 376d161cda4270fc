import { z } from 'zod';

import table from './foods.json';

const inhibitorClassSchema = z.enum(['low', 'medium', 'high']);

/** What the estimate needs to know about a food. A logged item keeps its own copy. */
export const nutrientsSchema = z.object({
  name: z.string(),
  ironMgPer100g: z.number(),
  hemeFraction: z.number(),
  vitCMgPer100g: z.number(),
  calciumMgPer100g: z.number(),
  polyphenolClass: inhibitorClassSchema,
  phytateClass: inhibitorClassSchema,
});

const portionSchema = z.object({ label: z.string(), grams: z.number() });

const foodSchema = nutrientsSchema.extend({
  id: z.string(),
  fdcId: z.number(),
  usdaDescription: z.string(),
  group: z.enum([
    'legume',
    'grain',
    'leafy_green',
    'meat',
    'fish',
    'poultry',
    'egg',
    'dairy',
    'fruit',
    'nut_seed',
    'other',
  ]),
  /** Household portions, the most usual first. */
  portions: z.tuple([portionSchema], portionSchema),
  otherNames: z.array(z.string()),
});

export type Food = z.infer<typeof foodSchema>;
export type Portion = z.infer<typeof portionSchema>;

export const FOODS: readonly Food[] = z.array(foodSchema).parse(table);

export const FOOD_GROUP_LABELS: Record<Food['group'], string> = {
  legume: 'Legume',
  grain: 'Grain',
  leafy_green: 'Leafy green',
  meat: 'Meat',
  fish: 'Fish',
  poultry: 'Poultry',
  egg: 'Egg',
  dairy: 'Dairy',
  fruit: 'Fruit',
  nut_seed: 'Nut or seed',
  other: 'Other',
};

export function findFood(id: string | undefined): Food | undefined {
  return FOODS.find((food) => food.id === id);
}

export function describeFood({ group, ironMgPer100g }: Food): string {
  return `${FOOD_GROUP_LABELS[group]} · ${ironMgPer100g} mg iron per 100 g`;
}

export function sourceUrl({ fdcId }: Food): string {
  return `https://fdc.nal.usda.gov/food-details/${fdcId}/nutrients`;
}
