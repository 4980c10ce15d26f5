import { DIZZY, EAGER, FRIGHTENED, STARTLED } from './basics';
import { compose } from './compose';

export const MOTION = [
  compose(172, ['motion:pickup'], 'lift-off', [
    { ...STARTLED, stretch: 0.9, ms: 250 },
    { ...EAGER, hands: 'cheer', prop: 'whoosh', stretch: 1.04 },
  ]),
  compose(173, ['motion:pickup'], 'long way down', [
    { ...FRIGHTENED, pupils: 'plain', look: [0, 1], mouth: 'ooh', prop: 'whoosh' },
  ]),
  compose(174, ['motion:pickup'], 'what a view', [
    { ...EAGER, look: [-1, 0], ms: 600 },
    { look: [1, 0], mouth: 'oh', hands: 'onCheeks', prop: 'clouds' },
  ]),
  compose(175, ['motion:pickup'], 'holding tight', [
    { eyes: 'squeezed', mouth: 'gritted', hands: 'fists', ms: 600 },
    { eyes: ['squeezed', 'round'], mouth: 'little' },
  ]),
  compose(176, ['motion:shake'], 'dizzy', [
    { ...DIZZY, tilt: 9, ms: 260 },
    { tilt: -9, lean: 35, ms: 260 },
    { wears: 'sweat', tilt: 9, lean: -35 },
  ]),
  compose(177, ['motion:shake'], 'seeing stars', [
    { ...DIZZY, tilt: 10, ms: 300 },
    { eyes: 'crossed', mouth: 'oh', prop: 'orbit', tilt: -7, lean: 25 },
  ]),
  compose(178, ['motion:shake'], 'scrambled', [
    { eyes: ['small', 'saucer'], mouth: 'gritted', prop: 'rattle', shift: [-12, 0], ms: 220 },
    { eyes: ['saucer', 'small'], shift: [12, 0], ms: 220 },
    { eyes: ['spiral', 'saucer'], mouth: 'tongue', shift: [0, 0], lean: 55 },
  ]),
  compose(179, ['motion:shake'], 'seasick', [
    { ...DIZZY, tilt: -10, ms: 450 },
    { eyes: 'weary', pupils: 'tiny', cheeks: 'queasy', prop: 'gloom', tilt: 6, droop: 130 },
  ]),
];
