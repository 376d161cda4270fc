import type { Data } from '@/src/store/collections';
import type { Day } from '@/src/time/day';
import { timeOf } from '@/src/time/instant';

import type { AbsorptionWindow, ClosedWindow, Intake } from './window';

export function intakeOf(data: Data, window: AbsorptionWindow): Intake {
  return {
    window,
    items: data.items.filter((item) => item.windowId === window.id),
    events: data.events.filter((event) => event.windowId === window.id),
  };
}

export function findIntake(data: Data, windowId: string | undefined): Intake | undefined {
  const window = data.windows.findLast(({ id }) => id === windowId);
  return window && intakeOf(data, window);
}

/**
 * The open windows in the order logged. There is one at most, except just after a failed read is
 * made good. One whose items can't be read is left alone, so that it never closes as an empty one.
 */
export function openIntakes(data: Data): Intake[] {
  return data.windows
    .filter((window) => window.state === 'open')
    .map((window) => intakeOf(data, window))
    .filter((intake) => intake.items.length > 0);
}

export function currentIntake(data: Data): Intake | undefined {
  return openIntakes(data).at(-1);
}

export function isClosed(window: AbsorptionWindow): window is ClosedWindow {
  return window.state === 'closed';
}

export function newestFirst(a: AbsorptionWindow, b: AbsorptionWindow): number {
  return timeOf(b.startAt) - timeOf(a.startAt);
}

export function closedOn(windows: readonly AbsorptionWindow[], day: Day): ClosedWindow[] {
  return windows
    .filter((window) => window.startAt.startsWith(day))
    .filter(isClosed)
    .sort(newestFirst);
}
