import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import type { FormStatus } from './use-form';
import { askToConfirm } from './use-question';

/** Returns a runner for actions that leave the screen. It runs one a visit, however fast the taps. */
export function useOncePerVisit(): (action: () => void) => void {
  const hasRun = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasRun.current = false;
    }, []),
  );
  return useCallback((action) => {
    if (hasRun.current) return;
    hasRun.current = true;
    action();
  }, []);
}

/** Asks before the back button or gesture throws away what was typed in the form. */
export function useDiscardGuard(form: FormStatus | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(form?.isDirty ?? false, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (form?.wasSubmitted()) return leave();
    askToConfirm({
      title: 'Discard what you entered?',
      text: 'It hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: leave,
    });
  });
}
