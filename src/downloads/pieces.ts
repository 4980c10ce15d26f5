import { createTimer, SECOND_MS } from '@/lib/time';
import type { ModelFiles, RangeRequest } from '@/services/modelFiles';
import type { Model } from './models';

/** iOS discards a request that fails, so a model comes in pieces and a failure costs only one. */
export const PIECE_BYTES = 8 * 1024 * 1024;
export const STALL_MS = 30 * SECOND_MS;

export const pieceName = (model: Model) => `${model.fileName}.piece`;

async function downloadUnlessStalled(files: ModelFiles, name: string, request: RangeRequest) {
  const controller = new AbortController();
  const giveUp = () => controller.abort();
  const stall = createTimer();
  stall.start(STALL_MS, giveUp);
  request.signal.addEventListener('abort', giveUp);
  try {
    await files.download(name, {
      ...request,
      signal: controller.signal,
      onProgress(bytesReceived) {
        stall.start(STALL_MS, giveUp);
        request.onProgress(bytesReceived);
      },
    });
  } finally {
    stall.cancel();
    request.signal.removeEventListener('abort', giveUp);
  }
}

/** Adds the next missing bytes to the model's file, or rejects and leaves the file as it was. */
export async function fetchNextPiece(
  model: Model,
  files: ModelFiles,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<void> {
  const piece = pieceName(model);
  const firstByte = files.size(model.fileName);
  const expected = Math.min(PIECE_BYTES, model.bytes - firstByte);
  try {
    await downloadUnlessStalled(files, piece, {
      url: model.url,
      firstByte,
      // The last piece asks past the end, which shows up a file that is longer than it should be.
      lastByte: firstByte + PIECE_BYTES - 1,
      signal,
      onProgress(received) {
        // A server that ignores the range starts again from the first byte.
        const reached = received > expected ? received : firstByte + received;
        onProgress(Math.min(1, reached / model.bytes));
      },
    });
    const received = files.size(piece);
    if (received === model.bytes) await files.move(piece, model.fileName);
    else if (received === expected) await files.append(piece, model.fileName);
    else throw new Error(`Expected ${expected} bytes, but received ${received}.`);
  } finally {
    files.remove(piece);
  }
}
