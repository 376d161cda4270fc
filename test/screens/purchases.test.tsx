import { screen } from '@testing-library/react-native';

import { createBillingStandIn } from '@/dev/billing-stand-in';
import { PRODUCT_ID } from '@/src/billing/tier';
import { HOUR, MINUTE, toInstant } from '@/src/time/instant';
import { launch, NOW, press, wait } from '@/test/support/launch';
import { closedWindow, labResult, tablet } from '@/test/support/records';

const DAY = 24 * HOUR;

function days30And31(store) {
  for (const day of [30, 31])
    closedWindow(store, NOW - (day - 1) * DAY, [tablet({ name: `Day ${day}` })]);
}

test('the free tier shows day 30, and says that day 31 is kept', async () => {
  await launch({ url: '/history', fill: days30And31 });
  expect(screen.getByText('Day 30')).toBeVisible();
  expect(screen.queryByText('Day 31')).toBeNull();
  expect(screen.getByText('1 older window is kept')).toBeVisible();
});

test('the free tier charts a lab result of day 30, and only lists one of day 31', async () => {
  const put = ['2026-12-09', '2026-12-08'].map((takenOn) => labResult({ takenOn }));
  await launch({ url: '/labs', fill: (store) => store.commit({ collection: 'labs', put }) });
  expect(screen.getByRole('img', { name: /chart of 1 result/ })).toBeVisible();
  expect(screen.getAllByText('45 ng/mL')).toHaveLength(2);
});

test.each([
  ['an unreachable store keeps it for 7 days', 'fails', 7 * DAY - MINUTE, 1],
  ['an unreachable store ends it after 7 days', 'fails', 7 * DAY + MINUTE, 0],
  ['"not active" ends it at once', 'answers', HOUR, 0],
])('a stored entitlement: %s', async (_, behaviour, age, oldRows) => {
  const entitlement = {
    id: 'entitlement',
    productId: PRODUCT_ID,
    active: true,
    checkedAt: toInstant(NOW - age),
  };
  await launch({
    url: '/history',
    billing: createBillingStandIn({ behaviour }),
    fill: (store) => [
      days30And31(store),
      store.commit({ collection: 'entitlement', put: [entitlement] }),
    ],
  });
  expect(screen.queryAllByText('Day 31')).toHaveLength(oldRows);
});

test.each([
  ['Unlock', 'answers', /purchase is active/, 'Full history is unlocked'],
  ['Unlock', 'cancels', /^Purchase cancelled/, 'Full history'],
  ['Unlock', 'fails', /couldn’t finish/, 'Full history'],
  ['Restore purchase', 'answers', /no purchase to restore/, 'Full history'],
])('%s, when a slow store %s', async (name, behaviour, outcome, title) => {
  await launch({ url: '/settings', billing: createBillingStandIn({ behaviour, delayMs: 3000 }) });
  await press(name);
  expect(screen.getByText('Waiting for the store…')).toBeVisible();
  await wait(3000);
  expect(screen.getByText(outcome)).toBeVisible();
  expect(screen.getByText(title)).toBeVisible();
});

test('a purchase made elsewhere can be restored', async () => {
  const { billing } = await launch({ url: '/settings', billing: createBillingStandIn() });
  billing.settings.owned = true;
  await press('Restore purchase');
  expect(screen.getByText('Full history is unlocked')).toBeVisible();
});

test('a build without billing says so, and has no dead button', async () => {
  await launch({ url: '/settings' });
  expect(screen.getByText('Purchases are not available in this build.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Unlock|Restore/ })).toBeNull();
});
