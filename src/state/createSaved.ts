import { createStore } from 'zustand/vanilla';
import { createQueue, quietly } from '@/lib/async';
import { SaveError, type Saved } from '@/lib/saved';
import type { Shelf } from './shelves';

export type StorageTrouble = 'unreadable' | 'unsaved';

export function createSaved<T>(
  shelf: Shelf<T>,
  report: (trouble: StorageTrouble) => void,
): Saved<T> {
  const store = createStore<T>(() => shelf.empty);
  const inOrder = createQueue();
  // Undefined until a read succeeds, so that nothing is written over what was never seen.
  let lastWritten: T | undefined;

  async function load() {
    try {
      const { value, isDamaged } = await shelf.read();
      lastWritten = value;
      store.setState(value, true);
      if (isDamaged) report('unreadable');
    } catch {
      report('unreadable');
    }
  }

  async function write(value: T) {
    try {
      if (lastWritten === undefined) throw new Error('The stored record has not been read.');
      await shelf.write(value, lastWritten);
      lastWritten = value;
    } catch (cause) {
      report('unsaved');
      throw new SaveError('A record could not be saved.', { cause });
    }
  }

  async function save(change: (current: T) => T) {
    const before = store.getState();
    const after = change(before);
    await write(after);
    // An update may have come in during the write.
    store.setState((current) => (current === before ? after : change(current)), true);
  }

  async function erase() {
    await shelf.clear();
    lastWritten = shelf.empty;
    store.setState(shelf.empty, true);
  }

  return {
    ...store,
    load: () => inOrder(load),
    save: (change) => inOrder(() => save(change)),
    update(change) {
      store.setState(change, true);
      quietly(inOrder(() => write(store.getState())));
    },
    erase: () => inOrder(erase),
  };
}
