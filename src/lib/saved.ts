import type { StoreApi } from 'zustand/vanilla';

/** A zustand store whose state outlives the app. */
export interface Saved<T> extends StoreApi<T> {
  /** Writes the change, then shows it. Rejects with a SaveError, and changes nothing, on failure. */
  save(change: (current: T) => T): Promise<void>;
  /** Removes all that was stored for it, damaged copies included. */
  erase(): Promise<void>;
}

export class SaveError extends Error {}
