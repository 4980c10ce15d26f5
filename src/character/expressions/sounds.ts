import { BORED, CHATTY, DELIGHTED, EAGER, LAUGHING, STARTLED, YAWNING } from './basics';
import { compose } from './compose';

export const SOUNDS = [
  compose(180, ['sound:doorbell'], 'ding-dong', [
    { ...STARTLED, prop: 'bell', ms: 350 },
    { ...EAGER, look: [1, 0], mouth: 'open', hands: 'pointOut' },
  ]),
  compose(181, ['sound:knock'], 'who is there', [
    { ...STARTLED, prop: 'door', ms: 300 },
    { eyes: ['narrow', 'round'], pupils: 'plain', look: [1, -1], mouth: 'ooh', hands: 'toEar' },
  ]),
  compose(182, ['sound:sneeze'], 'bless you', [
    { eyes: 'squeezed', mouth: 'ooh', stretch: 0.9, ms: 250 },
    { eyes: 'sad', hands: 'tissue', stretch: 1 },
    { ...CHATTY, hands: null, ms: 600 },
  ]),
  compose(183, ['sound:sneeze'], 'catching the sneeze', [
    { eyes: 'weary', mouth: 'oh', tilt: -5, ms: 350 },
    { ...YAWNING, mouth: 'gasp', tilt: -9, ms: 400 },
    { eyes: 'squeezed', mouth: 'wail', prop: 'spray', stretch: 0.9, tilt: 4, droop: 125, ms: 700 },
    { ...CHATTY, prop: null, stretch: 1, droop: 55, ms: 600 },
  ]),
  compose(184, ['sound:cough'], 'there, there', [
    { eyes: 'sad', brows: 'worried', mouth: 'little', hands: 'mug', tilt: -4 },
  ]),
  compose(185, ['sound:dog'], 'good dog', [{ ...EAGER, mouth: 'panting', prop: 'bone', tilt: 9 }]),
  compose(186, ['sound:cat'], 'here, kitty', [
    { pupils: 'glossy', look: [1, -1], mouth: 'kitten', prop: 'paw', tilt: -7 },
  ]),
  compose(187, ['sound:laughter'], 'joining in', [
    { eyes: 'smiling', mouth: 'kitten', prop: 'soundWaves', ms: 350 },
    { ...LAUGHING, tilt: -6, ms: 220 },
    { eyes: 'happy', tilt: 8 },
  ]),
  compose(188, ['sound:clapping'], 'applauding', [
    { ...DELIGHTED, mouth: 'little', hands: 'apart', ms: 240 },
    { hands: 'together', ms: 240 },
    { hands: 'apart', ms: 240 },
    { hands: 'together', ms: 240 },
    { mouth: 'grin', hands: 'apart', prop: 'rays' },
  ]),
  compose(189, ['sound:clapping'], 'taking a bow', [
    { ...CHATTY, wears: 'bowTie', ms: 400 },
    { eyes: 'closed', mouth: 'broad', prop: 'glitter', stretch: 0.9, droop: 105 },
  ]),
  compose(190, ['sound:baby'], 'cooing', [
    { eyes: 'sad', pupils: 'glossy', mouth: 'kiss', cheeks: 'rosy', prop: 'bottle' },
  ]),
  compose(191, ['sound:snoring'], 'who is snoring', [
    { ...BORED, look: [1, -1], mouth: 'smirk', hands: 'overEars', prop: 'zzz' },
  ]),
];
