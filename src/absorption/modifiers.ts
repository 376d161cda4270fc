export const MODIFIER_TYPES = [
  'coffee',
  'tea',
  'milk_cheese',
  'calcium_pill',
  'vitamin_c',
] as const;

export type ModifierType = (typeof MODIFIER_TYPES)[number];

export const MODIFIER_LABELS: Record<ModifierType, string> = {
  coffee: 'Coffee',
  tea: 'Tea',
  milk_cheese: 'Milk/cheese',
  calcium_pill: 'Calcium pill',
  vitamin_c: 'Vitamin C source',
};
