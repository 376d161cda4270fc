import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/src/services';

import { COLLECTIONS, NO_DATA, type Collection, type Data } from './collections';
import { Disk } from './disk';
import { applyEdit, upsert, type Edit } from './edit';
import type { Fault } from './format';
import { WriteQueue } from './write-queue';

export interface StoreState {
  data: Data;
  faults: Partial<Record<Collection, Fault>>;
  saveFailed: boolean;
}

/** Everything the user has logged: loaded once, read from memory, and written on every change. */
export interface Store extends Omit<StoreApi<StoreState>, 'setState'> {
  /** Changes memory at once, and queues the writes in the order given. */
  commit(...edits: Edit[]): void;
  /** Retries failed reads, then writes what is queued. It never rejects: see `saveFailed`. */
  flush(): Promise<void>;
  eraseAll(): void;
  /** Whether memory holds all that storage can give of a collection. */
  hasRead(collection: Collection): boolean;
  dismissDamage(): void;
}

export async function openStore({
  storage,
  sharing,
}: Pick<Services, 'storage' | 'sharing'>): Promise<Store> {
  const { setState, ...api } = createStore<StoreState>(() => ({
    data: NO_DATA,
    faults: {},
    saveFailed: false,
  }));
  const disk = new Disk(storage);
  const queue = new WriteQueue(disk, () => sharing.removeFiles());
  const faultOf = (collection: Collection): Fault | undefined => api.getState().faults[collection];
  let lastFlush = Promise.resolve();
  let erasures = 0;

  /** Joins what storage holds with what was logged meanwhile. Memory wins. */
  async function load<C extends Collection>(collection: C): Promise<void> {
    const erasuresBefore = erasures;
    const { records, fault } = await disk.read(collection);
    // A read that "Delete all" overtook must not bring anything back.
    if (erasures !== erasuresBefore || (fault && fault === faultOf(collection))) return;
    setState(({ data, faults }) => ({
      data: { ...data, [collection]: upsert(records, data[collection]) },
      faults: { ...faults, [collection]: fault },
    }));
  }

  async function loadAll(collections: readonly Collection[]): Promise<void> {
    await Promise.all(collections.map(load));
    // An empty edit sets the damaged text aside and writes back the records that were whole.
    const damaged = collections.filter((collection) => faultOf(collection) === 'damaged');
    queue.add(damaged.map((collection) => ({ collection })));
  }

  await loadAll(COLLECTIONS);

  return {
    ...api,
    commit(...edits) {
      const changes = edits.filter(({ put, remove }) => put?.length || remove?.length);
      if (changes.length === 0) return;
      queue.add(changes);
      setState(({ data }) => ({ data: changes.reduce(applyEdit, data) }));
    },
    flush() {
      lastFlush = lastFlush.then(async () => {
        await loadAll(COLLECTIONS.filter((collection) => faultOf(collection) === 'unread'));
        const saveFailed = !(await queue.drain());
        if (saveFailed !== api.getState().saveFailed) setState({ saveFailed });
      });
      return lastFlush;
    },
    eraseAll() {
      erasures += 1;
      queue.addErase();
      // The disclaimer stays accepted in memory only, so it returns on the next launch.
      setState(({ data }) => ({ data: { ...NO_DATA, meta: data.meta }, faults: {} }));
    },
    hasRead: (collection) => faultOf(collection) !== 'unread' && faultOf(collection) !== 'newer',
    dismissDamage() {
      const rest = Object.entries(api.getState().faults).filter(([, fault]) => fault !== 'damaged');
      setState({ faults: Object.fromEntries(rest) });
    },
  };
}
