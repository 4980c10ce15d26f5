import { group, line, oval, solid, type Drawing, type Vector } from './drawing';

export const MOUTH_AT: Vector = [0, 66];

const lips = (path: string, width = 10) => line(path, 'accent', width);

function parted(outline: string, tongueY: number): Drawing {
  const tongue = { clip: outline, parts: [solid(oval(0, tongueY, 21, 17), 'blush')] };
  return group(solid(outline, 'ink'), tongue, lips(outline));
}

function toothy(outline: string, gaps: string): Drawing {
  return group(solid(outline, 'cream'), line(gaps, 'ink', 3), lips(outline, 8));
}

const KITTEN = 'M-34 -2Q-17 22 0 0Q17 22 34 -2';

export const MOUTHS = {
  smile: lips('M-27 -4Q0 24 27 -4', 11),
  little: lips('M-14 2Q0 12 14 2'),
  broad: lips('M-44 -4Q0 44 44 -4', 11),
  smirk: lips('M-18 10Q8 14 26 -4'),
  kitten: lips(KITTEN),
  flat: lips('M-20 6H20'),
  askew: lips('M-20 14L20 2'),
  frown: lips('M-22 14Q0 -8 22 14'),
  scowl: lips('M-34 24Q0 -16 34 24', 11),
  pout: lips('M-14 12L0 0L14 12'),
  wobbly: lips('M-32 8q8 -12 16 0t16 0t16 0t16 0', 9),
  quivering: lips('M-30 20Q-24 0 -12 6Q0 -6 12 6Q24 0 30 20', 9),
  kiss: lips('M-6 -10C20 -16 20 6 0 7C20 8 20 30 -6 24', 8),
  zipped: group(lips('M-34 8H34', 8), lips('M-20 -1V17M0 -1V17M20 -1V17', 6)),
  ooh: lips(oval(0, 9, 8, 9), 8),
  oh: lips(oval(0, 11, 15, 19)),
  open: parted('M-25 -4Q0 -8 25 -4C27 38 -27 38 -25 -4Z', 29),
  grin: parted('M-36 -8Q0 -2 36 -8C36 48 -36 48 -36 -8Z', 33),
  laugh: parted('M-44 -8Q0 0 44 -8C46 72 -46 72 -44 -8Z', 45),
  gasp: parted('M-22 38C-30 -20 30 -20 22 38Q0 46 -22 38Z', 44),
  yawn: parted(oval(0, 22, 27, 34), 50),
  glum: parted('M-24 24C-26 -14 26 -14 24 24Q0 20 -24 24Z', 30),
  wail: parted('M-42 40C-44 -20 44 -20 42 40Q0 30 -42 40Z', 38),
  cheesy: toothy('M-44 -4Q0 4 44 -4C38 42 -38 42 -44 -4Z', 'M-15 0V28M15 0V28'),
  gritted: toothy('M-28 -2H28a15 15 0 0 1 0 30H-28a15 15 0 0 1 0 -30Z', 'M-20 0V28M0 0V28M20 0V28'),
  buck: group(
    solid('M-15 8H15V28H-15Z', 'cream', 5),
    line('M0 8V30', 'ink', 3),
    lips('M-32 -2Q0 16 32 -2'),
  ),
  fangs: group(
    parted('M-40 -2Q0 -10 40 -2C46 66 -46 66 -40 -2Z', 46),
    solid('M-29 3L-22 20L-15 2ZM29 3L22 20L15 2Z', 'cream', 3),
  ),
  tongue: group(
    solid('M-16 6H18V24a17 17 0 0 1 -34 0Z', 'blush'),
    line('M1 10V26', 'red', 3),
    lips('M-30 -2Q0 14 30 -2'),
  ),
  lick: group(line('M13 13L20 24', 'blush', 19), lips('M-26 4Q4 18 30 -2')),
  panting: group(solid('M-15 8L0 2L15 8V32a15 15 0 0 1 -30 0Z', 'blush'), lips(KITTEN)),
  drool: group(line('M16 12V34', 'sky', 10), lips('M-24 2Q0 18 24 6')),
} satisfies Record<string, Drawing>;

export type MouthName = keyof typeof MOUTHS;

const UNHAPPY: MouthName[] = [
  'frown',
  'scowl',
  'pout',
  'wobbly',
  'quivering',
  'glum',
  'wail',
  'gritted',
];
const ROUNDED: MouthName[] = ['flat', 'askew', 'ooh', 'oh', 'gasp', 'yawn'];

/** The mouth that speaks in place of this one, so that sad news is not told with a grin. */
export function talkingMouth(resting: MouthName): Drawing {
  if (UNHAPPY.includes(resting)) return MOUTHS.glum;
  return ROUNDED.includes(resting) ? MOUTHS.oh : MOUTHS.open;
}
