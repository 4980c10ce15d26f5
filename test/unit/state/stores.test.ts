import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SaveError } from '@/lib/saved';
import { MAX_KEY_LENGTH, MAX_MEMORIES, MAX_VALUE_LENGTH } from '@/memories/memory';
import { createMemoryBook } from '@/memories/memoryBook';
import { readFact } from '@/memories/readFact';
import { writtenFact } from '@/memories/writtenFact';
import { createStores } from '@/state/stores';
import { createStorageStandIn } from '../../../dev/standIns/storage';
import version1 from './version1.json';

async function openStores(storage = createStorageStandIn()) {
  const troubles = [];
  const stores = createStores(storage, (trouble) => troubles.push(trouble));
  await Promise.all(Object.values(stores).map((store) => store.load()));
  const book = createMemoryBook(stores.memories, () => crypto.randomUUID());
  return {
    ...stores,
    storage,
    troubles,
    book,
    remember: (key, value) => book.remember(readFact(`my ${key} is ${value}`, new Date())),
    values: () =>
      Object.fromEntries(stores.memories.getState().map(({ key, value }) => [key, value])),
  };
}

test('two quick changes both land', async () => {
  const app = await openStores();
  await Promise.all([app.remember('locker', '218'), app.remember('desk', '7')]);
  expect((await openStores(app.storage)).values()).toEqual({ locker: '218', desk: '7' });
});

test('one damaged memory does not take the rest with it', async () => {
  const app = await openStores();
  await app.remember('locker', '218');
  app.storage.entries.set('memories/damaged', '{"version":1,"da');
  expect((await openStores(app.storage)).values()).toEqual({ locker: '218' });
});

test.each(['not json', '{"version":99,"data":{}}'])(
  'the unreadable record %s is set aside, not overwritten',
  async (json) => {
    const storage = createStorageStandIn();
    storage.entries.set('settings', json);
    const app = await openStores(storage);
    await app.settings.save((settings) => ({ ...settings, onboarded: true }));
    expect([...storage.entries.values()]).toContain(json);
  },
);

test('nothing is written over a record that could not be read', async () => {
  const storage = createStorageStandIn();
  storage.controls.setState({ canRead: false });
  const app = await openStores(storage);
  await expect(app.settings.save((settings) => settings)).rejects.toThrow(SaveError);
});

test('a failed write is reported', async () => {
  const app = await openStores();
  app.storage.controls.setState({ canWrite: false });
  await app.remember('locker', '218').catch(() => {});
  expect(app.troubles).toEqual(['unsaved']);
});

test("a full book of the largest memories takes under half of Android's 6 MB", async () => {
  const app = await openStores();
  await app.book.write(writtenFact('🌱'.repeat(MAX_KEY_LENGTH), '🌱'.repeat(MAX_VALUE_LENGTH)), []);
  const bytes = Buffer.byteLength([...app.storage.entries].join());
  expect(bytes).toBeGreaterThan(4 * MAX_VALUE_LENGTH);
  expect(bytes * MAX_MEMORIES).toBeLessThan(3_000_000);
});

test('after any run of remember, edit, forget and restart, each key holds its last value', async () => {
  const step = fc.record({
    action: fc.constantFrom('remember', 'edit', 'forget', 'restart'),
    key: fc.constantFrom('locker', 'café', "sister's code", '鍵'),
    value: fc.constantFrom('218', '4 May', 'crème brûlée', '東京 🍣', 'less is more'),
  });

  async function holdsLastValues(steps) {
    let app = await openStores();
    const expected = {};
    for (const { action, key, value } of steps) {
      const stored = app.memories.getState().filter((memory) => memory.key === key);
      if (action === 'restart') app = await openStores(app.storage);
      if (action === 'remember') await app.remember(key, value);
      if (action === 'edit') await app.book.write(writtenFact(key, value, stored[0]), stored);
      if (action === 'forget') await app.book.forget(stored);

      if (action === 'forget') delete expected[key];
      else if (action !== 'restart') expected[key] = value;
    }
    expect((await openStores(app.storage)).values()).toEqual(expected);
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { size: 'medium' }), holdsLastValues), {
    seed: 4,
    numRuns: 60,
  });
});

test('everything stored in format 1 opens whole', async () => {
  const storage = createStorageStandIn();
  for (const [key, record] of Object.entries(version1))
    storage.entries.set(key, JSON.stringify(record));
  const stores = Object.values(createStores(storage, () => {}));
  await Promise.all(stores.map((store) => store.load()));
  const opened = stores.flatMap((store) => store.getState());
  expect(new Set(opened)).toEqual(new Set(Object.values(version1).flatMap(({ data }) => data)));
});
