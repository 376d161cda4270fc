// The model's figures in the words that screens use.
import { mgOrTrace, percent, plain } from '@/src/numbers/decimal';
import { IRON_FORM_LABELS } from '@/src/supplements/supplement';
import { listOf } from '@/src/text/phrases';

import { factorsFor, type Factor } from './factors';
import { effectsOfFood } from './food-effects';
import { totalOf, type IronSource, type Serving } from './iron-source';
import { MODEL } from './model';
import type { ModifierType } from './modifiers';

export const FACTOR_LABELS: Record<Factor['kind'], string> = {
  base: 'Base',
  phytate: 'Phytate',
  polyphenol: 'Polyphenols',
  vitamin_c: 'Vitamin C',
  tea: 'Tea',
  coffee: 'Coffee',
  calcium: 'Calcium',
};

/** "×0.35 on non-heme". */
export function describeFactor({ kind, heme, nonHeme }: Factor): string {
  if (kind === 'base') return `heme ${percent(heme)}, non-heme ${percent(nonHeme)}`;
  return `×${plain(nonHeme)} on ${heme === 1 ? 'non-heme' : 'both forms'}`;
}

/** What a tap of this type does on its own. */
export function describeTap(type: ModifierType): string {
  return factorsFor([], [type]).slice(1).map(describeFactor).join();
}

/** An item's iron and its form: "2.6 mg iron · 60% heme". */
export function describeIron(source: IronSource): string {
  const amount = mgOrTrace(totalOf(source));
  if (source.kind === 'food') {
    return `${amount} iron · ${source.hemeMg > 0 ? `${percent(source.hemeFraction)} heme` : 'non-heme'}`;
  }
  const form = IRON_FORM_LABELS[source.form];
  const tablet = `${plain(source.tabletMg)} mg${source.name === form ? '' : ` ${form.toLowerCase()}`}`;
  return `${amount} elemental\n${tablet} · non-heme`;
}

/** A portion's iron by form, and what else it brings to a window that already holds `others`. */
export function previewServing(
  serving: Serving,
  others: readonly IronSource[],
): { title: string; text: string } {
  const sameFood = others
    .filter((other) => other.kind === 'food')
    .filter(({ foodId }) => foodId === serving.foodId);
  const food = effectsOfFood(serving, [...sameFood, serving]);
  const its = sameFood.length > 0 ? 'With the portion already logged, its' : 'Its';
  const inhibitors = [
    food.phytateClass !== 'low' && `phytate (×${MODEL.classFactor[food.phytateClass]})`,
    food.polyphenolClass !== 'low' && `polyphenols (×${MODEL.classFactor[food.polyphenolClass]})`,
  ].filter((part) => part !== false);
  const sentences = [
    food.countsAsVitaminC &&
      `${its} ${Math.round(food.vitaminCMg)} mg of vitamin C counts as a vitamin C source.`,
    food.countsAsCalcium &&
      `${its} ${Math.round(food.calciumMg)} mg of calcium counts as one calcium event.`,
    !food.countsAsVitaminC && !food.countsAsCalcium && 'Too little vitamin C or calcium to count.',
    inhibitors.length > 0 && `Non-heme iron is lowered by its assumed ${listOf(inhibitors)}.`,
  ];
  const total = mgOrTrace(totalOf(serving));
  const forms =
    serving.hemeMg > 0
      ? `${mgOrTrace(serving.hemeMg)} heme, ${mgOrTrace(serving.nonHemeMg)} non-heme`
      : 'all non-heme';
  return { title: `Iron ${total}: ${forms}`, text: sentences.filter(Boolean).join(' ') };
}
