import { CHATTY, LAUGHING, STARTLED } from './basics';
import { compose } from './compose';

export const BRIGHT_FEELINGS = [
  compose(34, ['talking'], 'talking', [CHATTY]),
  compose(35, ['talking'], 'chatting', [{ mouth: 'open', brows: 'raised', tilt: 4, lean: 8 }]),
  compose(36, ['talking'], 'explaining', [{ ...CHATTY, hands: 'shrug', tilt: -4 }]),
  compose(37, ['talking'], 'by the way', [
    { mouth: 'smirk', brows: 'quizzical', hands: 'pointOut', tilt: 3 },
  ]),
  compose(38, ['talking'], 'easy-going', [{ eyes: 'soft', mouth: 'open', tilt: -5, lean: -10 }]),
  compose(39, ['happy'], 'beaming', [
    { eyes: 'happy', mouth: 'broad', cheeks: 'rosy', tilt: 6, prop: 'sparkles' },
  ]),
  compose(40, ['happy'], 'bright-eyed', [
    { pupils: 'glossy', mouth: 'buck', cheeks: 'rosy', prop: 'rays', droop: 35 },
  ]),
  compose(41, ['happy'], 'all smiles', [
    { eyes: 'smiling', mouth: 'cheesy', cheeks: 'freckled', tilt: -5 },
  ]),
  compose(42, ['laughing'], 'belly laugh', [
    { ...LAUGHING, hands: 'apart', shift: [0, -8], ms: 180 },
    { shift: [0, 4], ms: 180 },
    { shift: [0, -8], ms: 180 },
    { prop: 'rattle', shift: [0, 0] },
  ]),
  compose(43, ['laughing'], 'tears of joy', [
    { ...LAUGHING, tilt: -7, ms: 240 },
    { eyes: 'happy', cheeks: 'splashing', tilt: 7 },
  ]),
  compose(44, ['laughing'], 'chuckle', [
    { eyes: 'gentle', mouth: 'cheesy', stretch: 0.94, ms: 180 },
    { stretch: 1.03, ms: 180 },
    { stretch: 0.96, tilt: 5, lean: 16 },
  ]),
  compose(45, ['proud'], 'chin up', [
    { eyes: 'closed', brows: 'raised', mouth: 'broad', prop: 'glint', tilt: -7 },
  ]),
  compose(46, ['proud'], 'prize sprout', [
    { eyes: 'smiling', mouth: 'broad', wears: 'rosette', droop: 30 },
  ]),
  compose(47, ['proud'], 'royal', [{ eyes: 'half', mouth: 'smirk', wears: 'crown', lean: 12 }]),
  compose(48, ['loving'], 'adoring', [
    { eyes: 'wide', pupils: 'smitten', cheeks: 'rosy', tilt: 6 },
  ]),
  compose(49, ['loving'], 'fond', [
    { eyes: 'soft', pupils: 'glossy', cheeks: 'hearts', prop: 'heart', tilt: -6 },
  ]),
  compose(50, ['loving'], 'head over heels', [
    { eyes: 'heart', mouth: 'grin', hands: 'onCheeks', tilt: -8 },
  ]),
  compose(51, ['shy'], 'shy', [
    { look: [-1, 1], mouth: 'little', cheeks: 'rosy', tilt: -5, lean: -16 },
  ]),
  compose(52, ['shy'], 'bashful', [
    { eyes: 'sad', look: [1, 1], mouth: 'little', cheeks: 'burning', hands: 'fidget' },
  ]),
  compose(53, ['shy'], 'peeking', [
    { eyes: ['closed', 'round'], mouth: 'kitten', cheeks: 'burning', hands: 'peek' },
  ]),
  compose(54, ['cheeky'], 'winking', [
    { eyes: ['round', 'happy'], mouth: 'smirk', prop: 'note', tilt: 5 },
  ]),
  compose(55, ['cheeky'], 'tongue out', [
    { eyes: ['squeezed', 'wide'], mouth: 'tongue', cheeks: 'rosy', tilt: -8 },
  ]),
  compose(56, ['cheeky'], 'little imp', [
    { eyes: 'keen', look: [1, 0], mouth: 'cheesy', wears: 'horns' },
  ]),
  compose(57, ['curious'], 'intrigued', [
    { eyes: ['small', 'wide'], brows: 'raised', mouth: 'ooh', tilt: 9 },
  ]),
  compose(58, ['curious'], 'tell me more', [
    { eyes: 'wide', pupils: 'twinkling', mouth: 'little', hands: 'chin' },
  ]),
  compose(59, ['curious'], 'what is that', [
    { look: [1, -0.5], mouth: 'ooh', prop: 'question', tilt: -9, lean: 22 },
  ]),
  compose(60, ['surprised'], 'startled', [{ ...STARTLED, prop: 'alert' }]),
  compose(61, ['surprised'], 'gasp', [
    { eyes: 'wide', brows: 'raised', mouth: 'gasp', stretch: 1.05, droop: 18 },
  ]),
  compose(62, ['surprised'], 'double take', [
    { eyes: 'half', look: [-1, 0], mouth: 'flat', ms: 400 },
    { eyes: 'blank', mouth: 'ooh', prop: 'exclamation', droop: 18 },
  ]),
  compose(63, ['amazed'], 'wonderstruck', [
    { eyes: 'wide', pupils: 'starry', mouth: 'oh', prop: 'sparkles', droop: 25 },
  ]),
  compose(64, ['amazed'], 'mind blown', [
    { eyes: 'saucer', pupils: 'twinkling', mouth: 'gasp', prop: 'fireworks' },
  ]),
  compose(65, ['amazed'], 'dazzled', [
    { eyes: 'sparkle', mouth: 'oh', hands: 'onCheeks', droop: 25 },
  ]),
  compose(66, ['determined'], 'resolute', [
    { eyes: 'keen', brows: 'cross', mouth: 'flat', hands: 'fists', droop: 25 },
  ]),
  compose(67, ['determined'], 'in training', [
    { eyes: 'keen', mouth: 'gritted', wears: 'sweatband' },
  ]),
  compose(68, ['determined'], 'can do', [
    { eyes: 'keen', pupils: 'twinkling', mouth: 'grin', hands: 'punch', tilt: 5 },
  ]),
  compose(69, ['calm'], 'serene', [{ eyes: 'closed', droop: 70 }]),
  compose(70, ['calm'], 'deep breath', [
    { eyes: 'closed', mouth: 'ooh', stretch: 1.06, ms: 900 },
    { eyes: 'gentle', mouth: 'little', prop: 'sigh', stretch: 0.97, droop: 75 },
  ]),
  compose(71, ['calm'], 'mellow', [
    { eyes: 'soft', mouth: 'little', prop: 'fallingLeaf', tilt: 4, droop: 75 },
  ]),
  compose(72, ['whispering'], 'hush', [
    { eyes: 'soft', brows: 'raised', mouth: 'ooh', hands: 'shush' },
  ]),
  compose(73, ['whispering'], 'between us', [
    { eyes: 'half', look: [-1, 0], mouth: 'ooh', hands: 'aside', prop: 'murmur' },
  ]),
  compose(74, ['whispering'], 'on tiptoe', [
    { eyes: 'narrow', look: [1, 0], mouth: 'little', zoom: 0.85, droop: 100 },
  ]),
];
