// Where the rules for windows meet the store.
import type { IronSource } from '@/src/absorption/iron-source';
import { difference } from '@/src/store/edit';
import type { Store } from '@/src/store/store';
import { timeOf } from '@/src/time/instant';

import { closedWindowOf, closeIntake, itemFor, openIntake, putItem } from './intake';
import { currentIntake, findIntake, openIntakes } from './queries';
import { isOver, minutesLeft } from './timing';
import type { AbsorptionWindow, Intake, IronItem } from './window';

/** The window goes last, so that being killed part-way leaves only records that are ignored. */
function saveIntake(store: Store, intake: Intake, before?: Intake): void {
  const isSameWindow = JSON.stringify(intake.window) === JSON.stringify(before?.window);
  store.commit(
    { collection: 'items', ...difference(before?.items ?? [], intake.items) },
    { collection: 'events', ...difference(before?.events ?? [], intake.events) },
    { collection: 'windows', put: isSameWindow ? [] : [intake.window] },
  );
}

/** The window goes first, for the same reason. */
export function deleteIntake(store: Store, { window, items, events }: Intake): void {
  store.commit(
    { collection: 'windows', remove: [window.id] },
    { collection: 'items', remove: items.map(({ id }) => id) },
    { collection: 'events', remove: events.map(({ id }) => id) },
  );
}

function canReadEntries(store: Store): boolean {
  return store.hasRead('items') && store.hasRead('events');
}

/** The window as it should be stored: closed if its time is up, with a fresh result if closed. */
function upToDateWindow(store: Store, intake: Intake, now: number): AbsorptionWindow {
  const { window } = intake;
  if (window.state === 'open' && minutesLeft(window, now) > 0) return window;
  const closed = closedWindowOf(intake, window.state === 'closed' ? timeOf(window.closedAt) : now);
  return canReadEntries(store) ? closed : { ...closed, provisional: true };
}

/** Makes `change` to a window and brings its result up to date. With no item left, it is deleted. */
export function reviseWindow(
  store: Store,
  windowId: string,
  now: number,
  change: (intake: Intake) => Intake = (intake) => intake,
): void {
  const before = findIntake(store.getState().data, windowId);
  if (!before || before.items.length === 0) return;
  const intake = change(before);
  if (intake.items.length === 0) deleteIntake(store, before);
  else saveIntake(store, { ...intake, window: upToDateWindow(store, intake, now) }, before);
}

export function closeWindow(store: Store, windowId: string, now: number): void {
  reviseWindow(store, windowId, now, (intake) =>
    intake.window.state === 'open' ? closeIntake(intake, now) : intake,
  );
}

/** Closes what has run out or been overtaken, and recomputes results that lacked their entries. */
export function settleWindows(store: Store, now: number): void {
  const { data } = store.getState();
  const open = openIntakes(data).map(({ window }) => window);
  for (const window of open) {
    if (window !== open.at(-1) || minutesLeft(window, now) === 0)
      closeWindow(store, window.id, now);
  }
  if (!canReadEntries(store)) return;
  data.windows
    .filter((window) => window.state === 'closed' && window.provisional)
    .forEach((window) => reviseWindow(store, window.id, now));
}

export function addToWindow(
  store: Store,
  intake: Intake,
  source: IronSource,
  now: number,
): IronItem {
  const item = itemFor(intake, source);
  reviseWindow(store, item.windowId, now, (current) => putItem(current, item));
  return item;
}

/** Makes a window of its own. Unless it is already over, it closes the one that was open. */
export function startWindow(
  store: Store,
  source: IronSource,
  start: number,
  now: number,
): IronItem {
  const open = currentIntake(store.getState().data);
  if (open && !isOver(start, now)) closeWindow(store, open.window.id, now);

  const empty = openIntake(start);
  const item = itemFor(empty, source);
  const intake = putItem(empty, item);
  saveIntake(store, { ...intake, window: upToDateWindow(store, intake, now) });
  return item;
}

/** Logs something taken now: it joins the open window, or opens one. */
export function logIron(store: Store, source: IronSource, now: number): IronItem {
  settleWindows(store, now);
  const open = currentIntake(store.getState().data);
  return open ? addToWindow(store, open, source, now) : startWindow(store, source, now, now);
}
