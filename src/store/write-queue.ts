import type { Collection } from './collections';
import type { Disk } from './disk';
import type { Edit } from './edit';

/** A window and its entries must reach storage in order. The other collections stand alone. */
function laneOf(collection: Collection): Collection {
  return collection === 'items' || collection === 'events' ? 'windows' : collection;
}

/** The one queue that carries every write. What fails keeps its place for the next drain. */
export class WriteQueue {
  private edits: Edit[] = [];
  private mustErase = false;

  constructor(private readonly target: Pick<Disk, 'write' | 'erase'>) {}

  add(edits: readonly Edit[]): void {
    this.edits.push(...edits);
  }

  /** Whatever was waiting is dropped: it would only be erased. */
  addErase(): void {
    this.edits = [];
    this.mustErase = true;
  }

  /** Resolves to whether everything was written. Only one drain may run at a time. */
  async drain(): Promise<boolean> {
    const blockedLanes = new Set<Collection>();
    for (;;) {
      if (this.mustErase) {
        if (await this.tryErase()) continue;
        return false;
      }
      const next = this.edits.find((edit) => !blockedLanes.has(laneOf(edit.collection)));
      if (!next) return this.edits.length === 0;
      if (!(await this.tryWriteFrom(next))) blockedLanes.add(laneOf(next.collection));
    }
  }

  private async tryErase(): Promise<boolean> {
    try {
      await this.target.erase();
      this.mustErase = false;
      return true;
    } catch {
      return false;
    }
  }

  /** Writes `first` and the edits to the same collection that directly follow it, as one write. */
  private async tryWriteFrom(first: Edit): Promise<boolean> {
    const rest = this.edits.slice(this.edits.indexOf(first));
    const end = rest.findIndex((edit) => edit.collection !== first.collection);
    const batch = end === -1 ? rest : rest.slice(0, end);
    try {
      await this.target.write(first.collection, batch);
      this.edits = this.edits.filter((edit) => !batch.includes(edit));
      return true;
    } catch {
      return false;
    }
  }
}
