import { addSeconds } from 'date-fns/addSeconds';
import { isTimerLength } from '@/alarms/alarm';
import { labelIn } from '@/alarms/labels';
import { readDuration, readMinutes } from '@/alarms/readDuration';
import { spokenDuration } from '@/alarms/wording';
import type { Talk } from '@/conversation/talk';
import { containing, startingWith } from '@/lib/phrases';
import { capitalise } from '@/lib/text';
import type { Command } from '../command';
import type { CommandContext } from '../context';
import { ALARM_OR_TIMER, asksToSet, onlyMentions, TIMER } from './alarmPhrases';
import { askDuration, schedule, TIMER_LIMITS } from './scheduling';

const COUNT_DOWN = containing('(count|counting) down', '(start|begin) timing');
const WITH_A_LENGTH = startingWith(
  '(time|set|start|count)',
  '(tell me|let me know|ping me|beep|buzz) (when|in|after)',
);

async function startTimer(
  timer: { id: string; label: string; seconds: number },
  talk: Talk,
  context: CommandContext,
) {
  const { label, seconds } = timer;
  if (!isTimerLength(seconds)) return talk.say(TIMER_LIMITS, 'sorry');
  context.thread.amend = (correction) => {
    const instead = labelIn(correction) ? undefined : readMinutes(correction);
    return instead
      ? (again) => startTimer({ ...timer, seconds: instead }, again, context)
      : undefined;
  };
  const fireAt = addSeconds(Date.now(), seconds).toISOString();
  const confirmation = capitalise(`${label} timer set for ${spokenDuration(seconds)}.`.trim());
  await schedule({ ...timer, kind: 'timer', fireAt }, confirmation, talk, context);
}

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
    const namesTimer = TIMER.test(plain) || COUNT_DOWN.test(plain);
    const impliesTimer = WITH_A_LENGTH.test(plain) && !ALARM_OR_TIMER.test(plain);
    if (!(namesTimer || impliesTimer) || onlyMentions(plain)) return undefined;
    const seconds = readDuration(text);
    const isMeant = seconds !== undefined || (namesTimer && asksToSet(plain));
    return isMeant ? { seconds, label: labelIn(text) } : undefined;
  },
  async run({ seconds: said, label }, talk, context) {
    const seconds = said ?? (await askDuration('For how long?', talk));
    if (seconds === undefined) return talk.say("I haven't set a timer.", 'calm');
    await startTimer({ id: context.services.device.newId(), label, seconds }, talk, context);
  },
};
