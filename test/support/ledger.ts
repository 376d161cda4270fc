// The model that the store is held to. It knows nothing of queues: only what the user did, and
// what has reached storage. It asserts with Node's `assert`, as `expect` is too slow for this.
import assert from 'node:assert/strict';

import { COLLECTIONS } from '@/src/store/collections';
import { storageKey } from '@/src/store/format';

const ABSENT = { text: undefined };

export class Ledger {
  /** For each record, the version last known to be stored, then those that the user made since. */
  private versions = Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()]));
  /** Closed windows whose edit was cut off. They may keep the result from before it. */
  readonly interrupted = new Set();

  constructor(private readonly values: Map<string, string>) {}

  private stored(name) {
    const { records = [] } = JSON.parse(this.values.get(storageKey(name)) ?? '{}');
    return new Map(records.map((record) => [record.id, JSON.stringify(record)]));
  }

  private add(name, id, version) {
    this.versions[name].set(id, [...(this.versions[name].get(id) ?? [ABSENT]), version]);
  }

  changed(before, after) {
    for (const name of COLLECTIONS) {
      for (const { id } of before[name]) {
        if (!after[name].some((record) => record.id === id)) this.add(name, id, ABSENT);
      }
      for (const record of after[name].filter((each) => !before[name].includes(each))) {
        const entries = [...after.items, ...after.events].filter((e) => e.windowId === record.id);
        this.add(name, record.id, { text: JSON.stringify(record), entries });
      }
    }
  }

  erased() {
    for (const name of COLLECTIONS) this.versions[name].forEach((all) => all.push(ABSENT));
  }

  /** Runs as each key changes, so it sees every state in which the app could be killed. */
  checkWrite(key) {
    const name = COLLECTIONS.find((each) => storageKey(each) === key);
    assert(name, `${key} was written though nothing was damaged`);
    const stored = this.stored(name);
    const items = this.stored('items');
    const entries = new Map([...items, ...this.stored('events')]);

    for (const [id, versions] of this.versions[name]) {
      const reached = versions.findIndex(({ text }) => text === stored.get(id));
      assert(reached !== -1, `A record of ${name} was lost, or an old one came back`);
      if (reached === 0) continue;
      versions.splice(0, reached);
      for (const entry of versions[0].entries ?? []) {
        assert(entries.get(entry.id) === JSON.stringify(entry), 'A window preceded its entries');
      }
    }
    const owners = [...items.values()].map((text) => JSON.parse(text).windowId);
    for (const id of this.stored('windows').keys()) {
      assert(owners.includes(id), 'A window is stored without an item');
    }
  }

  /** The store says that it has saved everything. */
  checkSaved() {
    this.startFromStorage((name, id, versions, text) =>
      assert.equal(text, versions.at(-1).text, `A change to ${name} wasn't saved`),
    );
  }

  /** What was only in memory is gone. */
  killed() {
    this.startFromStorage((name, id, versions, text) => {
      if (versions.length > 1 && text?.includes('"state":"closed"')) this.interrupted.add(id);
    });
  }

  private startFromStorage(visit) {
    for (const name of COLLECTIONS) {
      const stored = this.stored(name);
      for (const [id, versions] of this.versions[name]) {
        visit(name, id, versions, stored.get(id));
        this.versions[name].set(id, [{ text: stored.get(id) }]);
      }
    }
  }
}
