// What the app needs from the phone. An entry point hands these to the root.
import type { Billing } from './billing/billing';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Sharing {
  /** Writes a CSV file and opens the share sheet on it. Rejects if either step fails. */
  shareCsv(fileName: string, text: string): Promise<'opened' | 'unavailable'>;
  /** Removes every file that `shareCsv` has written. */
  removeFiles(): Promise<void>;
}

export interface Links {
  /** Resolves to false if the phone is offline or the page can't be opened. */
  open(url: string): Promise<boolean>;
}

export interface Services {
  storage: KeyValueStorage;
  sharing: Sharing;
  links: Links;
  /** Without it, the tier is free and nothing is offered for sale. */
  billing?: Billing;
}
