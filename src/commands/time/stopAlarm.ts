import { isRinging, type Alarm } from '@/alarms/alarm';
import { alarmsMeant } from '@/alarms/alarmsMeant';
import { nameOf } from '@/alarms/wording';
import { containing, startingWith } from '@/lib/phrases';
import type { Command } from '../command';
import { choose } from '../choose';
import { ALARM_OR_TIMER, MERELY_MENTIONS } from './scheduling';

const BARE_STOP =
  /^((wait|no) )?((stop|cancel|enough|dismiss|silence|turn (it )?off) ?)+(it|that|now)?$/;
const CANCELS = containing(
  '(cancel|delete|remove|stop|clear|erase|disable|dismiss|deactivate|discontinue|eliminate)',
  '(end|halt|close|kill|silence|mute|quiet|skip|forget|scrap|quit|discard|terminate|unset|get rid of)',
  '(cut|block|drop|ditch|abort|throw out|do away with)',
  '(turn|switch|shut|take) [_] [_] [_] [_] (off|down)',
  '(do not|no longer) (need|want)',
  'no (need|more|alarms?|timers?)',
);
const SETS = startingWith('(set|start|create|make|add)');
const ALL = containing('(all|every|both|timers|alarms|reminders)');

const theName = (alarm: Alarm) => `the ${nameOf(alarm)}`;

export const stopAlarm: Command<{ which?: string; isAll: boolean }> = {
  kind: 'stopAlarm',
  help: [
    {
      group: 'Time',
      title: 'Stop or cancel',
      face: 'whispering',
      examples: ['Stop', 'Cancel the tea timer', 'Cancel all my alarms'],
    },
  ],
  match({ text, plain }) {
    if (BARE_STOP.test(plain)) return { isAll: false };
    const cancels =
      ALARM_OR_TIMER.test(plain) &&
      CANCELS.test(plain) &&
      !MERELY_MENTIONS.test(plain) &&
      !SETS.test(plain);
    return cancels ? { which: text, isAll: ALL.test(plain) } : undefined;
  },
  async run({ which, isAll }, talk, { stores, alarmClock }) {
    const meant = alarmsMeant(stores.alarms.getState(), which ?? '', new Date());
    // A bare "stop" only ever silences: it never cancels what is still to come.
    if (!which || (!isAll && meant.some(isRinging))) {
      alarmClock.stopRinging();
      return talk.signOff();
    }
    if (meant.length === 0)
      return talk.say("I can't find one like that, so I haven't cancelled anything.", 'confused');

    const [first, ...others] = isAll ? meant : await choose(talk, meant, theName);
    if (!first) return talk.say("I haven't cancelled anything.", 'calm');
    await alarmClock.cancel([first, ...others]);
    await talk.say(
      `I've cancelled ${others.length > 0 ? `all ${others.length + 1}` : theName(first)}.`,
      'calm',
    );
  },
};
