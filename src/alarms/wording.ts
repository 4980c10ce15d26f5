import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { capitalise, counted, listed } from '@/lib/text';
import { spokenTime } from '@/lib/time';
import { isRinging, secondsLeft, type Alarm } from './alarm';

function partsOf(seconds: number) {
  return [
    { count: Math.floor(seconds / 3600), unit: 'hour' },
    { count: Math.floor(seconds / 60) % 60, unit: 'minute' },
    { count: seconds % 60, unit: 'second' },
  ];
}

/** "1 hour and 30 minutes". */
export function spokenDuration(seconds: number): string {
  const parts = partsOf(seconds).filter(({ count }) => count > 0);
  return listed(parts.map(({ count, unit }) => counted(count, unit)));
}

/** "2:41", "1:05:00". */
export function countdown(seconds: number): string {
  const digits = partsOf(seconds).map(({ count }) => String(count).padStart(2, '0'));
  return digits.join(':').replace(/^(00:)?0?/, '');
}

/** "tomorrow at 7 am". */
export function spokenMoment(moment: Date | string, now: Date): string {
  const daysAway = differenceInCalendarDays(moment, now);
  const day = ['today', 'tomorrow'][daysAway] ?? format(moment, daysAway < 7 ? 'EEEE' : 'd MMMM');
  return `${day} at ${spokenTime(moment)}`;
}

/** "tea timer", "7 am alarm". */
export function nameOf({ kind, label, seconds, fireAt }: Alarm): string {
  if (label) return `${label} ${kind}`;
  return seconds
    ? `${spokenDuration(seconds).replace(/s\b|,| and/g, '')} timer`
    : `${spokenTime(fireAt)} alarm`;
}

export function statusOf(alarm: Alarm, now: Date): string {
  if (isRinging(alarm)) return `Your ${nameOf(alarm)} is ringing.`;
  if (alarm.kind === 'timer')
    return `Your ${nameOf(alarm)} has ${spokenDuration(secondsLeft(alarm, now) || 1)} left.`;
  return `Your ${alarm.label ? nameOf(alarm) : 'alarm'} is set for ${spokenMoment(alarm.fireAt, now)}.`;
}

export function announcementOf(alarm: Alarm): string {
  if (alarm.kind === 'timer') return `Your ${nameOf(alarm)} is done!`;
  const time = `It's ${spokenTime(alarm.fireAt)}`;
  return alarm.label ? `${time}. ${capitalise(alarm.label)}!` : `${time}!`;
}
