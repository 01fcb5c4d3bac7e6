import AsyncStorage from '@react-native-async-storage/async-storage';
import fastCheck from 'fast-check';

import { ResponseCache } from '@/services/cache/responseCache';

const CAPACITY_BYTES = 1000;

function createEntry(key, payload = 'x'.repeat(250)) {
  return { key, fetchedAt: 1, etag: null, payload };
}

function createCache(retainedKeys = []) {
  return new ResponseCache((key) => retainedKeys.includes(key), CAPACITY_BYTES);
}

async function writeEntries(cache, keys) {
  for (const key of keys) await cache.writeEntry(createEntry(key));
}

async function listEntryKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(':entry:'));
}

beforeEach(() => AsyncStorage.clear());

test('an entry is readable after a restart', async () => {
  await createCache().writeEntry(createEntry('first'));
  expect(await createCache().readEntry('first')).toEqual(createEntry('first'));
});

test('the least recently used entry is evicted first', async () => {
  const cache = createCache();
  await writeEntries(cache, ['first', 'second', 'third']);
  await cache.readEntry('first');
  await writeEntries(cache, ['fourth']);
  expect(await cache.readEntry('second')).toBeNull();
  expect(await cache.readEntry('first')).not.toBeNull();
});

test('a retained entry outlasts newer entries', async () => {
  const cache = createCache(['first']);
  await writeEntries(cache, ['first', 'second', 'third', 'fourth', 'fifth']);
  expect(await cache.readEntry('first')).not.toBeNull();
});

test('an entry larger than the capacity evicts nothing', async () => {
  const cache = createCache();
  await writeEntries(cache, ['first']);
  await cache.writeEntry(createEntry('large', 'x'.repeat(CAPACITY_BYTES)));
  expect(await listEntryKeys()).toEqual([expect.stringContaining('first')]);
});

test('the stored bytes never exceed the capacity', async () => {
  const writesArbitrary = fastCheck.array(
    fastCheck.tuple(fastCheck.constantFrom('a', 'b', 'c', 'd', 'e', 'f'), fastCheck.nat(350)),
  );
  const property = fastCheck.asyncProperty(writesArbitrary, async (writes) => {
    await AsyncStorage.clear();
    const cache = createCache(['a', 'b', 'c']);
    await Promise.all(
      writes.map(([key, length]) => cache.writeEntry(createEntry(key, '横'.repeat(length)))),
    );
    const rows = await AsyncStorage.multiGet(await listEntryKeys());
    expect(Buffer.byteLength(rows.map(([, text]) => text).join(''))).toBeLessThanOrEqual(
      CAPACITY_BYTES,
    );
  });
  await fastCheck.assert(property, { seed: 1, numRuns: 50 });
});

test('a corrupt entry is a miss', async () => {
  const cache = createCache();
  await writeEntries(cache, ['first']);
  const [storageKey] = await listEntryKeys();
  await AsyncStorage.setItem(storageKey, '{"key":');
  expect(await cache.readEntry('first')).toBeNull();
});

test('a corrupt index deletes the entries and no other data', async () => {
  await writeEntries(createCache(), ['first']);
  await AsyncStorage.multiSet([
    ['cache:1:index', 'garbage'],
    ['persist:settings', '{}'],
  ]);
  await createCache().readEntry('first');
  expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['cache:1:index', 'persist:settings']);
});

test('entries of another format version are deleted', async () => {
  await AsyncStorage.setItem('cache:0:entry:first', '{}');
  await createCache().readEntry('first');
  expect(await listEntryKeys()).toEqual([]);
});

test('a failed write does not block later writes', async () => {
  const cache = createCache();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await writeEntries(cache, ['first', 'second']);
  expect(await cache.readEntry('second')).not.toBeNull();
});
