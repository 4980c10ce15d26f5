import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { nextOccurrence } from '@/lib/dates';
import { ownerName } from './find';
import type { Memory } from './memory';
import { isTopicOf, profileOf } from './profile';
import { titleFor } from './wording';

const isAbout = (memory: Memory, term: string) => isTopicOf(profileOf(memory), term);
const isYearly = (memory: Memory) =>
  ['birthday', 'anniversary'].includes(profileOf(memory).keyTerms.at(-1) ?? '');

/** Undefined for a memory that holds no date, or whose one date has passed. */
export function daysUntil(memory: Memory, now: Date): number | undefined {
  const { date } = profileOf(memory);
  if (!date) return undefined;
  const toldAt = date.year ? new Date(date.year, 0) : new Date(memory.updatedAt);
  const days = differenceInCalendarDays(nextOccurrence(date, isYearly(memory) ? now : toldAt), now);
  return days >= 0 ? days : undefined;
}

/** What to say about the birthdays and anniversaries that fall today. */
export function greetingsFor(memories: readonly Memory[], now: Date): string[] {
  const name = ownerName(memories);
  return memories
    .filter((memory) => isYearly(memory) && daysUntil(memory, now) === 0)
    .map((memory) => {
      if (profileOf(memory).isSomeoneElses) return `It's ${titleFor(memory)} today!`;
      const occasion = isAbout(memory, 'birthday') ? 'birthday' : 'anniversary';
      return name ? `Happy ${occasion}, ${name}!` : `Happy ${occasion}!`;
    });
}
