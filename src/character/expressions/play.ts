import { CROUCHED, DELIGHTED } from './basics';
import { compose } from './compose';

export const PLAY = [
  compose(208, ['trivia:asking'], 'quizmaster', [
    { brows: 'quizzical', mouth: 'open', hands: 'microphone', wears: 'bowTie' },
  ]),
  compose(209, ['trivia:asking'], 'riddle me this', [
    { eyes: ['narrow', 'round'], mouth: 'ooh', cheeks: null, wears: 'monocle' },
  ]),
  compose(210, ['trivia:right'], 'starstruck', [
    { eyes: 'sparkle', mouth: 'grin', prop: 'sparkles', droop: 30 },
  ]),
  compose(211, ['trivia:right'], 'spot on', [
    { ...DELIGHTED, hands: 'thumbsUp', prop: 'tick', tilt: -4 },
  ]),
  compose(212, ['trivia:right'], 'genius', [
    { pupils: 'starry', mouth: 'laugh', wears: 'mortarboard', prop: 'glint' },
  ]),
  compose(213, ['trivia:wrong'], 'so close', [
    { eyes: ['squeezed', 'sad'], mouth: 'gritted', prop: 'cross', tilt: -6, droop: 95 },
  ]),
  compose(214, ['trivia:wrong'], 'never mind', [
    { eyes: 'closed', brows: 'pleading', mouth: 'smirk', hands: 'shrug', tilt: 4 },
  ]),
  compose(215, ['game:ready'], 'player one', [
    { pupils: 'twinkling', brows: 'raised', mouth: 'little', hands: 'gamepad' },
  ]),
  compose(216, ['game:playing'], 'game face', [{ eyes: 'keen', mouth: 'smirk', cheeks: null }]),
  compose(217, ['game:playing'], 'in the zone', [
    { eyes: 'glaring', mouth: 'lick', wears: 'headphones', hands: 'gamepad' },
  ]),
  compose(218, ['game:scored'], 'get in', [
    { eyes: 'squeezed', mouth: 'cheesy', hands: 'punch', prop: 'glint', tilt: 6 },
  ]),
  compose(219, ['game:scored'], 'too easy', [
    { eyes: 'dot', wears: 'sunglasses', mouth: 'smirk', hands: 'thumbsUp' },
  ]),
  compose(220, ['game:hit'], 'ouch', [
    { eyes: 'crossed', mouth: 'wail', cheeks: null, stretch: 0.86, ms: 300 },
    { eyes: 'squeezed', mouth: 'glum', wears: 'plaster', stretch: 1, lean: 40 },
  ]),
  compose(221, ['game:hit'], 'bonked', [
    CROUCHED,
    { eyes: ['blank', 'crossed'], mouth: 'wobbly', prop: 'orbit', stretch: 0.94, droop: 125 },
  ]),
  compose(222, ['game:over'], 'good game', [
    { eyes: 'sad', mouth: 'smirk', hands: 'flag', droop: 105 },
  ]),
  compose(223, ['game:best'], 'champion', [
    CROUCHED,
    { eyes: 'star', mouth: 'grin', wears: 'crown', hands: 'trophy', stretch: 1 },
  ]),
];
