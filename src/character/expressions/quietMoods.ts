import { ASLEEP, BLISSFUL, CROUCHED, DRAINED, STARTLED, YAWNING } from './basics';
import { compose } from './compose';

export const QUIET_MOODS = [
  compose(128, ['rest:tired'], 'weary', [{ eyes: 'weary', mouth: 'little', droop: 100, lean: 10 }]),
  compose(129, ['rest:tired'], 'long day', [
    { eyes: 'half', mouth: 'askew', cheeks: 'bags', droop: 110 },
  ]),
  compose(130, ['idle:tired'], 'big yawn', [
    { eyes: 'weary', mouth: 'ooh', ms: 400 },
    { ...YAWNING, shift: [0, 6] },
    { eyes: 'heavy', mouth: 'little', stretch: 1, droop: 105, ms: 700 },
  ]),
  compose(131, ['idle:tired'], 'rubbing an eye', [
    { eyes: ['closed', 'weary'], mouth: 'pout', hands: 'rub', droop: 100, ms: 350 },
    { tilt: -5, ms: 300 },
    { tilt: 3, ms: 300 },
    { tilt: -4 },
  ]),
  compose(132, ['idle:tired'], 'long stretch', [
    { ...CROUCHED, ms: 400 },
    { ...YAWNING, mouth: 'wobbly', hands: 'cheer', tilt: 5 },
    { ...BLISSFUL, hands: null, stretch: 1, tilt: 0, ms: 700 },
  ]),
  compose(133, ['idle:tired'], 'cocoa', [
    { eyes: 'heavy', mouth: 'ooh', hands: 'mug', droop: 110 },
    { eyes: 'closed', mouth: 'smile', cheeks: 'rosy', droop: 70, ms: 1000 },
  ]),
  compose(134, ['idle:tired'], 'long sigh', [
    { eyes: 'soft', mouth: 'ooh', stretch: 1.05, ms: 700 },
    { eyes: 'flat', prop: 'sigh', stretch: 0.92, droop: 125 },
  ]),
  compose(135, ['idle:tired'], 'thirsty', [
    { eyes: 'weary', look: [1, -1], mouth: 'panting', prop: 'thirstyThought', droop: 125 },
    { mouth: 'lick', ms: 700 },
  ]),
  compose(136, ['rest:sleepy'], 'asleep', [{ ...ASLEEP, prop: 'zzz', tilt: 6 }]),
  compose(137, ['rest:sleepy'], 'tucked in', [{ ...ASLEEP, mouth: 'little', wears: 'blanket' }]),
  compose(138, ['idle:sleepy'], 'nodding off', [
    { eyes: 'heavy', mouth: 'ooh', droop: 100, ms: 700 },
    { eyes: 'flat', tilt: 13, shift: [0, 22], lean: 35 },
    { ...STARTLED, tilt: 0, shift: [0, 0], lean: 0, ms: 400 },
    { ...ASLEEP, ms: 800 },
  ]),
  compose(139, ['idle:sleepy'], 'snoring', [
    { ...ASLEEP, mouth: 'yawn', stretch: 1.05, ms: 1000 },
    { mouth: 'little', wears: 'sleepBubble', stretch: 0.95 },
  ]),
  compose(140, ['idle:sleepy'], 'sweet dream', [
    { ...ASLEEP, ms: 600 },
    { mouth: 'kitten', cheeks: 'rosy', prop: 'fondThought', tilt: 10, ms: 2200 },
  ]),
  compose(141, ['idle:sleepy'], 'dribbling', [
    { ...ASLEEP, tilt: 8, ms: 700 },
    { eyes: 'flat', mouth: 'drool', prop: 'zzz', tilt: 14, ms: 1800 },
  ]),
  compose(142, ['idle:sleepy'], 'beauty sleep', [
    { ...ASLEEP, wears: 'sleepMask', ms: 900 },
    { mouth: 'little', tilt: -6, lean: -20, ms: 1800 },
  ]),
  compose(143, ['idle:sleepy'], 'wishing on a star', [
    { eyes: ['closed', 'soft'], look: [1, -1], mouth: 'ooh', prop: 'shootingStar', ms: 900 },
    { eyes: 'closed', mouth: 'little', hands: 'together', ms: 1500 },
  ]),
  compose(144, ['rest:low-battery'], 'running low', [{ ...DRAINED, prop: 'lowBattery' }]),
  compose(145, ['rest:low-battery'], 'saving power', [
    { ...DRAINED, eyes: 'dot', mouth: 'flat', prop: 'lowBattery', zoom: 0.9 },
  ]),
  compose(146, ['idle:low-battery'], 'flickering', [
    { ...DRAINED, prop: 'lowBattery', ms: 400 },
    { eyes: ['flat', 'heavy'], prop: 'flatBattery', ms: 700 },
    { eyes: ['heavy', 'flat'], prop: 'lowBattery', ms: 400 },
    { eyes: 'heavy', ms: 500 },
  ]),
  compose(147, ['idle:low-battery'], 'dreaming of a charge', [
    { ...DRAINED, ms: 500 },
    { eyes: 'closed', mouth: 'drool', prop: 'powerThought', ms: 1800 },
  ]),
  compose(148, ['idle:low-battery'], 'eyeing the plug', [
    { ...DRAINED, look: [1, -1], prop: 'plug', ms: 700 },
    { eyes: 'sad', pupils: 'glossy', mouth: 'lick', droop: 80 },
  ]),
  compose(149, ['idle:low-battery'], 'wilting', [
    { eyes: 'weary', mouth: 'flat', cheeks: null, ms: 600 },
    { ...DRAINED, eyes: 'downcast', lean: 70, stretch: 0.86, shift: [0, 22] },
  ]),
  compose(150, ['idle:low-battery'], 'running on fumes', [
    { ...DRAINED, eyes: 'scrunched', mouth: 'gritted', droop: 40, ms: 700 },
    { ...DRAINED, eyes: 'spiral', mouth: 'panting', prop: 'flatBattery' },
  ]),
  compose(151, ['idle:low-battery'], 'dramatic faint', [
    { ...DRAINED, hands: 'salute', mouth: 'oh', tilt: -6, ms: 700 },
    { eyes: 'crossed', mouth: 'tongue', hands: null, prop: 'flatBattery', tilt: 18 },
    { eyes: ['crossed', 'half'], mouth: 'smirk', ms: 800 },
  ]),
];
