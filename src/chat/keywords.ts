import { wordsOf } from '@/lib/text';
import { DESCRIBING, GRAMMAR, TIMES_AND_CHATTER, VERBS } from './commonWords';

const TWO_LETTERS = /\p{L}[\p{L}\p{M}]/u;
const PLURAL = /(?<=..[^s])s$/;
const WORD_ENDING = /(?<=...)(?:ing|ied|ed|ie|e|y)$/;
const DOUBLED_LAST_LETTER = /([bdglmnpt])\1$/;
const SHORT_STEM = /^[^aeiou][aeiou][^aeiouwxy]$/;

/** Whether a plain word could be part of a topic's name. */
export function isTelling(word: string): boolean {
  if (GRAMMAR.has(word) || VERBS.has(word) || TIMES_AND_CHATTER.has(word)) return false;
  return TWO_LETTERS.test(word);
}

/** "Trips" is "trip", "running" is "run" and "baking" is "bake", but "care" is not "car". */
export function stemOf(word: string): string {
  const singular = word.replace(PLURAL, '');
  const stem = singular.replace(WORD_ENDING, '');
  if (stem !== singular && SHORT_STEM.test(stem)) return `${stem}e`;
  return stem.replace(DOUBLED_LAST_LETTER, '$1');
}

/** The words by which one text is found from another. */
export function keywordsOf(text: string): string[] {
  const telling = wordsOf(text).filter((word) => isTelling(word) && !DESCRIBING.has(word));
  return [...new Set(telling.map(stemOf))];
}
