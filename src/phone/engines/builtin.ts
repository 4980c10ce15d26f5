import { AppleFoundationModels as apple } from '@react-native-ai/apple';
import type { Engine, WriteRequest } from '@/services/engine';

// Without topP or topK the model gives the same words every time.
const SAMPLING = { temperature: 0.7, topP: 0.9 };

export const hasBuiltin = () => apple.isAvailable();

function write({ messages, maxTokens, signal, onText }: WriteRequest): Promise<void> {
  let subscriptions: { remove(): void }[] = [];
  return new Promise<void>((resolve, reject) => {
    let ownId = '';
    let lengthSoFar = 0;
    // An unavailable model reports its error before generateStream returns, so listen first.
    subscriptions = [
      apple.onStreamUpdate(({ streamId, content }) => {
        // Each update holds the whole reply so far.
        if (streamId !== ownId || content.length <= lengthSoFar) return;
        onText(content.slice(lengthSoFar));
        lengthSoFar = content.length;
      }),
      apple.onStreamComplete(({ streamId }) => {
        if (streamId === ownId) resolve();
      }),
      apple.onStreamError(({ streamId, error }) => {
        if (streamId === ownId) reject(new Error(error));
      }),
    ];
    ownId = apple.generateStream(messages, { ...SAMPLING, maxTokens });

    function cancel() {
      apple.cancelStream(ownId);
      // A cancelled stream never reports that it is complete.
      resolve();
    }
    signal.addEventListener('abort', cancel);
    subscriptions.push({ remove: () => signal.removeEventListener('abort', cancel) });
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/** The system loads and frees its own model. */
export function createBuiltinEngine(): Engine {
  return { load: async () => {}, write, release() {} };
}
