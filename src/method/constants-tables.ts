// The tables of "How we calculate", read from the model and the foods so that they can't drift.
import { describeTap } from '@/src/absorption/describe';
import { listNames } from '@/src/absorption/iron-source';
import { MODEL } from '@/src/absorption/model';
import { FOOD_GROUP_LABELS, FOODS, type Food } from '@/src/foods/food';
import { percent } from '@/src/numbers/decimal';
import { IRON_FORM_LABELS, IRON_FORMS } from '@/src/supplements/supplement';

const { baseRate, calcium, classFactor, vitaminC } = MODEL;

export const CONSTANTS_TABLES: Record<string, Record<string, string>> = {
  'Base rates': { 'Heme iron': percent(baseRate.heme), 'Non-heme iron': percent(baseRate.nonHeme) },
  Factors: {
    'Vitamin C, once': describeTap('vitamin_c'),
    'Each tea': describeTap('tea'),
    'Each coffee': describeTap('coffee'),
    'Each calcium event': describeTap('calcium_pill'),
    'All calcium together': `no lower than ×${calcium.floor}`,
  },
  'Phytate and polyphenol classes': {
    Low: `×${classFactor.low}`,
    Medium: `×${classFactor.medium}`,
    High: `×${classFactor.high}`,
  },
  'A food counts as': {
    'A vitamin C source': `from ${vitaminC.foodThresholdMg} mg`,
    'A calcium event': `from ${calcium.foodThresholdMg} mg`,
  },
  'Iron in a tablet’s weight': Object.fromEntries(
    IRON_FORMS.map((form) => [IRON_FORM_LABELS[form], percent(MODEL.elementalFraction[form])]),
  ),
};

function assumptionsOf({ hemeFraction, phytateClass, polyphenolClass }: Food): string {
  const heme = hemeFraction > 0 ? `, ${percent(hemeFraction)} heme` : '';
  return `${phytateClass} phytate, ${polyphenolClass} polyphenols${heme}`;
}

/** For each food group, what most of its foods are assumed to be, then each exception. */
export function groupAssumptions(): { title: string; detail: string }[] {
  return Object.entries(FOOD_GROUP_LABELS).map(([group, title]) => {
    const foods = FOODS.filter((food) => food.group === group);
    const lines = [...new Set(foods.map(assumptionsOf))]
      .map((text) => ({ text, members: foods.filter((food) => assumptionsOf(food) === text) }))
      .sort((a, b) => b.members.length - a.members.length)
      .map(({ text, members }) => {
        if (members.length > foods.length / 2)
          return `${members.length === foods.length ? 'All' : 'Most'}: ${text}.`;
        return `${listNames(members.map(({ name }) => ({ kind: 'food', name })))}: ${text}.`;
      });
    return { title, detail: lines.join('\n') };
  });
}
