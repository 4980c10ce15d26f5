import { startingWith } from '@/lib/phrases';
import type { Command } from '../command';
import { ALARM_OR_TIMER } from './scheduling';

const PAUSE_OR_MOVE = startingWith(
  '(pause|unpause|resume|freeze|hold|restart|reset|change|move|shorten|decrease|reduce)',
);

/** Without this, "change my alarm to 8" would set a second alarm and leave the first. */
export const pauseTimer: Command = {
  kind: 'pauseTimer',
  help: [],
  match: ({ plain }) => (PAUSE_OR_MOVE.test(plain) && ALARM_OR_TIMER.test(plain) ? {} : undefined),
  run: (_, talk) =>
    talk.say(
      "I can't pause or move one, but I can add time to a timer, or cancel it and set another.",
      'shy',
    ),
};
