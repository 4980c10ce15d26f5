import {
  box,
  edged,
  faded,
  group,
  line,
  oval,
  pair,
  placed,
  solid,
  type Drawing,
} from '../drawing';
import { drop, star } from '../motifs';
import type { Outfit } from './outfit';

/** A hat sits to one side, to leave room for the sprout. */
const hat = (...parts: Drawing[]): Outfit => ({
  front: placed(group(...parts), -102, -108, 1, -18),
});

const scarf = group(
  line('M-104 110Q0 146 104 110M84 120l34 14', 'red', 26),
  line('M-64 112l-4 18M-22 118l-1 19M22 118l1 19M64 112l4 18', 'cream', 7),
);
const headband = line('M-160 -40C-160 -142 160 -142 160 -40', 'slate', 9);
const gum = group(solid(oval(0, 0, 54), 'blush'), line('M-36 -10Q-32 -32 -12 -37', 'cream', 7));

export const ACCESSORIES = {
  glasses: {
    front: pair(line(`${oval(-86, -18, 70)}M-16 -26Q-8 -34 0 -34M-156 -28l-18 -8`, 'tan', 8)),
  },
  sunglasses: {
    front: group(
      pair(
        {
          path: 'M-152 -58H-20C-14 70 -158 70 -152 -58Z',
          fill: 'ink',
          stroke: 'accent',
          width: 11,
        },
        line('M-170 -58H0', 'accent', 13),
      ),
      line('M-118 -4l30 -32M-92 4l14 -15M54 -4l30 -32M80 4l14 -15', 'cream', 7),
    ),
  },
  monocle: {
    front: group(
      line(oval(84, -18, 70), 'gold', 7),
      line('M144 20q34 60 12 112', 'gold', 4),
      pair(solid('M0 44C-24 20 -44 62 -74 40C-66 78 -18 72 0 54Z', 'cream', 3)),
    ),
  },
  partyHat: hat(
    solid('M-36 0L0 -86L36 0Q0 12 -36 0Z', 'violet', 4),
    line('M-25 -22L20 -36M-13 -52L10 -60', 'gold', 7),
    solid(oval(0, -90, 11), 'blush'),
  ),
  nightcap: hat(
    solid('M50 0C44 -80 -50 -96 -70 -26L-42 -40L-48 0Z', 'sky', 4),
    line('M-48 2H50', 'cream', 18),
    solid(oval(-70, -22, 13), 'cream'),
  ),
  crown: hat(
    solid('M-40 0L-48 -54L-22 -32L0 -64L22 -32L48 -54L40 0Z', 'gold', 7),
    solid(oval(0, -16, 8), 'red'),
  ),
  mortarboard: hat(
    solid('M-32 -26H32V0Q0 10 -32 0Z', 'violet'),
    edged('M0 -60L70 -36L0 -14L-70 -36Z', 'violet'),
    line('M0 -37L-54 -28V2', 'gold', 5),
  ),
  halo: { behind: line(oval(0, -136, 76, 16), 'gold', 9) },
  horns: { behind: pair(solid('M-122 -92Q-144 -124 -124 -158Q-114 -124 -86 -108Z', 'red', 6)) },
  headphones: { front: group(headband, pair(solid(box(-182, -56, 38, 88, 18), 'violet'))) },
  woollens: { front: group(headband, pair(solid(oval(-164, -14, 24, 38), 'cream')), scarf) },
  sweatband: {
    front: group(
      line('M-140 -84Q0 -112 140 -84', 'red', 22),
      line('M144 -84l34 -24M144 -84l38 10', 'red', 13),
    ),
  },
  bowTie: {
    front: group(pair(solid('M0 128L-38 112V144Z', 'red', 7)), edged(oval(0, 128, 10), 'red')),
  },
  rosette: {
    front: group(
      line('M118 110l-10 32M138 110l10 32', 'sky', 13),
      edged(oval(128, 98, 29), 'sky'),
      placed(star, 128, 98, 0.34),
    ),
  },
  sleepMask: {
    front: pair(
      solid('M0 -62H-100C-176 -62 -176 46 -96 46C-46 46 -34 18 0 18Z', 'violet', 2),
      line('M-120 -14Q-86 16 -52 -14M-110 -4l-8 14M-86 2v16M-62 -4l8 14', 'ink', 7),
    ),
  },
  blanket: {
    front: group(
      solid(
        'M-166 132Q-160 92 -116 94Q0 112 116 94Q160 92 166 132Q128 152 83 140Q40 152 0 142Q-40 152 -83 140Q-128 152 -166 132Z',
        'violet',
        4,
      ),
      pair(
        placed(star, -126, 120, 0.2),
        placed(star, -28, 124, 0.17),
        edged(oval(-74, 102, 19, 16), 'leaf'),
      ),
    ),
  },
  plaster: hat(line('M-26 -30L26 6M-26 6L26 -30', 'tan', 20), solid(oval(0, -12, 8), 'cream')),
  sweat: { front: placed(drop, 160, -84, 1.1) },
  vein: {
    front: placed(pair(line('M-7 -26Q-7 -7 -26 -7M-7 26Q-7 7 -26 7', 'red', 8)), 146, -116, 1, 15),
  },
  smallGum: { front: placed(gum, 0, 76, 0.45) },
  bigGum: { front: placed(gum, 0, 82) },
  poppedGum: {
    behind: solid(
      'M0 34L20 50L56 42L48 72L66 100L28 102L8 128L-14 104L-56 110L-46 78L-62 50L-22 52Z',
      'blush',
      8,
    ),
  },
  sleepBubble: {
    front: group(
      faded(solid('M8 46C40 30 104 44 96 90C84 130 30 110 8 46Z', 'sky'), 0.65),
      line('M66 58Q82 66 82 82', 'cream', 5),
    ),
  },
} satisfies Record<string, Outfit>;
