import { captured, exactly } from '@/lib/phrases';
import { memoriesWithKey } from '@/memories/find';
import { readFact } from '@/memories/readFact';
import type { Command } from '../command';
import { keepFact, keepIfConfirmed } from './keeping';

const CHANGE = exactly('(change|update|correct) my * to *', '(save|store) my * as *');

export const edit: Command<{ statement: string }> = {
  kind: 'edit',
  help: [
    {
      group: 'Memory',
      title: 'Change a memory',
      face: 'determined',
      examples: ['Change my locker to 219'],
    },
  ],
  match({ text }) {
    const [key, value] = captured(CHANGE, text);
    return value ? { statement: `my ${key} is ${value}` } : undefined;
  },
  run({ statement }, talk, context) {
    const fact = readFact(statement, new Date());
    const isKnown = memoriesWithKey(context.stores.memories.getState(), fact.key).length > 0;
    return isKnown ? keepFact(fact, talk, context) : keepIfConfirmed(fact, talk, context);
  },
};
