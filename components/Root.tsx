import '@/global.css';

import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { FONTS } from '@/constants/theme';
import type { Services } from '@/src/services';

import { AppProvider } from './AppProvider';

const routes = require.context('../app');

// The root layout hides the splash, once the fonts and the store have loaded.
void preventAutoHideAsync();

/** The whole app. Each entry point hands it its own services. */
export function Root({ services }: { services: Services }): ReactElement {
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.body]: PlusJakartaSans_500Medium,
    [FONTS.strong]: PlusJakartaSans_700Bold,
    [FONTS.heavy]: PlusJakartaSans_800ExtraBold,
  });
  return (
    <AppProvider services={services}>
      {fontsLoaded || fontError ? <ExpoRoot context={routes} /> : null}
    </AppProvider>
  );
}
