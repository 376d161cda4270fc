import { doseOf, servingOf } from '@/src/absorption/iron-source';
import { MODEL } from '@/src/absorption/model';
import type { Donation } from '@/src/donations/donation';
import { findFood } from '@/src/foods/food';
import type { LabResult } from '@/src/labs/lab-result';
import { NO_DATA, type Data } from '@/src/store/collections';
import { newId } from '@/src/store/id';
import type { Supplement } from '@/src/supplements/supplement';
import { toSupplement, type SupplementFields } from '@/src/supplements/supplement-form';
import { localDay } from '@/src/time/day';
import { MINUTE, toInstant } from '@/src/time/instant';
import { addTap, closeIntake, itemFor, openIntake, putItem } from '@/src/windows/intake';
import { isOver, WINDOW_LENGTH } from '@/src/windows/timing';
import type { Intake } from '@/src/windows/window';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createDice, type Dice } from './dice';
import { HABITS, type Habit } from './sample-habits';

const SUPPLEMENTS: SupplementFields[] = [
  { name: '', form: 'ferrous_sulfate', tabletMg: 325, tabletCount: 1 },
  { name: '', form: 'ferrous_gluconate', tabletMg: 324, tabletCount: 1 },
  { name: 'Gentle iron', form: 'elemental_label', tabletMg: 25, tabletCount: 1 },
];
const DAYS_BETWEEN_DONATIONS = 84;
const DAYS_BETWEEN_TESTS = 21;
const LAST_DONATION_DAYS_AGO = 19;

function sampleIntake(dice: Dice, habit: Habit, start: number, supplement: Supplement): Intake {
  const servings = dice.pick(habit.menus).map((id) => {
    const food = findFood(id);
    if (!food) throw new Error(`The food table has no ${id}`);
    return servingOf(food, Math.round(food.portions[0].grams * dice.pick([0.5, 1, 1, 1, 1.5])));
  });
  let intake = openIntake(start);
  for (const source of habit.hasTablet ? [doseOf(supplement), ...servings] : servings) {
    intake = putItem(intake, itemFor(intake, source));
  }
  for (const type of dice.pick(habit.taps)) {
    intake = addTap(intake, type, start + dice.below(60) * MINUTE);
  }
  return closeIntake(intake, start + WINDOW_LENGTH);
}

/** Both values drop at a donation, and climb until the next. */
function sampleLabs(dice: Dice, daysAgo: number, now: number): LabResult[] {
  const daysToDonation =
    (daysAgo - LAST_DONATION_DAYS_AGO + DAYS_BETWEEN_DONATIONS) % DAYS_BETWEEN_DONATIONS;
  const recovery = 1 - daysToDonation / DAYS_BETWEEN_DONATIONS;
  const ferritin = 16 + 28 * recovery + dice.below(7);
  const hemoglobin = 12.1 + 1.3 * recovery + dice.below(5) / 10;
  const time = subDays(now, daysAgo).getTime();
  const dates = { takenOn: localDay(time), createdAt: toInstant(time) };
  return [
    { id: newId(), analyte: 'ferritin', rawValue: ferritin.toFixed(0), unit: 'ng/mL', ...dates },
    { id: newId(), analyte: 'hemoglobin', rawValue: hemoglobin.toFixed(1), unit: 'g/dL', ...dates },
  ];
}

function sampleDonation(day: Date): Donation {
  return { id: newId(), date: localDay(day), type: 'whole_blood', estLossMg: 220 };
}

/** The last `days` of a blood donor's records, up to `now`. Only the ids differ between calls. */
export function sampleData(days: number, now: number): Data {
  const dice = createDice(26);
  const daysAgo = Array.from({ length: days }, (_, index) => days - 1 - index);
  const supplements = SUPPLEMENTS.map((fields) =>
    toSupplement(fields, subDays(now, days).getTime()),
  );
  const intakes = daysAgo.flatMap((ago) =>
    HABITS.flatMap((habit) => {
      const clock = { hours: habit.hour, minutes: dice.below(90), seconds: 0, milliseconds: 0 };
      const start = set(subDays(now, ago), clock).getTime();
      return isOver(start, now) ? sampleIntake(dice, habit, start, dice.pick(supplements)) : [];
    }),
  );

  return {
    ...NO_DATA,
    windows: intakes.map(({ window }) => window),
    items: intakes.flatMap(({ items }) => items),
    events: intakes.flatMap(({ events }) => events),
    supplements,
    labs: daysAgo
      .filter((ago) => ago % DAYS_BETWEEN_TESTS === 3)
      .flatMap((ago) => sampleLabs(dice, ago, now)),
    donations: daysAgo
      .filter((ago) => ago % DAYS_BETWEEN_DONATIONS === LAST_DONATION_DAYS_AGO)
      .map((ago) => sampleDonation(subDays(now, ago))),
    meta: [{ id: 'meta', disclaimerAcceptedVersion: MODEL.version, modelVersion: MODEL.version }],
  };
}
