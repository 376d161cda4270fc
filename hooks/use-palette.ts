import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

/** The theme's colours, for the places that a class name can't reach. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
