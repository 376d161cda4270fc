import type { Collection } from './collections';
import type { Disk } from './disk';
import type { Edit } from './edit';

/** A window and its entries must reach storage in order. The other collections stand alone. */
function laneOf(collection: Collection): Collection {
  return collection === 'items' || collection === 'events' ? 'windows' : collection;
}

async function succeeds(work: () => Promise<void>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch {
    return false;
  }
}

/** The one queue that carries every write. What fails keeps its place for the next drain. */
export class WriteQueue {
  private edits: Edit[] = [];
  private mustErase = false;
  private mustRemoveFiles = false;

  constructor(
    private readonly disk: Disk,
    private readonly removeFiles: () => Promise<void>,
  ) {}

  add(edits: readonly Edit[]): void {
    this.edits.push(...edits);
  }

  /** Whatever was waiting is dropped: it would only be erased. */
  addErase(): void {
    this.edits = [];
    this.mustErase = true;
    this.mustRemoveFiles = true;
  }

  /** Resolves to whether everything was written. Only one drain may run at a time. */
  async drain(): Promise<boolean> {
    // Files go first, or being killed part-way would leave them behind an app that looks empty.
    // One that won't go is retried, but must not keep new records from being saved.
    if (this.mustRemoveFiles) this.mustRemoveFiles = !(await succeeds(this.removeFiles));
    const filesAreGone = !this.mustRemoveFiles;

    const blockedLanes = new Set<Collection>();
    for (;;) {
      if (this.mustErase) {
        if (!(await succeeds(() => this.disk.erase()))) return false;
        this.mustErase = false;
      }
      const next = this.edits.find((edit) => !blockedLanes.has(laneOf(edit.collection)));
      if (!next) return this.edits.length === 0 && filesAreGone;
      if (!(await this.tryWriteFrom(next))) blockedLanes.add(laneOf(next.collection));
    }
  }

  /** Writes `first` and the edits to the same collection that directly follow it, as one write. */
  private async tryWriteFrom(first: Edit): Promise<boolean> {
    const rest = this.edits.slice(this.edits.indexOf(first));
    const end = rest.findIndex((edit) => edit.collection !== first.collection);
    const batch = end === -1 ? rest : rest.slice(0, end);
    if (!(await succeeds(() => this.disk.write(first.collection, batch)))) return false;
    this.edits = this.edits.filter((edit) => !batch.includes(edit));
    return true;
  }
}
