import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';

import { FOODS } from '@/src/foods/food';
import { searchFoods } from '@/src/foods/search';

const namesFor = (query) => searchFoods(query).map(({ name }) => name);

test('all 89 foods equal the USDA table', () => {
  const csv = readFileSync('test/fixtures/usda-foods.csv', 'utf8');
  const rows = parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;

  expect(new Set(FOODS.map(({ id }) => id)).size).toBe(89);
  expect(FOODS).toEqual(
    rows.map((row) => ({
      id: expect.any(String),
      fdcId: row.fdc_id,
      name: row.suggested_name,
      usdaDescription: row.usda_description,
      group: row.group,
      ironMgPer100g: row.iron_mg,
      vitCMgPer100g: row.vitamin_c_mg,
      calciumMgPer100g: row.calcium_mg,
      hemeFraction: row.heme_fraction,
      phytateClass: row.phytate_class,
      polyphenolClass: row.polyphenol_class,
      otherNames: row.search_terms.split(';'),
      portions: [
        { label: row.portion_1, grams: row.portion_1_g },
        { label: row.portion_2, grams: row.portion_2_g },
      ].filter(({ label }) => label),
    })),
  );
});

test.each([
  ['cooked beef', 'Ground beef, cooked'],
  ['eggs', 'Egg, hard-boiled'],
  ['spínach ', 'Spinach, raw'],
  ['PRAWNS', 'Shrimp, cooked'],
  ['mince', 'Ground beef, cooked'],
  ['beans, white', 'White beans, boiled'],
  ['tomatoes', 'Tomato, raw'],
  ['peas', 'Green peas, boiled'],
  ['cow’s milk', 'Milk, 2%'],
])('searching for %j puts %s first', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test('a food stays in the results at every keystroke of any of its names', () => {
  const lost = FOODS.flatMap((food) =>
    [food.name, ...food.otherNames]
      .flatMap((name) => [...name].map((_, end) => name.slice(0, end + 1)))
      .filter((typed) => !searchFoods(typed).includes(food)),
  );
  expect(lost).toEqual([]);
});

test('a blank search lists everything, and an unknown word nothing', () => {
  expect(searchFoods('  ')).toHaveLength(89);
  expect([...namesFor('pizza'), ...namesFor('шпинат')]).toEqual([]);
});
