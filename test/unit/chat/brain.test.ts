import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { type Brain, createBrain } from '@/chat/brain';
import { speakableSentences } from '@/chat/reply';
import { TimeoutError } from '@/lib/time';
import { createEnginesStandIn } from '../../../dev/standIns/engines';
import { collect, createTestBrain, finished } from './testBrain';

const MODEL_URI = 'file:///models/brain.gguf';

const write = (brain: Brain, signal = new AbortController().signal) =>
  brain.write([{ role: 'user', content: 'Hello' }], signal);

const replyOf = async (brain: Brain, signal?: AbortSignal) =>
  (await collect(write(brain, signal))).join('');

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('choosing an engine', () => {
  it('loads nothing until it is warmed up, and then loads once', () => {
    const { brain, engines } = createTestBrain();
    expect(brain.state()).toBe('ready');
    expect(engines.loaded()).toEqual([]);
    brain.warmUp();
    brain.warmUp();
    expect(engines.loaded()).toEqual(['builtin']);
  });

  it('falls back to the downloaded model on a phone with no built-in one', () => {
    const { brain, engines } = createTestBrain({ preferred: 'builtin', modelUri: MODEL_URI });
    engines.controls.setState({ hasBuiltin: false });
    brain.warmUp();
    expect(engines.loaded()).toEqual(['downloaded']);
  });

  it('is missing until the chosen model has been downloaded', async () => {
    const { brain, choices } = createTestBrain({ preferred: 'downloaded' });
    expect(brain.state()).toBe('missing');
    await expect(finished(replyOf(brain))).rejects.toThrow('No model');
    choices.modelUri = MODEL_URI;
    expect(brain.state()).toBe('ready');
  });

  it('frees the old model when the owner chooses the other', () => {
    const { brain, engines, choices } = createTestBrain({
      preferred: 'downloaded',
      modelUri: MODEL_URI,
    });
    brain.warmUp();
    choices.preferred = 'builtin';
    brain.warmUp();
    expect(engines.loaded()).toEqual(['builtin']);
  });
});

describe('a model that cannot be loaded', () => {
  async function brokenBrain() {
    const { brain, engines } = createTestBrain();
    engines.controls.setState({ behaviour: 'cannotLoad' });
    await expect(finished(replyOf(brain))).rejects.toThrow('memory');
    engines.controls.setState({ behaviour: 'works', reply: 'Hello again.' });
    return { brain, engines };
  }

  it('is not tried again on waking', async () => {
    const { brain, engines } = await brokenBrain();
    brain.warmUp();
    expect(brain.state()).toBe('broken');
    expect(engines.loaded()).toEqual([]);
  });

  it('gets a new chance after a release', async () => {
    const { brain } = await brokenBrain();
    brain.release();
    expect(brain.state()).toBe('ready');
    expect(await finished(replyOf(brain))).toBe('Hello again.');
  });
});

describe('writing', () => {
  it('throws when the engine fails, and stays ready for the next turn', async () => {
    const { brain, engines } = createTestBrain();
    engines.controls.setState({ behaviour: 'fails' });
    await expect(finished(replyOf(brain))).rejects.toThrow('failed');
    expect(brain.state()).toBe('ready');
  });

  it('gives up on an engine that hangs, and answers the next turn', async () => {
    const { brain, engines } = createTestBrain();
    engines.controls.setState({ behaviour: 'hangs' });
    await expect(finished(replyOf(brain))).rejects.toThrow(TimeoutError);
    engines.controls.setState({ behaviour: 'works', reply: 'Back again.' });
    expect(await finished(replyOf(brain))).toBe('Back again.');
  });

  it('gives up on a load that never ends', async () => {
    const standIn = createEnginesStandIn();
    const builtin = () => ({ ...standIn.builtin(), load: () => new Promise<void>(() => {}) });
    const engines = { ...standIn, builtin };
    const brain = createBrain({ engines, preferred: () => 'builtin', modelUri: () => undefined });
    await expect(finished(replyOf(brain))).rejects.toThrow(TimeoutError);
  });

  it('never prompts the engine when cancelled during the load', async () => {
    const { brain, engines } = createTestBrain();
    const controller = new AbortController();
    const reply = replyOf(brain, controller.signal);
    controller.abort();
    await expect(finished(reply)).rejects.toThrow('cancelled');
    expect(engines.prompts).toEqual([]);
  });

  it('cancels one reply when another begins', async () => {
    const { brain } = createTestBrain();
    const outcomes = await finished(Promise.allSettled([replyOf(brain), replyOf(brain)]));
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('ends the reply and frees the model on a release', async () => {
    const { brain, engines } = createTestBrain();
    const reply = replyOf(brain);
    await vi.advanceTimersByTimeAsync(400);
    brain.release();
    await expect(finished(reply)).rejects.toThrow('cancelled');
    expect(engines.loaded()).toEqual([]);
  });
});

describe('speaking while it writes', () => {
  async function afterFirstSentence() {
    const { brain, engines } = createTestBrain();
    engines.controls.setState({ reply: `Hello there. ${'Very '.repeat(50)}long.` });
    const sentences = speakableSentences(write(brain))[Symbol.asyncIterator]();
    const first = sentences.next();
    await vi.advanceTimersByTimeAsync(500);
    expect((await first).value.text).toBe('Hello there.');
    return sentences;
  }

  it('keeps writing while a sentence is being spoken', async () => {
    const sentences = await afterFirstSentence();
    await vi.advanceTimersByTimeAsync(60_000);
    expect((await sentences.next()).value.text).toMatch(/long\.$/);
  });

  it('stops the engine when the listener leaves the loop', async () => {
    const sentences = await afterFirstSentence();
    await sentences.return?.();
    await vi.advanceTimersToNextTimerAsync();
    expect(vi.getTimerCount()).toBe(0);
  });
});
