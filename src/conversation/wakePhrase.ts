import { distance } from 'fastest-levenshtein';
import { wordsOf } from '@/lib/text';

export const WAKE_PHRASE = 'Hey Pistachio';

const GREETINGS = new Set(['hey', 'hay', 'hei', 'hi', 'hiya', 'hello', 'ok', 'okay']);
const MOST_MISHEARD_LETTERS = 2;

function isName(word: string): boolean {
  return distance(word, 'pistachio') <= MOST_MISHEARD_LETTERS;
}

/** How many of the words lead up to the end of the wake phrase; 0 when it is not among them. */
export function wakePhraseEnd(words: string[]): number {
  const plain = words.map((word) => wordsOf(word).join(''));
  return plain.findIndex((word, at) => GREETINGS.has(plain[at - 1] ?? '') && isName(word)) + 1;
}
