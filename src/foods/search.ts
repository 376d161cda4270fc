import { sumBy } from '@/src/numbers/decimal';

import { FOOD_GROUP_LABELS, FOODS, type Food } from './food';

const FILLER_WORDS = new Set(['and', 'of', 'the', 'with']);

function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@“”–—]+/)
    .filter((word) => word !== '');
}

function singular(word: string): string {
  return word
    .replace(/(..)ies$/, '$1y')
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(o|ch|sh)es$/, '$1')
    .replace(/(..[^s])s$/, '$1');
}

/** Both spellings, so that a half-typed plural ("strawberri") still matches. */
function termsOf(...texts: string[]): string[] {
  return wordsOf(texts.join(' ')).flatMap((word) => [word, singular(word)]);
}

const INDEX = FOODS.map((food) => ({
  food,
  name: termsOf(food.name),
  otherNames: termsOf(
    ...food.otherNames,
    FOOD_GROUP_LABELS[food.group],
    // Lets "cooked beef" find a steak that is named "grilled".
    /\bcooked\b/.test(food.usdaDescription) ? 'cooked' : '',
  ),
}));

/** Lower is better: a whole word beats the start of one, and the name beats other names. */
function rankWord(word: string, { name, otherNames }: (typeof INDEX)[number]): number {
  if (name.includes(word)) return 0;
  if (otherNames.includes(word)) return 1;
  if (name.some((term) => term.startsWith(word))) return 2;
  return otherNames.some((term) => term.startsWith(word)) ? 3 : Infinity;
}

/** The foods that match every word of `query`, best first. An empty query matches them all. */
export function searchFoods(query: string): Food[] {
  const words = [...new Set(wordsOf(query).map(singular))].filter(
    (word) => !FILLER_WORDS.has(word),
  );
  return INDEX.filter((entry) => words.every((word) => rankWord(word, entry) < Infinity))
    .map((entry) => ({ food: entry.food, rank: sumBy(words, (word) => rankWord(word, entry)) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ food }) => food);
}
