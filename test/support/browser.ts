import { test as base, expect, type Page } from '@playwright/test';

import type { Store } from '@/src/store/store';

import { storageWith } from './records';

/** 12:30 on Thursday 7 January 2027 in New York, the browser's zone. */
export const NOW = Date.parse('2027-01-07T12:30:00-05:00');

// Test data is built in Node, and must be stamped in the browser's zone.
process.env.TZ = 'America/New_York';

/** Any test fails if the app logs a warning or an error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser fetches the tab's icon itself, and complains when it is offline.
      if (message.location().url.endsWith('/favicon.ico')) return;
      if (['warning', 'error'].includes(message.type()))
        complaints.push(`${message.text()} ${message.location().url}`);
    });
    await page.clock.setSystemTime(NOW);
    await run(page);
    expect(complaints).toEqual([]);
  },
});

/** Opens the app with the disclaimer accepted and whatever `fill` logs. */
export async function launch(page: Page, fill?: (store: Store) => unknown, url = '/') {
  const { values } = await storageWith(fill);
  await page.addInitScript(
    (entries) => {
      if (location.href === 'about:blank' || sessionStorage.getItem('filled')) return;
      sessionStorage.setItem('filled', 'yes');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...values],
  );
  await page.goto(url);
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Text on the screen in view. Screens lower in the stack stay in the page, hidden. */
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const see = (page: Page, words: string | RegExp) =>
  expect(text(page, words).first()).toBeVisible();
