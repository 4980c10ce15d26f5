import type { EverydaySound } from '@/character/tags';
import { CLASSES } from '@/senses/sounds/classes';
import { SAMPLE_RATE } from '@/senses/sounds/windows';
import type { SamplesListener, SoundClassifier } from '@/services/soundClassifier';

const CLASS_COUNT = 521;
const CONFIDENCE = 0.9;

interface SoundClassifierStandIn extends SoundClassifier {
  /** Makes a noise in the room, which the model then takes for this sound. */
  make(sound: EverydaySound): void;
  isListening(): boolean;
}

export function createSoundClassifierStandIn(): SoundClassifierStandIn {
  const listeners = new Set<SamplesListener>();
  const silence = new Float32Array(SAMPLE_RATE);
  const noise = Float32Array.from(silence, (_, index) => Math.sin(index) / 2);
  let scores = new Float32Array(CLASS_COUNT);

  return {
    loadModel: async () => async () => scores,
    openMicrophone(_preferredRate, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    make(sound) {
      scores = new Float32Array(CLASS_COUNT);
      for (const index of Object.values(CLASSES[sound])) scores[index] = CONFIDENCE;
      for (const samples of [silence, noise, silence]) {
        listeners.forEach((listener) => listener(samples, SAMPLE_RATE));
      }
    },
    isListening: () => listeners.size > 0,
  };
}
