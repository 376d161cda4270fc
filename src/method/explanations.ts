// The prose of "How we calculate".
import { MODEL } from '@/src/absorption/model';

export const RULES = [
  {
    title: 'Timing',
    detail: `A window lasts ${MODEL.windowMinutes} minutes. A tap counts from ${MODEL.leadMinutes} minutes before its start until its full end, even if you close it early.`,
  },
  {
    title: 'Foods',
    detail:
      'Portions of one food are added up before its vitamin C and calcium are judged. The strongest phytate class and the strongest polyphenol class each apply once, to all the non-heme iron, a tablet’s too.',
  },
  {
    title: 'Biggest gain',
    detail: `We recompute without each kind of inhibitor that you tapped, and with vitamin C added. If none gains ${MODEL.smallestGainMg} mg, we try moving a food, or several things at once. The largest gain is shown.`,
  },
  {
    title: 'Closed windows',
    detail:
      'A closed window keeps its figures, even if the model changes, until you edit it. It belongs to the day on which it started.',
  },
  {
    title: 'Donations',
    detail: 'A closed window counts towards the latest donation on or before its day.',
  },
];

export const LIMITS = [
  {
    title: 'It doesn’t know your body',
    detail:
      'Your iron stores, inflammation, pregnancy, gut conditions and medicines all matter, and are ignored.',
  },
  {
    title: 'Large doses may be overstated',
    detail:
      'Here, twice the iron gives twice the estimate. The body takes a smaller share of a larger dose: one study found 6.7 mg from 40 mg, and 18.1 mg from 240 mg (Moretti et al. 2015, Blood 126:1981–9).',
  },
  {
    title: 'Vitamin C may be overstated for tablets',
    detail:
      'The factors come from meals. With a 100 mg supplement, vitamin C gave about ×1.3 and coffee about ×0.46 (von Siebenthal et al. 2023, Am J Hematol 98:1356–63).',
  },
  {
    title: 'Every cup counts in full',
    detail:
      'In studies, a second cup has less effect than the first (Thankachan et al. 2008, PMID 18400710).',
  },
  {
    title: 'Timing and portions are coarse',
    detail:
      'A tap counts the same anywhere in its range, and a food’s class applies however small the portion.',
  },
  {
    title: 'Totals may look slightly off',
    detail:
      'They add unrounded values, so they can differ a little from the sum of the rows that you see.',
  },
];

export const SOURCES = [
  {
    title: 'Two forms of iron',
    detail:
      'Heme and non-heme iron are estimated separately.\nMonsen et al. 1978, Am J Clin Nutr 31:134–41',
  },
  {
    title: 'A base rate times factors',
    detail:
      'One factor for each enhancer or inhibitor. The paper uses dose-effect equations where we use fixed multipliers.\nHallberg & Hulthén 2000, Am J Clin Nutr 71:1147–60',
  },
  {
    title: 'Tea and coffee',
    detail:
      'With a meal, tea gave ×0.36 and coffee ×0.61. Coffee an hour before had no effect.\nMorck, Lynch & Cook 1983, Am J Clin Nutr 37:416–20',
  },
  {
    title: 'Calcium',
    detail:
      'Milk, cheese or a calcium salt gave ×0.4 to ×0.5, and lowered heme iron too.\nHallberg et al. 1991, Am J Clin Nutr 53:112–9',
  },
  {
    title: 'Vitamin C',
    detail: '25 mg gave ×1.65, and more gave more.\nCook & Monsen 1977, Am J Clin Nutr 30:235–41',
  },
  {
    title: 'Phytate and polyphenols',
    detail:
      'A review names both as inhibitors. The classes are our own assumptions.\nHurrell & Egli 2010, Am J Clin Nutr, PMID 20200263',
  },
  {
    title: 'Food values',
    detail:
      'Iron, vitamin C, calcium and portions are public-domain SR Legacy data.\nU.S. Department of Agriculture, Agricultural Research Service. FoodData Central, 2019. fdc.nal.usda.gov',
  },
];
