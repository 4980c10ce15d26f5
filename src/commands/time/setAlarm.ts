import { addSeconds } from 'date-fns/addSeconds';
import { labelIn, readReminder } from '@/alarms/labels';
import { readDuration } from '@/alarms/readDuration';
import { daysMeant, nextAlarmTime } from '@/alarms/readTime';
import { spokenMoment } from '@/alarms/wording';
import type { Talk } from '@/conversation/talk';
import { captured, containing, endingWith, startingWith } from '@/lib/phrases';
import { toSecondPerson } from '@/memories/wording';
import type { Command } from '../command';
import { ALARM, MERELY_MENTIONS, schedule } from './scheduling';

const WAKE_ME = containing(
  '(wake|alert) me',
  '(get me up|be woken)',
  'wake up call',
  '(need to|have to|want to|help me) (wake|get|be) up (at|by)',
);
const REMINDER = endingWith('remind me *', '(set|create|add|make|need) [me] [a] reminder *');
const ASKS_FOR_A_FACT = startingWith('(what|when|where|who|how|why|which|again|of my|my)');
const REPEATING = containing(
  '(every|each|everyday|daily|weekly|recurring|repeating|\\w+days|weekends)',
);

function momentIn(words: string): Date | undefined {
  const now = new Date();
  const seconds =
    daysMeant(words, now) || /before|after|earl/i.test(words) ? undefined : readDuration(words);
  return seconds ? addSeconds(now, seconds) : nextAlarmTime(words, now);
}

// "Tomorrow" from the request still holds when the answer is just "seven".
function askMoment(earlierWords: string, talk: Talk) {
  const understand = (answer: string) =>
    momentIn(`${earlierWords} at ${answer}`) ?? momentIn(answer);
  return talk.ask('For what time?', understand, { retry: "Sorry, I didn't get that. What time?" });
}

export const setAlarm: Command<{ time: string; label: string; repeats: boolean }> = {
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
    const repeats = REPEATING.test(plain);
    const [reminder] = captured(REMINDER, text);
    if (reminder) {
      const { label, time } = readReminder(reminder);
      const opening = text.slice(0, text.search(REMINDER));
      return ASKS_FOR_A_FACT.test(reminder)
        ? undefined
        : { label: toSecondPerson(label), time: `${opening} ${time}`, repeats };
    }
    const asksForAlarm = (ALARM.test(plain) || WAKE_ME.test(plain)) && !MERELY_MENTIONS.test(plain);
    return asksForAlarm ? { time: text, label: labelIn(text), repeats } : undefined;
  },
  async run({ time, label, repeats }, talk, context) {
    const moment = momentIn(time) ?? (await askMoment(time, talk));
    if (!moment) return talk.say("I haven't set an alarm.", 'calm');
    const when = spokenMoment(moment, new Date()) + (label && `: ${label}`);
    const confirmation = repeats
      ? `I can only set the next one: ${when}.`
      : `Alarm set for ${when}.`;
    await schedule(
      { kind: 'alarm', label, fireAt: moment.toISOString() },
      confirmation,
      talk,
      context,
    );
  },
};
