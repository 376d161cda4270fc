import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { undoToast, useToast } from '@/hooks/use-toast';

import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the current toast at the foot of the screen in view. */
export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  return (
    <View className="absolute bottom-3 w-full max-w-column self-center px-4">
      <LiveRegion
        announcement={toast.message}
        className="min-h-13 flex-row items-center rounded-button bg-ink px-1"
      >
        <Text variant="label" color="background" className="flex-1 px-3 py-2">
          {toast.message}
        </Text>
        {toast.undo && (
          <Touchable onPress={undoToast} className="justify-center px-3">
            <Text variant="strong" color="background" className="underline">
              Undo
            </Text>
          </Touchable>
        )}
      </LiveRegion>
    </View>
  );
}
