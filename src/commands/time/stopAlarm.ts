import { isRinging, type Alarm } from '@/alarms/alarm';
import { alarmsMeant } from '@/alarms/alarmsMeant';
import { nameOf } from '@/alarms/wording';
import { containing, exactly, startingWith } from '@/lib/phrases';
import { listed } from '@/lib/text';
import { choose } from '../choose';
import type { Command } from '../command';
import { I_WANT_TO } from '../heard';
import { ALARM_OR_TIMER } from './alarmPhrases';

const MOST_NAMED = 3;

const BARE_STOP = exactly(
  '[wait|no|stop] [stop] (stop|cancel|enough|dismiss|silence|turn off|turn it off) [it|that|ringing|beeping] [now|right now]',
);
const CANCELS = startingWith(
  `${I_WANT_TO} [_] (cancel|delete|remove|stop|clear|erase|disable|dismiss|deactivate|discontinue)`,
  `${I_WANT_TO} (end|halt|close|kill|silence|mute|quiet|skip|forget|scrap|quit|discard|terminate)`,
  `${I_WANT_TO} (eliminate|unset|cut|block|drop|ditch|abort|throw out|get rid of|do away with)`,
  `${I_WANT_TO} (turn|switch|shut|take|call) [_] [_] [_] [_] (off|down)`,
  '[i] (do not|no longer) (need|want) (the|my|that|an|a|any)',
  'no (need|more|alarms?|timers?)',
  '[all] (alarms?|timers?) (off|stop|cancel)',
);
const ALL = containing('(all|every|both|timers|alarms|reminders)');
const EXCEPTION = / (except|but|apart from|other than) .*/i;
const KIND = /\b(alarm|timer)\b/gi;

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
    return ALARM_OR_TIMER.test(plain) && CANCELS.test(plain)
      ? { which: text, isAll: ALL.test(plain) }
      : undefined;
  },
  async run({ which = '', isAll }, talk, { stores, alarmClock }) {
    const fitting = (words: string) => alarmsMeant(stores.alarms.getState(), words, new Date());
    // A bare "stop" only ever silences, and to a sleepy owner any ringing is "the alarm".
    if (!which || (!isAll && fitting(which.replace(KIND, '')).some(isRinging))) {
      alarmClock.stopRinging();
      return talk.signOff();
    }
    if (EXCEPTION.test(which))
      return talk.say('Could you tell me which to cancel, one at a time?', 'shy');
    const meant = fitting(which);
    if (meant.length === 0)
      return talk.say("I can't find one like that, so I haven't cancelled anything.", 'confused');

    const chosen = isAll ? meant : await choose(talk, meant, theName);
    if (chosen.length === 0) return talk.say("I haven't cancelled anything.", 'calm');
    await alarmClock.cancel(chosen);
    await talk.say(
      `I've cancelled ${chosen.length > MOST_NAMED ? `all ${chosen.length}` : listed(chosen.map(theName))}.`,
      'calm',
    );
  },
};
