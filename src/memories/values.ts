import { dateIn, WEEKDAYS, withWrittenDates } from '@/lib/dates';
import { withDigits } from '@/lib/numbers';
import { containing, endingWith, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { withFixedDays } from './fixedDays';
import { PLACE_WORDS } from './vocabulary';

const QUOTED_KEY = endingWith(
  '(name|nickname|username|password|passphrase|email|motto|quote|saying|song|film|movie|book|band|show|game)',
);
const PLACE = startingWith(`[parked|kept|hidden] (${PLACE_WORDS})`);
const DAY = containing(
  `(${WEEKDAYS.join('s?|')}s?|weekends?|tonight)`,
  '(january|february|march|april|may|june|july|august|september|october|november|december)',
  '(next|last|every|this) (day|week|month|year|spring|summer|autumn|winter)',
  '(christmas|easter|daily|weekly|monthly)',
);
const YEAR_OR_MONTH_DAY = /\bin (19|20)\d\d$|\bthe \d\d?(st|nd|rd|th)( of|$)/;
const CLOCK = /\d:\d\d|\d ?[ap]m\b|\bat \d\d?$|\b(oclock|noon|midnight|morning|evening|night)\b/;
const NUMBER = /^[\d .]+( [a-z]+| years old)?$/;
const LOWER_CASE_RUN = /\b[a-z][a-z -]*\b/g;
const ONE_AS_PRONOUN = /\b(the|this|that|no)( [a-z]+)? one\b|\bone of\b/;
const DIGITS_IN_A_ROW = /^(\d+|oh)( (\d+|oh))+$/;
const ON_A_DATE = /^on (?=\d\d? [A-Z][a-z]+( \d{4})?$)/;

/** Whether a key's value is a title or a secret, which is kept and said word for word. */
export function isQuoted(key: string): boolean {
  return QUOTED_KEY.test(plainSpeech(key));
}

export function sortOf(value: string): 'day' | 'clock' | 'place' | 'number' | 'other' {
  const plain = plainSpeech(value);
  if (DAY.test(plain) || YEAR_OR_MONTH_DAY.test(plain) || dateIn(value)) return 'day';
  if (CLOCK.test(plain)) return 'clock';
  if (PLACE.test(plain)) return 'place';
  return NUMBER.test(plain) ? 'number' : 'other';
}

// Capitals mark a name, such as "Seven Sisters", which keeps its words.
function withSpokenNumbers(value: string): string {
  if (ONE_AS_PRONOUN.test(value)) return value;
  const written = value.replace(LOWER_CASE_RUN, withDigits);
  const wasSpelledOut = written !== value && DIGITS_IN_A_ROW.test(written);
  return wasSpelledOut ? written.replaceAll('oh', '0').replaceAll(' ', '') : written;
}

/** A spoken value as it is stored: the same however its dates and numbers were heard. */
export function storedValue(said: string, key: string, now: Date): string {
  return isQuoted(key) ? said : withSpokenNumbers(withFixedDays(withWrittenDates(said), now));
}

/** "on 4 May" is just "4 May" after "my birthday is". */
export function withoutOn(value: string): string {
  return value.replace(ON_A_DATE, '');
}
