import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dateIn, nextOccurrence, WEEKDAYS, withoutDates } from '@/lib/dates';
import { withDigits } from '@/lib/numbers';
import { containing } from '@/lib/phrases';
import { plainSpeech, rewritten } from '@/lib/text';

const EARLIEST_RISING_HOUR = 4;
const EARLIEST_ERRAND_HOUR = 7;

const PLAINER_WAYS: [RegExp, string][] = [
  [/\b(12 )?(noon|midday)\b/, '12 pm'],
  [/\b(12 )?midnight\b/, '12 am'],
  [/\bhalf (past )?(?=\d)/, '30 past '],
  [/\b(a )?quarter (?=past|after|to|till)/, '15 '],
  [/(\d) ?([ap]) ?m\b/, '$1 $2m'],
  [/(\d) (?:oh|o|0) (\d)\b/, '$1:0$2'],
];

const RELATIVE = /\b(\d\d?) (?:minutes? )?(past|after|to|till) (\d\d?)\b/;
const DIGITAL = /(?<![\d:.]|\bin )(\d\d?)(?:[:. ]?(\d\d))?(?![\d:.])\b(?! (?:hour|min|sec|day))/;
const UNCLEAR =
  /\d|\b(half|quarter|past|before|after(?! tomorrow)|week|month|year|yesterday|christmas)\b/;
const MORNING = /\d am\b|\bmorning\b/;
const AFTERNOON = containing('(pm|afternoon|evening)');
const NIGHT = containing('(night|tonight)');
const WAKING = containing('(wake|waking|get me up|get up)');

/** The hours of the day, up to 29 for the small hours after tonight, that an hour could mean. */
function possibleHours(said: string, words: string, namesDay: boolean): number[] {
  const hour = Number(said);
  const onDial = hour % 12;
  const isSmallHours = NIGHT.test(words) && onDial < 6 && !AFTERNOON.test(words);
  if (hour > 12) return MORNING.test(words) || hour > 23 ? [] : [hour];
  if (isSmallHours) return [onDial + 24];
  if (MORNING.test(words)) return [onDial];
  if (AFTERNOON.test(words) || NIGHT.test(words)) return [onDial + 12];
  if (said.startsWith('0') || (WAKING.test(words) && hour < 12)) return [hour];
  // "Tomorrow at 3" is never the middle of the night.
  const earliest = words.includes('remind') ? EARLIEST_ERRAND_HOUR : EARLIEST_RISING_HOUR;
  return namesDay && hour < earliest ? [hour + 12] : [hour, hour + 12];
}

/** The days that the words could mean, counted from today; undefined when they name none. */
export function daysMeant(text: string, now: Date): number[] | undefined {
  const words = plainSpeech(text);
  const date = dateIn(text);
  if (date) {
    const from = date.year ? new Date(date.year, 0) : now;
    return [differenceInCalendarDays(nextOccurrence(date, from), now)];
  }
  if (words.includes('day after tomorrow')) return [2];
  if (words.includes('tomorrow')) return [1];

  const isNamed = (weekday: number) =>
    words.includes(WEEKDAYS[weekday] ?? '') ||
    words.includes(weekday % 6 === 0 ? 'weekend' : 'weekday');
  const comingDays = [0, 1, 2, 3, 4, 5, 6, 7].slice(words.includes('next') ? 1 : 0);
  const named = comingDays.filter((days) => isNamed((now.getDay() + days) % 7));
  return named.length > 0 ? named : undefined;
}

function clockIn(words: string) {
  const relative = RELATIVE.exec(words);
  if (relative) {
    const [said, minutes, direction = '', hour = ''] = relative;
    return { said, hour, minutes: Number(minutes) * (direction.startsWith('t') ? -1 : 1) };
  }
  const [said, hour = '', minutes = 0] = DIGITAL.exec(words) ?? [];
  return said ? { said, hour, minutes: Number(minutes) } : undefined;
}

/** Every coming moment that the words could mean, soonest first. None if any part is unclear. */
export function momentsMeant(text: string, now: Date): Date[] {
  const plain = withDigits(plainSpeech(withoutDates(text)));
  const words = rewritten(plain, PLAINER_WAYS);
  const clock = clockIn(words);
  if (!clock || Math.abs(clock.minutes) > 59 || UNCLEAR.test(words.replace(clock.said, '')))
    return [];

  // In the small hours, "tonight" began yesterday and "tomorrow" begins when the owner gets up.
  const lag = now.getHours() < EARLIEST_RISING_HOUR && words.includes('tomorrow') ? 1 : 0;
  const named = daysMeant(text, now)?.map((day) => day - lag);
  const days = named ?? [-1, 0, 1];
  const at = (day: number, hours: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + day, hours, clock.minutes);
  return days
    .flatMap((day) =>
      possibleHours(clock.hour, words, named !== undefined).map((hours) => at(day, hours)),
    )
    .filter((moment) => moment > now);
}

export function nextAlarmTime(text: string, now: Date): Date | undefined {
  return momentsMeant(text, now)[0];
}
