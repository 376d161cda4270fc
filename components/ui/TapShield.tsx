import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Swallows taps for a moment after a screen comes into view. Without it, the second half of a
 * double tap on "Confirm" would land on the next screen's "Close now".
 */
export function TapShield(): ReactElement | null {
  const [isRaised, setIsRaised] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsRaised(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsRaised(true);
      };
    }, []),
  );

  // A view that draws nothing is optimised away on phones unless it is marked.
  return isRaised ? <View collapsable={false} className="absolute inset-0" /> : null;
}
