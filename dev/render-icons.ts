// Renders every PNG in assets/ from mark.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { PALETTES } from '../constants/theme';
import playwright from '../playwright.config';

interface Picture {
  name: string;
  pixels: number;
  /** The mark's share of the width. */
  scale: number;
  css?: string;
}

const GROUND = `background: ${PALETTES.light.header}`;

// A launcher may crop an adaptive icon to the middle 61% of its width.
const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, scale: 0.7, css: GROUND },
  { name: 'adaptive-icon', pixels: 1024, scale: 0.48 },
  { name: 'monochrome-icon', pixels: 1024, scale: 0.48, css: 'filter: brightness(0)' },
  { name: 'splash', pixels: 1024, scale: 1 },
  { name: 'favicon', pixels: 48, scale: 0.8, css: `${GROUND}; border-radius: 22%` },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(playwright.use?.launchOptions);
  const page = await browser.newPage();
  for (const { name, pixels, scale, css = '' } of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { display: grid; place-items: center; height: 100vh; ${css} }
        svg { width: ${scale * 100}% }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
