import { expect } from '@playwright/test';

import { MODIFIER_LABELS } from '@/src/absorption/modifiers';
import { MINUTE } from '@/src/time/instant';
import { button, choose, launch, NOW, press, see, test } from '@/test/support/browser';
import { food, openWindow, supplement, tablet } from '@/test/support/records';

async function logTabletWithTea(page) {
  await launch(page, (store) => store.commit({ collection: 'supplements', put: [supplement()] }));
  await press(page, 'Log iron');
  await press(page, 'Confirm');
  await press(page, /^Tea/);
}

async function chooseFood(page, name) {
  await page.getByRole('searchbox').fill(name);
  await press(page, new RegExp(`^${name}`));
}

/** The page's clock stands still between the taps, however busy the machine is. */
async function doubleTap(page, name) {
  await button(page, name).click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);
  await button(page, name).dblclick({ delay: 100 });
  await page.clock.resume();
}

async function setTime(page, control, clock) {
  await press(page, control);
  await page.getByRole('dialog').getByRole('textbox').fill(clock);
  await press(page, 'Set');
}

test('check 1: a fresh install shows the disclaimer, then the empty Today', async ({ page }) => {
  await page.goto('/');
  await see(page, 'This is not medical advice');
  await press(page, 'I understand');
  await see(page, 'No iron logged today');
  await page.reload();
  await see(page, 'No iron logged today');
});

test('check 3: the saved sulfate tablet with tea shows 2.3 mg', async ({ page }) => {
  await logTabletWithTea(page);
  await see(page, '2.3 mg');
});

test('check 4: removing tea and tapping vitamin C shows 16.3 mg', async ({ page }) => {
  await logTabletWithTea(page);
  await button(page, /^Tea/).click({ delay: 900 });
  await press(page, /^Vitamin C/);
  await see(page, '16.3 mg');
});

test('check 5: milk lowers a meat’s heme iron by ×0.6 and is the biggest gain', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'Log iron');
  await page.getByRole('tab', { name: 'Food' }).click();
  await chooseFood(page, 'Ground beef');
  await choose(page, '100 g');
  await press(page, 'Confirm');
  await see(page, 'Heme 0.4 mg');
  await press(page, /^Milk\/cheese/);
  await press(page, 'Close now');
  await see(page, 'Calcium ×0.6 on both forms');
  await see(page, 'Heme 0.2 mg');
  await see(page, 'Skipping milk/cheese would have given about 0.2 mg more.');
});

test('a tablet and a meal with tea survive a reload and end in a Summary', async ({ page }) => {
  await launch(page);
  await press(page, 'Log iron');
  await page.getByLabel('Tablet mg').fill('325');
  await press(page, 'Confirm');
  await press(page, 'Add iron');
  await chooseFood(page, 'Lentils');
  await press(page, 'Confirm');
  await press(page, /^Tea/);
  await page.reload();
  await press(page, 'Close now');
  await see(page, 'Skipping tea would have given about 2.2 mg more.');
  await press(page, 'Back');
  await see(page, 'of 71.6 mg iron in');
});

test('the estimate and all five buttons fit the screen, and no tap moves a button', async ({
  page,
}) => {
  await launch(page, (store) => openWindow(store, NOW, [tablet(), food('roast_beef', 85)]));
  await press(page, /Window open/);
  const buttons = Object.values(MODIFIER_LABELS).map((label) =>
    button(page, new RegExp(`^${label}`)),
  );
  const centres = async () =>
    (await Promise.all(buttons.map((each) => each.boundingBox()))).map(
      ({ x, y, width, height }) => [x + width / 2, y + height / 2],
    );
  const atRest = (await centres()).map((centre) => centre.map((value) => expect.closeTo(value, 0)));

  for (const each of [...buttons, ...buttons]) {
    await expect(each).toBeInViewport({ ratio: 0.99 });
    await each.dispatchEvent('click');
    expect(await centres()).toEqual(atRest);
  }
  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
});

test('a double tap on Confirm doesn’t reach the next screen’s "Close now"', async ({ page }) => {
  await launch(page, undefined, '/log');
  await page.getByLabel('Tablet mg').fill('325');
  await doubleTap(page, 'Confirm');
  await see(page, '10.0% of 65.0 mg');
  await expect(button(page, 'Close now')).toBeVisible();
});

test('an event’s time and the start can be corrected, within their limits', async ({ page }) => {
  await launch(page, (store) => openWindow(store, NOW - 30 * MINUTE, [tablet()], ['tea']));
  await press(page, /Window open/);

  await setTime(page, /Tea time$/, '13:15');
  await see(page, /^Pick a time from 11:00\sAM to 12:3\d\sPM/);
  await press(page, 'Cancel');

  await setTime(page, /Tea time$/, '11:00');
  await see(page, '2.3 mg');
  await setTime(page, /Start time$/, '12:15');
  await see(page, 'not counted');
  await see(page, '6.5 mg');
});

test('a double tap in a dialog or on a row does one thing', async ({ page }) => {
  await launch(page, (store) => openWindow(store, NOW, [tablet()], ['tea', 'coffee']));
  await press(page, /Window open/);
  await press(page, /Tea time$/);
  await doubleTap(page, 'Set');
  await doubleTap(page, 'Remove Tea');
  await see(page, '3.9 mg');
  await expect(button(page, 'Close now')).toBeVisible();
});

test('a start moved hours back stays on the window, to show what no longer counts', async ({
  page,
}) => {
  await logTabletWithTea(page);
  await setTime(page, /Start time$/, '09:00');
  await see(page, 'not counted');
  await expect(button(page, 'Done')).toBeVisible();
});
