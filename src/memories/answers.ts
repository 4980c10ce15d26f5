import { withWrittenDates } from '@/lib/dates';
import { withDigits } from '@/lib/numbers';
import { containing, exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import type { Fact } from './memory';
import { readFact } from './readFact';
import { termsOf } from './terms';

const LONGEST_BARE_VALUE = 6;

const IT_IS =
  /^(?:(?:yes|yeah|sure),? )?(?:it|that|they|he|she)(?:'?s|'re| is| are| was| likes) (?:called |actually )?/i;
const HAS_A_CLAUSE = containing('(i|you|we|me|is|are|was|am|do|does|not|no|let|never)');
const NOT_A_VALUE = exactly(
  '(ok|okay|fine|all right|alright|good|nothing|wrong|way|idea|problem|worries|wait|nope|sorry)',
);

const WEEKDAY = /\b(mon|tues|wednes|thurs|fri|satur|sun)day\b/i;
const CLOCK = /\b\d\d?(:\d\d)? ?[ap]m\b|\b\d\d?:\d\d\b/i;
const HOUR = /\d\d?(:\d\d)?/;
const DATE = /\b\d\d? ([A-Z][a-z]+)\b/;
const NUMBERED = /\b[a-z]+ \d+$/i;
const LEADING_PREPOSITION = /^(on|at|in) /i;

/**
 * The value in words that were said about a subject: "4 May", "it's 4 May" or "my birthday is 4 May".
 * Undefined for words about anything else.
 */
export function valueIn(words: string, subject: string, now: Date): string | undefined {
  const stated = readFact(words, now);
  const statedTerms = termsOf(stated.key);
  const isRestated =
    stated.lead &&
    statedTerms.length > 0 &&
    statedTerms.every((term) => termsOf(subject).includes(term));
  if (isRestated) return stated.value;

  const value = words.replace(IT_IS, '');
  const plain = plainSpeech(value);
  if (HAS_A_CLAUSE.test(plain) || NOT_A_VALUE.test(plain)) return undefined;
  return value !== words || value.split(' ').length <= LONGEST_BARE_VALUE ? value : undefined;
}

/** A correction may name only the part that was wrong: "Wednesday" for "on Tuesday at 3 pm". */
export function amendedValue({ value }: Fact, correction: string): string {
  const said = correction.replace(LEADING_PREPOSITION, '');
  const part = withDigits(said);
  const isWholly = (kind: RegExp, text: string) => kind.exec(text)?.[0] === text;
  if (CLOCK.test(value) && isWholly(HOUR, part))
    return value.replace(CLOCK, (time) => time.replace(HOUR, part));

  const inSameMonth = withWrittenDates(`${said} ${DATE.exec(value)?.[1]}`);
  if (isWholly(DATE, inSameMonth) && !correction.startsWith('at '))
    return value.replace(DATE, inSameMonth);

  const shared = [WEEKDAY, CLOCK, NUMBERED].find(
    (kind) => kind.test(value) && isWholly(kind, part),
  );
  return shared ? value.replace(shared, part) : correction;
}
