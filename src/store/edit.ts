import type { Collection, Data, Records } from './collections';

interface Identified {
  id: string;
}

interface Changes<T> {
  /** Each replaces the record with its id, or is added at the end. */
  put?: readonly T[];
  remove?: readonly string[];
}

/** A change to one collection. It is made to memory at once, and to storage in its turn. */
export type Edit<C extends Collection = Collection> = {
  [K in C]: { collection: K } & Changes<Records[K]>;
}[C];

export function upsert<T extends Identified>(
  records: readonly T[],
  put: readonly T[],
): readonly T[] {
  const next = records.slice();
  for (const record of put) {
    const index = next.findLastIndex(({ id }) => id === record.id);
    next[index === -1 ? next.length : index] = record;
  }
  return next;
}

export function without<T extends Identified>(
  records: readonly T[],
  ids: readonly string[],
): readonly T[] {
  return ids.length === 0 ? records : records.filter(({ id }) => !ids.includes(id));
}

/** The changes that turn `before` into `after`. Records are immutable, so identity tells. */
export function difference<T extends Identified>(
  before: readonly T[],
  after: readonly T[],
): Changes<T> {
  return {
    put: after.filter((record) => !before.includes(record)),
    remove: before.map(({ id }) => id).filter((id) => !after.some((record) => record.id === id)),
  };
}

export function applyEdit<C extends Collection>(data: Data, edit: Edit<C>): Data {
  const { collection, put = [], remove = [] } = edit;
  return { ...data, [collection]: upsert(without(data[collection], remove), put) };
}
