import type { KeyValueStorage } from '@/src/services';

import { COLLECTIONS, NO_DATA, type Collection } from './collections';
import { applyEdit, type Edit } from './edit';
import { decode, encode, setAsideKey, storageKey, type Reading } from './format';

/** Reads and writes whole collections, and never writes over text that it hasn't understood. */
export class Disk {
  /** What storage holds, for the collections in `writable`. */
  private saved = NO_DATA;
  private writable = new Set<Collection>();
  private damagedText = new Map<Collection, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  async read<C extends Collection>(collection: C): Promise<Reading<C>> {
    let text: string | null;
    try {
      text = await this.storage.getItem(storageKey(collection));
    } catch {
      return { records: [], fault: 'unread' };
    }
    const reading: Reading<C> = text === null ? { records: [] } : decode(collection, text);
    if (reading.fault === 'damaged' && text) this.damagedText.set(collection, text);
    if (reading.fault !== 'newer') this.writable.add(collection);
    this.saved = { ...this.saved, [collection]: reading.records };
    return reading;
  }

  async write(collection: Collection, edits: readonly Edit[]): Promise<void> {
    if (!this.writable.has(collection)) throw new Error(`Can't write ${collection} unread`);
    await this.setAside(collection);
    const next = edits.reduce(applyEdit, this.saved);
    await this.storage.setItem(storageKey(collection), encode(next[collection]));
    this.saved = next;
  }

  async erase(): Promise<void> {
    await this.storage.multiRemove([
      ...COLLECTIONS.map(storageKey),
      ...COLLECTIONS.map(setAsideKey),
    ]);
    this.saved = NO_DATA;
    this.writable = new Set(COLLECTIONS);
    this.damagedText.clear();
  }

  /** Keeps damaged text before it is overwritten, after any that was set aside earlier. */
  private async setAside(collection: Collection): Promise<void> {
    const text = this.damagedText.get(collection);
    if (text === undefined) return;
    const key = setAsideKey(collection);
    const earlier = await this.storage.getItem(key);
    if (!earlier?.endsWith(text)) {
      await this.storage.setItem(key, earlier ? `${earlier}\n${text}` : text);
    }
    this.damagedText.delete(collection);
  }
}
