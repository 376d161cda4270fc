import { nanoid } from 'nanoid/non-secure';

/** Ids only need to be unique on one phone. Short ones keep ten years of records quick to load. */
export function newId(): string {
  return nanoid(10);
}
