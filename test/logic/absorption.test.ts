import { biggestGain, biggestGainLine } from '@/src/absorption/biggest-gain';
import { previewServing } from '@/src/absorption/describe';
import { estimate } from '@/src/absorption/estimate';
import { servingOf, totalOf } from '@/src/absorption/iron-source';
import { previewNextTap } from '@/src/absorption/next-tap';
import { findFood, FOODS } from '@/src/foods/food';
import { fixed } from '@/src/numbers/decimal';
import { MINUTE, toInstant } from '@/src/time/instant';
import { openIntake } from '@/src/windows/intake';
import { countedTaps } from '@/src/windows/timing';
import cases from '@/test/fixtures/absorption.json';
import { food, tablet } from '@/test/support/records';

const START = Date.parse('2027-01-07T08:00:00Z');

test.each(cases)('worked case: $name', ({ items, events, expect: expected }) => {
  const sources = items.map(({ fdcId, grams, form, tabletMg, count }) =>
    fdcId
      ? servingOf(
          FOODS.find((entry) => entry.fdcId === fdcId),
          grams,
        )
      : tablet({ form, tabletMg, tabletCount: count }),
  );
  const taps = countedTaps({
    ...openIntake(START),
    events: events.map(({ type, minute }) => ({ type, at: toInstant(START + minute * MINUTE) })),
  });

  const { ironIn, absorbed, absorbedMg } = estimate(sources, taps);
  expect(totalOf(ironIn)).toBeCloseTo(expected.elementalMg, 8);
  expect(absorbed.hemeMg).toBeCloseTo(expected.hemeAbsorbedMg, 8);
  expect(absorbed.nonHemeMg).toBeCloseTo(expected.nonHemeAbsorbedMg, 8);
  expect(fixed(absorbedMg)).toBe(expected.shownMg);

  const gain = biggestGain(sources, taps) ?? null;
  const { addTaps: add, dropTaps = [], dropFoodIds = [] } = gain ?? {};
  const drop = [...dropTaps, ...dropFoodIds.map((id) => findFood(id).fdcId)];
  expect(gain && { ...(add ? { add } : { drop }), shownMg: fixed(gain.gainMg) }).toEqual(
    expected.biggestGain,
  );
});

test.each(FOODS.filter(({ group }) => group === 'meat'))(
  'milk lowers the heme iron of $name, and is its biggest gain',
  ({ id }) => {
    const meal = [food(id, 100)];
    expect(estimate(meal, ['milk_cheese']).absorbed.hemeMg).toBeCloseTo(
      estimate(meal, []).absorbed.hemeMg * 0.6,
      9,
    );
    expect(biggestGainLine(meal, ['milk_cheese'])).toMatch(/^Skipping milk\/cheese would/);
  },
);

test.each([
  [[], ['tea'], 'Skipping tea would have given about 4.2 mg more.'],
  [[], [], 'Adding a vitamin C source would have given about 9.8 mg more.'],
  [[], ['vitamin_c'], 'No timing change would have helped much.'],
  [[], ['vitamin_c', 'calcium_pill'], 'Having the calcium pill at another time would'],
  [
    [],
    ['vitamin_c', 'milk_cheese', 'milk_cheese', 'calcium_pill', 'calcium_pill'],
    'Having milk/cheese and the calcium pill at another time would',
  ],
  [['oatmeal_cooked'], ['vitamin_c'], 'Having the oatmeal at another time would'],
  [['greek_yogurt_nonfat'], ['vitamin_c'], 'Having the Greek yogurt at another time would'],
  [
    ['chickpeas_boiled', 'chickpeas_canned'],
    ['vitamin_c'],
    'Having the chickpeas (boiled) and the chickpeas (canned) at',
  ],
])('a tablet with %j and %j reads "%s"', (foodIds, taps, line) => {
  expect(biggestGainLine([tablet(), ...foodIds.map((id) => food(id, 100))], taps)).toContain(line);
});

test.each([
  [[tablet()], [], 'tea', '−65%'],
  [[tablet()], [], 'vitamin_c', '+150%'],
  [[food('ground_beef_cooked', 100)], [], 'tea', '−14%'],
  [[tablet()], ['milk_cheese'], 'calcium_pill', '−33%'],
  [[tablet(), food('milk_2', 244)], ['calcium_pill'], 'milk_cheese', 'calcium at floor'],
  [[tablet(), food('orange', 131)], [], 'vitamin_c', 'already counted'],
])('one more tap, case %#', (sources, taps, type, text) => {
  expect(previewNextTap(sources, taps, type).text).toBe(text);
});

test('a portion’s preview adds it to the same food already in the window', () => {
  const half = food('milk_2', 50);
  expect(previewServing(half, []).text).toBe('Too little vitamin C or calcium to count.');
  expect(previewServing(half, [tablet(), half]).text).toContain('120 mg of calcium counts');
});
