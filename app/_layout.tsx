import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { useDisclaimer } from '@/hooks/use-disclaimer';
import { usePalette } from '@/hooks/use-palette';
import { useEntitlementRefresh } from '@/hooks/use-purchases';

export { Recovery as ErrorBoundary } from '@/components/Recovery';

// Puts Today under a screen that a link opened.
export const unstable_settings = { anchor: 'index' };

/** Every screen that waits for the disclaimer. The first is where accepting it leads. */
const GUARDED_ROUTES = [
  'index',
  'log',
  'window/[id]',
  'summary/[id]',
  'history',
  'calculator',
  'foods/index',
  'foods/[id]',
  'labs/index',
  'labs/new',
  'labs/[id]',
  'donations/index',
  'donations/new',
  'donations/edit',
  'donations/[id]',
  'method',
  'settings',
];

export default function RootLayout(): ReactElement {
  const { isAccepted } = useDisclaimer();
  const { background } = usePalette();
  useEntitlementRefresh();
  useEffect(() => hideSplash(), []);
  // The native view behind the app shows during transitions and as the keyboard moves.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
        <Stack.Protected guard={isAccepted}>
          {GUARDED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isAccepted}>
          <Stack.Screen name="disclaimer" />
        </Stack.Protected>
      </Stack>
      <ConfirmHost />
    </>
  );
}
