import { BLISSFUL, BORED, CROUCHED, DELIGHTED, EAGER, LAUGHING, STARTLED } from './basics';
import { compose } from './compose';

export const LIVELY_MOODS = [
  compose(96, ['rest:cheerful'], 'content', [{}]),
  compose(97, ['rest:cheerful'], 'sunny', [
    { mouth: 'kitten', cheeks: 'rosy', tilt: 3, droop: 45 },
  ]),
  compose(98, ['idle:cheerful'], 'whistling', [
    { look: [-1, -1], mouth: 'kiss', prop: 'note', tilt: -5, ms: 600 },
    { tilt: 5, lean: 14, ms: 600 },
    { prop: 'notes', tilt: -5, lean: -14 },
  ]),
  compose(99, ['idle:cheerful'], 'blowing bubbles', [
    { mouth: 'ooh', cheeks: 'puffed', ms: 600 },
    { look: [1, -1], cheeks: 'soft', prop: 'bubbles', ms: 1500 },
    { ...DELIGHTED, prop: null, ms: 700 },
  ]),
  compose(100, ['idle:cheerful'], 'in the groove', [
    { eyes: 'gentle', wears: 'headphones', tilt: -7, ms: 450 },
    { tilt: 7, lean: 20, ms: 450 },
    { tilt: -7, lean: -20, ms: 450 },
    { mouth: 'open', prop: 'note', tilt: 5, lean: 14 },
  ]),
  compose(101, ['idle:cheerful'], 'sunbathing', [
    { look: [1, -1], prop: 'sun', ms: 700 },
    { ...BLISSFUL, mouth: 'broad', tilt: 8, lean: 28, ms: 2000 },
  ]),
  compose(102, ['idle:cheerful'], 'tea break', [
    { eyes: 'soft', look: [1, 1], mouth: 'ooh', hands: 'mug', ms: 900 },
    { eyes: 'gentle', mouth: 'lick' },
  ]),
  compose(103, ['idle:cheerful'], 'little angel', [
    { look: [-1, 0], mouth: 'little', ms: 500 },
    { look: [1, -1], pupils: 'glossy', wears: 'halo', hands: 'together', ms: 1600 },
  ]),
  compose(104, ['rest:curious'], 'inquisitive', [
    { brows: 'quizzical', mouth: 'little', tilt: 5, droop: 40 },
  ]),
  compose(105, ['rest:curious'], 'watchful', [
    { eyes: 'saucer', mouth: 'little', lean: 12, droop: 32 },
  ]),
  compose(106, ['idle:curious'], 'looking around', [
    { look: [-1, 0], mouth: 'ooh', shift: [-22, 0], lean: -20, ms: 800 },
    { look: [1, 0], hands: 'salute', shift: [22, 0], lean: 20, ms: 900 },
    { look: [0, 0], mouth: 'smile', hands: null, shift: [0, 0], lean: 0, ms: 400 },
  ]),
  compose(107, ['idle:curious'], 'butterfly visit', [
    { look: [1, -1], mouth: 'ooh', prop: 'butterfly' },
    { eyes: 'wide', look: [0, 1], mouth: 'kitten', prop: 'perchedButterfly', ms: 1500 },
    { ...DELIGHTED, prop: null, ms: 600 },
  ]),
  compose(108, ['idle:curious'], 'detective', [
    { eyes: ['narrow', 'wide'], look: [-1, 0], mouth: 'askew', hands: 'magnifier', ms: 800 },
    { look: [1, 0.5], tilt: 4 },
  ]),
  compose(109, ['idle:curious'], 'following a bee', [
    { look: [-1, -1], mouth: 'ooh', prop: 'beeLeft', lean: 20, ms: 900 },
    { look: [1, -1], mouth: 'oh', prop: 'beeRight', lean: -24, tilt: -6 },
  ]),
  compose(110, ['idle:curious'], 'bookworm', [
    { eyes: 'soft', look: [-1, 1], mouth: 'little', hands: 'book', ms: 700 },
    { look: [1, 1] },
    { eyes: 'wide', mouth: 'ooh', droop: 25, ms: 800 },
  ]),
  compose(111, ['idle:curious'], 'nose to the glass', [
    { mouth: 'ooh', zoom: 1.1, ms: 400 },
    { eyes: 'saucer', pupils: 'glossy', zoom: 1.22, shift: [0, 36], droop: 85 },
  ]),
  compose(112, ['rest:excited'], 'eager', [EAGER]),
  compose(113, ['rest:excited'], 'twinkly', [
    { pupils: 'twinkling', mouth: 'broad', cheeks: 'rosy', droop: 28 },
  ]),
  compose(114, ['idle:excited'], 'bouncing', [
    CROUCHED,
    { ...DELIGHTED, stretch: 1.06, prop: 'whoosh', ms: 400 },
    { ...CROUCHED, prop: null },
    { ...DELIGHTED, stretch: 1, ms: 380 },
  ]),
  compose(115, ['idle:excited'], 'happy dance', [
    { ...LAUGHING, hands: 'fists', tilt: -9, lean: -25, ms: 320 },
    { tilt: 9, lean: 25, ms: 320 },
    { tilt: -9, lean: -25, ms: 320 },
    { prop: 'notes', tilt: 7, lean: 25 },
  ]),
  compose(116, ['idle:excited'], 'fit to burst', [
    { pupils: 'starry', mouth: 'zipped', cheeks: 'burning', prop: 'rattle' },
    { ...LAUGHING, prop: 'confetti', ms: 900 },
  ]),
  compose(117, ['idle:excited'], 'karaoke', [
    { eyes: 'closed', mouth: 'oh', hands: 'microphone', tilt: 5, ms: 700 },
    { eyes: 'downcast', mouth: 'yawn', prop: 'notes', tilt: -7 },
  ]),
  compose(118, ['idle:excited'], 'playing ball', [
    { mouth: 'open', look: [1, 1], prop: 'ballLow', ms: 450 },
    { look: [1, -1], prop: 'ballHigh', ms: 600 },
    { look: [1, 1], prop: 'ballLow', ms: 450 },
    { ...DELIGHTED, ms: 500 },
  ]),
  compose(119, ['idle:excited'], 'leaf propeller', [
    { look: [0, -1], mouth: 'lick', droop: 90, lean: -45, ms: 200 },
    { lean: 45, ms: 200 },
    { lean: -45, ms: 200 },
    { mouth: 'grin', prop: 'whoosh', lean: 0, zoom: 0.85, shift: [0, -26] },
  ]),
  compose(120, ['rest:bored'], 'bored', [{ ...BORED, look: [-1, 0] }]),
  compose(121, ['rest:bored'], 'unimpressed', [
    { ...BORED, brows: 'level', mouth: 'askew', tilt: 4 },
  ]),
  compose(122, ['idle:bored'], 'eye roll', [
    { ...BORED, look: [-1, 0], ms: 300 },
    { eyes: 'round', look: [-0.3, -1], mouth: 'askew', tilt: -6, ms: 800 },
    { look: [1, 0], ms: 300 },
    { ...BORED, look: [0, 0], tilt: 0, ms: 500 },
  ]),
  compose(123, ['idle:bored'], 'bubble gum', [
    { ...BORED, wears: 'smallGum', ms: 700 },
    { eyes: 'wide', look: [0, 1], wears: 'bigGum' },
    { eyes: 'blank', mouth: 'ooh', wears: 'poppedGum', droop: 18, ms: 900 },
  ]),
  compose(124, ['idle:bored'], 'clock watching', [
    { ...BORED, look: [1, -1], prop: 'clock', ms: 1400 },
    { look: [0, 0], mouth: 'pout', ms: 800 },
  ]),
  compose(125, ['idle:bored'], 'snail race', [
    { ...BORED, look: [1, 1], prop: 'snail', ms: 900 },
    { mouth: 'ooh', tilt: 7, lean: 20, ms: 1500 },
  ]),
  compose(126, ['idle:bored'], 'paper plane', [
    { eyes: ['flat', 'soft'], mouth: 'lick', tilt: -6, ms: 600 },
    { eyes: 'soft', look: [1, -1], mouth: 'smirk', prop: 'paperPlane', tilt: 4 },
  ]),
  compose(127, ['idle:bored'], 'gathering cobwebs', [
    { ...BORED, eyes: 'dot', prop: 'spider', ms: 1500 },
    { ...STARTLED, look: [1, -1], shift: [-16, 0], ms: 800 },
  ]),
];
