import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/services';

/** In UTF-16 units, each of which takes at most three bytes: 1.5 MB. */
export const PART_LENGTH = 500_000;

/** A split value's own key holds this, then the number of its parts. */
const HEADER = 'parts:';

type Rows = Pick<AsyncStorageStatic, 'getItem' | 'getAllKeys' | 'multiSet' | 'multiRemove'>;

const partPrefix = (key: string): string => `${key}.part.`;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + PART_LENGTH;
    // Half of a surrogate pair wouldn't survive being stored as UTF-8.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Stores a large value as several rows. `multiSet` must be one transaction. */
export function splitStorage(rows: Rows): KeyValueStorage {
  // Found by name, not from the header, so that parts left by an interrupted write go too.
  async function storedParts(keys: readonly string[]): Promise<string[]> {
    const all = await rows.getAllKeys();
    return all.filter((row) => keys.some((key) => row.startsWith(partPrefix(key))));
  }

  async function getItem(key: string): Promise<string | null> {
    const head = await rows.getItem(key);
    if (!head?.startsWith(HEADER)) return head;
    const count = Number(head.slice(HEADER.length));
    const parts: string[] = [];
    while (parts.length < count) {
      const part = await rows.getItem(partPrefix(key) + parts.length);
      if (!part) throw new Error(`Part ${parts.length} of ${key} is missing`);
      parts.push(part);
    }
    return parts.join('') || head;
  }

  async function setItem(key: string, value: string): Promise<void> {
    const parts = value.length > PART_LENGTH || value.startsWith(HEADER) ? split(value) : [];
    const next = new Map(parts.map((part, index) => [partPrefix(key) + index, part]));
    next.set(key, parts.length > 0 ? HEADER + parts.length : value);
    await rows.multiSet([...next]);
    const stale = (await storedParts([key])).filter((row) => !next.has(row));
    if (stale.length > 0) await rows.multiRemove(stale);
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    await rows.multiRemove([...keys, ...(await storedParts(keys))]);
  }

  return { getItem, setItem, multiRemove, removeItem: (key) => multiRemove([key]) };
}
