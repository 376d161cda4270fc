import { clockOf, HOUR, MINUTE, timeOf } from '@/src/time/instant';
import { closeWindow, reviseWindow, settleWindows } from '@/src/windows/actions';
import { addTap, moveStart } from '@/src/windows/intake';
import { closedOn, findIntake } from '@/src/windows/queries';
import { minutesLeft, startRange } from '@/src/windows/timing';
import { closedWindow, openWindow, storeOn, tablet } from '@/test/support/records';
import { travelTo } from '@/test/support/travel';

const NOON = new Date(2027, 0, 7, 12).getTime();
let store;
const windowOf = (id) => findIntake(store.getState().data, id).window;
const idsOn = (day) => closedOn(store.getState().data.windows, day).map(({ id }) => id);

beforeEach(async () => {
  store = await storeOn();
});

test('in Singapore, 00:30 and 23:30 fall on the same local day, and stay there after travel', () => {
  travelTo('Asia/Singapore');
  const early = closedWindow(store, Date.parse('2027-01-07T00:30:00+08:00'));
  const late = closedWindow(store, Date.parse('2027-01-07T23:30:00+08:00'));
  expect(idsOn('2027-01-07')).toEqual([late, early]);

  travelTo('America/Los_Angeles');
  const now = Date.parse('2027-01-10T00:00:00Z');
  const start = Date.parse('2027-01-07T00:10:00+08:00');
  reviseWindow(store, early, now, (intake) => moveStart(intake, start, now));
  expect(idsOn('2027-01-07')).toEqual([late, early]);
});

test.each([
  ['forward', '2027-03-14T01:30:00-05:00', '04:30'],
  ['back', '2027-11-07T00:30:00-04:00', '01:30'],
])('a window lasts 120 elapsed minutes as New York’s clocks go %s', (_, startAt, end) => {
  travelTo('America/New_York');
  const window = windowOf(openWindow(store, timeOf(startAt)));
  expect(clockOf(window.endAt)).toBe(end);
  expect(minutesLeft(window, timeOf(startAt) + 100 * MINUTE)).toBe(20);
});

describe.each([1, 90, 3 * 24 * 60])('with the clock set back %i min', (minutes) => {
  const now = NOON - minutes * MINUTE;

  test('120 min are left at most, and every tap counts', () => {
    const id = openWindow(store, NOON, [tablet()], ['tea']);
    settleWindows(store, now);
    expect(minutesLeft(windowOf(id), now)).toBe(120);

    reviseWindow(store, id, now, (intake) => addTap(intake, 'coffee', now));
    closeWindow(store, id, now);
    expect(windowOf(id)).toMatchObject({ taps: ['tea', 'coffee'], closedAt: windowOf(id).startAt });
  });

  test('a closed window stays as it was', () => {
    const id = closedWindow(store, NOON - 2 * HOUR, [tablet()], ['tea']);
    const before = windowOf(id);
    settleWindows(store, now);
    reviseWindow(store, id, now);
    expect(windowOf(id)).toEqual(before);
  });

  test('a start that is now in the future can be moved to the present', () => {
    const { from, to } = startRange(NOON, now);
    expect(to).toBe(now);
    expect(from).toBeLessThan(to);
  });
});
