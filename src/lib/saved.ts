import type { StoreApi } from 'zustand/vanilla';

/** A zustand store whose state outlives the app. */
export interface Saved<T> extends StoreApi<T> {
  load(): Promise<void>;
  /** Writes the change, then shows it. Rejects with a SaveError, and changes nothing, on failure. */
  save(change: (current: T) => T): Promise<void>;
  /** Shows the change at once, then writes it: for what must take effect even on a full disk. */
  update(change: (current: T) => T): void;
  /** Removes all that was stored for it, damaged copies included. */
  erase(): Promise<void>;
}

export class SaveError extends Error {}
