import { useNavigation } from 'expo-router';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Blank } from './ui/Blank';
import { Button } from './ui/Button';
import { Dock } from './ui/Dock';
import { Header } from './ui/Header';
import { ScreenScroll } from './ui/Screen';
import { StorageNotice } from './ui/StorageNotice';

/** Replaces the navigator after a render error. The store lives above it, so the data is kept. */
export function Recovery(): ReactElement {
  const navigation = useNavigation();
  const { name } = useRoute();

  // The boundary's own `retry` would return to a broken screen that a link had opened, and `router`
  // has no stack to act on. A fresh route for the root layout mounts it anew, on Today.
  const restart = (): void => navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));

  return (
    <View className="flex-1 bg-background">
      <Header title="Ochre" />
      <View role="main" className="flex-1">
        <ScreenScroll>
          <Blank
            icon={RotateCcw}
            title="This screen couldn’t be shown"
            text="Your records are still on this phone. If it happens again, look for an update to Ochre."
          />
        </ScreenScroll>
        <StorageNotice />
        <Dock>
          <Button grow label="Go to Today" onPress={restart} />
        </Dock>
      </View>
    </View>
  );
}
