import type { Memory } from '@/memories/memory';
import { daysUntil } from '@/memories/occasions';

const DAYS_IN_A_MONTH = 30.4;

export interface MemoryItem {
  memory: Memory;
  /** Set on the first row of a card. */
  heading: string | undefined;
  isLast: boolean;
  when: string | undefined;
}

function whenIs(days: number): string {
  if (days < 60) return ['today', 'tomorrow'][days] ?? `in ${days} days`;
  return `in ${Math.round(days / DAYS_IN_A_MONTH)} months`;
}

function card(
  heading: string,
  entries: { memory: Memory; days: number | undefined }[],
): MemoryItem[] {
  return entries.map(({ memory, days }, index) => ({
    memory,
    heading: index === 0 ? heading : undefined,
    isLast: index === entries.length - 1,
    when: days === undefined ? undefined : whenIs(days),
  }));
}

/** Dates that are coming up, soonest first; then the rest, newest first. */
export function listItems(memories: Memory[], now: Date): MemoryItem[] {
  const entries = memories.map((memory) => ({ memory, days: daysUntil(memory, now) }));
  const coming = entries
    .filter(({ days }) => days !== undefined)
    .sort((a, b) => Number(a.days) - Number(b.days));
  const others = entries.filter(({ days }) => days === undefined).reverse();
  return [
    ...card('Coming up', coming),
    ...card(coming.length > 0 ? 'Everything else' : 'Newest first', others),
  ];
}
