import { initLlama, type LlamaContext } from 'llama.rn';
import { Platform } from 'react-native';
import { createQueue, quietly } from '@/lib/async';
import type { Engine, WriteRequest } from '@/services/engine';

const CONTEXT_TOKENS = 2048;
// A prompt can be cancelled only between batches.
const BATCH_TOKENS = 256;
// llama.rn uses Metal on iPhones, but supports few Android GPUs.
const GPU_LAYERS = Platform.OS === 'ios' ? 99 : 0;
const SAMPLING = { temperature: 0.7, top_p: 0.8, top_k: 20, penalty_repeat: 1.05 };

// A context refuses work while it is busy, and two models would not fit in memory. So each load,
// completion and release waits for the one before it, whichever engine asked.
const inTurn = createQueue();

async function complete(
  context: LlamaContext,
  { messages, maxTokens, signal, onText }: WriteRequest,
) {
  const stop = () => context.stopCompletion();
  signal.addEventListener('abort', stop);
  try {
    await context.completion(
      { ...SAMPLING, messages, n_predict: maxTokens, enable_thinking: false },
      // A stop that comes before the completion has begun is forgotten, so it is repeated here.
      ({ token }) => (signal.aborted ? stop() : onText(token)),
    );
  } finally {
    signal.removeEventListener('abort', stop);
  }
}

export function createDownloadedEngine(modelUri: string): Engine {
  let context: LlamaContext | undefined;

  async function load() {
    context = await initLlama({
      model: modelUri,
      n_ctx: CONTEXT_TOKENS,
      n_parallel: 1,
      n_batch: BATCH_TOKENS,
      n_gpu_layers: GPU_LAYERS,
    });
  }

  async function write(request: WriteRequest) {
    if (!context) throw new Error('The model is not loaded.');
    if (!request.signal.aborted) await complete(context, request);
  }

  async function release() {
    const loaded = context;
    context = undefined;
    await loaded?.release();
  }

  return {
    load: () => inTurn(load),
    write: (request) => inTurn(() => write(request)),
    release() {
      context?.stopCompletion();
      quietly(inTurn(release));
    },
  };
}
