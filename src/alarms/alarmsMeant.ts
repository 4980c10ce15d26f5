import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { containing } from '@/lib/phrases';
import { plainSpeech, singular, wordsOf } from '@/lib/text';
import { spokenTime } from '@/lib/time';
import type { Alarm } from './alarm';
import { labelWordsIn } from './labels';
import { readDuration } from './readDuration';
import { daysMeant, momentsMeant } from './readTime';

const TIMER = containing('(timers?|countdowns?)');
const ALARM = containing('(alarms?|reminders?)');
const REMINDER = containing('reminders?');
const TODAY = containing('(today|tonight)');

/** The alarms that fit everything the words say of them: kind, label, length, time and day. */
export function alarmsMeant(alarms: readonly Alarm[], text: string, now: Date): Alarm[] {
  const plain = plainSpeech(text);
  const isEitherKind = TIMER.test(plain) === ALARM.test(plain);
  const labelWords = labelWordsIn(text);
  const seconds = readDuration(text);
  const times = momentsMeant(text, now).map(spokenTime);
  const days = TODAY.test(plain) ? [0] : daysMeant(text, now);

  return alarms
    .filter(({ kind }) => isEitherKind || (kind === 'timer') === TIMER.test(plain))
    .filter(({ label }) =>
      labelWords.every((word) => wordsOf(label).map(singular).includes(singular(word))),
    )
    .filter(({ label }) => label !== '' || !REMINDER.test(plain))
    .filter((alarm) => seconds === undefined || alarm.seconds === seconds)
    .filter(({ fireAt }) => times.length === 0 || times.includes(spokenTime(fireAt)))
    .filter(({ fireAt }) => !days || days.includes(differenceInCalendarDays(fireAt, now)));
}
