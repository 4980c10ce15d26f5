import { createStore, type StoreApi } from 'zustand/vanilla';
import { createQueue } from '@/lib/async';
import type { ModelFiles } from '@/services/modelFiles';
import type { Model } from './models';
import { fetchNextPiece, pieceName } from './pieces';

export interface DownloadStatus {
  /** A download that was cancelled, or cut off by closing the app, is "none" with some progress. */
  state: 'none' | 'downloading' | 'ready' | 'failed';
  /** From 0 to 1. */
  progress: number;
  problem?: 'noSpace' | 'interrupted';
}

export interface Download {
  store: StoreApi<DownloadStatus>;
  bytes: number;
  /** Starts or resumes. Never rejects: a failure shows in the store. */
  start(): Promise<void>;
  /** Stops, and keeps the bytes so far. */
  cancel(): void;
  remove(): Promise<void>;
  /** Undefined until the file is whole. */
  uri(): string | undefined;
}

/** Room for the piece on its way, and for the app to go on saving its records. */
const SPARE_BYTES = 50_000_000;

export function createDownload(model: Model, files: ModelFiles): Download {
  const store = createStore<DownloadStatus>(statusOnDisk);
  // A cancelled run may still be writing, so whatever touches the files next waits for it.
  const inTurn = createQueue();
  let running: { controller: AbortController; ended: Promise<void> } | undefined;

  function statusOnDisk(): DownloadStatus {
    const size = files.size(model.fileName);
    if (size === model.bytes) return { state: 'ready', progress: 1 };
    return { state: 'none', progress: size < model.bytes ? size / model.bytes : 0 };
  }

  const show = (status: DownloadStatus) => store.setState(status, true);
  const missingBytes = () => model.bytes - files.size(model.fileName);
  const hasRoom = () => files.freeBytes() >= missingBytes() + SPARE_BYTES;

  // It never retries by itself: the phone may have left Wi-Fi, and mobile data needs a yes.
  async function fetchMissingBytes(signal: AbortSignal) {
    // Closing the app can leave a piece behind, which would count against the free space.
    files.remove(pieceName(model));
    if (missingBytes() < 0) files.remove(model.fileName);
    while (missingBytes() > 0 && !signal.aborted) {
      if (!hasRoom()) throw new Error('The model does not fit.');
      await fetchNextPiece(model, files, signal, (progress) => {
        if (!signal.aborted) show({ state: 'downloading', progress });
      });
    }
  }

  function failure(): DownloadStatus {
    return { ...statusOnDisk(), state: 'failed', problem: hasRoom() ? 'interrupted' : 'noSpace' };
  }

  async function run(signal: AbortSignal) {
    const outcome = await fetchMissingBytes(signal).then(statusOnDisk, failure);
    if (signal.aborted) {
      // A piece can land just after a cancel, and it may have been the last.
      if (!running) show(statusOnDisk());
      return;
    }
    running = undefined;
    show(outcome);
  }

  function cancel() {
    running?.controller.abort();
    running = undefined;
    show(statusOnDisk());
  }

  return {
    store,
    bytes: model.bytes,
    cancel,

    async start() {
      if (running) return running.ended;
      if (missingBytes() === 0) return;
      const controller = new AbortController();
      const ended = inTurn(() => run(controller.signal));
      running = { controller, ended };
      show({ ...statusOnDisk(), state: 'downloading' });
      return ended;
    },

    remove() {
      cancel();
      return inTurn(async () => {
        files.remove(pieceName(model));
        files.remove(model.fileName);
        if (!running) show(statusOnDisk());
      });
    },

    uri: () => (store.getState().state === 'ready' ? files.uri(model.fileName) : undefined),
  };
}
