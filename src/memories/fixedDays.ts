import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { WEEKDAYS } from '@/lib/dates';
import { rewritten } from '@/lib/text';

const PARTS_OF_A_DAY: [RegExp, string][] = [
  [/\bthis (morning|afternoon|evening)\b/, 'today in the $1'],
  [/\b(tomorrow|yesterday) (morning|afternoon|evening)\b/, '$1 in the $2'],
  [/\btonight\b/, 'today at night'],
  [/\blast night\b/, 'yesterday at night'],
];
const FROM_YESTERDAY = ['yesterday', 'today', 'tomorrow', 'the day after tomorrow'];
const DAY = `${FROM_YESTERDAY.join('|')}|(?:this|next) (${WEEKDAYS.join('|')})`;
const RELATIVE_DAY = new RegExp(`\\b(?:(on|by|until|from|for|since) )?(${DAY})\\b(?!')`, 'gi');

/** "tomorrow" becomes "on 5 May", which is still true next week. */
export function withFixedDays(text: string, now: Date): string {
  const daysUntil = (weekday: string) =>
    (WEEKDAYS.indexOf(weekday.toLowerCase()) - now.getDay() + 7) % 7;
  return rewritten(text, PARTS_OF_A_DAY).replace(
    RELATIVE_DAY,
    (_, preposition = 'on', day: string, weekday?: string) => {
      const nextWeek = /^next/i.test(day) ? 7 : 0;
      const days = weekday
        ? daysUntil(weekday) || nextWeek
        : FROM_YESTERDAY.indexOf(day.toLowerCase()) - 1;
      return `${preposition} ${format(addDays(now, days), 'd MMMM')}`;
    },
  );
}
