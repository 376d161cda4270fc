import { doseOf } from '@/src/absorption/iron-source';
import { clockOf, HOUR, MINUTE, resolveClock, timeOf, toInstant } from '@/src/time/instant';
import {
  closeWindow,
  logIron,
  reviseWindow,
  settleWindows,
  startWindow,
} from '@/src/windows/actions';
import { addTap, moveStart, removeEntry } from '@/src/windows/intake';
import { currentIntake, findIntake } from '@/src/windows/queries';
import { recentSources } from '@/src/windows/recent-sources';
import { startRange } from '@/src/windows/timing';
import {
  closedWindow,
  food,
  openWindow,
  storeOn,
  supplement,
  tablet,
} from '@/test/support/records';

const NOON = new Date(2027, 0, 7, 12).getTime();
let store;
const read = (id) => findIntake(store.getState().data, id);
const tap = (id, type, now) => reviseWindow(store, id, now, (intake) => addTap(intake, type, now));

beforeEach(async () => {
  store = await storeOn();
});

test('iron joins the open window, and opens a new one once that has run out', () => {
  const id = openWindow(store, NOON);
  expect(logIron(store, food('orange', 131), NOON + 119 * MINUTE).windowId).toBe(id);
  expect(logIron(store, tablet(), NOON + 120 * MINUTE).windowId).not.toBe(id);
  expect(read(id).window).toMatchObject({ state: 'closed', absorbedMg: expect.closeTo(16.28) });
});

test('a window that ran out closes at its end, not when that is noticed', () => {
  const id = openWindow(store, NOON);
  settleWindows(store, NOON + 9 * HOUR);
  expect(timeOf(read(id).window.closedAt)).toBe(NOON + 2 * HOUR);
});

test('starting a new window closes the open one', () => {
  const first = openWindow(store, NOON);
  const { windowId } = startWindow(store, tablet(), NOON + HOUR, NOON + HOUR);
  expect(timeOf(read(first).window.closedAt)).toBe(NOON + HOUR);
  expect(currentIntake(store.getState().data).window.id).toBe(windowId);
});

test('a start two hours ago makes a closed window of its own, whose taps are stamped at its start', () => {
  const open = openWindow(store, NOON);
  const { windowId } = startWindow(store, tablet(), NOON - 2 * HOUR, NOON);
  tap(windowId, 'tea', NOON + MINUTE);

  expect(read(open).window.state).toBe('open');
  expect(read(windowId).window).toMatchObject({
    state: 'closed',
    absorbedMg: expect.closeTo(2.275),
  });
  expect(read(windowId).events[0].at).toBe(read(windowId).window.startAt);
});

test('a tap after "Close now" still counts and doesn’t reopen the window', () => {
  const id = openWindow(store, NOON);
  closeWindow(store, id, NOON + 10 * MINUTE);
  tap(id, 'coffee', NOON + HOUR);
  expect(read(id).window).toMatchObject({
    closedAt: toInstant(NOON + 10 * MINUTE),
    taps: ['coffee'],
  });
});

test('moving the start keeps events where they were, counted or not', () => {
  const id = closedWindow(store, NOON, [tablet()], ['tea']);
  const now = NOON + 5 * HOUR;
  const moveTo = (start) => reviseWindow(store, id, now, (intake) => moveStart(intake, start, now));

  moveTo(NOON + 61 * MINUTE);
  expect(read(id)).toMatchObject({
    window: { absorbedMg: 6.5 },
    events: [{ at: toInstant(NOON) }],
  });
  moveTo(NOON + 60 * MINUTE);
  expect(read(id).window.taps).toEqual(['tea']);
});

test('removing the last item deletes the window and its events', () => {
  const id = openWindow(store, NOON, [tablet()], ['tea']);
  reviseWindow(store, id, NOON, (intake) => removeEntry(intake, intake.items[0].id));
  expect(store.getState().data).toMatchObject({ windows: [], items: [], events: [] });
});

test('"Log again" offers each recent item once, tablets first, as they are saved now', () => {
  const saved = supplement();
  closedWindow(store, NOON, [doseOf(saved), tablet({ name: 'Deleted since' }), food('kiwi', 69)]);
  closedWindow(store, NOON + 3 * HOUR, [food('kiwi', 138), food('orange', 131)]);
  store.commit({ collection: 'supplements', put: [{ ...saved, tabletMg: 200 }] });

  expect(recentSources(store.getState().data)).toMatchObject([
    { tabletMg: 200, nonHemeMg: 40 },
    { name: 'Orange' },
    { name: 'Kiwi', grams: 138 },
  ]);
});

test('a time picked just after midnight may mean yesterday, and never the future', () => {
  const now = new Date(2027, 0, 7, 0, 20, 30).getTime();
  const resolve = (clock) => resolveClock(clock, toInstant(now), startRange(now, now));

  expect(resolve('23:50')).toBe(new Date(2027, 0, 6, 23, 50).getTime());
  expect(clockOf(toInstant(resolve('12:20')))).toBe('12:20');
  expect([resolve('00:21'), resolve('12:19')]).toEqual([undefined, undefined]);
});
