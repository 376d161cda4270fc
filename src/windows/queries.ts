import type { Data } from '@/src/store/collections';
import type { Day } from '@/src/time/day';
import { timeOf } from '@/src/time/instant';

import type { AbsorptionWindow, ClosedWindow, Intake, IronItem, ModifierEvent } from './window';

/**
 * A filter that remembers its answers for as long as the collection is unchanged. Each tap and each
 * tick of the clock asks the same questions, and would otherwise scan years of records.
 */
function cachedFilter<T, Key>(
  matching: (key: Key) => (record: T) => boolean,
): (records: readonly T[], key: Key) => readonly T[] {
  const cache = new WeakMap<readonly T[], Map<Key, T[]>>();
  return (records, key) => {
    const answers = cache.get(records) ?? new Map<Key, T[]>();
    const answer = answers.get(key) ?? records.filter(matching(key));
    cache.set(records, answers.set(key, answer));
    return answer;
  };
}

const itemsOf = cachedFilter((id: string) => (item: IronItem) => item.windowId === id);
const eventsOf = cachedFilter((id: string) => (event: ModifierEvent) => event.windowId === id);
const windowsInState = cachedFilter(
  (state: AbsorptionWindow['state']) => (window: AbsorptionWindow) => window.state === state,
);

export function intakeOf(data: Data, window: AbsorptionWindow): Intake {
  return {
    window,
    items: itemsOf(data.items, window.id),
    events: eventsOf(data.events, window.id),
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
  return windowsInState(data.windows, 'open')
    .map((window) => intakeOf(data, window))
    .filter((intake) => intake.items.length > 0);
}

export function currentIntake(data: Data): Intake | undefined {
  return openIntakes(data).at(-1);
}

export function isClosed(window: AbsorptionWindow): window is ClosedWindow {
  return window.state === 'closed';
}

function newestFirst(a: AbsorptionWindow, b: AbsorptionWindow): number {
  return timeOf(b.startAt) - timeOf(a.startAt);
}

export function closedOn(windows: readonly AbsorptionWindow[], day: Day): ClosedWindow[] {
  return windows
    .filter((window) => window.startAt.startsWith(day))
    .filter(isClosed)
    .sort(newestFirst);
}
