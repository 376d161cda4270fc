import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { PART_LENGTH, splitStorage } from '@/services/split-storage';
import { storage } from '@/services/storage';
import { closedWindow, storeOn, tablet } from '@/test/support/records';

const mockRows = new Map<string, Buffer>();

// Rows are UTF-8, as on a phone, and Android can't read one over 2 MB.
jest.mock('@react-native-async-storage/async-storage', () => {
  const { Platform } = jest.requireActual('react-native');
  const write = (key, value) => void mockRows.set(key, Buffer.from(value));
  return {
    async getItem(key) {
      const row = mockRows.get(key);
      if (Platform.OS === 'android' && row?.length > 2_000_000) throw new Error('Row too big');
      return row?.toString() ?? null;
    },
    getAllKeys: async () => [...mockRows.keys()],
    setItem: async (key, value) => write(key, value),
    multiSet: jest.fn(async (pairs) => pairs.forEach(([key, value]) => write(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => mockRows.delete(key))),
  };
});

beforeEach(() => {
  mockRows.clear();
  jest.clearAllMocks();
});

test('15,000 windows load again, and "Delete all" leaves no row', async () => {
  const store = await storeOn(storage);
  closedWindow(store, Date.parse('2027-01-07'), [tablet()], ['tea']);
  const [window] = store.getState().data.windows;
  const copies = Array.from({ length: 14_999 }, (_, index) => ({ ...window, id: `w${index}` }));
  store.commit({ collection: 'windows', put: copies });
  await store.flush();
  expect((await storage.getItem('ochre.windows')).length).toBeGreaterThan(2_000_000);
  expect(mockRows.has('ochre.windows.part.0')).toBe(Platform.OS === 'android');

  const reopened = await storeOn(storage);
  expect(reopened.getState().faults).toEqual({});
  expect(reopened.getState().data.windows).toHaveLength(15_000);

  reopened.eraseAll();
  await reopened.flush();
  expect([...mockRows.keys()]).toEqual([]);
});

describe('a split value', () => {
  const split = splitStorage(AsyncStorage);
  const long = 'x'.repeat(PART_LENGTH * 3);
  const readsAs = async (value) => (await split.getItem('key')) === value;

  test.each([
    ['an emoji on the cut', `${'x'.repeat(PART_LENGTH - 1)}🍊x`],
    ['an emoji just before the cut', `${'x'.repeat(PART_LENGTH - 2)}🍊x`],
    ['three bytes a character', '鉄'.repeat(PART_LENGTH * 2)],
    ['text that looks like a header', 'parts:2'],
  ])('with %s is written at once and comes back whole', async (_, value) => {
    await split.setItem('key', value);
    expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
    expect(await readsAs(value)).toBe(true);
  });

  test('leaves no part behind as it shrinks', async () => {
    await split.setItem('key', long);
    await split.setItem('key', long.slice(PART_LENGTH));
    expect([...mockRows.keys()].sort()).toEqual(['key', 'key.part.0', 'key.part.1']);
    await split.setItem('key', 'short');
    expect([...mockRows.keys()]).toEqual(['key']);
  });

  test('reads right after an interrupted clean-up, and its leftovers are removed with it', async () => {
    await split.setItem('key', long);
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('Killed'));
    await expect(split.setItem('key', 'short')).rejects.toThrow('Killed');
    expect(await readsAs('short')).toBe(true);
    await split.removeItem('key');
    expect([...mockRows.keys()]).toEqual([]);
  });

  test('with a part missing fails to read, so the store won’t write over the rest', async () => {
    await split.setItem('ochre.windows', long);
    mockRows.delete('ochre.windows.part.1');
    const store = await storeOn(split);
    closedWindow(store, Date.parse('2027-01-07'));
    await store.flush();
    expect(store.getState()).toMatchObject({ faults: { windows: 'unread' }, saveFailed: true });
    expect(mockRows.has('ochre.windows.part.2')).toBe(true);
  });
});
