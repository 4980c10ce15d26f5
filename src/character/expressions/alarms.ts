import { ASLEEP, EAGER, LAUGHING } from './basics';
import { compose } from './compose';

export const ALARMS = [
  compose(203, ['alarm:set'], 'on the dot', [
    { eyes: ['round', 'happy'], hands: 'thumbsUp', prop: 'alarmClock' },
  ]),
  compose(204, ['alarm:set'], 'keeping time', [
    { eyes: 'keen', hands: 'salute', prop: 'hourglass', droop: 25 },
  ]),
  compose(205, ['alarm:ringing'], 'ring ring', [
    { ...EAGER, mouth: 'laugh', prop: 'ringing', tilt: -7, ms: 160 },
    { tilt: 7, lean: 25, ms: 160 },
    { tilt: -7, lean: -25, ms: 160 },
    { tilt: 0, lean: 0 },
  ]),
  compose(206, ['alarm:ringing'], 'what a racket', [
    { ...LAUGHING, hands: 'overEars', prop: 'ringing', stretch: 0.96, ms: 250 },
    { mouth: 'gasp', stretch: 1.04 },
  ]),
  compose(207, ['alarm:snoozed'], 'a few more minutes', [
    { eyes: 'heavy', mouth: 'little', ms: 500 },
    { ...ASLEEP, mouth: 'kitten', prop: 'snoozing', tilt: -8 },
  ]),
];
