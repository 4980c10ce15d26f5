import { faded, group, line, oval, placed, solid, type Drawing, type Vector } from './drawing';
import { HEART, SPARKLE, STAR } from './motifs';

/** Eyes are drawn for the left of the screen, and mirrored for the right. */
export const LEFT_EYE_AT: Vector = [-84, -18];

/** Pupils sit a little towards the nose, so that they meet the owner's eyes. */
export const PUPIL_INSET = 5;
const PUPIL_TRAVEL = { x: 14, y: 15 };

export type OpenEye = {
  outline: string;
  /** The straight band between the lids. Its edges run under the rim, which hides their error. */
  lids: { top: number; bottom: number; slant: number };
  pupil: { y: number; size: number };
};
export type Eye = OpenEye | { drawing: Drawing };

function open(outline: string, fit: Partial<OpenEye['lids'] & OpenEye['pupil']> = {}): Eye {
  const { top = -56, bottom = 55, slant = 0, y = 0, size = 1 } = fit;
  return { outline, lids: { top, bottom, slant }, pupil: { y, size } };
}

function shut(path: string, width: number): Eye {
  return { drawing: line(path, 'accent', width) };
}

const DOME = 'M-46 -8C-46 -42 -28 -56 0 -56S46 -42 46 -8';
const BOWL = 'C46 42 28 56 0 56S-46 42 -46 8Z';

export const EYES = {
  round: open(`${DOME}V8${BOWL}`),
  wide: open('M-52 -8C-52 -48 -30 -64 0 -64S52 -48 52 -8V8C52 48 30 64 0 64S-52 48 -52 8Z', {
    top: -64,
    bottom: 64,
    size: 1.15,
  }),
  small: open(oval(0, 4, 37, 41), { y: 4, size: 0.68 }),
  saucer: open(oval(0, 0, 56), { size: 1.1 }),
  smiling: open(`${DOME}V34Q0 14 -46 34Z`, { bottom: 27, y: -8 }),
  soft: open(`M-46 -18Q0 -36 46 -18V8${BOWL}`, { top: -23, y: 13, size: 0.9 }),
  half: open(`M-46 -6H46V8${BOWL}`, { top: -6, y: 17, size: 0.8 }),
  heavy: open('M-45 20L45 14C42 44 26 56 0 56S-40 46 -45 20Z', {
    top: 17,
    bottom: 56,
    slant: -4,
    y: 29,
    size: 0.6,
  }),
  sad: open(`M-46 -8Q0 -20 40 -46Q46 -30 46 8${BOWL}`, { top: -24, slant: -24, y: 12, size: 0.92 }),
  weary: open('M-45 12L45 -12L46 8C46 42 28 56 0 56S-44 44 -45 12Z', {
    top: 0,
    slant: -15,
    y: 21,
    size: 0.72,
  }),
  keen: open(`M-44 -38L46 -10V8${BOWL}`, { top: -23, slant: 17, y: 13, size: 0.88 }),
  glaring: open('M-46 -22L45 16C43 44 26 56 0 56S-46 42 -46 8Z', {
    top: -3,
    slant: 23,
    y: 22,
    size: 0.68,
  }),
  narrow: open('M-46 4C-44 -16 -26 -18 0 -18S44 -16 46 4C44 26 26 28 0 28S-44 26 -46 4Z', {
    top: -18,
    bottom: 28,
    y: 6,
    size: 0.66,
  }),
  happy: shut('M-42 18Q0 -50 42 18', 19),
  gentle: shut('M-40 14Q0 -20 40 14', 16),
  closed: shut('M-42 8Q0 48 42 8', 16),
  flat: shut('M-40 14H40', 16),
  downcast: shut('M-42 24Q10 32 40 -6', 16),
  scrunched: shut('M-34 -22L38 8L-34 34M-42 6L30 8', 13),
  squeezed: shut('M-34 -32L34 2L-34 34', 19),
  crossed: shut('M-30 -30L30 30M30 -30L-30 30', 18),
  blank: shut(oval(0, 0, 38, 44), 14),
  spiral: shut(
    'M2 2a8 8 0 0 1 -14 -6a17 17 0 0 1 33 2a27 27 0 0 1 -53 4a38 38 0 0 1 75 -10a46 46 0 0 1 -26 48',
    10,
  ),
  dot: { drawing: solid(oval(6, 8, 17, 21), 'accent') },
  heart: { drawing: solid(HEART, 'blush', 12) },
  sparkle: { drawing: solid(SPARKLE, 'gold', 12) },
  star: { drawing: solid(STAR, 'gold', 14) },
} satisfies Record<string, Eye>;

const dark = solid(oval(0, 0, 30, 37), 'ink');
const lowGlint = faded(solid(oval(-11, 15, 4.5), 'cream'), 0.8);
const plain = group(dark, solid(oval(10, -15, 11), 'cream'), lowGlint);

/** None is larger than the plain one, which is what each eye leaves room for. */
export const PUPILS = {
  plain,
  tiny: placed(plain, 0, 0, 0.45),
  glossy: group(dark, solid(oval(8, -13, 15) + oval(-13, 13, 8) + oval(10, 20, 4), 'cream')),
  teary: group(
    dark,
    solid('M-27 16Q-13 8 0 15T27 14C22 30 12 37 0 37S-22 30 -27 16Z', 'sky'),
    solid(oval(9, -14, 13) + oval(-14, 0, 6), 'cream'),
  ),
  twinkling: group(dark, placed(solid(SPARKLE, 'cream', 10), 4, -6, 0.42), lowGlint),
  starry: group(dark, placed(solid(STAR, 'gold', 12), 0, -1, 0.42)),
  smitten: group(dark, placed(solid(HEART, 'blush', 12), 0, 1, 0.42)),
  slit: group(solid('M0 -37Q26 0 0 37Q-26 0 0 -37Z', 'ink'), solid(oval(5, -12, 6), 'cream')),
} satisfies Record<string, Drawing>;

export type EyeName = keyof typeof EYES;
export type PupilName = keyof typeof PUPILS;

export const eyeball = (eye: OpenEye) => solid(eye.outline, 'accent', 12);
export const eyeRim = (eye: OpenEye) => line(eye.outline, 'accent', 8);

/** Where a look puts the pupil. However far the look, the pupil stays within the rim. */
export function pupilOffset({ pupil }: OpenEye, lookX: number, lookY: number) {
  'worklet';
  const share = Math.min(1, pupil.size) / Math.max(1, Math.hypot(lookX, lookY));
  return { x: lookX * share * PUPIL_TRAVEL.x, y: pupil.y + lookY * share * PUPIL_TRAVEL.y };
}
