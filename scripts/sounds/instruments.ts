export interface Instrument {
  /** How long a note sounds, in seconds, when it is held for `held` seconds. */
  lasts(held: number): number;
  /** The wave's height `time` seconds into the note. */
  wave(hertz: number, time: number, held: number): number;
}

type Overtone = [ratio: number, level: number];

const STRIKE_SECONDS = 0.004;
// A struck note has fallen to a thousandth of its level by the time it is cut off.
const DECAY = Math.log(1000);

function sine(hertz: number, time: number): number {
  return Math.sin(2 * Math.PI * hertz * time);
}

/** Rises smoothly from 0 to 1 as `progress` does, and stays there. */
function ease(progress: number): number {
  return Math.sin((Math.min(1, progress) * Math.PI) / 2) ** 2;
}

/** Rings for the same time however long it is held; the higher overtones die first. */
function struck(ring: number, overtones: Overtone[]): Instrument {
  return {
    lasts: () => ring,
    wave(hertz, time) {
      const left = (ratio: number) => Math.exp((-DECAY * Math.sqrt(ratio) * time) / ring);
      const tone = overtones.reduce(
        (sum, [ratio, level]) => sum + level * left(ratio) * sine(hertz * ratio, time),
        0,
      );
      return ease(time / STRIKE_SECONDS) * tone;
    },
  };
}

/** Swells, sounds for as long as it is held, and fades. */
function sustained(swell: number, fade: number, overtones: Overtone[]): Instrument {
  return {
    lasts: (held) => held + fade,
    wave(hertz, time, held) {
      const tone = overtones.reduce(
        (sum, [ratio, level]) => sum + level * sine(hertz * ratio, time),
        0,
      );
      return ease(time / swell) * ease((held + fade - time) / fade) * tone;
    },
  };
}

export const musicBox = struck(4, [
  [1, 1],
  [2, 0.18],
  [3, 0.05],
  [6.27, 0.03],
]);

export const bell = struck(2, [
  [1, 1],
  [2, 0.35],
  [3.01, 0.12],
  [4.2, 0.05],
]);

export const marimba = struck(1.6, [
  [1, 1],
  [2, 0.12],
  [4, 0.16],
]);

export const pip = struck(0.35, [
  [1, 1],
  [2, 0.3],
  [3, 0.12],
]);

export const flute = sustained(0.07, 0.1, [
  [1, 1],
  [2, 0.16],
  [3, 0.07],
]);

// The slightly mistuned overtones beat slowly against each other, which makes the sound drift.
export const pad = sustained(0.7, 1, [
  [1, 1],
  [1.004, 0.35],
  [1.997, 0.25],
  [2.003, 0.15],
  [3, 0.06],
]);

/** Overtones with no common pitch add up to noise. */
export const click = struck(
  0.12,
  Array.from({ length: 60 }, (_, index) => [1.035 ** index, Math.cos(index ** 2)]),
);
