import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

import type { ResponseCache } from '@/services/cache/responseCache';

const EVICTION_STEP_BYTES = 500_000;

interface StorageListener {
  onReadError: (error: Error) => void;
  /** `error` is null once every row has been written. */
  onWriteSettled: (error: Error | null) => void;
}

/** AsyncStorage that gives up cached responses when there is no room for the user's data. */
export function createUserDataStorage(
  responseCache: ResponseCache,
  { onReadError, onWriteSettled }: StorageListener,
): Storage {
  const unreadableKeys = new Set<string>();
  const unwrittenValueByKey = new Map<string, string>();
  let lastWrite = Promise.resolve();

  async function writeRow(key: string, value: string): Promise<void> {
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      if (!(await responseCache.evictBytes(EVICTION_STEP_BYTES))) throw error;
      await writeRow(key, value);
    }
  }

  /** Includes the rows of earlier writes that failed, and goes on after a row that fails. */
  async function writeUnwrittenRows(): Promise<void> {
    let lastError: Error | null = null;
    for (const [key, value] of [...unwrittenValueByKey]) {
      try {
        await writeRow(key, value);
        if (unwrittenValueByKey.get(key) === value) unwrittenValueByKey.delete(key);
      } catch (error) {
        lastError = error as Error;
      }
    }
    onWriteSettled(lastError);
  }

  return {
    getItem: (key: string) =>
      AsyncStorage.getItem(key).catch((error: Error) => {
        unreadableKeys.add(key);
        onReadError(error);
        return null;
      }),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem(key: string, value: string) {
      // The slice of an unreadable row holds its initial state, which must not replace the row.
      if (unreadableKeys.has(key)) return Promise.resolve();
      unwrittenValueByKey.set(key, value);
      // Writes run one at a time, so that a retry cannot overwrite a later value.
      lastWrite = lastWrite.then(writeUnwrittenRows);
      return lastWrite;
    },
  };
}
