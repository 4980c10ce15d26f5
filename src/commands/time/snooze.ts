import { isRinging, isTimerLength, SNOOZE_S } from '@/alarms/alarm';
import { readMinutes } from '@/alarms/readDuration';
import { spokenDuration } from '@/alarms/wording';
import { containing, startingWith } from '@/lib/phrases';
import type { Command } from '../command';
import { TIMER_LIMITS } from './scheduling';

const SNOOZE = containing(
  '(snooze|snoozed|snoozing)',
  'let me sleep',
  '(alarm|ring|wake me|wake me up) again in',
  '(stop|silence|quiet|hold|delay|postpone|turn off) [the|my|this] [alarm] (for|by) [another] _ (minutes|mins)',
);
const NOT_ASKING = startingWith(
  '(do not|no|what|define|is|why|the|that|it|my|he|she)',
  '(cancel|stop|disable|turn off) [the] snooze',
);

export const snooze: Command<{ seconds: number }> = {
  kind: 'snooze',
  help: [
    {
      group: 'Time',
      title: 'Snooze',
      face: 'alarm:snoozed',
      examples: ['Snooze', 'Snooze for 10 minutes'],
    },
  ],
  match({ text, plain }) {
    if (!SNOOZE.test(plain) || NOT_ASKING.test(plain)) return undefined;
    return { seconds: readMinutes(text) ?? SNOOZE_S };
  },
  async run({ seconds }, talk, { stores, alarmClock }) {
    const ringing = stores.alarms.getState().filter(isRinging);
    if (ringing.length === 0) return talk.say('Nothing is ringing right now.', 'calm');
    if (!isTimerLength(seconds)) return talk.say(TIMER_LIMITS, 'sorry');
    await alarmClock.postpone(ringing, seconds);
    talk.signOff();
    await talk.say(`Snoozed for ${spokenDuration(seconds)}.`, 'alarm:snoozed');
  },
};
