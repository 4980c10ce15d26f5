import { addSeconds } from 'date-fns/addSeconds';
import { isTimerLength } from '@/alarms/alarm';
import { labelIn } from '@/alarms/labels';
import { readDuration } from '@/alarms/readDuration';
import { spokenDuration } from '@/alarms/wording';
import { containing, startingWith } from '@/lib/phrases';
import { capitalise } from '@/lib/text';
import type { Command } from '../command';
import { askDuration, MERELY_MENTIONS, schedule, TIMER_LIMITS } from './scheduling';

const TIMER = containing('(timer|countdown)', '(count|counting) down', '(start|begin) timing');
const WITH_A_LENGTH = startingWith(
  '(time|set|start|count)',
  '(tell me|let me know) (when|in|after)',
);

export const setTimer: Command<{ seconds?: number; label: string }> = {
  kind: 'setTimer',
  help: [
    {
      group: 'Time',
      title: 'Set a timer',
      face: 'alarm:set',
      isMain: true,
      examples: ['Set a timer for 10 minutes', 'A tea timer for 3 minutes'],
    },
  ],
  match({ text, plain }) {
    const namesTimer = TIMER.test(plain) && !MERELY_MENTIONS.test(plain);
    if (!namesTimer && !WITH_A_LENGTH.test(plain)) return undefined;
    const seconds = readDuration(text);
    if (!namesTimer && (seconds === undefined || /alarm|remind/.test(plain))) return undefined;
    return { seconds, label: labelIn(text) };
  },
  async run({ seconds: said, label }, talk, context) {
    const seconds = said ?? (await askDuration('For how long?', talk));
    if (seconds === undefined) return talk.say("I haven't set a timer.", 'calm');
    if (!isTimerLength(seconds)) return talk.say(TIMER_LIMITS, 'sorry');
    const fireAt = addSeconds(Date.now(), seconds).toISOString();
    const confirmation = capitalise(`${label} timer set for ${spokenDuration(seconds)}.`.trim());
    await schedule({ kind: 'timer', label, seconds, fireAt }, confirmation, talk, context);
  },
};
