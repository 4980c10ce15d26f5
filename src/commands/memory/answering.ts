import type { Talk } from '@/conversation/talk';
import type { Memory } from '@/memories/memory';
import { recall } from '@/memories/recall';
import { sentencesFor, titleFor } from '@/memories/wording';
import { choose } from '../choose';
import type { CommandContext } from '../context';
import { focusOn } from './keeping';

const MOST_READ_OUT = 6;

export async function readOut(
  memories: Memory[],
  said: string,
  talk: Talk,
  context: CommandContext,
) {
  const latest = memories.slice(-MOST_READ_OUT);
  const sentences = sentencesFor(latest);
  focusOn(memories.length === 1 ? memories[0] : undefined, context);
  context.history.add({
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
  const { answers, guesses } = recall(context.stores.memories.getState(), text, new Date());
  if (answers.length + guesses.length === 0) return false;
  const meant = answers.length > 0 ? answers : await chooseAmong(guesses, talk);
  if (meant.length > 0) await readOut(meant, text, talk, context);
  else await talk.say("Then I don't know that one yet.", 'shy');
  return true;
}
