import { captured, exactly } from '@/lib/phrases';
import { readFact, withValue } from '@/memories/readFact';
import { keyIdOf } from '@/memories/terms';
import { sortOf } from '@/memories/values';
import { clauseFor } from '@/memories/wording';
import { answerOpenly } from '../chat/question';
import type { Command } from '../command';
import { reportOutcome } from './keeping';

const OBJECTION = /^(?:(?:no|nope|actually|wait|oops|sorry|that'?s wrong|that is wrong)[,.!]? )+/i;
const NEW_VALUE = exactly(
  "(it is|it's|its|it was|they are|they're|i said|i meant|i mean|make that|make it) [actually] *",
  'change (it|that) to *',
);
const STANDS_ALONE = exactly('(i said|i meant|make that|change it to|change that to) *');
const NOT_THE_OLD = /,? not .+$/i;
const NOT_A_VALUE = exactly('(ok|okay|fine|all right|alright|good|not|nothing|wrong|not _)');

export const correct: Command<{ text: string; correction: string }> = {
  kind: 'correct',
  keepsThread: true,
  help: [
    {
      group: 'Memory',
      title: 'Correct what it just saved',
      face: 'shy',
      examples: ["No, it's 5 May", 'I meant level 4'],
    },
  ],
  match({ text }) {
    const correction = text.replace(OBJECTION, '');
    return correction !== text || STANDS_ALONE.test(text)
      ? { text, correction: correction.replace(NOT_THE_OLD, '') }
      : undefined;
  },
  async run({ text, correction }, talk, context) {
    const now = new Date();
    const memory = context.stores.memories
      .getState()
      .find(({ id }) => id === context.thread.memory?.id);
    const restated = readFact(correction, now);
    const isRestated =
      memory && restated.lead !== '' && keyIdOf(restated.key) === keyIdOf(memory.key);
    const [said] = isRestated ? [restated.value] : captured(NEW_VALUE, correction);
    const fact = memory && withValue(memory, said ?? correction, now);
    const sort = fact && sortOf(fact.value);
    const isSameSort = memory && sort !== 'other' && sort === sortOf(memory.value);
    if (!memory || !fact || !(said || isSameSort) || NOT_A_VALUE.test(fact.value))
      return answerOpenly(text, talk, context);

    // "No, it's raining" is not a new birthday.
    const isCertain = isRestated || isSameSort;
    if (!isCertain && !(await talk.confirm(`Shall I change it, so that ${clauseFor(fact)}?`)))
      return;
    await reportOutcome(await context.memoryBook.write(fact, [memory]), talk, context);
  },
};
