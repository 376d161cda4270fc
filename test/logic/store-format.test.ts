import { COLLECTIONS } from '@/src/store/collections';
import { storageNotice } from '@/src/store/notice';
import { settleWindows } from '@/src/windows/actions';
import format1 from '@/test/fixtures/format-1.json';
import { memoryStorage } from '@/test/support/memory-storage';
import { openWindow, storeOn, tablet } from '@/test/support/records';

const LATER = Date.parse('2027-02-01T12:00:00Z');
const TEXTS = Object.fromEntries(
  Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
);
const WHOLE = Object.fromEntries(
  COLLECTIONS.map((name) => [name, format1[`ochre.${name}`].records]),
);

test('a store written in format 1 opens whole', async () => {
  const store = await storeOn(memoryStorage(TEXTS));
  expect(storageNotice(store.getState())).toBeUndefined();
  expect(store.getState().data).toEqual(WHOLE);
  expect(Object.values(WHOLE)).not.toContainEqual([]);

  settleWindows(store, LATER);
  expect(store.getState().data.windows).toMatchObject([
    ...WHOLE.windows.slice(0, 2),
    { state: 'closed', closedAt: '2027-01-07T14:30:00-05:00', taps: ['coffee'] },
  ]);
});

describe.each(COLLECTIONS)('the key for %s', (collection) => {
  const key = `ochre.${collection}`;
  const [first, ...rest] = WHOLE[collection];
  const withBadRecord = JSON.stringify({ format: 1, records: [first, { id: 'bad' }, ...rest] });

  async function openAndWrite(storage) {
    const store = await storeOn(storage);
    store.commit({ collection, put: [first] });
    await store.flush();
    return store;
  }

  test.each([
    ['truncated JSON', TEXTS[key].slice(0, -9), []],
    ['null', 'null', []],
    ['the wrong shape', '{"format":1,"records":{"a":1}}', []],
    ['one bad record', withBadRecord, rest],
  ])('holds %s: the rest opens, and the text survives a write', async (_, text, kept) => {
    const storage = memoryStorage({ ...TEXTS, [key]: text });
    const expected = { ...WHOLE, [collection]: [first, ...kept] };
    const state = (await openAndWrite(storage)).getState();
    expect(state.data).toEqual(expected);
    expect(storageNotice(state).title).toBe('Some records were damaged');
    expect(storage.values.get(`${key}.set-aside`)).toBe(text);

    const relaunched = (await storeOn(storage)).getState();
    expect(relaunched.data).toEqual(expected);
    expect(storageNotice(relaunched)).toBeUndefined();
  });

  test('is damaged twice: both texts are kept', async () => {
    const storage = memoryStorage();
    for (const text of ['{"first', '{"second']) {
      storage.values.set(key, text);
      await openAndWrite(storage);
    }
    expect(storage.values.get(`${key}.set-aside`)).toBe('{"first\n{"second');
  });

  test('is left alone while its damaged text can’t be set aside', async () => {
    const storage = memoryStorage({ [key]: '{"form' });
    const setItem = (to, text) =>
      to === key ? storage.setItem(to, text) : Promise.reject(new Error('Disk full'));
    const store = await openAndWrite({ ...storage, setItem });
    expect(storage.values.get(key)).toBe('{"form');
    expect(store.getState().saveFailed).toBe(true);
  });

  test('comes from a newer format: it is never overwritten', async () => {
    const text = '{"format":2,"pages":[]}';
    const storage = memoryStorage({ ...TEXTS, [key]: text });
    const store = await openAndWrite(storage);
    openWindow(store, LATER, [tablet()], ['tea']);
    await store.flush();
    expect(storage.values.get(key)).toBe(text);
    expect(storageNotice(store.getState()).title).toMatch(/newer Ochre/);
  });
});
