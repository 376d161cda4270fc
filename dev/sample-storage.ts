import type { KeyValueStorage } from '@/src/services';
import { COLLECTIONS, type Data } from '@/src/store/collections';
import { encode, storageKey } from '@/src/store/format';
import { memoryStorage } from '@/test/support/memory-storage';

import { sampleData } from './sample-data';

/** The text that the app would have written under each key. */
export function storedTexts(data: Data): Record<string, string> {
  return Object.fromEntries(COLLECTIONS.map((name) => [storageKey(name), encode(data[name])]));
}

/** In memory, so that it never mixes with what was really logged. A reload starts it afresh. */
export function createSampleStorage(days: number): KeyValueStorage {
  return memoryStorage(storedTexts(sampleData(days, Date.now())));
}
