import { COLLECTIONS, NO_DATA } from '@/src/store/collections';
import { storageNotice } from '@/src/store/notice';
import { openStore } from '@/src/store/store';
import { HOUR, MINUTE } from '@/src/time/instant';
import { logIron, reviseWindow, settleWindows } from '@/src/windows/actions';
import { addTap } from '@/src/windows/intake';
import { currentIntake } from '@/src/windows/queries';
import { closedWindow, openWindow, storageWith, storeOn, tablet } from '@/test/support/records';

const NOON = new Date(2027, 0, 7, 12).getTime();
const FAILURE = new Error('Storage failed');
const stored = async (storage) => (await storeOn(storage)).getState().data;

/** Opens the store while `key` can't be read, as it stays until `mend`. */
async function openWithout(storage, key) {
  const { getItem } = storage;
  storage.getItem = (asked) => (asked === key ? Promise.reject(FAILURE) : getItem(asked));
  return { store: await storeOn(storage), mend: () => (storage.getItem = getItem) };
}

async function keysWrittenBy(storage, action) {
  const store = await storeOn(storage);
  const setItem = jest.spyOn(storage, 'setItem');
  action(store);
  await store.flush();
  return setItem.mock.calls.map(([key]) => key);
}

test.each([
  ['an open', openWindow, ['ochre.events']],
  ['a closed', closedWindow, ['ochre.events', 'ochre.windows']],
])('a tap in %s window writes only the keys that it changed', async (_, fill, keys) => {
  let id;
  const storage = await storageWith((store) => (id = fill(store, NOON)));
  const tap = (store) => reviseWindow(store, id, NOON, (intake) => addTap(intake, 'tea', NOON));
  expect(await keysWrittenBy(storage, tap)).toEqual(keys);
});

test('a launch and the countdown write nothing', async () => {
  const storage = await storageWith((store) => openWindow(store, NOON));
  const countDown = (store) => {
    for (let minute = 0; minute < 120; minute++) settleWindows(store, NOON + minute * MINUTE);
  };
  expect(await keysWrittenBy(storage, countDown)).toEqual([]);
});

test.each(COLLECTIONS)('three windows, a failed read of %s and a dose make four', async (name) => {
  const key = `ochre.${name}`;
  const storage = await storageWith((store) =>
    [9, 6, 3].forEach((hours) => closedWindow(store, NOON - hours * HOUR, [tablet()], ['tea'])),
  );
  const before = storage.values.get(key);
  const { store, mend } = await openWithout(storage, key);
  openWindow(store, NOON, [tablet()], ['tea']);
  await store.flush();
  expect(storage.values.get(key)).toBe(before);

  mend();
  await store.flush();
  expect(storageNotice(store.getState())).toBeUndefined();
  const { windows, items, events } = await stored(storage);
  expect([windows.length, items.length, events.length]).toEqual([4, 4, 4]);
});

test.each(['items', 'events'])(
  'a window that runs out while its %s can’t be read gets its true result later',
  async (name) => {
    const storage = await storageWith((store) => openWindow(store, NOON, [tablet()], ['tea']));
    const { store, mend } = await openWithout(storage, `ochre.${name}`);
    settleWindows(store, NOON + 3 * HOUR);
    await store.flush();

    mend();
    const relaunched = await storeOn(storage);
    settleWindows(relaunched, NOON + 4 * HOUR);
    const [window] = relaunched.getState().data.windows;
    expect(window.absorbedMg).toBeCloseTo(2.275);
    expect(window).not.toHaveProperty('provisional');
  },
);

test('entries whose window is missing are ignored, and never pruned', async () => {
  const storage = await storageWith((store) => openWindow(store, NOON, [tablet()], ['tea']));
  storage.values.delete('ochre.windows');
  const store = await storeOn(storage);
  expect(currentIntake(store.getState().data)).toBeUndefined();

  closedWindow(store, NOON, [tablet()], ['coffee']);
  await store.flush();
  const { windows, items, events } = await stored(storage);
  expect(windows).toMatchObject([{ taps: ['coffee'], ironIn: { nonHemeMg: 65 } }]);
  expect([items.length, events.length]).toEqual([2, 2]);
});

describe('Delete all', () => {
  test('clears every key, set-aside text and exported files', async () => {
    const storage = await storageWith((store) => closedWindow(store, NOON));
    storage.values.set('ochre.labs', '{"format":1,"rec');
    const sharing = { removeFiles: jest.fn(async () => {}) };
    const store = await openStore({ storage, sharing });
    await store.flush();
    expect(storage.values.has('ochre.labs.set-aside')).toBe(true);

    logIron(store, tablet(), NOON + 3 * HOUR);
    store.eraseAll();
    await store.flush();
    await store.flush();
    expect([...storage.values.keys()]).toEqual([]);
    expect(sharing.removeFiles).toHaveBeenCalledTimes(1);
  });

  test('isn’t undone by a read that was under way', async () => {
    const storage = await storageWith((store) => closedWindow(store, NOON));
    const { store } = await openWithout(storage, 'ochre.windows');
    storage.getItem = async (key) => {
      store.eraseAll();
      return storage.values.get(key);
    };
    await store.flush();
    expect({ ...store.getState().data, meta: [] }).toEqual(NO_DATA);
    expect(storage.values.size).toBe(0);
  });

  test('retries a file that won’t go, and saves new records meanwhile', async () => {
    const storage = await storageWith((store) => closedWindow(store, NOON));
    const sharing = { removeFiles: jest.fn().mockRejectedValue(FAILURE) };
    const store = await openStore({ storage, sharing });
    store.eraseAll();
    const id = openWindow(store, NOON + 3 * HOUR);
    await store.flush();
    expect((await stored(storage)).windows).toMatchObject([{ id }]);
    expect(store.getState().saveFailed).toBe(true);

    sharing.removeFiles.mockResolvedValue(undefined);
    await store.flush();
    expect((await stored(storage)).windows).toMatchObject([{ id }]);
    expect(store.getState().saveFailed).toBe(false);
  });
});
