import { createStore } from 'zustand/vanilla';
import { wait } from '@/lib/time';
import type { ChatMessage, Engine, Engines } from '@/services/engine';

interface EngineControls {
  hasBuiltin: boolean;
  behaviour: 'works' | 'fails' | 'hangs' | 'cannotLoad';
  /** What it writes in place of its usual reply. */
  reply?: string;
}

const LOAD_MS = 200;
const WORD_MS = 40;
const BEFORE_EACH_WORD = /(?=\s)/;

const USUAL_REPLY =
  'What a lovely thing to talk about! ' +
  'This is only my stand-in brain, so I say the same to everything. ' +
  'On a phone, a real model answers you.';

export function createEnginesStandIn() {
  const controls = createStore<EngineControls>(() => ({ hasBuiltin: true, behaviour: 'works' }));
  const prompts: ChatMessage[][] = [];
  const inMemory = new Map<Engine, 'builtin' | 'downloaded'>();

  function createEngine(kind: 'builtin' | 'downloaded'): Engine {
    const engine: Engine = {
      async load() {
        const fits = controls.getState().behaviour !== 'cannotLoad';
        if (fits) inMemory.set(engine, kind);
        await wait(LOAD_MS);
        if (!fits) throw new Error('There is too little memory for the model.');
      },

      async write({ messages, signal, onText }) {
        const { behaviour, reply = USUAL_REPLY } = controls.getState();
        prompts.push(messages);
        if (behaviour === 'fails') throw new Error('The engine failed.');
        if (behaviour === 'hangs') return new Promise(() => {});
        for (const word of reply.split(BEFORE_EACH_WORD)) {
          await wait(WORD_MS);
          if (signal.aborted) return;
          onText(word);
        }
      },

      release: () => inMemory.delete(engine),
    };
    return engine;
  }

  const engines: Engines = {
    hasBuiltin: () => controls.getState().hasBuiltin,
    builtin: () => createEngine('builtin'),
    downloaded: () => createEngine('downloaded'),
  };

  return {
    ...engines,
    controls,
    /** Every prompt received, oldest first. */
    prompts,
    /** The models that hold memory now. */
    loaded: () => [...inMemory.values()],
  };
}
