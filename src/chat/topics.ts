import { fold, tidy, wordsOf } from '@/lib/text';
import { DESCRIBING, FILLER } from './commonWords';

export interface Topic {
  /** As it is said to the owner: "your trip to Lisbon". */
  phrase: string;
  /** "trip to Lisbon". */
  tag: string;
}

/** A run of telling words, with the word that came before it. */
interface Mention {
  lead: string;
  words: string[];
}

const MAX_TOPICS = 4;
const MAX_TAG_LENGTH = 40;

const WORD_OR_PAUSE = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'-]*|[.,;:!?]/gu;
const LETTERS = /\p{L}[\p{L}\p{M}]/u;
const NAME = /^\p{Lu}\p{Ll}/u;
const PAST_TENSE = /^\p{Ll}{2,}[^e]ed$/u;
const PLURAL = /(?<=\p{L}{2}[^s])s$/u;
const WORD_ENDING = /(?<=\p{L}{3})(?:ing|ied|ed|ie|e|y)$/u;
const DOUBLED_LAST_LETTER = /(\p{L})\1$/u;

const ARTICLES = new Map([
  ['my', 'your'],
  ['our', 'your'],
  ['your', 'my'],
  ['a', 'a'],
  ['an', 'an'],
  ['the', 'the'],
]);
const POINTERS = new Set(['about', 'of', 'for', 'in', 'with', 'at', 'on', 'some', 'like', 'love']);
const LINKS = new Set(['to', 'in', 'of', 'at']);

const plainWord = (word: string) => wordsOf(word).join('');
const isTelling = (word: string) => LETTERS.test(word) && !FILLER.has(word);

function stemOf(word: string): string {
  return word.replace(PLURAL, '').replace(WORD_ENDING, '').replace(DOUBLED_LAST_LETTER, '$1');
}

/** The telling words of a text, cut down so that "trips" finds "trip" and "baking" finds "bake". */
export function keywordsOf(text: string): string[] {
  const telling = wordsOf(text).filter((word) => isTelling(word) && !DESCRIBING.has(word));
  return [...new Set(telling.map(stemOf))];
}

function mentionsIn(line: string): Mention[] {
  const words = tidy(line).match(WORD_OR_PAUSE) ?? [];
  let mention: Mention = { lead: '', words: [] };
  const mentions = [mention];
  words.forEach((word, index) => {
    const plain = plainWord(word);
    const linksToName =
      mention.words.length > 0 && LINKS.has(plain) && isName(words[index + 1] ?? '');
    if (linksToName || (isTelling(plain) && !PAST_TENSE.test(word))) {
      mention.words.push(word);
      return;
    }
    mention = { lead: plain, words: [] };
    mentions.push(mention);
  });
  return mentions.map(withoutLooseEnd).filter(({ words }) => words.length > 0);
}

function isName(word: string): boolean {
  return NAME.test(word) && isTelling(plainWord(word));
}

/** "Why is the sky blue" is about the sky. */
function withoutLooseEnd({ lead, words }: Mention): Mention {
  const endsLoosely = DESCRIBING.has(fold(words.at(-1) ?? ''));
  return endsLoosely ? withoutLooseEnd({ lead, words: words.slice(0, -1) }) : { lead, words };
}

/** With no grammar to go on, words after "my", "the" or "about" are the likeliest to be things. */
function namesAThing({ lead, words }: Mention): boolean {
  return ARTICLES.has(lead) || POINTERS.has(lead) || (lead !== '' && words.some(isName));
}

function topicOf({ lead, words }: Mention): Topic {
  const tag = words.join(' ');
  return { tag, phrase: tidy(`${ARTICLES.get(lead) ?? ''} ${tag}`) };
}

/** The first few things that the lines are about, each once. */
export function topicsOf(lines: readonly string[]): Topic[] {
  const mentions = lines.flatMap(mentionsIn);
  const things = mentions.filter(namesAThing);
  const covered = new Set<string>();
  const topics: Topic[] = [];
  for (const topic of (things.length > 0 ? things : mentions).map(topicOf)) {
    const keywords = keywordsOf(topic.tag);
    if (topic.tag.length > MAX_TAG_LENGTH || keywords.every((word) => covered.has(word))) continue;
    keywords.forEach((word) => covered.add(word));
    topics.push(topic);
  }
  return topics.slice(0, MAX_TOPICS);
}
