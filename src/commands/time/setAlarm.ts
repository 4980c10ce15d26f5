import { addSeconds } from 'date-fns/addSeconds';
import { format } from 'date-fns/format';
import { labelIn, readReminder } from '@/alarms/labels';
import { readDuration } from '@/alarms/readDuration';
import { daysMeant, nextAlarmTime } from '@/alarms/readTime';
import { spokenMoment } from '@/alarms/wording';
import type { Talk } from '@/conversation/talk';
import { WEEKDAYS } from '@/lib/dates';
import { captured, containing, endingWith, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { toSecondPerson } from '@/memories/wording';
import type { Command } from '../command';
import type { CommandContext } from '../context';
import { ALARM, asksToSet, onlyMentions } from './alarmPhrases';
import { schedule } from './scheduling';

const WAKE_ME = containing(
  '(wake|alert) me',
  '(get me up|be woken|wake up call)',
  '(need to|have to|want to|help me) (wake|get|be) up (at|by)',
);
const REMINDER = endingWith('remind me *', '(set|create|add|make|need) [me] [a] reminder *');
const ASKS_FOR_A_FACT = startingWith('(what|when|where|who|how|why|which|again|of my|of a|my)');
const REPEATING = containing(
  '(every|each|everyday|daily|weekly|recurring|repeating)',
  `(weekdays|weekends|${WEEKDAYS.join('s|')}s)`,
);
const FROM_ANOTHER_TIME = /before|after|earl/i;

interface AlarmRequest {
  /** The words that say when. */
  time: string;
  label: string;
}

function momentIn(words: string): Date | undefined {
  const now = new Date();
  const seconds =
    daysMeant(words, now) || FROM_ANOTHER_TIME.test(words) ? undefined : readDuration(words);
  return seconds ? addSeconds(now, seconds) : nextAlarmTime(words, now);
}

// "Tomorrow", from the request or an earlier answer, still holds when the answer is just "seven".
async function askMoment(earlier: string, talk: Talk): Promise<Date | undefined> {
  const dayOnly = (answer: string) => (daysMeant(answer, new Date()) ? answer : undefined);
  const understand = (answer: string) =>
    momentIn(`${earlier} at ${answer}`) ?? momentIn(answer) ?? dayOnly(answer);
  const answer = await talk.ask('For what time?', understand, {
    retry: "Sorry, I didn't get that. What time?",
  });
  return typeof answer === 'string' ? askMoment(`${earlier} ${answer}`, talk) : answer;
}

async function ringAt(
  moment: Date,
  request: AlarmRequest & { id: string },
  talk: Talk,
  context: CommandContext,
) {
  const { id, time, label } = request;
  context.thread.amend = (correction) => {
    const keepsDay = daysMeant(time, new Date()) && !daysMeant(correction, new Date());
    const instead = momentIn(
      keepsDay ? `${format(moment, 'd MMMM')} at ${correction}` : correction,
    );
    return instead && !labelIn(correction)
      ? (again) => ringAt(instead, request, again, context)
      : undefined;
  };
  const when = spokenMoment(moment, new Date()) + (label && `: ${label}`);
  const confirmation = REPEATING.test(time)
    ? `I can only set the next one: ${when}.`
    : `Alarm set for ${when}.`;
  await schedule(
    { id, kind: 'alarm', label, fireAt: moment.toISOString() },
    confirmation,
    talk,
    context,
  );
}

export const setAlarm: Command<AlarmRequest> = {
  kind: 'setAlarm',
  help: [
    {
      group: 'Time',
      title: 'Set an alarm',
      face: 'alarm:ringing',
      isMain: true,
      examples: ['Wake me at half past six', 'Set an alarm for 7:45 pm'],
    },
    {
      group: 'Time',
      title: 'Get a reminder',
      face: 'sound:doorbell',
      isMain: true,
      examples: ['Remind me to stretch at 4', 'Remind me in an hour to call Sam'],
    },
  ],
  match({ text, plain }) {
    const [reminder] = captured(REMINDER, text);
    const opening = reminder ? text.slice(0, text.search(REMINDER)) : text;
    if (reminder ? onlyMentions(plainSpeech(opening)) : !asksToSet(plain)) return undefined;
    if (!reminder)
      return ALARM.test(plain) || WAKE_ME.test(plain)
        ? { time: text, label: labelIn(text) }
        : undefined;
    const { label, time } = readReminder(reminder);
    return ASKS_FOR_A_FACT.test(reminder)
      ? undefined
      : { time: `${opening} remind me ${time}`, label: toSecondPerson(label) };
  },
  async run(request, talk, context) {
    const moment = momentIn(request.time) ?? (await askMoment(request.time, talk));
    if (!moment) return talk.say("I haven't set an alarm.", 'calm');
    await ringAt(moment, { ...request, id: context.services.device.newId() }, talk, context);
  },
};
