import { slicesOf } from '@/components/Card';
import type { Memory } from '@/memories/memory';
import { daysUntil } from '@/memories/occasions';

const DAYS_IN_A_MONTH = 30.4;

export function whenIs(days: number): string {
  if (days < 2 * DAYS_IN_A_MONTH) return ['today', 'tomorrow'][days] ?? `in ${days} days`;
  return `in ${Math.round(days / DAYS_IN_A_MONTH)} months`;
}

/** Dates that are coming up, soonest first; then the rest, newest first. */
export function listItems(memories: Memory[], now: Date) {
  const entries = memories.map((memory) => ({ memory, days: daysUntil(memory, now) }));
  const coming = entries
    .filter(({ days }) => days !== undefined)
    .sort((a, b) => Number(a.days) - Number(b.days));
  const others = entries.filter(({ days }) => days === undefined).reverse();
  return [
    ...slicesOf('Coming up', coming),
    ...slicesOf(coming.length > 0 ? 'Everything else' : 'Newest first', others),
  ];
}
