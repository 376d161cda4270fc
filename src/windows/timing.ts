import { MODEL } from '@/src/absorption/model';
import type { ModifierType } from '@/src/absorption/modifiers';
import { clampTime, HOUR, MINUTE, timeOf, type TimeRange } from '@/src/time/instant';

import type { AbsorptionWindow, Intake, ModifierEvent } from './window';

export const WINDOW_LENGTH = MODEL.windowMinutes * MINUTE;
const START_SHIFT_HOURS = 12;

export function spanOf({ startAt, endAt }: AbsorptionWindow): TimeRange {
  return { from: timeOf(startAt), to: timeOf(endAt) };
}

/** Never more than a full window, even if the clock was set back. */
export function minutesLeft(window: AbsorptionWindow, now: number): number {
  const span = spanOf(window);
  return Math.ceil((span.to - clampTime(now, span)) / MINUTE);
}

/** Whether a window that starts at `start` has already run its course. */
export function isOver(start: number, now: number): boolean {
  return now - start >= WINDOW_LENGTH;
}

function countedRange(window: AbsorptionWindow): TimeRange {
  const { from, to } = spanOf(window);
  return { from: from - MODEL.leadMinutes * MINUTE, to };
}

export function isCounted(window: AbsorptionWindow, event: ModifierEvent): boolean {
  const time = timeOf(event.at);
  return clampTime(time, countedRange(window)) === time;
}

export function inTimeOrder(events: readonly ModifierEvent[]): ModifierEvent[] {
  return [...events].sort((a, b) => timeOf(a.at) - timeOf(b.at));
}

export function countedTaps({ window, events }: Intake): ModifierType[] {
  return inTimeOrder(events)
    .filter((event) => isCounted(window, event))
    .map((event) => event.type);
}

/** Now, unless that is outside the window: then its start, so that the tap always counts. */
export function tapTime(window: AbsorptionWindow, now: number): number {
  const span = spanOf(window);
  return clampTime(now, span) === now ? now : span.from;
}

export function eventTimeRange(window: AbsorptionWindow, now: number): TimeRange {
  return { from: countedRange(window).from, to: clampTime(now, spanOf(window)) };
}

/** Where a start may be put: up to 12 hours from `anchor`, and never in the future. */
export function startRange(anchor: number, now: number): TimeRange {
  const shift = START_SHIFT_HOURS * HOUR;
  // An anchor is in the future if the clock was set back, which must not leave an empty range.
  return { from: Math.min(anchor, now) - shift, to: Math.min(anchor + shift, now) };
}
