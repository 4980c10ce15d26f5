import { CHATTY, DELIGHTED, EAGER } from './basics';
import { compose } from './compose';

export const CONVERSATION = [
  compose(1, ['listening'], 'listening', [{ eyes: 'wide', mouth: 'little', tilt: -6, droop: 30 }]),
  compose(2, ['listening'], 'all ears', [
    { eyes: 'wide', mouth: 'little', hands: 'toEar', tilt: 5, droop: 24 },
  ]),
  compose(3, ['listening'], 'go on', [
    { pupils: 'glossy', brows: 'raised', mouth: 'kitten', tilt: 8, droop: 30 },
  ]),
  compose(4, ['thinking'], 'thinking', [
    { look: [1, -1], mouth: 'smirk', cheeks: null, prop: 'dots', lean: 14 },
  ]),
  compose(5, ['thinking'], 'pondering', [
    { eyes: 'soft', look: [-1, -1], mouth: 'askew', hands: 'chin', tilt: -5 },
  ]),
  compose(6, ['thinking'], 'cogs turning', [
    { eyes: ['narrow', 'round'], look: [1, -1], mouth: 'lick', prop: 'cogs' },
  ]),
  compose(7, ['thinking'], 'racking its brain', [
    { eyes: 'scrunched', mouth: 'pout', hands: 'scratch', prop: 'dots' },
  ]),
  compose(8, ['greeting'], 'delighted', [DELIGHTED]),
  compose(9, ['greeting'], 'waving hello', [
    { ...CHATTY, hands: 'wave', tilt: -5, ms: 260 },
    { hands: 'waveBack', lean: -12, ms: 260 },
    { hands: 'wave', lean: 10 },
  ]),
  compose(10, ['greeting'], 'peekaboo', [
    { eyes: 'closed', mouth: 'kitten', hands: 'peekaboo', ms: 600 },
    { ...EAGER, hands: 'cheer' },
  ]),
  compose(11, ['greeting'], 'at your service', [
    { eyes: 'smiling', mouth: 'broad', hands: 'salute', wears: 'bowTie' },
  ]),
  compose(12, ['goodbye'], 'bye for now', [
    { eyes: 'gentle', hands: 'wave', tilt: 6, ms: 300 },
    { hands: 'waveBack', ms: 300 },
    { hands: 'wave' },
  ]),
  compose(13, ['goodbye'], 'blowing a kiss', [
    { eyes: 'closed', mouth: 'kiss', cheeks: 'rosy', ms: 450 },
    { eyes: ['round', 'gentle'], hands: 'blownKiss', tilt: -6 },
  ]),
  compose(14, ['goodbye'], 'little bow', [
    { eyes: 'smiling', hands: 'together', ms: 350 },
    { eyes: 'closed', stretch: 0.88, droop: 95 },
  ]),
  compose(15, ['remembering'], 'jotting it down', [
    { eyes: 'soft', look: [-1, 1], mouth: 'lick', hands: 'notepad', cheeks: null },
  ]),
  compose(16, ['remembering'], 'safe with me', [
    { eyes: 'gentle', mouth: 'little', prop: 'fondThought', tilt: -5 },
  ]),
  compose(17, ['remembering'], 'got it', [
    { eyes: 'closed', shift: [0, 12], ms: 240 },
    { eyes: 'smiling', mouth: 'broad', prop: 'tick', shift: [0, 0] },
  ]),
  compose(18, ['knowing'], 'professor', [
    { wears: 'glasses', mouth: 'open', hands: 'pointer', cheeks: null },
  ]),
  compose(19, ['knowing'], 'bright idea', [
    { look: [1, -1], mouth: 'ooh', ms: 300 },
    { ...EAGER, prop: 'bulb' },
  ]),
  compose(20, ['knowing'], 'top of the class', [
    { eyes: 'soft', mouth: 'broad', wears: 'mortarboard', lean: 14 },
  ]),
  compose(21, ['calling'], 'on the phone', [
    { ...CHATTY, look: [-1, 0], hands: 'phone', tilt: -4 },
  ]),
  compose(22, ['calling'], 'putting you through', [
    { eyes: 'gentle', mouth: 'ooh', hands: 'phone', prop: 'speech' },
  ]),
];
