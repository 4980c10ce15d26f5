import { createStore } from 'zustand/vanilla';
import { MODELS } from '@/downloads/models';
import { SECOND_MS, wait } from '@/lib/time';
import type { ModelFiles } from '@/services/modelFiles';

const WHOLE_MODEL_MS = 4 * SECOND_MS;
const PROGRESS_STEPS = 40;

/** A folder in which a file is only a name and a size. */
export function createModelFilesStandIn() {
  const controls = createStore(() => ({ fails: false, freeBytes: 32_000_000_000 }));
  const sizes = new Map<string, number>();
  const size = (name: string) => sizes.get(name) ?? 0;

  const files: ModelFiles = {
    freeBytes: () => controls.getState().freeBytes,
    uri: (name) => `file:///models/${name}`,
    size,

    async download(name, { url, firstByte, lastByte, signal, onProgress }) {
      const model = Object.values(MODELS).find((known) => known.url === url);
      if (!model) throw new Error(`There is no model at ${url}.`);
      const length = Math.min(lastByte + 1, model.bytes) - firstByte;
      let received = 0;
      while (received < length) {
        const step = Math.min(length - received, Math.ceil(model.bytes / PROGRESS_STEPS));
        await wait((WHOLE_MODEL_MS * step) / model.bytes);
        if (signal.aborted || controls.getState().fails) throw new Error('The download stopped.');
        received += step;
        onProgress(received);
      }
      sizes.set(name, length);
    },

    async append(from, to) {
      sizes.set(to, size(to) + size(from));
    },

    async move(from, to) {
      sizes.set(to, size(from));
      sizes.delete(from);
    },

    remove: (name) => sizes.delete(name),
  };

  return { ...files, controls };
}
