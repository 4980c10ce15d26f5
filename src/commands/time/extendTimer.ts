import { isRinging, isTimerLength, secondsLeft } from '@/alarms/alarm';
import { alarmsMeant } from '@/alarms/alarmsMeant';
import { readDuration, withoutDuration } from '@/alarms/readDuration';
import { nameOf, spokenDuration } from '@/alarms/wording';
import { containing, exactly } from '@/lib/phrases';
import { choose } from '../choose';
import type { Command } from '../command';
import { TIMER } from './alarmPhrases';
import { askDuration, TIMER_LIMITS } from './scheduling';

const MORE = containing(
  '(add|extend|increase|extending|prolong|bump|top up)',
  '(lengthen|longer|more|extra|additional|another|plus)',
);
const NEW_TIMER = containing(
  '(a|an|another|new|add) [_] timer',
  '(a|an|another|new) _ (second|minute|hour) timer',
);
const ADDING = containing('(add|extend|increase)');
const ONLY_A_LENGTH = exactly('[give me|give it|i need] [another|an]');
const SOMETHING_ELSE = containing(
  'how (much|many|long)',
  '(calendar|meeting|list|reminder)',
  'an alarm',
);
const TARGET = / (?:on to|onto|to|on) /i;

export const extendTimer: Command<{ seconds?: number; which: string }> = {
  kind: 'extendTimer',
  help: [
    {
      group: 'Time',
      title: 'Add time',
      face: 'determined',
      examples: ['Add 2 minutes', 'Add a minute to the tea timer'],
    },
  ],
  match({ text, plain }) {
    if (!MORE.test(plain) || NEW_TIMER.test(plain) || SOMETHING_ELSE.test(plain)) return undefined;
    const [amount = '', target] = text.split(TARGET);
    const seconds = readDuration(amount);
    const rest = withoutDuration(text);
    const addsTime = seconds !== undefined && (ADDING.test(plain) || ONLY_A_LENGTH.test(rest));
    return addsTime || TIMER.test(plain) ? { seconds, which: target ?? rest } : undefined;
  },
  async run({ seconds: said, which }, talk, { stores, alarmClock }) {
    const extendable = stores.alarms
      .getState()
      .filter((alarm) => alarm.kind === 'timer' || isRinging(alarm));
    const meant = alarmsMeant(extendable, which, new Date());
    if (meant.length === 0)
      return talk.say("I can't find a timer like that to add to.", 'confused');

    const [timer] = await choose(talk, meant, (alarm) => `the ${nameOf(alarm)}`);
    const seconds = timer && (said ?? (await askDuration('How much longer?', talk)));
    if (!timer || !seconds) return talk.say("I've left it as it was.", 'calm');
    const left = secondsLeft(timer, new Date()) + seconds;
    if (!isTimerLength(left)) return talk.say(TIMER_LIMITS, 'sorry');
    await alarmClock.postpone([timer], seconds);
    await talk.say(
      `Added ${spokenDuration(seconds)}. That leaves ${spokenDuration(left)}.`,
      'alarm:set',
    );
  },
};
