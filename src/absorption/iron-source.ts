import { z } from 'zod';

import { nutrientsSchema, type Food } from '@/src/foods/food';
import { denoise, plain } from '@/src/numbers/decimal';
import { elementalMgOf, tabletsSchema, type Supplement } from '@/src/supplements/supplement';

export const ironSplitSchema = z.object({
  hemeMg: z.number().nonnegative(),
  nonHemeMg: z.number().nonnegative(),
});

export const doseSchema = z.object({
  kind: z.literal('supplement'),
  supplementId: z.string(),
  name: z.string(),
  ...tabletsSchema.shape,
  ...ironSplitSchema.shape,
});

export const servingSchema = z.object({
  kind: z.literal('food'),
  foodId: z.string(),
  grams: z.number().positive(),
  ...nutrientsSchema.shape,
  ...ironSplitSchema.shape,
});

export type IronSplit = z.infer<typeof ironSplitSchema>;
export type Dose = z.infer<typeof doseSchema>;
export type Serving = z.infer<typeof servingSchema>;

/** Something swallowed, with its own copy of every number that the estimate needs. */
export type IronSource = Dose | Serving;

export function totalOf({ hemeMg, nonHemeMg }: IronSplit): number {
  return hemeMg + nonHemeMg;
}

export function amountIn(grams: number, mgPer100g: number): number {
  return denoise((grams * mgPer100g) / 100);
}

export function withTabletCount(dose: Omit<Dose, keyof IronSplit>, tabletCount: number): Dose {
  return { ...dose, tabletCount, hemeMg: 0, nonHemeMg: elementalMgOf({ ...dose, tabletCount }) };
}

export function withGrams(
  serving: Omit<Serving, 'grams' | keyof IronSplit>,
  grams: number,
): Serving {
  const { ironMgPer100g, hemeFraction } = serving;
  return {
    ...serving,
    grams,
    hemeMg: amountIn(grams, ironMgPer100g * hemeFraction),
    nonHemeMg: amountIn(grams, ironMgPer100g * (1 - hemeFraction)),
  };
}

export function doseOf(supplement: Supplement, tabletCount = supplement.tabletCount): Dose {
  const { id: supplementId, name, form, tabletMg } = supplement;
  return withTabletCount(
    { kind: 'supplement', supplementId, name, form, tabletMg, tabletCount },
    tabletCount,
  );
}

export function servingOf(food: Food, grams: number): Serving {
  // Parsing keeps the nutrients and drops the rest of the food's record.
  return withGrams({ kind: 'food', foodId: food.id, ...nutrientsSchema.parse(food) }, grams);
}

/** "198 g", "325 mg" or "2 × 325 mg". */
export function describeAmount(source: IronSource): string {
  if (source.kind === 'food') return `${plain(source.grams)} g`;
  const tablet = `${plain(source.tabletMg)} mg`;
  return source.tabletCount === 1 ? tablet : `${source.tabletCount} × ${tablet}`;
}

/** A food without its preparation: "Lentils, boiled" is "Lentils". A supplement's name stays whole. */
function shortName({ kind, name }: Pick<IronSource, 'kind' | 'name'>): string {
  return kind === 'food' ? name.replace(/,.*/, '') : name;
}

/** "Ferrous sulfate, Lentils", with each name once. */
export function listNames(sources: readonly Pick<IronSource, 'kind' | 'name'>[]): string {
  return [...new Set(sources.map(shortName))].join(', ');
}
