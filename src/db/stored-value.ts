import type * as z from 'zod/mini';

import type { KeyValueStore } from '@/services/key-value-store';

import { parseRecord } from './parse-record';

export interface StoredValue<Value> {
  /** Resolves to null when the record is absent, unreadable or invalid. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

/**
 * A JSON record that the app can run without, such as a preference or a cache. Storage failures
 * are logged and never reject. Do not use it for the user's work.
 */
export function createStoredValue<Value>(
  keyValueStore: Pick<KeyValueStore, 'getItem' | 'setItem'>,
  key: string,
  schema: z.ZodMiniType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      try {
        return parseRecord(schema, await keyValueStore.getItem(key));
      } catch (error) {
        console.warn(`failed to read key "${key}"`, error);
        return null;
      }
    },
    async write(value) {
      try {
        await keyValueStore.setItem(key, JSON.stringify(value));
      } catch (error) {
        console.warn(`failed to write key "${key}"`, error);
      }
    },
  };
}
