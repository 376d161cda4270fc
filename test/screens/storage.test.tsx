import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { doseOf } from '@/src/absorption/iron-source';
import { HOUR, MINUTE } from '@/src/time/instant';
import { launch, NOW, press, type, wait } from '@/test/support/launch';
import { closedWindow, openWindow, storageWith, storeOn, supplement } from '@/test/support/records';

const FAILURE = new Error('Storage failed');
const UNSAVED = 'Your latest change isn’t saved yet';
const stored = async (storage) => (await storeOn(storage)).getState().data;

function morningTablet(store) {
  const saved = supplement();
  store.commit({ collection: 'supplements', put: [saved] });
  closedWindow(store, NOW - 4 * HOUR, [doseOf(saved)]);
}

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
const become = (state) => act(async () => appStateListeners.forEach((tell) => tell(state)));

/** The clock moves on and no timer fires, as on a phone. */
async function stayAway(ms) {
  await become('background');
  jest.setSystemTime(Date.now() + ms);
  await become('active');
}

describe('notices', () => {
  test('damage is told once, and the rest opens', async () => {
    const storage = await storageWith(morningTablet);
    storage.values.set('ochre.labs', '{"format":1,"rec');
    await launch({ storage });
    expect(screen.getByText('Some records were damaged')).toBeVisible();
    expect(screen.getByText('Closed today')).toBeVisible();
    await press('OK');
    expect(screen.queryByText('Some records were damaged')).toBeNull();
    expect(storage.values.get('ochre.labs.set-aside')).toBe('{"format":1,"rec');
  });

  test('records from a newer version ask for an update', async () => {
    const storage = await storageWith();
    storage.values.set('ochre.windows', '{"format":2}');
    await launch({ storage });
    expect(screen.getByText(/Update the app to see them/)).toBeVisible();
  });

  test('records that couldn’t be read appear once they can', async () => {
    const storage = await storageWith(morningTablet);
    const { getItem } = storage;
    storage.getItem = (key) => (key === 'ochre.windows' ? Promise.reject(FAILURE) : getItem(key));
    await launch({ storage });
    expect(screen.getByText('Some records couldn’t be read')).toBeVisible();

    storage.getItem = getItem;
    await press('Try again');
    expect(screen.getByText('Closed today')).toBeVisible();
    expect(screen.queryByText('Some records couldn’t be read')).toBeNull();
  });

  test.each([
    ['on request', () => press('Try again')],
    ['by itself', () => wait(5000)],
  ])('a failed write is shown, and retried %s', async (_, retry) => {
    const { storage } = await launch({ fill: morningTablet });
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(FAILURE);
    await press(/log again$/);
    expect(screen.getByText(UNSAVED)).toBeVisible();

    setItem.mockRestore();
    await retry();
    expect(screen.queryByText(UNSAVED)).toBeNull();
    expect((await stored(storage)).windows).toHaveLength(2);
  });
});

describe('in the background', () => {
  test('a change is saved without waiting for a timer', async () => {
    const { storage } = await launch({ fill: (store) => openWindow(store, NOW) });
    await press(/Window open/);
    fireEvent.press(screen.getByRole('button', { name: /^Tea/ }));
    expect((await stored(storage)).events).toEqual([]);
    await become('background');
    expect((await stored(storage)).events).toMatchObject([{ type: 'tea' }]);
  });

  test('a window keeps running, and closes at its end', async () => {
    const { storage } = await launch({ fill: (store) => openWindow(store, NOW) });
    await stayAway(45 * MINUTE);
    expect(screen.getByRole('timer', { name: '75 min left' })).toBeVisible();

    await stayAway(76 * MINUTE);
    expect(screen.getByText('Closed today')).toBeVisible();
    await wait();
    const [window] = (await stored(storage)).windows;
    expect(window.closedAt).toBe(window.endAt);
  });

  test('a night passes, and Today is empty', async () => {
    const evening = new Date(2027, 0, 7, 20).getTime();
    await launch({ now: evening, fill: (store) => openWindow(store, evening) });
    await stayAway(11 * HOUR);
    expect(screen.getByText('No iron logged today')).toBeVisible();
  });
});

test('the countdown writes nothing', async () => {
  const { storage } = await launch({ fill: (store) => openWindow(store, NOW) });
  const setItem = jest.spyOn(storage, 'setItem');
  await wait(3 * MINUTE + 1000);
  expect(screen.getByRole('timer', { name: '117 min left' })).toBeVisible();
  expect(setItem).not.toHaveBeenCalled();
});

test.each([
  ['Log again', '/', /log again$/],
  ['Confirm', '/log', 'Confirm'],
])(
  'two quick taps on %s with slow storage make one record and one screen',
  async (_, url, name) => {
    const storage = await storageWith(morningTablet);
    const setItem = (key, text) =>
      new Promise((resolve) => setTimeout(() => resolve(storage.setItem(key, text)), 2000));
    const { path } = await launch({ url, storage: { ...storage, setItem } });
    const button = screen.getByRole('button', { name });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await wait(10_000);

    const { windows, items } = await stored(storage);
    expect([windows.length, items.length]).toEqual([2, 2]);
    await press('Back');
    expect(path()).toBe('/');
  },
);

test('a logged tablet keeps its name and 65 mg after its supplement is changed and deleted', async () => {
  await launch({ url: '/log', fill: morningTablet });
  await press('Edit Ferrous sulfate');
  type('Tablet mg', '200');
  await press('Save');
  for (const name of ['Edit Ferrous sulfate', 'Delete supplement', 'Back']) await press(name);
  // Editing the window recomputes it, from its own copy of the tablet.
  for (const name of [/mg in/, 'Edit', 'Done', 'Done']) await press(name);
  expect(screen.getByText('of 65.0 mg iron in')).toBeVisible();
  expect(screen.getByRole('button', { name: /mg in/ })).toHaveTextContent(/Ferrous sulfate/);
});
