import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, ScrollView, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/navigation';

import { AboveKeyboard } from './AboveKeyboard';
import { Dock } from './Dock';
import { Header } from './Header';
import { StorageNotice } from './StorageNotice';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

const COLUMN = 'w-full max-w-column grow self-center p-4';

interface Props {
  title: string;
  children: ReactNode;
  /** A screen with nothing behind it has no back button. */
  isRoot?: boolean;
  headerAction?: ReactNode;
  dock?: ReactNode;
  /** Turn off when the content is a `ScreenList` or brings its own `ScreenScroll`. */
  scrolls?: boolean;
}

/** The frame of every screen: header, safe areas, keyboard, scrolling, notices and the dock. */
export function Screen({
  title,
  children,
  isRoot,
  headerAction,
  dock,
  scrolls = true,
}: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <AboveKeyboard>
        <Header title={title} onBack={isRoot ? undefined : goBack} action={headerAction} />
        <View role="main" className="flex-1" style={{ paddingBottom: dock ? 0 : bottom }}>
          <View className="flex-1">
            {scrolls ? <ScreenScroll>{children}</ScreenScroll> : children}
            <ToastHost />
          </View>
          <StorageNotice />
          {dock ? <Dock>{dock}</Dock> : null}
        </View>
      </AboveKeyboard>
      <TapShield />
    </View>
  );
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      // Lets a keyboard scroll a page that has nothing else to focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${COLUMN} gap-3`}
    >
      {children}
    </ScrollView>
  );
}

/** A virtualised list in the screen's column. */
export function ScreenList<T>(props: FlatListProps<T>): ReactElement {
  return (
    <FlatList
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={COLUMN}
      {...props}
    />
  );
}
