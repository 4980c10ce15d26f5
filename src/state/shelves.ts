import { z } from 'zod';
import type { KeyValueStorage } from '@/services/storage';

const FORMAT_VERSION = 1;

/** Where one kind of record is kept, and in what form. */
export interface Shelf<T> {
  empty: T;
  read(): Promise<{ value: T; isDamaged: boolean }>;
  write(value: T, lastWritten: T): Promise<void>;
  clear(): Promise<void>;
}

const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function decode<T>(schema: z.ZodType<T>, json: string): T | undefined {
  try {
    return schema.parse(envelope.parse(JSON.parse(json)).data);
  } catch {
    return undefined;
  }
}

async function keysStartingWith(storage: KeyValueStorage, ...prefixes: string[]) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Moves whatever cannot be understood to a key of its own, where nothing overwrites it. */
async function readValid<T>(storage: KeyValueStorage, keys: string[], schema: z.ZodType<T>) {
  const values: T[] = [];
  let isDamaged = false;
  for (const [key, json] of await storage.multiGet(keys)) {
    if (json === null) continue;
    const value = decode(schema, json);
    if (value !== undefined) {
      values.push(value);
      continue;
    }
    isDamaged = true;
    await storage.multiSet([[`unreadable/${key}/${Date.now()}`, json]]);
    await storage.multiRemove([key]);
  }
  return { values, isDamaged };
}

async function removeAll(storage: KeyValueStorage, name: string) {
  const keys = await keysStartingWith(storage, name, `unreadable/${name}`);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export function recordShelf<T>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<T>,
  empty: NoInfer<T>,
): Shelf<T> {
  return {
    empty,
    async read() {
      const { values, isDamaged } = await readValid(storage, [name], schema);
      return { value: values[0] ?? empty, isDamaged };
    },
    write: (value) => storage.multiSet([[name, encode(value)]]),
    clear: () => removeAll(storage, name),
  };
}

/** One key for each entry: a damaged one costs only itself, and a change writes only itself. */
export function listShelf<T extends { id: string }>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<T>,
  timeOf: (entry: T) => string,
): Shelf<T[]> {
  const keyOf = (entry: T) => `${name}/${entry.id}`;
  return {
    empty: [],
    async read() {
      const keys = await keysStartingWith(storage, `${name}/`);
      const { values, isDamaged } = await readValid(storage, keys, schema);
      return { value: values.sort((a, b) => (timeOf(a) < timeOf(b) ? -1 : 1)), isDamaged };
    },
    async write(entries, lastWritten) {
      const unchanged = new Set(lastWritten);
      const keptIds = new Set(entries.map((entry) => entry.id));
      const changed = entries.filter((entry) => !unchanged.has(entry));
      const removed = lastWritten.filter((entry) => !keptIds.has(entry.id));
      if (changed.length > 0)
        await storage.multiSet(changed.map((entry) => [keyOf(entry), encode(entry)]));
      if (removed.length > 0) await storage.multiRemove(removed.map(keyOf));
    },
    clear: () => removeAll(storage, name),
  };
}
