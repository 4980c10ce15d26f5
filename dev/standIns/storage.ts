import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/storage';

export function createStorageStandIn() {
  const controls = createStore(() => ({ canRead: true, canWrite: true }));
  const entries = new Map<string, string>();

  function check(ability: 'canRead' | 'canWrite') {
    if (!controls.getState()[ability]) throw new Error('The disk failed.');
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...entries.keys()],
    async multiGet(keys) {
      check('canRead');
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    async multiSet(pairs) {
      check('canWrite');
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      check('canWrite');
      keys.forEach((key) => entries.delete(key));
    },
  };
  return { ...storage, controls, entries };
}

/** Keeps the dev entry's records apart from the real app's on the same phone. */
export function underPrefix(prefix: string, storage: KeyValueStorage): KeyValueStorage {
  const long = (key: string) => prefix + key;
  const short = (key: string) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(short),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(long))).map(([key, value]) => [short(key), value]),
    multiSet: (pairs) => storage.multiSet(pairs.map(([key, value]) => [long(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(long)),
  };
}
