import type { Talk } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { valueIn, type Gap } from '@/memories/gaps';
import type { Memory } from '@/memories/memory';
import { readFact } from '@/memories/readFact';
import { recall } from '@/memories/recall';
import { DETAILS } from '@/memories/vocabulary';
import { clauseFor, sentencesFor, titleFor } from '@/memories/wording';
import { choose } from '../choose';
import type { CommandContext } from '../context';
import { hear } from '../heard';
import { keepFact } from './keeping';

const MOST_READ_OUT = 6;

const WORTH_KEEPING = exactly(
  `my [_] [_] (${DETAILS}) is *`,
  'my favou?rite * is *',
  'i am allergic to *',
);

export async function readOut(
  memories: Memory[],
  said: string,
  talk: Talk,
  { history, thread }: CommandContext,
) {
  const latest = memories.slice(-MOST_READ_OUT);
  const sentences = sentencesFor(latest);
  thread.memory = memories.length === 1 ? memories[0] : undefined;
  history.add({
    kind: 'recollection',
    said,
    reply: sentences.join(' '),
    sourceIds: latest.map(({ id }) => id),
  });
  for (const sentence of sentences) await talk.say(sentence, 'knowing');
  const others = memories.length - latest.length;
  if (others > 0) await talk.say(`You'll find ${others} more under Memories in Settings.`);
}

async function chooseAmong(guesses: Memory[], talk: Talk): Promise<Memory[]> {
  const [only] = guesses;
  if (!only || guesses.length > 1) return choose(talk, guesses, titleFor);
  return (await talk.confirm(`Do you mean ${titleFor(only)}?`)) ? guesses : [];
}

/** Resolves to false when no memory bears on the question. */
export async function answerFromMemory(
  text: string,
  talk: Talk,
  context: CommandContext,
): Promise<boolean> {
  const { answers, guesses } = recall(context.stores.memories.getState(), text);
  if (answers.length + guesses.length === 0) return false;
  const meant = answers.length > 0 ? answers : await chooseAmong(guesses, talk);
  if (meant.length > 0) await readOut(meant, text, talk, context);
  else await talk.say("Then I don't know that one yet.", 'shy');
  return true;
}

export async function learnEnding(
  opening: string,
  question: string,
  talk: Talk,
  context: CommandContext,
) {
  const answer = await talk.askOpenly(question);
  const value = answer && valueIn(hear(answer).text);
  if (value) await keepFact(readFact(`${opening} ${value}`, new Date()), talk, context);
  else if (answer) await talk.say("All right, I haven't saved anything.", 'calm');
}

export function offerToLearn({ unknown, opening }: Gap, talk: Talk, context: CommandContext) {
  return learnEnding(
    opening,
    `I don't know ${unknown} yet. Tell me, and I'll remember.`,
    talk,
    context,
  );
}

/** For a fact told without "remember". Resolves to false when the words are not such a fact. */
export async function offerToKeep(
  text: string,
  talk: Talk,
  context: CommandContext,
): Promise<boolean> {
  if (!WORTH_KEEPING.test(plainSpeech(text))) return false;
  const fact = readFact(text, new Date());
  if (await talk.confirm(`Shall I remember that ${clauseFor(fact)}?`))
    await keepFact(fact, talk, context);
  return true;
}
