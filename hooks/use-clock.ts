import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { localDay, type Day } from '@/src/time/day';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function tick(): void {
  listeners.forEach((listener) => listener());
}

/** The one shared clock. It ticks each second, and on return from the background, where timers sleep. */
export function onTick(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(tick, 1000);
    appStateSubscription = AppState.addEventListener('change', tick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    appStateSubscription?.remove();
  };
}

/** Something coarse that depends on the wall time. The component re-renders only when it changes. */
export function useClock<T extends string | number | boolean>(select: (now: number) => T): T {
  return useSyncExternalStore(onTick, () => select(Date.now()));
}

export function useToday(): Day {
  return useClock(localDay);
}
