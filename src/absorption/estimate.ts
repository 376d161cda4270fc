import { sumBy } from '@/src/numbers/decimal';

import { factorsFor, type Factor } from './factors';
import { effectsOfFoods } from './food-effects';
import { totalOf, type IronSource, type IronSplit } from './iron-source';
import type { ModifierType } from './modifiers';

/** What is left of each form once `factor` has been applied. */
export interface Step extends IronSplit {
  factor: Factor;
}

export interface Estimate {
  ironIn: IronSplit;
  steps: Step[];
  absorbed: IronSplit;
  absorbedMg: number;
}

/** Uses no constant of the model, so it also replays the factors that a closed window stored. */
export function applyFactors(ironIn: IronSplit, factors: readonly Factor[]): Estimate {
  let absorbed = ironIn;
  const steps: Step[] = [];
  for (const factor of factors) {
    absorbed = {
      hemeMg: absorbed.hemeMg * factor.heme,
      nonHemeMg: absorbed.nonHemeMg * factor.nonHeme,
    };
    steps.push({ factor, ...absorbed });
  }
  return { ironIn, steps, absorbed, absorbedMg: totalOf(absorbed) };
}

/** The absorption model: what was swallowed and the taps that count, to an unrounded result. */
export function estimate(sources: readonly IronSource[], taps: readonly ModifierType[]): Estimate {
  const ironIn = {
    hemeMg: sumBy(sources, (source) => source.hemeMg),
    nonHemeMg: sumBy(sources, (source) => source.nonHemeMg),
  };
  return applyFactors(ironIn, factorsFor(effectsOfFoods(sources), taps));
}

/** The share of the iron swallowed that may be absorbed. */
export function effectiveShare({
  ironIn,
  absorbedMg,
}: Pick<Estimate, 'ironIn' | 'absorbedMg'>): number {
  return absorbedMg > 0 ? absorbedMg / totalOf(ironIn) : 0;
}
