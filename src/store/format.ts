// How a collection is stored: `{"format": 1, "records": [...]}` under its own key.
import { z } from 'zod';

import { RECORD_SCHEMAS, type Collection, type Records } from './collections';

const FORMAT_VERSION = 1;

/**
 * - `unread`: storage failed to answer, so what it holds is unknown.
 * - `damaged`: some or all of the text made no sense.
 * - `newer`: a later version of the app wrote it.
 */
export type Fault = 'unread' | 'damaged' | 'newer';

export interface Reading<C extends Collection> {
  records: readonly Records[C][];
  fault?: Fault;
}

const newerEnvelope = z.object({ format: z.number().gt(FORMAT_VERSION) });
const envelope = z.object({ format: z.literal(FORMAT_VERSION), records: z.array(z.unknown()) });

export function storageKey(collection: Collection): string {
  return `ochre.${collection}`;
}

export function setAsideKey(collection: Collection): string {
  return `${storageKey(collection)}.set-aside`;
}

export function encode(records: readonly unknown[]): string {
  return JSON.stringify({ format: FORMAT_VERSION, records });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decode<C extends Collection>(collection: C, text: string): Reading<C> {
  const stored = parseJson(text);
  if (z.validate(newerEnvelope, stored)) return { records: [], fault: 'newer' };
  if (!z.validate(envelope, stored)) return { records: [], fault: 'damaged' };

  const schema = z.compile(RECORD_SCHEMAS[collection]);
  const records = stored.records.filter((record): record is Records[C] =>
    z.validate(schema, record),
  );
  return records.length < stored.records.length ? { records, fault: 'damaged' } : { records };
}
