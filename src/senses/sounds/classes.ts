import { EVERYDAY_SOUNDS, type EverydaySound } from '@/character/tags';

/** Rounded as the model's 32-bit scores are, so that a score of just 0.7 is enough. */
const MIN_CONFIDENCE = Math.fround(0.7);

/**
 * The YAMNet classes of each sound, by their place in the model's scores. It splits its belief in
 * some sounds between sibling classes. Where it is sure without them, they only add mistakes.
 */
export const CLASSES: Record<EverydaySound, Record<string, number>> = {
  doorbell: { doorbell: 349, dingDong: 350 },
  knock: { knock: 353 },
  sneeze: { sneeze: 44 },
  cough: { cough: 42 },
  dog: { dog: 69 },
  cat: { cat: 76, meow: 78 },
  laughter: { laughter: 13, giggle: 15, snicker: 16, bellyLaugh: 17, chuckle: 18 },
  clapping: { hands: 56, clapping: 58, applause: 62 },
  baby: { crying: 19, babyCry: 20 },
  snoring: { snoring: 38 },
};

/** The chance that at least one of the sound's classes is right, taking each by itself. */
function confidenceIn(sound: EverydaySound, scores: Float32Array): number {
  let doubt = 1;
  for (const index of Object.values(CLASSES[sound])) doubt *= 1 - (scores[index] ?? 0);
  return 1 - doubt;
}

/** The likeliest everyday sound, if the model is sure enough of it. */
export function soundIn(scores: Float32Array): EverydaySound | undefined {
  const confidences = EVERYDAY_SOUNDS.map((sound) => confidenceIn(sound, scores));
  const best = Math.max(...confidences);
  return best >= MIN_CONFIDENCE ? EVERYDAY_SOUNDS[confidences.indexOf(best)] : undefined;
}
