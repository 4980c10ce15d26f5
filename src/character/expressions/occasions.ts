import { BLISSFUL, CROUCHED, DELIGHTED, EAGER, LAUGHING } from './basics';
import { compose } from './compose';

export const OCCASIONS = [
  compose(23, ['posing'], 'say cheese', [
    { eyes: ['round', 'squeezed'], mouth: 'cheesy', hands: 'camera', prop: 'glint' },
  ]),
  compose(24, ['posing'], 'peace', [
    { eyes: ['happy', 'round'], mouth: 'tongue', hands: 'peace', tilt: -7 },
  ]),
  compose(25, ['posing'], 'film star', [
    { eyes: 'dot', wears: 'sunglasses', mouth: 'kiss', prop: 'glitter', tilt: 5 },
  ]),
  compose(26, ['posing'], 'best side', [
    { eyes: 'soft', look: [1, 0], mouth: 'cheesy', wears: 'bowTie', tilt: -4 },
  ]),
  compose(27, ['celebrating'], 'party time', [
    { ...CROUCHED, wears: 'partyHat' },
    { ...LAUGHING, stretch: 1, prop: 'confetti' },
  ]),
  compose(28, ['celebrating'], 'hooray', [
    CROUCHED,
    { ...DELIGHTED, hands: 'cheer', stretch: 1.04, shift: [0, -6] },
  ]),
  compose(29, ['celebrating'], 'balloons', [
    { ...EAGER, look: [0, -1], mouth: 'laugh', prop: 'balloons' },
  ]),
  compose(30, ['celebrating'], 'cake', [
    { pupils: 'starry', look: [1, 1], mouth: 'lick', hands: 'cake', wears: 'partyHat' },
  ]),
  compose(31, ['growing'], 'new leaf', [
    { ...CROUCHED, droop: 120, ms: 500 },
    { ...EAGER, look: [0, -1], prop: 'spotlight', stretch: 1, droop: 50 },
  ]),
  compose(32, ['growing'], 'growth spurt', [
    { ...CROUCHED, cheeks: 'puffed', mouth: 'pout', ms: 600 },
    { eyes: 'star', mouth: 'laugh', cheeks: 'rosy', prop: 'whoosh', stretch: 1.08, droop: 25 },
  ]),
  compose(33, ['growing'], 'well watered', [
    { ...BLISSFUL, prop: 'wateringCan', lean: -12, ms: 500 },
    { eyes: 'happy', mouth: 'broad', lean: 6, droop: 35 },
  ]),
];
