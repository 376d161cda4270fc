import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds the main actions above the home bar. Give each button `grow`. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-column flex-row flex-wrap gap-3 self-center px-4 py-3">
        {children}
      </View>
    </View>
  );
}
