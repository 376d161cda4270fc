// Retakes the README's pictures. Each waits for the words that show it is ready.
import { see, test } from '@/test/support/browser';
import { stage } from '@/test/support/scenes';

const PICTURES = [
  ['today', 'light', 'Window open'],
  ['window', 'light', 'Biggest gain so far'],
  ['summary', 'light', 'Biggest gain'],
  ['history', 'dark', 'Daily average · estimate'],
];

for (const [name, colorScheme, words] of PICTURES) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await stage(page, name);
    await see(page, words);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
}
