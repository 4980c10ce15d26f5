import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { wait } from '@/lib/time';
import { engines } from '@/phone/engines';
import type { Engine } from '@/services/engine';
import { finished } from './testBrain';

const native = vi.hoisted(() => ({
  calls: [] as string[],
  listeners: new Map<string, (event: object) => void>(),
}));

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

// As in llama.rn's source, a busy context refuses work, and a completion forgets an early stop.
vi.mock('llama.rn', () => ({
  async initLlama() {
    let busy = false;
    let stopped = false;
    native.calls.push('load');
    await wait(100);
    return {
      async completion(_: object, onToken: (data: { token: string }) => void) {
        if (busy) throw new Error('Context is busy');
        busy = true;
        await wait(10);
        stopped = false;
        for (const token of ['One', ' two', ' three']) {
          if (!stopped) onToken({ token });
          await wait(10);
        }
        native.calls.push(stopped ? 'stopped' : 'completed');
        busy = false;
      },
      stopCompletion: () => void (stopped = true),
      release: async () => native.calls.push('release'),
    };
  },
}));

vi.mock('@react-native-ai/apple', () => {
  const emitter = (name: string) => (listener: (event: object) => void) => {
    native.listeners.set(name, listener);
    return { remove: () => native.listeners.delete(name) };
  };
  return {
    AppleFoundationModels: {
      generateStream: () => 'ours',
      cancelStream: (id: string) => native.calls.push(`cancel ${id}`),
      onStreamUpdate: emitter('update'),
      onStreamComplete: emitter('complete'),
      onStreamError: emitter('error'),
    },
  };
});

function startWriting(engine: Engine) {
  const controller = new AbortController();
  const pieces: string[] = [];
  const written = engine.write({
    messages: [{ role: 'user', content: 'Count' }],
    maxTokens: 10,
    signal: controller.signal,
    onText: (text) => pieces.push(text),
  });
  return { pieces: written.then(() => pieces), cancel: () => controller.abort() };
}

beforeEach(() => {
  vi.useFakeTimers();
  native.calls = [];
});
afterEach(() => vi.useRealTimers());

describe('the downloaded engine', () => {
  it('writes a new reply straight after a cancelled one', async () => {
    const engine = engines.downloaded('file:///brain.gguf');
    await finished(engine.load());
    const first = startWriting(engine);
    await vi.advanceTimersByTimeAsync(1);
    first.cancel();
    expect(await finished(startWriting(engine).pieces)).toEqual(['One', ' two', ' three']);
    expect(await first.pieces).toEqual([]);
    expect(native.calls).toEqual(['load', 'stopped', 'completed']);
  });

  it('frees a model released during its load before it loads another', async () => {
    const engine = engines.downloaded('file:///brain.gguf');
    engine.load();
    engine.release();
    await finished(engines.downloaded('file:///brain.gguf').load());
    expect(native.calls).toEqual(['load', 'release', 'load']);
  });
});

describe('the built-in engine', () => {
  const emit = (name: string, event = {}) =>
    native.listeners.get(name)?.({ streamId: 'ours', ...event });

  it('passes on only the new text of its own stream', async () => {
    const { pieces } = startWriting(engines.builtin());
    emit('update', { content: 'One' });
    emit('update', { content: 'A cancelled reply', streamId: 'earlier' });
    emit('update', { content: 'One two' });
    emit('complete');
    expect(await pieces).toEqual(['One', ' two']);
  });

  it('rejects when the stream fails', async () => {
    const { pieces } = startWriting(engines.builtin());
    emit('error', { error: 'The model is not available' });
    await expect(pieces).rejects.toThrow('not available');
  });

  it('stops the stream, and stops listening, when cancelled', async () => {
    const { pieces, cancel } = startWriting(engines.builtin());
    cancel();
    await pieces;
    expect(native.calls).toEqual(['cancel ours']);
    expect(native.listeners.size).toBe(0);
  });
});
