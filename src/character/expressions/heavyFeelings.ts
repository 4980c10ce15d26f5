import { DOWNHEARTED, FRIGHTENED } from './basics';
import { compose } from './compose';

export const HEAVY_FEELINGS = [
  compose(75, ['sorry'], 'sorry', [{ ...DOWNHEARTED, cheeks: 'tear' }]),
  compose(76, ['sorry'], 'sheepish', [
    { eyes: 'downcast', mouth: 'gritted', wears: 'sweat', hands: 'scratch' },
  ]),
  compose(77, ['sorry'], 'forgive me', [
    { ...DOWNHEARTED, pupils: 'glossy', mouth: 'pout', hands: 'together' },
  ]),
  compose(78, ['sad'], 'welling up', [
    { ...DOWNHEARTED, pupils: 'teary', brows: 'worried', mouth: 'quivering' },
  ]),
  compose(79, ['sad'], 'sobbing', [
    { eyes: 'downcast', mouth: 'wail', cheeks: 'streaming', droop: 135 },
  ]),
  compose(80, ['sad'], 'heavy-hearted', [
    { ...DOWNHEARTED, eyes: 'weary', look: [0, 1], prop: 'brokenHeart' },
  ]),
  compose(81, ['worried'], 'uneasy', [
    { brows: 'worried', look: [-1, 0], mouth: 'wobbly', wears: 'sweat', droop: 90 },
  ]),
  compose(82, ['worried'], 'fretting', [
    { eyes: 'sad', brows: 'worried', mouth: 'gritted', hands: 'fists', droop: 100 },
  ]),
  compose(83, ['worried'], 'uh-oh', [
    { eyes: 'small', brows: 'worried', mouth: 'glum', prop: 'exclamation' },
  ]),
  compose(84, ['scared'], 'trembling', [
    { ...FRIGHTENED, prop: 'shivers', shift: [-5, 0], ms: 120 },
    { shift: [5, 0], ms: 120 },
    { shift: [-5, 0], ms: 120 },
    { shift: [0, 0] },
  ]),
  compose(85, ['scared'], 'shriek', [
    { ...FRIGHTENED, eyes: 'blank', mouth: 'gasp', hands: 'onCheeks', stretch: 1.06 },
  ]),
  compose(86, ['scared'], 'cannot look', [
    { ...FRIGHTENED, eyes: ['closed', 'wide'], hands: 'peek', zoom: 0.9 },
  ]),
  compose(87, ['grumpy'], 'grumpy', [
    { eyes: 'glaring', brows: 'cross', mouth: 'scowl', cheeks: null, droop: 95 },
  ]),
  compose(88, ['grumpy'], 'steaming', [
    { eyes: 'glaring', mouth: 'gritted', cheeks: 'hot', prop: 'steam', droop: 15 },
  ]),
  compose(89, ['grumpy'], 'in a huff', [
    { eyes: 'half', look: [1, 0], mouth: 'pout', cheeks: 'puffed', wears: 'vein' },
  ]),
  compose(90, ['confused'], 'puzzled', [
    { eyes: ['round', 'narrow'], brows: 'quizzical', mouth: 'askew', prop: 'question' },
  ]),
  compose(91, ['confused'], 'baffled', [
    { eyes: 'dot', mouth: 'wobbly', hands: 'shrug', prop: 'questions' },
  ]),
  compose(92, ['confused'], 'in a tangle', [
    { eyes: ['wide', 'small'], mouth: 'wobbly', prop: 'scribble', tilt: -9, lean: -30 },
  ]),
  compose(93, ['drowsy'], 'heavy lids', [{ eyes: 'heavy', mouth: 'little', tilt: 5, droop: 105 }]),
  compose(94, ['drowsy'], 'one eye open', [
    { eyes: ['closed', 'half'], mouth: 'ooh', tilt: -7, droop: 100 },
  ]),
  compose(95, ['drowsy'], 'ready for bed', [
    { eyes: 'weary', mouth: 'little', wears: 'nightcap', prop: 'moon', droop: 100 },
  ]),
];
