import { startingWith } from '@/lib/phrases';
import type { Command } from '../command';
import { answerOpenly } from './question';

const NO = /^(?:(?:no|nope|actually|wait|sorry|that'?s wrong|that is wrong)[,.!]? )+/i;
const I_MEANT = startingWith('(i said|i meant|make that|make it|change it to|change that to)');
const NOT_THE_OLD = /,? not .+$/i;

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
  match({ text, isObjection }) {
    if (!isObjection && !I_MEANT.test(text)) return undefined;
    return {
      text,
      correction: text.replace(NO, '').replace(I_MEANT, '').replace(NOT_THE_OLD, '').trim(),
    };
  },
  async run({ text, correction }, talk, context) {
    const script = context.thread.amend?.(correction);
    await (script ? script(talk) : answerOpenly(text, talk, context));
  },
};
