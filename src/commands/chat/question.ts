import type { Talk } from '@/conversation/talk';
import { yesOrNo } from '@/conversation/yesOrNo';
import { exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { asksOwnLife, gapIn } from '@/memories/gaps';
import type { Command } from '../command';
import type { CommandContext } from '../context';
import { answerFromMemory } from '../memory/answering';
import { offerToKeep, offerToLearn } from '../memory/learning';
import { converse } from './conversing';

const ACKNOWLEDGEMENT = exactly(
  '[cool|nice|great|good|fine|right|wow|oh|i see|got it|interesting|ha|haha|ha ha]',
);

/** Words alone cannot tell "where are the batteries" from "where are the Alps", so each source is tried in turn. */
export async function answerOpenly(text: string, talk: Talk, context: CommandContext) {
  const { history, lookups } = context;
  const wasAsked = talk.previousReply.at(-1)?.text.endsWith('?') && history.turns().length > 0;
  const isNod = ACKNOWLEDGEMENT.test(plainSpeech(text)) || yesOrNo(text) !== undefined;
  if (isNod && !wasAsked) return talk.signOff();

  if (await answerFromMemory(text, talk, context)) return;
  const gap = gapIn(text);
  const fact = gap?.isPersonal ? undefined : await lookups.fact(text);
  if (fact) {
    await talk.say(fact, 'knowing');
    history.add({ kind: 'fact', said: text, reply: fact, sourceIds: [] });
  } else if (gap) await offerToLearn(gap, talk, context);
  else if (asksOwnLife(text))
    await talk.say("I don't know. Ask me to remember it, and next time I will.", 'shy');
  else if (!(await offerToKeep(text, talk, context))) await converse(text, talk, context);
}

export const question: Command<{ text: string }> = {
  kind: 'question',
  help: [
    {
      group: 'Chat',
      title: 'Talk about anything',
      face: 'talking',
      isMain: true,
      examples: ["I'm planning a trip to Lisbon", 'Help me name my cactus'],
    },
    {
      group: 'Memory',
      title: 'Ask for it back',
      face: 'thinking',
      isMain: true,
      examples: ['When is my birthday?', 'Where did I park?', 'What does Ana like?'],
    },
    {
      group: 'Info',
      title: 'Look something up',
      face: 'knowing',
      isMain: true,
      examples: [
        'Who was Marie Curie?',
        "What's the capital of Peru?",
        'What does serendipity mean?',
      ],
    },
    {
      group: 'Info',
      title: 'Sums and units',
      face: 'thinking',
      isMain: true,
      examples: ["What's 15% of 80?", 'How many feet are in a mile?'],
    },
  ],
  match: ({ text }) => ({ text }),
  run: ({ text }, talk, context) => answerOpenly(text, talk, context),
};
