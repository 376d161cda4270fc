import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { Instant } from './instant';

/** A calendar day, `2027-01-05`. It has no zone, and days sort as text. */
export type Day = string;
export const daySchema = z.iso.date();

/** The day at `time` where the phone is now. */
export function localDay(time: number | Date): Day {
  return formatISO(time, { representation: 'date' });
}

/** The day where the instant was logged, whatever travel does later. */
export function dayOf(instant: Instant): Day {
  return instant.slice(0, 10);
}

export function shiftDay(day: Day, days: number): Day {
  return localDay(addDays(parseISO(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Orders days, or instants by their day and wall time. */
export function compareDates(a: Day | Instant, b: Day | Instant): number {
  return Number(a > b) - Number(a < b);
}
