import { useCallback, useMemo } from 'react';

import type { Day } from '@/src/time/day';
import { deleteIntake } from '@/src/windows/actions';
import { closedOn, currentIntake, findIntake } from '@/src/windows/queries';
import type { ClosedWindow, Intake } from '@/src/windows/window';

import { askToConfirm } from './use-question';
import { useRecords, useStore, useStoreState } from './use-store';
import { showToast } from './use-toast';

export function useIntake(windowId: string | undefined): Intake | undefined {
  const data = useStoreState((state) => state.data);
  return useMemo(() => findIntake(data, windowId), [data, windowId]);
}

export function useCurrentIntake(): Intake | undefined {
  const data = useStoreState((state) => state.data);
  return useMemo(() => currentIntake(data), [data]);
}

export function useClosedOn(day: Day): ClosedWindow[] {
  const windows = useRecords('windows');
  return useMemo(() => closedOn(windows, day), [windows, day]);
}

/** Returns a function that asks, with `text` as the reason, and then deletes the window. */
export function useDeleteWindow(windowId: string): (text: string) => void {
  const store = useStore();
  return useCallback(
    (text) =>
      askToConfirm({
        title: 'Delete this window?',
        text,
        confirmLabel: 'Delete',
        onConfirm() {
          const latest = findIntake(store.getState().data, windowId);
          if (latest) deleteIntake(store, latest);
          showToast('Window deleted');
        },
      }),
    [store, windowId],
  );
}
