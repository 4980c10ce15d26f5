import { fold, tidy, wordsOf } from '@/lib/text';
import { DESCRIBING, VERBS } from './commonWords';
import { isTelling, keywordsOf } from './keywords';

interface Topic {
  /** As it is said to the owner: "your trip to Lisbon". */
  phrase: string;
  /** "trip to Lisbon". */
  tag: string;
}

/** A run of telling words. The word that leads into it is the only clue to its grammar. */
interface Mention {
  lead: string;
  words: string[];
}

const MAX_TOPICS = 4;
const MAX_TAG_LENGTH = 40;

const WORD_OR_PAUSE = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'-]*|[.,;:!?]/gu;
const CAPITALISED = /^\p{Lu}\p{Ll}/u;
const PAST_TENSE = /^\p{Ll}+[^e]ed$/u;
const LINK = /^(?:to|in|of|at)$/;
const GOES_SOMEWHERE = /^(?:go|goes|went|been|back|moved|flew|drove)$/;
const LEADS_TO_THING = /^(?:about|of|for|in|with|at|on|from|towards|and|some|his|her|their|this)$/;
const LEADS_TO_VERB = /^(?:i|you|he|she|it|we|they|who|to|should|can|will|cant|dont|didnt|keeps?)$/;
const LEADS_TO_FEELING = /^(?:feel|feeling|felt)$/;

const ARTICLES = new Map([
  ['my', 'your'],
  ['our', 'your'],
  ['your', 'my'],
  ['a', 'a'],
  ['an', 'an'],
  ['the', 'the'],
]);

const plainWord = (word: string) => wordsOf(word).join('');
const isName = (word = '') => CAPITALISED.test(word) && isTelling(plainWord(word));

/** Whether a word joins two halves of one topic, as in "a trip to Lisbon". */
function links({ lead, words }: Mention, word: string, next = ''): boolean {
  if (words.length === 0 || !LINK.test(word)) return false;
  return isName(next) || (ARTICLES.has(lead) && isTelling(plainWord(next)));
}

function mentionsIn(line: string): Mention[] {
  const words = tidy(line).match(WORD_OR_PAUSE) ?? [];
  let mention: Mention = { lead: '', words: [] };
  const mentions = [mention];
  words.forEach((word, index) => {
    const plain = plainWord(word);
    const isPastVerb = PAST_TENSE.test(word) && !DESCRIBING.has(plain);
    if (links(mention, plain, words[index + 1]) || (isTelling(plain) && !isPastVerb)) {
      mention.words.push(word);
    } else {
      const isDirection = plain === 'to' && GOES_SOMEWHERE.test(fold(words[index - 1] ?? ''));
      mention = { lead: isDirection ? 'towards' : plain, words: [] };
      mentions.push(mention);
    }
  });
  return mentions;
}

/** "I should practise scales" is about scales. */
function withoutVerb(mention: Mention): Mention {
  const [first, ...rest] = mention.words;
  if (!LEADS_TO_VERB.test(mention.lead) || isName(first)) return mention;
  return { ...mention, words: LINK.test(rest[0] ?? '') ? rest.slice(1) : rest };
}

/** "Why is the sky blue" is about the sky. */
function withoutLooseEnd({ lead, words }: Mention): Mention {
  const endsLoosely = DESCRIBING.has(fold(words.at(-1) ?? '')) && !LEADS_TO_FEELING.test(lead);
  return endsLoosely ? withoutLooseEnd({ lead, words: words.slice(0, -1) }) : { lead, words };
}

function namesAThing({ lead, words }: Mention): boolean {
  const followsVerb = VERBS.has(lead) || PAST_TENSE.test(lead) || LEADS_TO_VERB.test(lead);
  const holdsName = lead !== '' && words.some(isName);
  return ARTICLES.has(lead) || LEADS_TO_THING.test(lead) || followsVerb || holdsName;
}

function topicOf({ lead, words }: Mention): Topic {
  const tag = (LEADS_TO_FEELING.test(lead) ? ['feeling', ...words] : words).join(' ');
  return { tag, phrase: tidy(`${ARTICLES.get(lead) ?? ''} ${tag}`) };
}

/** The first few things that the lines are about, each once. */
export function topicsOf(lines: readonly string[]): Topic[] {
  const mentions = lines
    .flatMap(mentionsIn)
    .map((mention) => withoutLooseEnd(withoutVerb(mention)))
    .filter(({ words }) => words.length > 0);
  const things = mentions.filter(namesAThing);
  const covered = new Set<string>();
  const topics: Topic[] = [];
  for (const topic of (things.length > 0 ? things : mentions).map(topicOf)) {
    const keywords = keywordsOf(topic.tag);
    const marks = keywords.length > 0 ? keywords : [fold(topic.tag)];
    if (topic.tag.length > MAX_TAG_LENGTH || marks.every((mark) => covered.has(mark))) continue;
    marks.forEach((mark) => covered.add(mark));
    topics.push(topic);
  }
  return topics.slice(0, MAX_TOPICS);
}
