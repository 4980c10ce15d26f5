import type { EverydaySound } from '@/character/tags';
import { quietly, type Stop } from '@/lib/async';
import type { SamplesListener, SoundClassifier, SoundModel } from '@/services/soundClassifier';

import { soundIn } from './classes';
import { createResampler } from './resample';
import { createWindowCutter, SAMPLE_RATE } from './windows';

interface Hearing {
  classifier: SoundClassifier;
  modelUri: string;
  /** Whatever arrives while this holds is dropped, and never judged later. */
  isDeaf: () => boolean;
  /** A sound that goes on is reported again and again, a few times a second. */
  onSound: (sound: EverydaySound) => void;
}

/** Listens until stopped. If the model or the microphone fails, it simply hears nothing. */
export function listenForSounds({ classifier, modelUri, isDeaf, onSound }: Hearing): Stop {
  let isStopped = false;
  let isJudging = false;
  let closeMicrophone: Stop | undefined;

  async function judge(model: SoundModel, window: Float32Array<ArrayBuffer>) {
    // A slow phone skips windows: a queue would make it react ever later.
    if (isJudging) return;
    isJudging = true;
    try {
      const sound = soundIn(await model(window));
      if (sound && !isStopped && !isDeaf()) onSound(sound);
    } finally {
      isJudging = false;
    }
  }

  function hearWith(model: SoundModel): SamplesListener {
    const resample = createResampler(SAMPLE_RATE);
    const windows = createWindowCutter((window) => quietly(judge(model, window)));
    return (samples, sampleRate) => {
      if (isDeaf()) windows.forget();
      else windows.add(resample(samples, sampleRate));
    };
  }

  async function start() {
    const model = await classifier.loadModel(modelUri);
    if (!isStopped) closeMicrophone = classifier.openMicrophone(SAMPLE_RATE, hearWith(model));
  }

  quietly(start());
  return () => {
    isStopped = true;
    closeMicrophone?.();
  };
}
