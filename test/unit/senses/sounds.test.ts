import { expect, test, vi } from 'vitest';

import { EVERYDAY_SOUNDS } from '@/character/tags';
import { listenForSounds } from '@/senses/sounds';
import type { SamplesListener, SoundClassifier, SoundModel } from '@/services/soundClassifier';

import { createSoundClassifierStandIn } from '../../../dev/standIns/soundClassifier';

const [SPEECH, LAUGHTER, GIGGLE, COUGH, SNEEZE] = [0, 13, 15, 42, 44];

const settle = () => new Promise((resolve) => setImmediate(resolve));

function scoresOf(classes: Record<number, number>) {
  return Float32Array.from({ length: 521 }, (_, index) => classes[index] ?? 0);
}

function listenWith(classifier: SoundClassifier) {
  const onSound = vi.fn();
  const isDeaf = vi.fn(() => false);
  const stop = listenForSounds({ classifier, modelUri: 'file:///yamnet.tflite', isDeaf, onSound });
  return { onSound, isDeaf, stop };
}

/** A room that has been silent for a second, whose model gives every window these scores. */
async function createRoom(classes: Record<number, number> = { [SNEEZE]: 0.9 }, rate = 16_000) {
  const model = vi.fn<SoundModel>(async () => scoresOf(classes));
  let hear: SamplesListener | undefined;
  const listening = listenWith({
    loadModel: async () => model,
    openMicrophone(_preferredRate, listener) {
      hear = listener;
      return () => (hear = undefined);
    },
  });

  async function playTone(seconds: number, volume: number) {
    const tone = new Float32Array(seconds * rate).map(
      (_, index) => volume * Math.sin((2 * Math.PI * 440 * index) / rate),
    );
    for (let start = 0; start < tone.length; start += 512) {
      hear?.(tone.subarray(start, start + 512), rate);
      await settle();
    }
  }

  async function makeNoise() {
    await playTone(0.2, 0.5);
    await playTone(1.5, 0);
  }

  function stallModel() {
    let answer = () => {};
    model.mockReturnValueOnce(
      new Promise((resolve) => (answer = () => resolve(scoresOf(classes)))),
    );
    return () => {
      answer();
      return settle();
    };
  }

  await settle();
  await playTone(1, 0);
  return { ...listening, model, playTone, makeNoise, stallModel };
}

async function heardFrom(classes: Record<number, number>) {
  const room = await createRoom(classes);
  await room.makeNoise();
  return room.onSound.mock.lastCall?.[0];
}

test('each of the ten sounds is heard as itself', async () => {
  const classifier = createSoundClassifierStandIn();
  const { onSound } = listenWith(classifier);
  await settle();
  for (const sound of EVERYDAY_SOUNDS) {
    classifier.make(sound);
    await settle();
  }
  expect(onSound.mock.calls.flat()).toEqual(EVERYDAY_SOUNDS);
});

test('a confidence of 0.7 is enough, and 0.69 is not', async () => {
  expect(await heardFrom({ [SNEEZE]: 0.7 })).toBe('sneeze');
  expect(await heardFrom({ [SNEEZE]: 0.69 })).toBeUndefined();
});

test('sibling classes count together, but different sounds do not', async () => {
  expect(await heardFrom({ [LAUGHTER]: 0.5, [GIGGLE]: 0.5 })).toBe('laughter');
  expect(await heardFrom({ [COUGH]: 0.5, [SNEEZE]: 0.5 })).toBeUndefined();
});

test('the likelier of two sounds wins', async () => {
  expect(await heardFrom({ [COUGH]: 0.9, [SNEEZE]: 0.8 })).toBe('cough');
});

test('speech is no everyday sound', async () => {
  expect(await heardFrom({ [SPEECH]: 1 })).toBeUndefined();
});

test('a quiet room runs no model', async () => {
  const room = await createRoom();
  await room.playTone(10, 0.002);
  expect(room.model).not.toHaveBeenCalled();
});

test('a steady hum soon runs no model, and a noise above it still does', async () => {
  const room = await createRoom();
  await room.playTone(6, 0.05);
  room.model.mockClear();
  await room.playTone(20, 0.05);
  expect(room.model).not.toHaveBeenCalled();
  await room.makeNoise();
  expect(room.model).toHaveBeenCalled();
});

test.each([8000, 16_000, 44_100, 48_000])(
  'a tone recorded at %i Hz reaches the model at its own pitch and volume',
  async (rate) => {
    const room = await createRoom({}, rate);
    await room.playTone(2, 0.5);
    const window = [...(room.model.mock.lastCall?.[0] ?? [])];
    const cycles = window.filter((sample, index) => sample >= 0 && (window[index - 1] ?? 0) < 0);
    expect(window).toHaveLength(15_600);
    expect(Math.abs(cycles.length - 440 * 0.975)).toBeLessThanOrEqual(1);
    expect(Math.max(...window)).toBeCloseTo(0.5, 2);
  },
);

test('a noise picked up while deaf is not judged later, and nor is its echo', async () => {
  const room = await createRoom();
  room.isDeaf.mockReturnValue(true);
  await room.playTone(1, 0.5);
  room.isDeaf.mockReturnValue(false);
  await room.playTone(0.2, 0.3);
  await room.playTone(2, 0);
  expect(room.model).not.toHaveBeenCalled();
});

test('a noise cut short by deafness is forgotten, and the next one is heard', async () => {
  const room = await createRoom();
  await room.playTone(0.1, 0.5);
  room.isDeaf.mockReturnValueOnce(true);
  await room.playTone(2, 0);
  expect(room.model).not.toHaveBeenCalled();
  await room.makeNoise();
  expect(room.onSound).toHaveBeenCalledWith('sneeze');
});

test('windows do not queue up behind a slow model', async () => {
  const room = await createRoom();
  const answer = room.stallModel();
  await room.makeNoise();
  await room.makeNoise();
  await answer();
  expect(room.model).toHaveBeenCalledOnce();
});

test('an answer that comes once it has gone deaf is dropped', async () => {
  const room = await createRoom();
  const answer = room.stallModel();
  await room.makeNoise();
  room.isDeaf.mockReturnValue(true);
  await answer();
  expect(room.onSound).not.toHaveBeenCalled();
});

test('an answer that comes after a stop is dropped', async () => {
  const room = await createRoom();
  const answer = room.stallModel();
  await room.makeNoise();
  room.stop();
  await answer();
  expect(room.onSound).not.toHaveBeenCalled();
});

test('hearing goes on after the model fails once', async () => {
  const room = await createRoom();
  room.model.mockRejectedValueOnce(new Error('Out of memory'));
  await room.makeNoise();
  expect(room.onSound).toHaveBeenCalledWith('sneeze');
});

test('stopping releases the microphone', async () => {
  const classifier = createSoundClassifierStandIn();
  const { stop } = listenWith(classifier);
  await settle();
  expect(classifier.isListening()).toBe(true);
  stop();
  expect(classifier.isListening()).toBe(false);
});

test('stopping while the model loads leaves the microphone closed', async () => {
  const classifier = createSoundClassifierStandIn();
  listenWith(classifier).stop();
  await settle();
  expect(classifier.isListening()).toBe(false);
});

test('a model that cannot load leaves the microphone closed', async () => {
  const classifier = createSoundClassifierStandIn();
  listenWith({ ...classifier, loadModel: () => Promise.reject(new Error('Damaged file')) });
  await settle();
  expect(classifier.isListening()).toBe(false);
});
