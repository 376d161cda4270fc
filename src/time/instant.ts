import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

/** ISO 8601 with the UTC offset of the place where it was logged: `2027-01-07T12:30:00-05:00`. */
export type Instant = string;
export const instantSchema = z.iso.datetime({ offset: true });

/** Epoch milliseconds, both ends included. */
export interface TimeRange {
  from: number;
  to: number;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const WALL_TIME_LENGTH = '2027-01-07T12:30:00'.length;

export function toInstant(time: number): Instant {
  return formatISO(time);
}

export function timeOf(instant: Instant): number {
  return Date.parse(instant);
}

export function clampTime(time: number, { from, to }: TimeRange): number {
  return Math.min(Math.max(time, from), to);
}

/** What the clock on the wall read, as "HH:mm". */
export function clockOf(instant: Instant): string {
  return instant.slice(11, 16);
}

/** The wall time as if it were UTC, which formats the same wherever the phone is now. */
export function wallTimeOf(instant: Instant): number {
  return Date.parse(`${instant.slice(0, WALL_TIME_LENGTH)}Z`);
}

function isInThisZone(instant: Instant): boolean {
  return wallTimeOf(toInstant(timeOf(instant))) === wallTimeOf(instant);
}

/** Stamps `time` in the zone of `reference`, so that an edit made after travel keeps its day. */
export function stampBeside(reference: Instant, time: number): Instant {
  if (isInThisZone(reference)) return toInstant(time);
  const wallTime = new Date(time + wallTimeOf(reference) - timeOf(reference)).toISOString();
  return wallTime.slice(0, WALL_TIME_LENGTH) + reference.slice(WALL_TIME_LENGTH);
}

/**
 * A time picker gives "HH:mm" and no day. Finds the moment in `range` that it means:
 * the one closest to `near`, which may lie across midnight.
 */
export function resolveClock(clock: string, near: Instant, range: TimeRange): number | undefined {
  const distance = (time: number): number => Math.abs(time - timeOf(near));
  const pickedWallTime = Date.parse(`${near.slice(0, 10)}T${clock}:00Z`);
  const onSameDay = timeOf(near) + pickedWallTime - wallTimeOf(near);
  // The day before, the day and the day after, each with the shifts that daylight saving makes.
  return [-24, 0, 24]
    .flatMap((day) => [0, -1, 1, -0.5, 0.5].map((shift) => onSameDay + (day + shift) * HOUR))
    .map((time) => clampTime(time, range))
    .filter((time) => clockOf(stampBeside(near, time)) === clock)
    .sort((a, b) => distance(a) - distance(b))[0];
}
