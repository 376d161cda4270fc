import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FONTS, PALETTES, RADII, TYPE_SCALE, type Palette } from './constants/theme';

const colorNames = Object.keys(PALETTES.light);

const rem = (points: number): string => `${points / 16}rem`;

// Text is in rem and all else in px, so a browser's text size scales what a phone's would.
const fontSize = Object.entries(TYPE_SCALE).map(([name, sizes]) => [name, sizes.map(rem)]);
const borderRadius = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);
const spacing = Array.from({ length: 97 }, (_, halves) => [halves / 2, `${halves * 2}px`]);

function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex]));
}

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // The default, 'media', throws in the web dev server. The variables below follow the system.
  darkMode: 'class',
  // The kit builds these class names from a colour prop, where Tailwind's scanner can't see them.
  safelist: colorNames.flatMap((name) => [`text-${name}`, `bg-${name}`, `border-${name}`]),
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives this colour to an empty input, and its own grey is too faint.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
    fontSize: Object.fromEntries(fontSize),
    borderRadius: Object.fromEntries(borderRadius),
    spacing: { px: '1px', ...Object.fromEntries(spacing) },
    extend: { fontFamily: FONTS, maxWidth: { column: '560px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': cssVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
