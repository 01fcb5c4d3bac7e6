import AsyncStorage from '@react-native-async-storage/async-storage';
import * as valibot from 'valibot';

/** Android's AsyncStorage holds 6 MB in all and cannot read back a row of more than 2 MB. */
const CACHE_CAPACITY_BYTES = 4_000_000;
const MAX_ENTRY_BYTES = 1_500_000;

const KEY_PREFIX = 'cache:';
/** A new format version takes a new prefix; entries of other versions are deleted at launch. */
const ENTRY_PREFIX = `${KEY_PREFIX}1:entry:`;
const INDEX_KEY = `${KEY_PREFIX}1:index`;

const entrySchema = valibot.object({
  key: valibot.string(),
  fetchedAt: valibot.number(),
  etag: valibot.nullable(valibot.string()),
  payload: valibot.unknown(),
});
const storedEntrySchema = valibot.pipe(valibot.string(), valibot.parseJson(), entrySchema);

/** Pairs of key and size in bytes, least recently used first. */
const storedIndexSchema = valibot.pipe(
  valibot.string(),
  valibot.parseJson(),
  valibot.array(valibot.tuple([valibot.string(), valibot.number()])),
);

export type CacheEntry = valibot.InferOutput<typeof entrySchema>;

/** Responses in AsyncStorage under a hard size cap. A storage failure is a miss, never an error. */
export class ResponseCache {
  /** In order of use. Operations run one at a time, so it always matches the stored entries. */
  private sizeByKey = new Map<string, number>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** Entries for which isRetained(key) is true are evicted after all others. */
  constructor(
    private readonly isRetained: (key: string) => boolean,
    private readonly capacityBytes = CACHE_CAPACITY_BYTES,
  ) {
    void this.enqueue(() => this.loadIndex());
  }

  readEntry(key: string): Promise<CacheEntry | null> {
    return this.enqueue(async () => {
      const size = this.sizeByKey.get(key);
      if (size === undefined) return null;
      this.markUsed(key, size);
      return valibot.parse(storedEntrySchema, await AsyncStorage.getItem(ENTRY_PREFIX + key));
    });
  }

  async writeEntry(entry: CacheEntry): Promise<void> {
    await this.enqueue(async () => {
      const text = JSON.stringify(entry);
      const size = new TextEncoder().encode(text).length;
      if (size > Math.min(MAX_ENTRY_BYTES, this.capacityBytes)) return;
      const replacedSize = this.sizeByKey.get(entry.key) ?? 0;
      const excessBytes = this.getTotalBytes() - replacedSize + size - this.capacityBytes;
      await this.removeKeys(this.selectEvictedKeys(excessBytes, entry.key));
      // The index is written first, so an interruption cannot leave bytes that it does not count.
      this.markUsed(entry.key, size);
      await AsyncStorage.setItem(INDEX_KEY, JSON.stringify([...this.sizeByKey]));
      await AsyncStorage.setItem(ENTRY_PREFIX + entry.key, text);
    });
  }

  async removeEntry(key: string): Promise<void> {
    await this.enqueue(() => this.removeKeys([key]));
  }

  /** Frees byteCount bytes or all that is left. Resolves to false when nothing was evicted. */
  async evictBytes(byteCount: number): Promise<boolean> {
    const hasEvicted = await this.enqueue(async () => {
      const keys = this.selectEvictedKeys(byteCount, null);
      await this.removeKeys(keys);
      return keys.length > 0;
    });
    return hasEvicted ?? false;
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    const result = this.lastOperation.then(operation).catch(() => null);
    this.lastOperation = result;
    return result;
  }

  private async loadIndex(): Promise<void> {
    const index = valibot.safeParse(storedIndexSchema, await AsyncStorage.getItem(INDEX_KEY));
    const storageKeys = await AsyncStorage.getAllKeys();
    const indexedEntries = index.success ? index.output : [];
    this.sizeByKey = new Map(
      indexedEntries.filter(([key]) => storageKeys.includes(ENTRY_PREFIX + key)),
    );

    const knownKeys = new Set([INDEX_KEY, ...indexedEntries.map(([key]) => ENTRY_PREFIX + key)]);
    const orphanKeys = storageKeys.filter(
      (key) => key.startsWith(KEY_PREFIX) && !knownKeys.has(key),
    );
    if (orphanKeys.length > 0) await AsyncStorage.multiRemove(orphanKeys);
  }

  private markUsed(key: string, size: number): void {
    this.sizeByKey.delete(key);
    this.sizeByKey.set(key, size);
  }

  private getTotalBytes(): number {
    return [...this.sizeByKey.values()].reduce((total, size) => total + size, 0);
  }

  private selectEvictedKeys(byteCount: number, excludedKey: string | null): string[] {
    if (byteCount <= 0) return [];
    const entries = [...this.sizeByKey].filter(([key]) => key !== excludedKey);
    const evictedKeys: string[] = [];
    let freedBytes = 0;
    for (const [key, size] of [
      ...entries.filter(([key]) => !this.isRetained(key)),
      ...entries.filter(([key]) => this.isRetained(key)),
    ]) {
      if (freedBytes >= byteCount) break;
      evictedKeys.push(key);
      freedBytes += size;
    }
    return evictedKeys;
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await AsyncStorage.multiRemove(keys.map((key) => ENTRY_PREFIX + key));
    for (const key of keys) this.sizeByKey.delete(key);
  }
}
