import { alarmsMeant } from '@/alarms/alarmsMeant';
import { statusOf } from '@/alarms/wording';
import { containing, startingWith } from '@/lib/phrases';
import type { Command } from '../command';
import { ALARM_OR_TIMER } from './alarmPhrases';

const MOST_READ_OUT = 5;

const ASKS_ABOUT = containing(
  '(what|when is|when does|when will|which|how much|how many|how long|how is)',
  '(show|list|display|check|see|view|read|review|confirm|tell me|status|left|remaining|remains|any)',
  '(do i have|did i|have i|did you|have you|i have set|you have set)',
);
const IS_IT_SET = startingWith(
  '(is|are|has|was|will|next|all|active|current|upcoming|report)',
  '[my] (alarms|timers)',
);
const NOT_CHECKING = startingWith('what (is|does) (a|an|the code)', '(set|start|create|make)');
const TIME_LEFT = containing(
  'how (long|much time|many minutes|many seconds) [_] [_] [_] [_] (left|remaining|remains)',
  'how much (longer|more|more time|is left) [is left|is there|do i have|to go] $',
  '(time left|time remaining|remaining time|minutes left)',
  'how long on (the|my)',
  '(when|what time) are you waking me',
  'is anything (counting down|set|running) $',
);

export const checkAlarms: Command<{ text: string }> = {
  kind: 'checkAlarms',
  help: [
    {
      group: 'Time',
      title: 'Check what is set',
      face: 'curious',
      examples: ['How long is left?', 'What alarms do I have?'],
    },
  ],
  match({ text, plain }) {
    const asks = ALARM_OR_TIMER.test(plain) && (ASKS_ABOUT.test(plain) || IS_IT_SET.test(plain));
    return (asks && !NOT_CHECKING.test(plain)) || TIME_LEFT.test(plain) ? { text } : undefined;
  },
  async run({ text }, talk, { stores }) {
    const all = stores.alarms.getState();
    if (all.length === 0) return talk.say('You have no timers or alarms set.', 'calm');
    const meant = alarmsMeant(all, text, new Date());
    const alarms = meant.length > 0 ? meant : all;
    for (const alarm of alarms.slice(0, MOST_READ_OUT))
      await talk.say(statusOf(alarm, new Date()), 'alarm:set');
    if (alarms.length > MOST_READ_OUT)
      await talk.say(`And ${alarms.length - MOST_READ_OUT} more after that.`);
  },
};
