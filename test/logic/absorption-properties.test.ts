import * as fc from 'fast-check';

import { biggestGain } from '@/src/absorption/biggest-gain';
import { estimate } from '@/src/absorption/estimate';
import { servingOf, totalOf } from '@/src/absorption/iron-source';
import { MODIFIER_TYPES } from '@/src/absorption/modifiers';
import { FOODS } from '@/src/foods/food';
import { fixed } from '@/src/numbers/decimal';
import { IRON_FORMS } from '@/src/supplements/supplement';
import { tablet } from '@/test/support/records';

const anyTablet = fc
  .record({
    form: fc.constantFrom(...IRON_FORMS),
    tabletMg: fc.integer({ min: 1, max: 1000 }),
    tabletCount: fc.integer({ min: 1, max: 4 }),
  })
  .map(tablet);
const anyServing = fc
  .tuple(fc.constantFrom(...FOODS), fc.integer({ min: 1, max: 400 }))
  .map(([food, grams]) => servingOf(food, grams));
const anySources = fc.array(fc.oneof(anyTablet, anyServing, anyServing), {
  minLength: 1,
  maxLength: 6,
});
const anyTaps = fc.array(fc.constantFrom(...MODIFIER_TYPES), { maxLength: 7 });

const forAnyWindow = (check) =>
  fc.assert(fc.property(anySources, anyTaps, fc.gen(), check), { seed: 2027, numRuns: 300 });

test('order doesn’t matter', () =>
  forAnyWindow((sources, taps, generate) => {
    const shuffle = (list) => generate(fc.shuffledSubarray, list, { minLength: list.length });
    const shuffled = [shuffle(sources), shuffle(taps)];
    expect(estimate(...shuffled).absorbedMg).toBeCloseTo(estimate(sources, taps).absorbedMg, 9);
    expect(fixed(biggestGain(...shuffled)?.gainMg ?? 0)).toBe(
      fixed(biggestGain(sources, taps)?.gainMg ?? 0),
    );
  }));

test.each(['tea', 'coffee', 'milk_cheese', 'calcium_pill'])('%s never raises the estimate', (tap) =>
  forAnyWindow((sources, taps) => {
    expect(estimate(sources, [...taps, tap]).absorbedMg).toBeLessThanOrEqual(
      estimate(sources, taps).absorbedMg,
    );
  }),
);

test.each(['tea', 'coffee', 'vitamin_c'])('%s leaves heme iron alone', (tap) =>
  forAnyWindow((sources, taps) => {
    expect(estimate(sources, [...taps, tap]).absorbed.hemeMg).toBe(
      estimate(sources, taps).absorbed.hemeMg,
    );
  }),
);

test('the steps start at the base and end at the estimate', () =>
  forAnyWindow((sources, taps) => {
    const { ironIn, steps, absorbedMg } = estimate(sources, taps);
    expect(totalOf(steps[0])).toBeCloseTo(ironIn.hemeMg * 0.25 + ironIn.nonHemeMg * 0.1, 9);
    expect(totalOf(steps.at(-1))).toBe(absorbedMg);
  }));

test('making the named change gives the stated gain', () =>
  forAnyWindow((sources, taps) => {
    const gain = biggestGain(sources, taps);
    fc.pre(gain !== undefined);
    const changed = estimate(
      sources.filter(({ foodId }) => !gain.dropFoodIds?.includes(foodId)),
      taps.filter((tap) => !gain.dropTaps?.includes(tap)).concat(gain.addTaps ?? []),
    );
    expect(changed.absorbedMg - estimate(sources, taps).absorbedMg).toBeCloseTo(gain.gainMg, 8);
    expect(gain.gainMg).toBeGreaterThanOrEqual(0.1);
  }));
