import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { HOUR, MINUTE } from '@/src/time/instant';
import { choose, launch, NOW, press, see, test } from '@/test/support/browser';
import { closedWindow, openWindow } from '@/test/support/records';
import { stage } from '@/test/support/scenes';

async function exportedLines(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
}

async function logElementalAndClose(page, mg) {
  await press(page, 'Log iron');
  await choose(page, 'Elemental iron');
  await page.getByLabel('Elemental mg').fill(mg);
  for (const name of ['Confirm', 'Close now', 'Done']) await press(page, name);
}

test('check 2: the calculator turns 325 mg of sulfate into 65.0 mg elemental', async ({ page }) => {
  await launch(page);
  await press(page, 'Calculator');
  await page.getByLabel('Tablet mg').fill('325');
  await see(page, '65.0 mg elemental');
  await see(page, '325 mg × 20% × 1');
  await press(page, 'Save as supplement');
  await press(page, 'Log iron');
  await see(page, '325 mg · 65.0 mg elemental');
});

test('check 6: a window started 121 min ago is closed and in History after a relaunch', async ({
  page,
}) => {
  await launch(page, (store) => openWindow(store, NOW));
  await see(page, 'Window open');
  await page.goto('about:blank');
  await page.clock.setSystemTime(NOW + 121 * MINUTE);
  await page.goto('/');
  await press(page, 'History');
  await press(page, /^Ferrous sulfate/);
  await see(page, /12:30\sPM to 2:30\sPM/);
});

test('check 7: offline, logging and export work, and the source waits to be online', async ({
  page,
  context,
}) => {
  await launch(page);
  await see(page, 'No iron logged today');
  await context.setOffline(true);
  await logElementalAndClose(page, '65');
  await press(page, 'History');
  expect(await exportedLines(page)).toHaveLength(2);
  for (const name of ['Back', 'Foods', /^Almonds/, 'Check source']) await press(page, name);
  await see(page, 'Available when online');
  await see(page, 'Record ID 170567');
});

test('check 8: ferritin "45" is listed as exactly 45 ng/mL', async ({ page }) => {
  await launch(page);
  await press(page, 'Labs');
  await press(page, 'Add result');
  await page.getByLabel('Value').fill('45');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Ferritin/ })).toHaveAccessibleName(
    'Ferritin Jan 7, 2027 45 ng/mL',
  );
});

test('check 9: yesterday’s donation shows 3.0 / 220 mg and the blood center note', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'Donations');
  await press(page, 'Add donation');
  await choose(page, 'Yesterday');
  await press(page, 'Save');
  await see(page, '0.0 / 220 mg');
  await press(page, 'Back');
  await logElementalAndClose(page, '30');
  await press(page, 'Donations');
  await press(page, /^Whole blood/);
  await see(page, '3.0 / 220 mg');
  await see(page, /^Your blood center decides/);
});

test('check 10: a free user’s three windows export as four lines', async ({ page }) => {
  await launch(page, (store) =>
    [90, 2, 1].map((days) => closedWindow(store, NOW - days * 24 * HOUR)),
  );
  await press(page, 'History');
  expect(await exportedLines(page)).toHaveLength(4);
});

test('check 11: "Delete all" empties Today, History, Labs and Donations', async ({ page }) => {
  await stage(page, 'today');
  for (const name of ['Settings', 'Delete all', 'Delete everything']) await press(page, name);
  await see(page, 'No iron logged today');
  const emptyStates = {
    History: 'Your closed windows will appear here.',
    Labs: 'No results yet.',
    Donations: 'No donations yet.',
  };
  for (const [name, words] of Object.entries(emptyStates)) {
    await press(page, name);
    await see(page, words);
    await press(page, 'Back');
  }
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await page.goto('/');
  await see(page, 'This is not medical advice');
});

test('tapping a bar shows that day’s total', async ({ page }) => {
  await launch(
    page,
    (store) => [27, 4, 3].map((hours) => closedWindow(store, NOW - hours * HOUR)),
    '/history',
  );
  await see(page, '9.8 mg');
  await page.getByRole('img', { name: /last 14 days/ }).click({ position: { x: 305, y: 100 } });
  await see(page, 'Today · estimate');
  await see(page, '13.0 mg');
});
