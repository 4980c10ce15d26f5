import type { Talk } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { pick } from '@/lib/random';
import { plainSpeech } from '@/lib/text';
import {
  MAX_KEY_LENGTH,
  MAX_MEMORIES,
  MAX_VALUE_LENGTH,
  type Fact,
  type Memory,
} from '@/memories/memory';
import type { Outcome } from '@/memories/memoryBook';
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

function replacementOf(earlier: Memory, memory: Memory): string {
  const before =
    earlier.lead === memory.lead
      ? `it was ${spokenValue(earlier)}`
      : `I had that ${clauseFor(earlier)}`;
  return `${sentenceFor(memory)} Before, ${before}.`;
}

function allowUndo(
  memory: Memory,
  earlier: Memory | undefined,
  { thread, memoryBook }: CommandContext,
) {
  thread.memory = memory;
  thread.undo = {
    run: () => memoryBook.exchange([memory], earlier ? [earlier] : []),
    confirmation: earlier ? `Undone. ${sentenceFor(earlier)}` : "Undone. I've forgotten it again.",
  };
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
export async function reportOutcome(outcome: Outcome, talk: Talk, context: CommandContext) {
  switch (outcome.result) {
    case 'refused':
      return talk.say(REFUSALS[outcome.over], 'sorry');
    case 'known':
      context.thread.memory = outcome.memory;
      return talk.say(`I know! ${sentenceFor(outcome.memory)}`, 'proud');
    case 'added':
      allowUndo(outcome.memory, undefined, context);
      return talk.say(
        `${pick(['Got it.', "I'll remember.", 'Noted!'])} ${sentenceFor(outcome.memory)}`,
        'remembering',
      );
    case 'replaced':
      allowUndo(outcome.memory, outcome.earlier, context);
      return talk.say(replacementOf(outcome.earlier, outcome.memory), 'remembering');
    case 'rivals':
      allowUndo(outcome.memory, undefined, context);
      return settleRivals(outcome.memory, outcome.earlier, talk, context);
  }
}

export async function keepFact(fact: Fact, talk: Talk, context: CommandContext) {
  await reportOutcome(await context.memoryBook.remember(fact), talk, context);
}
