import type { ModifierType } from '@/src/absorption/modifiers';

/** A time of day at which the sample person takes iron. */
export interface Habit {
  hour: number;
  hasTablet: boolean;
  /** Food ids. One menu is picked each day, and so is one list of taps. */
  menus: string[][];
  taps: ModifierType[][];
}

export const HABITS: Habit[] = [
  {
    hour: 7,
    hasTablet: true,
    menus: [[], [], [], ['orange_juice'], ['oatmeal_cooked', 'strawberries'], ['egg_scrambled']],
    taps: [[], ['vitamin_c'], ['vitamin_c'], ['coffee'], ['coffee', 'milk_cheese'], ['tea']],
  },
  {
    hour: 12,
    hasTablet: false,
    menus: [
      ['lentils_boiled', 'tomato_raw'],
      ['tuna_canned_in_water', 'whole_wheat_bread'],
      ['chickpeas_canned', 'quinoa_cooked', 'red_bell_pepper_raw'],
      ['chicken_breast_roasted', 'spinach_raw', 'pumpkin_seeds_roasted'],
      ['black_beans_boiled', 'brown_rice_cooked'],
      ['roast_beef', 'white_bread'],
      ['hummus', 'whole_wheat_bread', 'orange'],
      ['sardines_canned_in_oil', 'white_bread'],
      ['baked_beans_canned', 'baked_potato_with_skin'],
    ],
    taps: [[], [], ['coffee'], ['tea'], ['milk_cheese'], ['vitamin_c']],
  },
  {
    hour: 18,
    hasTablet: false,
    menus: [
      ['sirloin_steak_broiled', 'baked_potato_with_skin', 'broccoli_boiled'],
      ['ground_beef_cooked', 'pasta_enriched_cooked'],
      ['tofu_firm', 'white_rice_enriched_cooked', 'broccoli_boiled'],
      ['salmon_baked', 'spinach_boiled'],
      ['chicken_thigh_roasted', 'green_peas_boiled'],
      ['ground_turkey_cooked', 'kidney_beans_boiled'],
      ['mussels_steamed', 'white_bread'],
      ['lamb_chop_broiled', 'white_beans_boiled', 'kale_boiled'],
      ['tempeh', 'brown_rice_cooked'],
    ],
    taps: [[], [], ['tea'], ['milk_cheese'], ['calcium_pill'], ['vitamin_c', 'tea']],
  },
];
