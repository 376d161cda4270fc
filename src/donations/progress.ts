import type { DayValue } from '@/src/charts/scale';
import type { DayTotals } from '@/src/history/day-totals';
import { sumBy } from '@/src/numbers/decimal';
import { compareDates, shiftDay, type Day } from '@/src/time/day';

import type { Donation } from './donation';

export interface Progress {
  donation: Donation;
  /** The date of the donation after it, where its count stops. */
  nextDate: Day | undefined;
  /** The day totals that count towards it, oldest first. */
  days: DayValue[];
  replacedMg: number;
}

/** Each donation, newest first. A day counts towards the latest donation on or before it. */
export function progressOfDonations(donations: readonly Donation[], totals: DayTotals): Progress[] {
  const unclaimed = Array.from(totals, ([day, value]) => ({ day, value })).sort((a, b) =>
    compareDates(a.day, b.day),
  );
  const newestFirst = [...donations].sort((a, b) => compareDates(b.date, a.date));
  return newestFirst.map((donation, index) => {
    const days = unclaimed.splice(unclaimed.findLastIndex(({ day }) => day < donation.date) + 1);
    return {
      donation,
      nextDate: newestFirst[index - 1]?.date,
      days,
      replacedMg: sumBy(days, ({ value }) => value),
    };
  });
}

/** The running total from the donation to today or the next one. It is flat across empty days. */
export function replacedCurve({ donation, nextDate, days }: Progress, today: Day): DayValue[] {
  const curve = new Map([[donation.date, 0]]);
  let total = 0;
  for (const { day, value } of days) {
    if (day > donation.date) curve.set(shiftDay(day, -1), total);
    total += value;
    curve.set(day, total);
  }
  const lastDay = nextDate ? shiftDay(nextDate, -1) : today;
  if (lastDay > (days.at(-1)?.day ?? donation.date)) curve.set(lastDay, total);
  return Array.from(curve, ([day, value]) => ({ day, value }));
}
