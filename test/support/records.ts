// Builds test data through the app's own actions.
import { doseOf, servingOf, type IronSource } from '@/src/absorption/iron-source';
import { MODEL } from '@/src/absorption/model';
import type { ModifierType } from '@/src/absorption/modifiers';
import { findFood } from '@/src/foods/food';
import { blankLabForm, toLabResult } from '@/src/labs/lab-form';
import type { KeyValueStorage } from '@/src/services';
import { openStore, type Store } from '@/src/store/store';
import { toSupplement, type SupplementFields } from '@/src/supplements/supplement-form';
import { closeWindow, reviseWindow, startWindow } from '@/src/windows/actions';
import { addTap, itemFor, putItem } from '@/src/windows/intake';
import { WINDOW_LENGTH } from '@/src/windows/timing';

import { memoryStorage } from './memory-storage';

/** A 325 mg ferrous sulfate tablet, unless told otherwise. */
export const supplement = (fields: Partial<SupplementFields> = {}) =>
  toSupplement(
    { name: '', form: 'ferrous_sulfate', tabletMg: 325, tabletCount: 1, ...fields },
    Date.parse('2027-01-01'),
  );

export const tablet = (fields?: Partial<SupplementFields>) => doseOf(supplement(fields));

export const food = (id: string, grams: number) => servingOf(findFood(id)!, grams);

export const storeOn = (storage: KeyValueStorage = memoryStorage()) =>
  openStore({ storage, sharing: { shareCsv: async () => 'opened', removeFiles: async () => {} } });

export function openWindow(
  store: Store,
  start: number,
  sources: IronSource[] = [tablet()],
  taps: ModifierType[] = [],
) {
  const [first, ...rest] = sources;
  const { windowId } = startWindow(store, first, start, start);
  for (const source of rest) {
    reviseWindow(store, windowId, start, (intake) => putItem(intake, itemFor(intake, source)));
  }
  for (const type of taps) {
    reviseWindow(store, windowId, start, (intake) => addTap(intake, type, start));
  }
  return windowId;
}

export function closedWindow(...[store, start, ...contents]: Parameters<typeof openWindow>) {
  const windowId = openWindow(store, start, ...contents);
  closeWindow(store, windowId, start + WINDOW_LENGTH);
  return windowId;
}

/** Storage in which the disclaimer is accepted, plus whatever `fill` logs. */
export async function storageWith(fill: (store: Store) => unknown = () => {}) {
  const storage = memoryStorage();
  const store = await storeOn(storage);
  store.commit({
    collection: 'meta',
    put: [{ id: 'meta', disclaimerAcceptedVersion: MODEL.version, modelVersion: MODEL.version }],
  });
  fill(store);
  await store.flush();
  return storage;
}

/** Ferritin of 45 ng/mL on 5 January 2027, unless told otherwise. */
export const labResult = (fields = {}) =>
  toLabResult(
    { ...blankLabForm([], 'ferritin', '2027-01-05'), rawValue: '45', ...fields },
    Date.parse('2027-01-06'),
  );
