import { router } from 'expo-router';
import { useRef, useState } from 'react';

import type { IronSource } from '@/src/absorption/iron-source';
import { MINUTE } from '@/src/time/instant';
import { addToWindow, startWindow } from '@/src/windows/actions';
import { isOver } from '@/src/windows/timing';
import type { Intake } from '@/src/windows/window';

import { useClock } from './use-clock';
import { useStore } from './use-store';
import { useCurrentIntake, useIntake } from './use-windows';

/** "Now" must mean the moment of Confirm, so only a picked start is a fixed time. */
type Start = { minutesAgo: number; time?: undefined } | { minutesAgo?: undefined; time: number };

/** Which window the picker's item goes to. */
export interface Destination {
  start: Start;
  setStart(start: Start): void;
  /** The start is so long ago that its window has already ended. */
  isPast: boolean;
  /** The window that the item will join. With none, it starts its own. */
  joins: Intake | undefined;
  /** Whether Confirm will close the open window and start a new one. */
  replacesOpen: boolean;
  setReplacesOpen(replaces: boolean): void;
  /** Logs once, however fast the taps, and leaves the picker. */
  log(source: IronSource): void;
  hasLogged(): boolean;
}

function timeOfStart(start: Start, now: number): number {
  return start.time ?? now - start.minutesAgo * MINUTE;
}

/** `editedWindowId` names a closed window that the user came from, to add to it. */
export function useDestination(editedWindowId: string | undefined): Destination {
  const store = useStore();
  const logged = useRef(false);
  const edited = useIntake(editedWindowId);
  const open = useCurrentIntake();
  const [start, setStart] = useState<Start>({ minutesAgo: 0 });
  const [wantsNew, setWantsNew] = useState(false);
  const isPast = useClock((now) => isOver(timeOfStart(start, now), now));
  const joins = edited ?? (isPast || wantsNew ? undefined : open);

  function log(source: IronSource): void {
    if (logged.current) return;
    logged.current = true;
    const now = Date.now();
    const { windowId } = joins
      ? addToWindow(store, joins, source, now)
      : startWindow(store, source, timeOfStart(start, now), now);
    router.dismissTo(`/window/${windowId}`);
  }

  return {
    start,
    setStart,
    isPast,
    joins,
    replacesOpen: open !== undefined && wantsNew && !isPast,
    setReplacesOpen: setWantsNew,
    log,
    hasLogged: () => logged.current,
  };
}
