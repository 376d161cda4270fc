import type { ErrorBoundaryProps } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Blank } from './ui/Blank';
import { Button } from './ui/Button';
import { Dock } from './ui/Dock';
import { Header } from './ui/Header';
import { ScreenScroll } from './ui/Screen';

/** Replaces the navigator after a render error. The store lives above it, so the data is kept. */
export function Recovery({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <Header title="Ochre" />
      <View role="main" className="flex-1">
        <ScreenScroll>
          <Blank
            icon={RotateCcw}
            title="This screen couldn’t be shown"
            text="Your records are safe on this phone. If it happens again, close Ochre and open it anew."
          />
        </ScreenScroll>
        <Dock>
          <Button grow label="Try again" onPress={retry} />
        </Dock>
      </View>
    </View>
  );
}
