import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen down to the keyboard, which may cover the space kept for the home bar. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // Android draws edge to edge and doesn't resize for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
