import { capitalise, tidy } from '@/lib/text';
import { settledPart, withoutMarkup } from './markup';

const WORD_AND_GAP = /(\S+)(\s+)/g;
const END_MARK = /[.!?…]["'”’)\]]*$/;
const LEADS_ON = /^\W*(?:Dr|Mr|Mrs|Ms|Mx|Prof|St|Mt|Capt|vs|approx|[eE]\.g|[iI]\.e|[A-HJ-Z])\.$/;
const SHORT_FORM = /\b(?:etc|no|jr|sr|inc|ltd|oz|ft|jan|feb|aug|sept?|oct|nov|dec|\w\.[a-z])\.$/i;
const PAUSE_OR_QUOTE = /(?:\.\.|[…"'”’)\]])$/;
const SENTENCE_START = /^["'“‘]?\p{Lu}/u;
const QUOTE_MARK = /["“”]/g;
const QUOTATION_WITHIN = /.["“].+["”]|["“].+["”]./;
const STARTS_WITH_PLAIN_WORD = /^\p{Ll}+(?!\p{L})/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function endsSentence(word: string, following: string): boolean {
  if (!END_MARK.test(word) || LEADS_ON.test(word)) return false;
  // After "etc.", "7 a.m.", "well..." or a quotation, only the next word can tell.
  if (SHORT_FORM.test(word) || PAUSE_OR_QUOTE.test(word)) return SENTENCE_START.test(following);
  return true;
}

/** Small models like to put a whole reply in quotation marks, or to start it in lower case. */
function neatened(sentence: string): string {
  const bare = QUOTATION_WITHIN.test(sentence) ? sentence : sentence.replace(QUOTE_MARK, '').trim();
  return bare.replace(STARTS_WITH_PLAIN_WORD, capitalise);
}

/** The sentences that are known to be whole. The end of a line also ends a sentence. */
function wholeSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of text.matchAll(WORD_AND_GAP)) {
    const [both, word = '', gap = ''] = match;
    const end = match.index + both.length;
    if (!gap.includes('\n') && !endsSentence(word, text.slice(end))) continue;
    sentences.push(tidy(text.slice(start, end)));
    start = end;
  }
  return sentences.filter((sentence) => LETTER_OR_DIGIT.test(sentence)).map(neatened);
}

/** The plain sentences of what a model writes, each as soon as it is whole. */
export async function* sentencesOf(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncIterable<string> {
  let written = '';
  let given = 0;
  for await (const chunk of chunks) {
    written += chunk;
    const fresh = wholeSentences(withoutMarkup(settledPart(written))).slice(given);
    given += fresh.length;
    for (const sentence of fresh) yield sentence;
  }
  for (const sentence of wholeSentences(`${withoutMarkup(written)}\n`).slice(given)) yield sentence;
}
