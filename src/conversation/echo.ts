import { distance } from 'fastest-levenshtein';
import { withDigits } from '@/lib/numbers';
import { wordsOf } from '@/lib/text';
import { hasStopWord } from './turnTaking';

const MOST_SKIPPED_WORDS = 3;
const SHORTEST_LOOSE_WORD = 4;

/** A word as it sounds, so that "Four," and "4" are the same. */
export function soundOf(word: string): string {
  return wordsOf(withDigits(word)).join('');
}

export function soundsLike(heard = '', spoken = ''): boolean {
  if (heard.length < SHORTEST_LOOSE_WORD) return heard !== '' && heard === spoken;
  return spoken.startsWith(heard) || distance(heard, spoken) <= Math.floor(spoken.length / 5);
}

/** How many of the first heard words follow the spoken ones, loosely and in order. */
export function echoLength(heard: string[], spoken: string[]): number {
  let length = 0;
  let matches = 0;
  let next = 0;
  for (const [index, word] of heard.entries()) {
    const at = spoken.findIndex((candidate, place) => {
      if (place < next || !soundsLike(word, candidate)) return false;
      const isNear = matches > 0 && place - next <= MOST_SKIPPED_WORDS;
      return index === 0 || isNear || soundsLike(heard[index + 1], spoken[place + 1]);
    });
    if (at >= 0) {
      length = index + 1;
      matches += 1;
      next = at + 1;
    } else if (index > length || hasStopWord(word)) break;
  }
  // One shared word at the start of a longer sentence is a coincidence.
  return matches === 1 && heard.length > 2 && spoken.length > 2 ? 0 : length;
}
