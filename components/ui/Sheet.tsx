import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shieldTaps } from '@/hooks/use-tap-shield';

import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { Dock } from './Dock';
import { Heading } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * A dialog at the bottom of the screen, open while it is mounted. A tap outside does nothing, so
 * that typed text is never lost to a stray touch. iOS shows one at a time: never open two.
 */
export function Sheet(props: Props): ReactElement {
  const {
    title,
    children,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
    onConfirm,
    onCancel,
  } = props;
  const { top } = useSafeAreaInsets();
  // The screen's own dock lies right under these buttons.
  useEffect(() => shieldTaps, []);

  // The sheet makes room only for a keyboard that opens after it. One already up would cover it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={onCancel}
    >
      <AboveKeyboard>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: top + 24 }}>
          <View
            onAccessibilityEscape={onCancel}
            className="w-full max-w-column shrink self-center overflow-hidden rounded-t-sheet bg-background"
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 py-6"
            >
              <Heading variant="title">{title}</Heading>
              {children}
            </ScrollView>
            <Dock>
              <Button grow variant="outlined" label={cancelLabel} onPress={onCancel} />
              <Button
                grow
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </Dock>
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}
