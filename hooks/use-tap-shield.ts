import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

export const useIsShielded = create(() => false);

let timer: ReturnType<typeof setTimeout> | undefined;

/** Swallows taps for a moment. Call it when a tap puts something else under the finger. */
export function shieldTaps(): void {
  clearTimeout(timer);
  timer = setTimeout(() => useIsShielded.setState(false), DOUBLE_TAP_MS);
  useIsShielded.setState(true);
}
