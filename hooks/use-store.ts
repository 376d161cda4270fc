import { createContext, use } from 'react';
import { useStore as useSelection } from 'zustand';

import type { Collection, Data } from '@/src/store/collections';
import type { Store, StoreState } from '@/src/store/store';

export const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore needs an AppProvider above it');
  return store;
}

/** `select` must return a primitive or something that is already in the state. */
export function useStoreState<T>(select: (state: StoreState) => T): T {
  return useSelection(useStore(), select);
}

export function useRecords<C extends Collection>(collection: C): Data[C] {
  return useStoreState(({ data }) => data[collection]);
}
