// Every screen empty, full and in error. The accessibility tests and the screenshots walk this list.
import type { Page } from '@playwright/test';

import { sampleData } from '@/dev/sample-data';
import { doseOf } from '@/src/absorption/iron-source';
import { MINUTE } from '@/src/time/instant';

import { button, launch, NOW, press } from './browser';
import { closedWindow, food, openWindow, supplement } from './records';

const LONG_NAME =
  'Pharmacy own-brand slow-release iron with folic acid, the big bottle by the sink';

function sample(store) {
  for (const [collection, put] of Object.entries(sampleData(180, NOW - 60 * MINUTE)))
    store.commit({ collection, put });
  const saved = store.getState().data.supplements.find(({ form }) => form === 'ferrous_sulfate');
  openWindow(store, NOW - 42 * MINUTE, [doseOf(saved), food('roast_beef', 85)], ['tea']);
}

function longNames(store) {
  const saved = supplement({ name: LONG_NAME });
  store.commit({ collection: 'supplements', put: [saved] });
  closedWindow(store, NOW - 300 * MINUTE, [doseOf(saved)]);
  openWindow(store, NOW, [doseOf(saved)], ['vitamin_c', 'milk_cheese', 'milk_cheese']);
}

const fill = (label, text) => (page) => page.getByLabel(label, { exact: true }).fill(text);
const tab = (name) => (page) => page.getByRole('tab', { name }).click();

/** A step is a button's name, or a function of the page. */
const scene =
  (data, url, ...steps) =>
  async (page: Page) => {
    await launch(page, data, url);
    for (const step of steps) {
      // A screen ignores taps for a moment, and Playwright's retries would scroll it.
      await button(page, /^(Back|Settings)$/).click({ trial: true });
      await (typeof step === 'function' ? step(page) : press(page, step));
    }
  };

const unlock = ['Unlock', (page) => page.getByText('Full history is unlocked').waitFor(), 'Back'];

export const SCENES = {
  disclaimer: (page: Page) => page.goto('/'),
  'today-empty': scene(undefined, '/'),
  today: scene(sample, '/'),
  'today-long-name': scene(longNames, '/'),
  'log-error': scene(undefined, '/log', fill('Tablet mg', '3..5'), 'Confirm'),
  'log-question': scene(undefined, '/log', fill('Tablet mg', '65')),
  'log-saved': scene(longNames, '/log'),
  'log-edit': scene(longNames, '/log', /^Edit/),
  'log-search': scene(undefined, '/log?kind=food', fill('Search foods', 'beans')),
  'log-food': scene(undefined, '/log?kind=food&source=white_beans_boiled'),
  window: scene(sample, '/', /Window open/),
  'window-long-name': scene(longNames, '/', /Window open/),
  'window-time': scene(sample, '/', /Window open/, /Tea time$/),
  summary: scene(sample, '/', /Window open/, /^Milk/, 'Close now'),
  'history-empty': scene(undefined, '/history'),
  history: scene(sample, '/history'),
  'history-locked': scene(sample, '/history', tab('Year')),
  'history-year': scene(sample, '/settings', ...unlock, 'History', tab('Year')),
  calculator: scene(undefined, '/calculator', fill('Tablet mg', '325')),
  foods: scene(undefined, '/foods'),
  'foods-no-match': scene(undefined, '/foods', fill('Search foods', 'pizza')),
  food: scene(undefined, '/foods/ground_beef_cooked'),
  'labs-empty': scene(undefined, '/labs'),
  'labs-locked': scene(sample, '/labs'),
  labs: scene(sample, '/settings', ...unlock, 'Labs'),
  'lab-error': scene(undefined, '/labs/new', 'Save'),
  'donations-empty': scene(undefined, '/donations'),
  donations: scene(sample, '/donations'),
  donation: scene(sample, '/donations', (page) =>
    button(page, /Replaced so far/)
      .first()
      .click(),
  ),
  'donation-error': scene(undefined, '/donations/new', fill('Estimated iron loss', '5000')),
  method: scene(undefined, '/method'),
  settings: scene(undefined, '/settings'),
  'settings-delete': scene(undefined, '/settings', 'Delete all'),
  'not-found': scene(undefined, '/summary/gone'),
};

export async function stage(page: Page, name: string) {
  await SCENES[name](page);
  await page.locator('h1:visible').waitFor();
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
}

/** A phone 320 pt wide, with its text at 200%. */
export async function cramp(page: Page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
