import type { KeyValueStorage } from '@/src/services';

/** `halfway` rejects after some or all of the work was done. */
export type Outcome = 'works' | 'fails' | 'halfway';

/**
 * Storage over `values` that answers a call only when told to, in any order. Dropping it with calls
 * unanswered is the app being killed. `onChange` hears of each key as it changes.
 */
export function faultyStorage(values: Map<string, string>, onChange: (key: string) => void) {
  const waiting: ((outcome: Outcome, pick: number) => void)[] = [];
  const call = <T>(work: (stopAt?: number) => T) =>
    new Promise<T>((resolve, reject) =>
      waiting.push((outcome, pick) => {
        if (outcome === 'works') return resolve(work());
        if (outcome === 'halfway') work(pick);
        reject(new Error('Storage failed'));
      }),
    );
  const multiRemove = (keys: readonly string[]) =>
    call((stopAt) => keys.slice(0, stopAt).forEach((key) => values.delete(key) && onChange(key)));

  const storage: KeyValueStorage = {
    getItem: (key) => call(() => values.get(key) ?? null),
    setItem: (key, value) =>
      call(() => {
        values.set(key, value);
        onChange(key);
      }),
    removeItem: (key) => multiRemove([key]),
    multiRemove,
  };

  /** Answers one of the calls that are waiting, and says whether there was one. */
  async function answer(pick = 0, outcome: Outcome = 'works') {
    await new Promise(setImmediate);
    if (waiting.length === 0) return false;
    waiting.splice(pick % waiting.length, 1)[0](outcome, pick);
    await new Promise(setImmediate);
    return true;
  }

  return { storage, answer };
}
