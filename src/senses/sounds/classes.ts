import { EVERYDAY_SOUNDS, type EverydaySound } from '@/character/tags';

const MIN_CONFIDENCE = 0.7;

/** The YAMNet classes that make up each sound, by their place in the model's scores. */
export const CLASSES: Record<EverydaySound, Record<string, number>> = {
  doorbell: { doorbell: 349, dingDong: 350 },
  knock: { knock: 353 },
  sneeze: { sneeze: 44 },
  cough: { cough: 42, throatClearing: 43 },
  dog: { dog: 69, bark: 70, yip: 71, bowWow: 73 },
  cat: { cat: 76, meow: 78, caterwaul: 80 },
  laughter: { laughter: 13, babyLaughter: 14, giggle: 15, snicker: 16, belly: 17, chuckle: 18 },
  clapping: { clapping: 58, applause: 62 },
  baby: { babyCry: 20 },
  snoring: { snoring: 38 },
};

export function soundIn(scores: Float32Array): EverydaySound | undefined {
  const confidences = EVERYDAY_SOUNDS.map((sound) =>
    Math.max(...Object.values(CLASSES[sound]).map((index) => scores[index] ?? 0)),
  );
  const best = Math.max(...confidences);
  return best >= Math.fround(MIN_CONFIDENCE)
    ? EVERYDAY_SOUNDS[confidences.indexOf(best)]
    : undefined;
}
