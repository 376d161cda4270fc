import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shieldTaps, useIsShielded } from '@/hooks/use-tap-shield';

/**
 * Swallows taps for a moment after a screen comes into view. Without it, the second half of a
 * double tap on "Confirm" would land on the next screen's "Close now".
 */
export function TapShield(): ReactElement | null {
  const isRaised = useIsShielded();
  useFocusEffect(shieldTaps);

  // A view that draws nothing is optimised away on phones unless it is marked.
  return isRaised ? <View collapsable={false} className="absolute inset-0" /> : null;
}
