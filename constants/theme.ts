/** The one source of colours and fonts for Tailwind, SVG and the navigator. */
const light = {
  background: '#F6F1E4',
  card: '#FFFFFF',
  line: '#E6DECB',
  ink: '#2F3047',
  muted: '#63606C',
  header: '#AF4529',
  'on-header': '#FFFFFF',
  primary: '#AF4529',
  'on-primary': '#FFFFFF',
  'primary-tint': '#FBE9E1',
  neutral: '#3D5A80',
  'on-neutral': '#FFFFFF',
  'neutral-tint': '#E4EBF4',
  gain: '#75500F',
  'gain-tint': '#FBEBC8',
  raises: '#2B664A',
  'raises-tint': '#E0EFE6',
  heme: '#8E2F28',
  'non-heme': '#BF8226',
  danger: '#B3261E',
  scrim: '#1C181699',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#1C1816',
  card: '#2A2421',
  line: '#40362F',
  ink: '#F5EFE0',
  muted: '#B7ADA3',
  header: '#1C1816',
  'on-header': '#F5EFE0',
  primary: '#EE9678',
  'on-primary': '#2A130B',
  'primary-tint': '#43291F',
  neutral: '#A3BEE3',
  'on-neutral': '#1C1816',
  'neutral-tint': '#27313F',
  gain: '#F2CC8F',
  'gain-tint': '#3D3018',
  raises: '#93CBAE',
  'raises-tint': '#21362B',
  heme: '#E2736A',
  'non-heme': '#E6B35E',
  danger: '#FF9A91',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };

/** Android picks a custom font's weight by family name, so each weight is a family. */
export const FONTS = {
  body: 'PlusJakartaSans_500Medium',
  strong: 'PlusJakartaSans_700Bold',
  heavy: 'PlusJakartaSans_800ExtraBold',
};

/** Font size and line height, in points. */
export const TYPE_SCALE = {
  hero: [52, 62],
  figure: [32, 40],
  title: [20, 27],
  lead: [17, 23],
  body: [15, 22],
  caption: [13, 18],
  small: [12, 16],
  // No line height: it would misplace an input's text on iOS, and on Android a span's would
  // squeeze the larger text around it.
  input: [16],
  unit: [20],
  aside: [13],
} as const;

export const RADII = { control: 12, button: 16, card: 18, chip: 22, sheet: 24, full: 9999 };
