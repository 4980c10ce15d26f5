import type { Script, Talk } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { pick } from '@/lib/random';
import { plainSpeech } from '@/lib/text';
import { amendedValue, valueIn } from '@/memories/answers';
import {
  MAX_KEY_LENGTH,
  MAX_MEMORIES,
  MAX_VALUE_LENGTH,
  type Fact,
  type Memory,
} from '@/memories/memory';
import type { Outcome } from '@/memories/memoryBook';
import { couldBothHold } from '@/memories/profile';
import { withValue } from '@/memories/readFact';
import { sortOf } from '@/memories/values';
import { clauseFor, sentenceFor, spokenValue } from '@/memories/wording';
import type { CommandContext } from '../context';

const AS_WELL = exactly('[it is|keep|keep them|yes] (as well|both|too|also) [please]');
const INSTEAD = exactly(
  '[it is|no] (instead|replace|replace it|change it|the new one|just the new one) [please]',
);

const REFUSALS = {
  key: `The name for that is over ${MAX_KEY_LENGTH} characters, so I haven't saved it. Could you shorten it?`,
  value: `That's over ${MAX_VALUE_LENGTH} characters, so I haven't saved it. Could you shorten it?`,
  count: `My memory is full at ${MAX_MEMORIES} things, so I haven't saved that. Have me forget one first.`,
};

function isInstead(answer: string): boolean | undefined {
  if (INSTEAD.test(plainSpeech(answer))) return true;
  return AS_WELL.test(plainSpeech(answer)) ? false : undefined;
}

function correctionOf(
  memory: Memory,
  correction: string,
  context: CommandContext,
): Script | undefined {
  const now = new Date();
  const value = valueIn(correction, memory.key, now);
  if (!value || !context.stores.memories.getState().includes(memory)) return undefined;
  const fact = withValue(memory, amendedValue(memory, value), now);
  // "No, it's raining" is not a new birthday.
  const isCertain = sortOf(fact.value) !== 'other' && sortOf(fact.value) === sortOf(memory.value);
  return async (talk) => {
    if (!isCertain && !(await talk.confirm(`Shall I change it, so that ${clauseFor(fact)}?`)))
      return;
    await reportOutcome(await context.memoryBook.write(fact, [memory]), talk, context);
  };
}

/** Makes this the memory that "no, it's…" and "forget that" refer to. */
export function focusOn(memory: Memory | undefined, context: CommandContext) {
  context.thread.memory = memory;
  context.thread.amend = memory && ((correction) => correctionOf(memory, correction, context));
}

function allowUndo(
  memory: Memory,
  earlier: Memory | undefined,
  { thread, memoryBook }: CommandContext,
) {
  thread.undo = {
    run: () => memoryBook.exchange([memory], earlier ? [earlier] : []),
    confirmation: earlier ? `Undone. ${sentenceFor(earlier)}` : "Undone. I've forgotten it again.",
  };
}

async function reportReplacement(
  memory: Memory,
  earlier: Memory,
  talk: Talk,
  context: CommandContext,
) {
  const before =
    earlier.lead === memory.lead
      ? `it was ${spokenValue(earlier)}`
      : `I had that ${clauseFor(earlier)}`;
  const news = `${sentenceFor(memory)} Before, ${before}.`;
  if (!couldBothHold(memory, earlier)) return talk.say(news, 'remembering');
  if (await talk.confirm(`${news} Shall I keep that too?`)) {
    await reportOutcome(await context.memoryBook.write(earlier, []), talk, context);
  }
}

// Both are saved before it asks, so that no answer, or none at all, can lose the new one.
async function settleRivals(memory: Memory, earlier: Memory, talk: Talk, context: CommandContext) {
  const question = `${sentenceFor(memory)} You also told me ${clauseFor(earlier)}. Is this as well, or instead?`;
  if (!(await talk.ask(question, isInstead))) return talk.say("I'll keep both.", 'remembering');
  await context.memoryBook.forget([earlier]);
  allowUndo(memory, earlier, context);
  await talk.say(`Changed. ${sentenceFor(memory)}`, 'remembering');
}

/** Says what became of a fact, which by now has been saved or refused. */
export async function reportOutcome(
  outcome: Outcome,
  talk: Talk,
  context: CommandContext,
): Promise<void> {
  if (outcome.result === 'refused') return talk.say(REFUSALS[outcome.over], 'sorry');
  const { memory } = outcome;
  focusOn(memory, context);
  switch (outcome.result) {
    case 'known':
      return talk.say(`I know! ${sentenceFor(memory)}`, 'proud');
    case 'added':
      allowUndo(memory, undefined, context);
      return talk.say(
        `${pick(['Got it.', "I'll remember.", 'Noted!'])} ${sentenceFor(memory)}`,
        'remembering',
      );
    case 'replaced':
      allowUndo(memory, outcome.earlier, context);
      return reportReplacement(memory, outcome.earlier, talk, context);
    case 'rivals':
      allowUndo(memory, undefined, context);
      return settleRivals(memory, outcome.earlier, talk, context);
  }
}

export async function keepIfConfirmed(fact: Fact, talk: Talk, context: CommandContext) {
  if (await talk.confirm(`Shall I remember that ${clauseFor(fact)}?`))
    await keepFact(fact, talk, context);
}

export async function keepFact(fact: Fact, talk: Talk, context: CommandContext) {
  await reportOutcome(await context.memoryBook.remember(fact), talk, context);
}
