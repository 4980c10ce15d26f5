import type { Stop } from '@/lib/async';

/** Scores one window of samples: a confidence from 0 to 1 for each of YAMNet's classes. */
export type SoundModel = (window: Float32Array<ArrayBuffer>) => Promise<Float32Array>;

/** Mono samples from -1 to 1, and how many of them really make a second. */
export type SamplesListener = (samples: Float32Array, sampleRate: number) => void;

export interface SoundClassifier {
  loadModel(fileUri: string): Promise<SoundModel>;
  /** Samples stay in memory. A microphone that cannot be read delivers none, and never throws. */
  openMicrophone(preferredRate: number, listener: SamplesListener): Stop;
}
