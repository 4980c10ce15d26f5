import { containing, startingWith } from '@/lib/phrases';
import type { Command } from '../command';
import { I_WANT_TO } from '../heard';
import { ALARM_OR_TIMER } from './alarmPhrases';

const PAUSE_OR_MOVE = startingWith(
  `${I_WANT_TO} (pause|unpause|resume|freeze|hold|restart|reset|change|move|push|reschedule)`,
  `${I_WANT_TO} (shorten|decrease|reduce|subtract)`,
);
const ALTERS = containing('(minutes?|seconds?|hours?) (off|from) (the|my)', 'instead');

/** Without this, "change my alarm to 8" would set a second alarm and leave the first. */
export const moveAlarm: Command = {
  kind: 'moveAlarm',
  help: [],
  match({ plain }) {
    return ALARM_OR_TIMER.test(plain) && (PAUSE_OR_MOVE.test(plain) || ALTERS.test(plain))
      ? {}
      : undefined;
  },
  run: (_, talk) =>
    talk.say(
      "I can't pause or move one, but I can add time to a timer, or cancel it and set another.",
      'shy',
    ),
};
