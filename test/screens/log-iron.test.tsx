import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { choose, launch, NOW, press, type, wait } from '@/test/support/launch';
import { openWindow, storeOn, supplement } from '@/test/support/records';

const withTablet = (store) => store.commit({ collection: 'supplements', put: [supplement()] });
const stored = async (storage) => (await storeOn(storage)).getState().data;

test('a new supplement is previewed as it is typed, then saved and logged by Confirm', async () => {
  const { storage, path } = await launch({ url: '/log' });
  type('Tablet mg', '32,5');
  expect(screen.getByText(/^6\.5 mg elemental/)).toBeVisible();
  type('Tablet mg', '1,000');
  expect(screen.getByText(/^200\.0 mg elemental/)).toBeVisible();

  await press('Confirm');
  expect(path()).toMatch(/^\/window\//);
  expect((await stored(storage)).supplements).toMatchObject([
    { name: 'Ferrous sulfate', tabletMg: 1000 },
  ]);
});

test('65 mg of sulfate gets a question, and one tap makes it elemental', async () => {
  await launch({ url: '/log' });
  type('Tablet mg', '65');
  expect(screen.getByText(/^13\.0 mg elemental/)).toBeVisible();
  await press('Yes, it’s elemental');
  expect(screen.getByText(/^65\.0 mg elemental/)).toBeVisible();
});

test('a bad amount is refused with its cause, and stays as typed', async () => {
  const { path } = await launch({ url: '/log' });
  type('Tablet mg', '3..5');
  await press('Confirm');
  expect(screen.getByText('Use one decimal point or comma at most.')).toBeVisible();
  expect(screen.getByLabelText('Tablet mg')).toHaveDisplayValue('3..5');
  expect(path()).toBe('/log');
});

test('going back asks before it discards what was typed', async () => {
  const { path } = await launch({ url: '/log' });
  type('Tablet mg', '325');
  await press('Back');
  await press('Keep editing');
  expect(path()).toBe('/log');
  await press('Back');
  await press('Discard');
  expect(path()).toBe('/');
});

test('a supplement can be edited, deleted and brought back', async () => {
  await launch({ url: '/log', fill: withTablet });
  await press('Edit Ferrous sulfate');
  type('Tablet mg', '200');
  await press('Save');
  expect(screen.getByText('200 mg · 40.0 mg elemental')).toBeVisible();

  await press('Edit Ferrous sulfate');
  await press('Delete supplement');
  expect(screen.queryByText('200 mg · 40.0 mg elemental')).toBeNull();
  await press('Undo');
  expect(screen.getByText('200 mg · 40.0 mg elemental')).toBeVisible();
});

test('a household portion and a count fill in the grams and the preview', async () => {
  await launch({ url: '/log' });
  await press('Food', 'tab');
  type('Search foods', 'eggs');
  await press(/^Egg, hard-boiled/);
  await choose('× 2');
  expect(screen.getByLabelText('Grams')).toHaveDisplayValue('100');
  expect(screen.getByText('Iron 1.2 mg: all non-heme')).toBeVisible();
  expect(screen.getByText('Too little vitamin C or calcium to count.')).toBeVisible();
});

test('an earlier start shortens the time left', async () => {
  await launch({ url: '/log', fill: withTablet });
  await choose('30 min ago');
  await press('Confirm');
  expect(screen.getByRole('timer', { name: '90 min left' })).toBeVisible();
});

test.each([
  ['joins the open window', undefined, ['open']],
  ['can close it and start anew', 'Close it and start a new one', ['closed', 'open']],
])('an item %s', async (_, option, states) => {
  const { storage } = await launch({
    url: '/log',
    fill: (store) => [withTablet(store), openWindow(store, NOW)],
  });
  expect(screen.getByText(/^Joins the window open since 12:30/)).toBeVisible();
  if (option) await press(option);
  await press('Confirm');

  const { windows, items } = await stored(storage);
  expect(windows.map(({ state }) => state)).toEqual(states);
  expect(items).toHaveLength(2);
});

test('two quick taps on Confirm log one dose and open one screen', async () => {
  const { storage, path } = await launch({ url: '/log', fill: withTablet });
  const confirm = screen.getByRole('button', { name: 'Confirm' });
  act(() => {
    fireEvent.press(confirm);
    fireEvent.press(confirm);
  });
  await wait();
  expect((await stored(storage)).items).toHaveLength(1);
  await press('Back');
  expect(path()).toBe('/');
});

test('Confirm first uncovers a question that the keyboard may hide', async () => {
  const { path } = await launch({ url: '/log' });
  type('Tablet mg', '65');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await press('Confirm');
  expect(path()).toBe('/log');
  await press('Confirm');
  expect(path()).toMatch(/^\/window\//);
});
