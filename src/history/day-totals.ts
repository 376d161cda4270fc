import type { DayValue } from '@/src/charts/scale';
import { sumBy } from '@/src/numbers/decimal';
import { compareDates, dayOf, daysBetween, shiftDay, type Day } from '@/src/time/day';
import { isClosed } from '@/src/windows/queries';
import type { AbsorptionWindow, ClosedWindow } from '@/src/windows/window';

/** The absorbed mg of each day that has a closed window. */
export type DayTotals = ReadonlyMap<Day, number>;

export function closedOldestFirst(windows: readonly AbsorptionWindow[]): ClosedWindow[] {
  return windows.filter(isClosed).sort((a, b) => compareDates(a.startAt, b.startAt));
}

export function totalsByDay(windows: readonly AbsorptionWindow[]): DayTotals {
  const totals = new Map<Day, number>();
  for (const { startAt, absorbedMg } of windows.filter(isClosed)) {
    const day = dayOf(startAt);
    totals.set(day, (totals.get(day) ?? 0) + absorbedMg);
  }
  return totals;
}

/** Every day from `first` to `last`, the empty ones too. */
export function totalsBetween(totals: DayTotals, first: Day, last: Day): DayValue[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => {
    const day = shiftDay(first, offset);
    return { day, value: totals.get(day) ?? 0 };
  });
}

/** Days before `firstLogged` are left out: nothing is known about them. */
export function dailyAverage(days: readonly DayValue[], firstLogged: Day): number {
  const known = days.filter(({ day }) => day >= firstLogged);
  return known.length === 0 ? 0 : sumBy(known, ({ value }) => value) / known.length;
}

/** The daily average of each month, dated its first day. */
export function monthlyAverages(days: readonly DayValue[], firstLogged: Day): DayValue[] {
  return [...new Set(days.map(({ day }) => day.slice(0, 7)))].map((month) => ({
    day: `${month}-01`,
    value: dailyAverage(
      days.filter(({ day }) => day.startsWith(month)),
      firstLogged,
    ),
  }));
}
