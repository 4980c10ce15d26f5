import { BLISSFUL, CHATTY, CROUCHED, DELIGHTED, LAUGHING, STARTLED } from './basics';
import { compose } from './compose';

export const TOUCH = [
  compose(152, ['touch:tap'], 'boop', [
    { eyes: 'squeezed', mouth: 'ooh', stretch: 0.88, ms: 200 },
    { eyes: 'wide', look: [0, 1], mouth: 'kitten', prop: 'alert', stretch: 1 },
  ]),
  compose(153, ['touch:tap'], 'who, me', [
    { ...STARTLED, ms: 250 },
    { eyes: 'small', pupils: 'plain', brows: 'raised', mouth: 'little', cheeks: 'rosy' },
  ]),
  compose(154, ['touch:tap'], 'boing', [
    CROUCHED,
    { eyes: 'saucer', mouth: 'buck', prop: 'rattle', stretch: 1.08, droop: 20 },
  ]),
  compose(155, ['touch:tap'], 'high five', [
    { ...CHATTY, hands: 'waveBack', ms: 300 },
    { eyes: ['happy', 'squeezed'], mouth: 'grin', hands: 'wave', prop: 'glint' },
  ]),
  compose(156, ['touch:tap'], 'blep', [
    { eyes: 'flat', mouth: 'little', stretch: 0.92, ms: 200 },
    { eyes: 'dot', mouth: 'tongue', stretch: 1 },
  ]),
  compose(157, ['touch:stroke'], 'petted', [{ ...BLISSFUL, tilt: 7, lean: 18 }]),
  compose(158, ['touch:stroke'], 'purring', [
    { ...BLISSFUL, tilt: -5, ms: 500 },
    { eyes: 'gentle', prop: 'rattle', stretch: 0.95, tilt: 3, droop: 90 },
  ]),
  compose(159, ['touch:stroke'], 'melting', [
    { eyes: 'soft', cheeks: 'rosy', ms: 400 },
    { eyes: 'downcast', mouth: 'broad', cheeks: 'burning', stretch: 0.85, droop: 115 },
  ]),
  compose(160, ['touch:stroke'], 'nuzzling', [
    { ...BLISSFUL, tilt: 10, shift: [12, 0], ms: 450 },
    { eyes: ['closed', 'soft'], prop: 'heart', tilt: -12, shift: [-12, 0], lean: -24 },
  ]),
  compose(161, ['touch:stroke'], 'just there', [
    { eyes: 'soft', look: [0, -1], mouth: 'ooh', ms: 400 },
    { eyes: 'happy', mouth: 'panting', cheeks: 'rosy', tilt: 11, lean: 30 },
  ]),
  compose(162, ['touch:tickle'], 'tickled', [
    { ...LAUGHING, mouth: 'grin', tilt: -8, ms: 160 },
    { tilt: 8, lean: 20, ms: 160 },
    { tilt: -8, lean: -20, droop: 55 },
  ]),
  compose(163, ['touch:tickle'], 'giggling', [
    { ...DELIGHTED, mouth: 'little', hands: 'overMouth', stretch: 0.94, ms: 160 },
    { stretch: 1.03, ms: 160 },
    { stretch: 0.96, tilt: 6, ms: 700 },
    { mouth: 'grin', hands: null, ms: 400 },
  ]),
  compose(164, ['touch:tickle'], 'holding it in', [
    { eyes: 'squeezed', mouth: 'pout', cheeks: 'puffed', prop: 'rattle', ms: 800 },
    { ...LAUGHING, prop: null, ms: 700 },
  ]),
  compose(165, ['touch:tickle'], 'squirming', [
    { eyes: ['squeezed', 'happy'], mouth: 'cheesy', shift: [-18, 0], tilt: -12, ms: 200 },
    { shift: [18, 0], tilt: 12, ms: 200 },
    { cheeks: 'burning', shift: [-10, 0], tilt: -12, lean: 30 },
  ]),
  compose(166, ['touch:tickle'], 'mercy', [
    { ...LAUGHING, tilt: 6, ms: 220 },
    { tilt: -6, ms: 220 },
    { eyes: 'scrunched', hands: 'flag', tilt: 3 },
  ]),
  compose(167, ['touch:cuddle'], 'cuddled', [
    { eyes: 'heart', mouth: 'kitten', cheeks: 'rosy', prop: 'hearts' },
  ]),
  compose(168, ['touch:cuddle'], 'big squeeze', [
    { ...CROUCHED, cheeks: 'rosy', ms: 400 },
    { mouth: 'broad', prop: 'heartShower', stretch: 1.08 },
  ]),
  compose(169, ['touch:cuddle'], 'heart to heart', [
    { eyes: 'gentle', mouth: 'little', cheeks: 'rosy', hands: 'heart' },
  ]),
  compose(170, ['touch:cuddle'], 'snug', [
    { ...BLISSFUL, eyes: 'happy', wears: 'blanket', prop: 'hearts', droop: 85 },
  ]),
  compose(171, ['touch:cuddle'], 'smooch', [
    { pupils: 'smitten', mouth: 'little', ms: 400 },
    { eyes: 'closed', mouth: 'kiss', cheeks: 'hearts', prop: 'heart', zoom: 1.08 },
  ]),
];
