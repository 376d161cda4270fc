import { denoise, mg } from '@/src/numbers/decimal';
import { listOf } from '@/src/text/phrases';

import { estimate } from './estimate';
import { effectsOfFoods, isInhibiting, type FoodEffects } from './food-effects';
import type { IronSource } from './iron-source';
import { MODEL } from './model';
import type { ModifierType } from './modifiers';

interface Change {
  /** How the change reads before "would have given…". */
  phrase: string;
  addTaps?: ModifierType[];
  dropTaps?: ModifierType[];
  dropFoodIds?: string[];
}

interface Gain extends Change {
  gainMg: number;
}

interface Inhibitor {
  type: ModifierType;
  noun: string;
}

/** In the order that wins a tie. */
const INHIBITORS: Inhibitor[] = [
  { type: 'milk_cheese', noun: 'milk/cheese' },
  { type: 'tea', noun: 'tea' },
  { type: 'coffee', noun: 'coffee' },
  { type: 'calcium_pill', noun: 'the calcium pill' },
];

const ADD_VITAMIN_C: Change = { phrase: 'Adding a vitamin C source', addTaps: ['vitamin_c'] };

/** "Oatmeal, cooked" reads "the oatmeal". The rest of the name stays if it tells two foods apart. */
function foodNoun({ name }: FoodEffects, foods: readonly FoodEffects[]): string {
  const [head = name, ...details] = name.split(', ');
  const noun = /^(Swiss|Greek) /.test(head) ? head : head.toLowerCase();
  const hasNamesake = foods.some(
    (other) => other.name !== name && other.name.startsWith(`${head},`),
  );
  return hasNamesake ? `the ${noun} (${details.join(', ')})` : `the ${noun}`;
}

/** The simple changes, then the wider ones that are tried only if no simple one helps. */
function roundsOfChanges(foods: FoodEffects[], taps: readonly ModifierType[]): Change[][] {
  const tapped = INHIBITORS.filter(({ type }) => taps.includes(type));
  const inhibiting = foods.filter(isInhibiting);

  const move = (movedTaps: Inhibitor[], movedFoods: FoodEffects[]): Change => {
    const nouns = [
      ...movedTaps.map(({ noun }) => noun),
      ...movedFoods.map((food) => foodNoun(food, foods)),
    ];
    return {
      phrase: `Having ${listOf(nouns)} at another time`,
      dropTaps: movedTaps.map(({ type }) => type),
      dropFoodIds: movedFoods.map(({ foodId }) => foodId),
    };
  };
  // A calcium pill may be prescribed, so it is moved and never skipped.
  const avoid = (tap: Inhibitor): Change =>
    tap.type === 'calcium_pill'
      ? move([tap], [])
      : { phrase: `Skipping ${tap.noun}`, dropTaps: [tap.type] };

  return [
    [...tapped.map(avoid), ADD_VITAMIN_C],
    [...inhibiting.map((food) => move([], [food])), move(tapped, []), move(tapped, inhibiting)],
  ];
}

function absorbedAfter(
  { addTaps = [], dropTaps = [], dropFoodIds = [] }: Change,
  sources: readonly IronSource[],
  taps: readonly ModifierType[],
): number {
  return estimate(
    sources.filter((source) => source.kind !== 'food' || !dropFoodIds.includes(source.foodId)),
    [...taps.filter((tap) => !dropTaps.includes(tap)), ...addTaps],
  ).absorbedMg;
}

/** The one change that would have raised the estimate most, if any raises it enough to mention. */
export function biggestGain(
  sources: readonly IronSource[],
  taps: readonly ModifierType[],
): Gain | undefined {
  const { absorbedMg } = estimate(sources, taps);
  for (const changes of roundsOfChanges(effectsOfFoods(sources), taps)) {
    const best = changes
      .map((change) => ({
        ...change,
        gainMg: denoise(absorbedAfter(change, sources, taps) - absorbedMg),
      }))
      .reduce((leader, next) => (next.gainMg > leader.gainMg ? next : leader));
    if (best.gainMg >= MODEL.smallestGainMg) return best;
  }
  return undefined;
}

export function biggestGainLine(
  sources: readonly IronSource[],
  taps: readonly ModifierType[],
): string {
  const gain = biggestGain(sources, taps);
  return gain
    ? `${gain.phrase} would have given about ${mg(gain.gainMg)} more.`
    : 'No timing change would have helped much.';
}
