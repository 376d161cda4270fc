import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/src/services';
import { openStore, type Store } from '@/src/store/store';
import { settleWindows } from '@/src/windows/actions';

import { onTick } from './use-clock';

const RETRY_MS = 5000;

/** Flushes after each change, on leaving the foreground, and now and then to retry what failed. */
function keepSaving(store: Store): () => void {
  // A timer set inside a frame fires after that frame is drawn, so a write never delays a tap.
  const flushAfterPaint = (): void => void requestAnimationFrame(() => setTimeout(store.flush));

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.data !== previous.data) flushAfterPaint();
  });
  const appState = AppState.addEventListener('change', store.flush);
  const retry = setInterval(store.flush, RETRY_MS);
  flushAfterPaint();

  return () => {
    unsubscribe();
    appState.remove();
    clearInterval(retry);
  };
}

/** Opens the store, keeps it saved, and closes windows as they run out. */
export function useRunningStore(services: Services): Store | undefined {
  const [store, setStore] = useState<Store>();

  useEffect(() => {
    void openStore(services).then((opened) => {
      settleWindows(opened, Date.now());
      setStore(opened);
    });
  }, [services]);

  useEffect(() => store && keepSaving(store), [store]);
  useEffect(() => store && onTick(() => settleWindows(store, Date.now())), [store]);

  return store;
}
