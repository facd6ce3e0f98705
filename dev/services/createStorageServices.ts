import type { AppServices } from '../../src/services/types';

const STORAGE_PREFIX = 'storage/';
export const SECRET_KEY = 'keystore/secret';

/** The subset of `Map` that the fakes need from their backing store. */
export interface KeyValueStore {
  get(key: string): string | null | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

/** Fakes storage and the keystore under separate key prefixes of `store`. */
export function createStorageServices(
  store: KeyValueStore,
): Pick<AppServices, 'storage' | 'keystore'> {
  const readValue = (key: string) => store.get(STORAGE_PREFIX + key) ?? null;

  return {
    storage: {
      async getItem(key) {
        return readValue(key);
      },
      async setItem(key, value) {
        store.set(STORAGE_PREFIX + key, value);
      },
      async removeItem(key) {
        store.delete(STORAGE_PREFIX + key);
      },
      async getAllKeys() {
        return [...store.keys()]
          .filter(key => key.startsWith(STORAGE_PREFIX))
          .map(key => key.slice(STORAGE_PREFIX.length));
      },
      async getMany(keys) {
        return Object.fromEntries(keys.map(key => [key, readValue(key)]));
      },
      async removeMany(keys) {
        keys.forEach(key => store.delete(STORAGE_PREFIX + key));
      },
    },
    keystore: {
      async readSecret() {
        return store.get(SECRET_KEY) ?? null;
      },
      async writeSecret(value) {
        store.set(SECRET_KEY, value);
      },
      async clearSecret() {
        store.delete(SECRET_KEY);
      },
    },
  };
}
