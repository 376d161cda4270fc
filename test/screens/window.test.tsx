import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { doseOf } from '@/src/absorption/iron-source';
import { HOUR, MINUTE } from '@/src/time/instant';
import { choose, launch, NOW, press, type, wait } from '@/test/support/launch';
import { closedWindow, food, openWindow, supplement, tablet } from '@/test/support/records';

async function onWindow(sources = [tablet()], taps = [], start = NOW) {
  const app = await launch({ fill: (store) => openWindow(store, start, sources, taps) });
  await press(/Window open/);
  return app;
}

async function onSummary(sources, taps) {
  const app = await launch({ fill: (store) => closedWindow(store, NOW - 3 * HOUR, sources, taps) });
  await press(/mg in/);
  return app;
}

function yesterdaysTablet(store) {
  const saved = supplement();
  store.commit({ collection: 'supplements', put: [saved] });
  closedWindow(store, NOW - 24 * HOUR, [doseOf(saved)]);
}

test('yesterday’s tablet with a tea takes two taps', async () => {
  await launch({ fill: yesterdaysTablet });
  expect(screen.getByText('No iron logged today')).toBeVisible();
  await press('Ferrous sulfate 325 mg, log again');
  await press(/^Tea/);
  expect(screen.getByText('2.3 mg')).toBeVisible();
});

test('a mistaken "Log again" can be undone', async () => {
  const { path } = await launch({ fill: yesterdaysTablet });
  await press(/log again$/);
  await press('Undo');
  expect(path()).toBe('/');
  expect(screen.getByText('No iron logged today')).toBeVisible();
});

test('a tap updates its button and the gain so far, and the new estimate is announced', async () => {
  await onWindow();
  await press('Tea −65%, 0 logged');
  expect(screen.getByRole('button', { name: 'Tea another −65%, 1 logged' })).toBeVisible();
  expect(screen.getByText('Skipping tea would have given about 4.2 mg more.')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Estimate 2.3 mg absorbed',
  );
});

test('a long press removes the last tap, and so does the button on its row', async () => {
  await onWindow([tablet()], ['tea', 'tea']);
  fireEvent(screen.getByRole('button', { name: /^Tea another/ }), 'longPress');
  expect(screen.getByText('2.3 mg')).toBeVisible();
  await press('Remove Tea');
  expect(screen.getByText('6.5 mg')).toBeVisible();
  await press('Undo');
  expect(screen.getByText('2.3 mg')).toBeVisible();
});

test('the amount of a tablet or a food can be corrected', async () => {
  await onWindow([tablet(), food('orange', 10)]);
  await press(/^1 tablet/);
  await choose('2');
  await press('Save');
  expect(screen.getByText('13.0 mg')).toBeVisible();

  await press(/^10 g/);
  type('Grams', '131 g');
  await press('Save');
  expect(screen.getByText('32.5 mg')).toBeVisible();
});

test('removing the last item asks to delete the window', async () => {
  const { path } = await onWindow();
  await press('Remove Ferrous sulfate');
  await press('Delete');
  expect(path()).toBe('/');
  expect(screen.getByText('No iron logged today')).toBeVisible();
});

test('a window that runs out on screen leads to its Summary, with Today behind it', async () => {
  const { path } = await onWindow([tablet()], [], NOW - 119 * MINUTE);
  expect(screen.getByRole('timer', { name: '1 min left' })).toBeVisible();
  await wait(MINUTE + 1000);
  expect(path()).toMatch(/^\/summary\//);
  await press('Back');
  expect(path()).toBe('/');
});

test('the Summary names each factor, its source and the forms it acts on', async () => {
  await onSummary([tablet(), food('oatmeal_cooked', 234)], ['tea', 'milk_cheese']);
  for (const text of [
    'Base heme 25%, non-heme 10%',
    'Phytate ×0.6 on non-heme',
    'From Oatmeal, cooked',
    'Tea ×0.35 on non-heme',
    'Calcium ×0.6 on both forms',
    'From Milk/cheese',
    /no reason to change a dose/,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a closed window can be edited, foods included, and stays closed', async () => {
  const { path } = await onSummary([tablet()], []);
  await press('Edit');
  await press(/^Tea/);
  await press('Add iron');
  type('Search foods', 'kiwi');
  await press(/^Kiwi/);
  await press('Confirm');
  await press('Done');
  expect(screen.getByText('Skipping tea would have given about 10.6 mg more.')).toBeVisible();

  await press('Done');
  expect(path()).toBe('/');
  expect(screen.queryByText('Window open')).toBeNull();
});

test.each([
  ['its Summary', ['Delete window']],
  ['its editor', ['Edit', 'Remove Ferrous sulfate']],
])('deleting a closed window from %s lands on Today', async (_, steps) => {
  const { path } = await onSummary([tablet()], []);
  for (const name of [...steps, 'Delete']) await press(name);
  expect(path()).toBe('/');
  expect(screen.getByText('No iron logged today')).toBeVisible();
});
