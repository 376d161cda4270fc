import { useRef, useState } from 'react';

/** Runs one slow task at a time, and says which is running. Taps meanwhile are ignored. */
export function useTask<Name extends string>(): [
  running: Name | undefined,
  run: (name: Name, task: () => Promise<void>) => void,
] {
  const [running, setRunning] = useState<Name>();
  const isBusy = useRef(false);

  function run(name: Name, task: () => Promise<void>): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(name);
    void task().finally(() => {
      isBusy.current = false;
      setRunning(undefined);
    });
  }
  return [running, run];
}
