import { quietly } from '@/lib/async';
import type { ChatMessage, Engine, Engines } from '@/services/engine';
import { streamReply } from './streamReply';

export interface Brain {
  /** Missing: no model is ready. Broken: it failed to load, and is tried again after a release. */
  state(): 'ready' | 'missing' | 'broken';
  /** Starts loading the model, so that it is ready by the time the owner stops speaking. */
  warmUp(): void;
  /**
   * Streams a reply, and cancels the one before it. Throws if the engine fails or hangs, or the
   * reply is cancelled, so that half a reply is never taken for a whole one.
   */
  write(messages: ChatMessage[], signal: AbortSignal): AsyncIterable<string>;
  release(): void;
}

interface BrainOptions {
  engines: Engines;
  preferred(): 'builtin' | 'downloaded';
  /** Undefined until the downloaded model is whole. */
  modelUri(): string | undefined;
}

interface OpenModel {
  source: string;
  engine: Engine;
  loading: Promise<void>;
  failed: boolean;
}

const BUILTIN = 'builtin';

export function createBrain({ engines, preferred, modelUri }: BrainOptions): Brain {
  let open: OpenModel | undefined;
  let writing: AbortController | undefined;

  function chosenSource(): string | undefined {
    return preferred() === 'builtin' && engines.hasBuiltin() ? BUILTIN : modelUri();
  }

  function openModel(source: string): OpenModel {
    const engine = source === BUILTIN ? engines.builtin() : engines.downloaded(source);
    const model = { source, engine, loading: engine.load(), failed: false };
    model.loading.catch(() => {
      model.failed = true;
    });
    return model;
  }

  async function loadEngine(): Promise<Engine> {
    const source = chosenSource();
    if (open?.source !== source) {
      open?.engine.release();
      open = source ? openModel(source) : undefined;
    }
    if (!open) throw new Error('No model is ready.');
    const { engine, loading } = open;
    await loading;
    return engine;
  }

  return {
    state() {
      const source = chosenSource();
      if (!source) return 'missing';
      return open?.source === source && open.failed ? 'broken' : 'ready';
    },

    warmUp: () => quietly(loadEngine()),

    async *write(messages, signal) {
      if (signal.aborted) throw new Error('The reply was cancelled before it began.');
      const controller = new AbortController();
      const cancel = () => controller.abort();
      writing?.abort();
      writing = controller;
      signal.addEventListener('abort', cancel);
      try {
        yield* streamReply(loadEngine(), messages, controller.signal);
      } finally {
        signal.removeEventListener('abort', cancel);
        cancel();
      }
    },

    release() {
      writing?.abort();
      open?.engine.release();
      open = undefined;
    },
  };
}
