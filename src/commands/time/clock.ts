import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { daysMeant } from '@/alarms/readTime';
import { WEEKDAYS } from '@/lib/dates';
import { withDigits } from '@/lib/numbers';
import { captured, containing, exactly } from '@/lib/phrases';
import { spokenTime } from '@/lib/time';
import { timeIn } from '@/lookup/cities/localTime';
import type { Command } from '../command';

const TELL_ME =
  '(what is|what was|what will be|me|know|have|have you|got|check|say|need|want|look up|find)';
const DAY = '(date|day|day of the week|day of the month|month|year)';

const ASKS_TIME = containing(
  'what time [now|of day] (is it|it is|do you have|have you got|would it be)',
  `${TELL_ME} [the] [exact|present] time (now|right now|today|in|at the moment|currently|here|and date)`,
  `${TELL_ME} the [exact|present] (time|hour) $`,
  '(what the time is|what hour is it|how late is it)',
  '(current|local) [_] time',
  'time * (time zone|timezone)',
);
const BARE_TIME = exactly('[the] time [now|check|right now]', '[the] time [now] in *');
const ASKS_DATE = containing(
  `(what|which) ${DAY} (is it|it is|is this|are we|will it be|it will be|was it|do we have)`,
  `(what|which) ${DAY} [is|was|will] (today|tomorrow|yesterday)`,
  '(todays?|tomorrows?|yesterdays|current) [full|is what] (date|day)',
  `${TELL_ME} the [full] ${DAY} [and day|and time|and date] $`,
  `${TELL_ME} [the] [full] ${DAY} [and day|and time] [of|for|in|going to be] (today|tomorrow|now|right now|\\d+)`,
  'what (the date|today|tomorrow) (is|will be)',
  'what will the (date|day) be',
  `is (it|today) (${WEEKDAYS.join('|')})`,
);
const BARE_DATE = exactly('[the] date [today|tomorrow]', 'what is (today|tomorrow)');
const DAY_OF = containing(`(what|which) [is|will be] [the] ${DAY}`);
const PLACE = exactly('in * what *', '* (in|for|on) [the] *');
const RIGHT_NOW = / (right now|now|currently|today|at the moment|here|for me)\b/g;
const DAYS_AWAY = /(\d+) (day|week)s?( ago)?/;
const ELSEWHERE = containing('(my|our)');

function daysFromToday(text: string, plain: string, now: Date): number | undefined {
  const [, count, unit, ago] = DAYS_AWAY.exec(plain) ?? [];
  if (count) return Number(count) * (unit === 'week' ? 7 : 1) * (ago ? -1 : 1);
  return plain.includes('yesterday') ? -1 : daysMeant(text, now)?.[0];
}

function dateSentence(days: number, now: Date): string {
  const date = addDays(now, days);
  const opening =
    ['Yesterday was', "It's", 'Tomorrow is'][days + 1] ?? (days < 0 ? 'That was' : "That's");
  return `${opening} ${format(date, 'EEEE d MMMM yyyy')}.`;
}

export const clock: Command<{ days?: number; place?: string }> = {
  kind: 'clock',
  help: [
    {
      group: 'Time',
      title: 'Time and date',
      face: 'talking',
      examples: ['What time is it?', "What's the date?", 'What time is it in Tokyo?'],
    },
  ],
  match(heard, now) {
    const plain = withDigits(heard.plain);
    if (ASKS_TIME.test(plain) || BARE_TIME.test(plain)) {
      const [before, after] = captured(PLACE, plain.replace(RIGHT_NOW, ''));
      return { place: plain.startsWith('in ') ? before : after };
    }
    const asksDate = ASKS_DATE.test(plain) || BARE_DATE.test(plain);
    if (!asksDate && (!DAY_OF.test(plain) || ELSEWHERE.test(plain))) return undefined;
    const days = daysFromToday(heard.text, plain, now);
    return asksDate || days !== undefined ? { days: days ?? 0 } : undefined;
  },
  async run({ days, place }, talk) {
    const now = new Date();
    if (days !== undefined) return talk.say(dateSentence(days, now), 'knowing');
    if (!place) return talk.say(`It's ${spokenTime(now)}.`, 'knowing');
    await talk.say(
      (await timeIn(place, now)) ?? `I don't know that place, but here it's ${spokenTime(now)}.`,
      'knowing',
    );
  },
};
