import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { MODIFIER_LABELS, type ModifierType } from '@/src/absorption/modifiers';
import type { Store } from '@/src/store/store';
import { stampBeside } from '@/src/time/instant';
import { closeWindow, reviseWindow } from '@/src/windows/actions';
import { addTap, moveStart, putEvent, putItem, removeEntry } from '@/src/windows/intake';
import { isOver } from '@/src/windows/timing';
import type { AbsorptionWindow, Intake, IronItem, ModifierEvent } from '@/src/windows/window';

import { useStore } from './use-store';
import { shieldTaps } from './use-tap-shield';
import { showToast } from './use-toast';

export interface WindowEditor {
  tap(type: ModifierType): void;
  moveEvent(event: ModifierEvent, time: number): void;
  removeEvent(event: ModifierEvent): void;
  changeItem(item: IronItem): void;
  removeItem(item: IronItem): void;
  moveStart(time: number): void;
  closeNow(): void;
  /** Ends the editing of a closed window. */
  finish(): void;
}

function createEditor(store: Store, windowId: string, stayOnScreen: () => void): WindowEditor {
  const revise = (change?: (intake: Intake) => Intake): void =>
    reviseWindow(store, windowId, Date.now(), change);
  const saveItem = (item: IronItem): void => revise((intake) => putItem(intake, item));
  const saveEvent = (event: ModifierEvent): void => revise((intake) => putEvent(intake, event));

  function remove(id: string, name: string, undo: () => void): void {
    revise((intake) => removeEntry(intake, id));
    showToast(`Removed ${name}`, undo);
    // The next row's own button slides under the finger.
    shieldTaps();
  }

  return {
    tap: (type) => revise((intake) => addTap(intake, type, Date.now())),
    moveEvent: (event, time) => saveEvent({ ...event, at: stampBeside(event.at, time) }),
    removeEvent: (event) => remove(event.id, MODIFIER_LABELS[event.type], () => saveEvent(event)),
    changeItem: saveItem,
    removeItem: (item) => remove(item.id, item.name, () => saveItem(item)),
    moveStart(time) {
      // A start long ago closes the window, but the user must see which taps no longer count.
      if (isOver(time, Date.now())) stayOnScreen();
      revise((intake) => moveStart(intake, time, Date.now()));
    },
    closeNow: () => closeWindow(store, windowId, Date.now()),
    finish() {
      // Stores the result that the screen shows, which a newer model may have changed.
      revise();
      router.dismissTo(`/summary/${windowId}`);
    },
  };
}

/** What the Window screen can do. A window that closes while on screen leads to its Summary. */
export function useWindowEditor({ id, state }: AbsorptionWindow): WindowEditor {
  const store = useStore();
  const [leadsToSummary, setLeadsToSummary] = useState(state === 'open');

  useFocusEffect(
    useCallback(() => {
      if (leadsToSummary && state === 'closed') router.replace(`/summary/${id}`);
    }, [id, state, leadsToSummary]),
  );

  return useMemo(() => createEditor(store, id, () => setLeadsToSummary(false)), [store, id]);
}
