import { startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import type { ChatMessage } from '@/services/engine';
import type { Brain } from './brain';
import { GRAMMAR } from './commonWords';
import { keywordsOf, stemOf } from './keywords';
import { fitting, promptText, tokensIn } from './promptText';
import { sentencesOf } from './sentences';

export const MAX_SUMMARY_LENGTH = 500;
const MAX_LINE_TOKENS = 150;
const MAX_TALK_TOKENS = 700;

const INSTRUCTIONS = [
  'You remind people of what they said in a chat, in one or two sentences that start with "You".',
  'Use their own words and add nothing. Do not answer their questions or give advice.',
].join(' ');

// Without examples, a small model answers the lines or just repeats them.
const EXAMPLES = [
  {
    lines: ["I'm painting my shed on Sunday", 'my uncle is helping', 'which brush should I use'],
    summary: 'You are painting your shed on Sunday with your uncle. You asked which brush to use.',
  },
  {
    lines: ['how do bees make honey', 'wow', 'what about wasps'],
    summary: 'You asked how bees make honey, and about wasps.',
  },
  {
    lines: ["I didn't sleep well", 'my radiator keeps clanking', 'yeah maybe'],
    summary: "You didn't sleep well. You said your radiator keeps clanking.",
  },
];

const ADDRESSES_OWNER = /^Your?\b/;
const STATEMENT = /[.!]$/;
const FIRST_PERSON = /\b(?:i|me|my|we|our)\b/i;
const DENIAL = /^(?:not|never|no)$/;
const FROM_ASKING_ON = /\b(?:asked|wondered|talked about)\b.*/;
const QUESTION = startingWith(
  '[and|but|so] (who|what|which|when|where|why|how|tell me|explain)',
  '[and|but|so] (do|does|did|is|are|am|was|have|can|could|should|would|will)',
);
const REPORTING = 'said told asked talked mentioned discussed wondered';

function request(lines: readonly string[]): ChatMessage {
  const quoted = lines.map((line) => `"${promptText(line, MAX_LINE_TOKENS)}"\n`);
  const talk = fitting(quoted, MAX_TALK_TOKENS, tokensIn).join('');
  return { role: 'user', content: `I said:\n${talk}Remind me what I said.` };
}

function summaryPrompt(ownerLines: readonly string[]): ChatMessage[] {
  const examples = EXAMPLES.flatMap(({ lines, summary }): ChatMessage[] => [
    request(lines),
    { role: 'assistant', content: summary },
  ]);
  return [{ role: 'system', content: INSTRUCTIONS }, ...examples, request(ownerLines)];
}

/** The words that carry meaning. A denied word counts as another word: "not like" is not "like". */
function meaningsIn(text: string): string[] {
  const meanings: string[] = [];
  let denied = false;
  for (const word of plainSpeech(text).split(' ')) {
    denied ||= DENIAL.test(word);
    if (GRAMMAR.has(word)) continue;
    meanings.push(denied ? `not ${stemOf(word)}` : stemOf(word));
    denied = false;
  }
  return meanings;
}

function keepsTo(lines: readonly string[], text: string): boolean {
  const meant = new Set([...lines, REPORTING].flatMap(meaningsIn));
  return meaningsIn(text).every((meaning) => meant.has(meaning));
}

const isStatement = (line: string) => !line.endsWith('?') && !QUESTION.test(plainSpeech(line));

function isFaithful(sentence: string, ownerLines: readonly string[]): boolean {
  if (!STATEMENT.test(sentence) || FIRST_PERSON.test(sentence)) return false;
  // "Do you like jazz" must not become "You like jazz".
  const stated = sentence.replace(FROM_ASKING_ON, '');
  return keepsTo(ownerLines, sentence) && keepsTo(ownerLines.filter(isStatement), stated);
}

/** What the engine makes of the owner's lines, up to the first sentence that strays from them. */
export async function writtenSummary(
  ownerLines: readonly string[],
  brain: Brain,
  signal: AbortSignal,
): Promise<string | undefined> {
  let summary = '';
  for await (const sentence of sentencesOf(brain.write(summaryPrompt(ownerLines), signal))) {
    const longer = `${summary} ${sentence}`.trim();
    if (longer.length > MAX_SUMMARY_LENGTH) break;
    if (summary.includes(sentence) || !isFaithful(sentence, ownerLines)) break;
    summary = longer;
  }
  return ADDRESSES_OWNER.test(summary) && keywordsOf(summary).length > 0 ? summary : undefined;
}
