import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '@/test/support/browser';
import { cramp, SCENES, stage } from '@/test/support/scenes';

/** Text that is cut off or off the screen's side, and controls too small for a thumb. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.offsetWidth > 0);
  const clipped = shown('[dir="auto"]:not(input)').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
  });
  const small = shown('button, [role="radio"], [role="tab"]').filter(
    (element) => Math.min(element.offsetWidth, element.offsetHeight) < 44,
  );
  return [...clipped, ...small].map((element) => element.textContent);
}

for (const name of Object.keys(SCENES)) {
  test(`${name}: axe finds nothing, light or dark`, async ({ page }) => {
    await stage(page, name);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
      ).toEqual([]);
    }
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  });

  test(`${name}: nothing is clipped at 320 pt with 200% text`, async ({ page }) => {
    await cramp(page);
    await stage(page, name);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  });
}
