import type { Talk } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { capitalise, plainSpeech } from '@/lib/text';
import { valueIn } from '@/memories/answers';
import { memoriesWithKey, ownerName } from '@/memories/find';
import type { Gap } from '@/memories/gaps';
import { readFact } from '@/memories/readFact';
import { sortOf } from '@/memories/values';
import { DETAILS } from '@/memories/vocabulary';
import type { CommandContext } from '../context';
import { hear } from '../heard';
import { keepFact, keepIfConfirmed } from './keeping';
import type { Naming } from './ownName';

const I_AM = /^i(?: am|'?m) /i;
const WORTH_KEEPING = exactly(
  `my [_] [_] (${DETAILS}) is *`,
  'my favou?rite * is *',
  'my _ is called *',
  'i am allergic to *',
  'i (parked|left my|put my) [_] [_] (in|on|under|at) *',
);

/** Asks for the end of a statement, such as "my birthday is", and remembers the whole. */
export async function learnEnding(
  opening: string,
  question: string,
  talk: Talk,
  context: CommandContext,
) {
  const answer = await talk.askOpenly(question);
  if (!answer) return;
  const now = new Date();

  const { text } = hear(answer);
  const value = valueIn(text, opening, now);
  if (!value) return talk.say("All right, I haven't saved anything.", 'calm');

  const fact = readFact(`${opening} ${value}`, now);
  // What is under that key already did not answer the question, so this adds to it.
  if (memoriesWithKey(context.stores.memories.getState(), fact.key).length > 0) fact.form = 'list';
  const mayBeChatter = value === text && value.includes(' ') && sortOf(fact.value) === 'other';
  await (mayBeChatter ? keepIfConfirmed : keepFact)(fact, talk, context);
}

export async function learnName({ name, manner }: Naming, talk: Talk, context: CommandContext) {
  const answer = name ?? (await talk.askOpenly('What shall I call you?'));
  const given = answer && valueIn(hear(answer).text.replace(I_AM, ''), 'name', new Date());
  if (!given) return;
  const wouldReplace = (ownerName(context.stores.memories.getState()) ?? given) !== given;
  const isInDoubt = manner === 'inPassing' || (manner === 'stated' && wouldReplace);
  if (isInDoubt && !(await talk.confirm(`Shall I call you ${given} from now on?`))) return;
  await keepFact(readFact(`my name is ${capitalise(given)}`, new Date()), talk, context);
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
  await keepIfConfirmed(readFact(text, new Date()), talk, context);
  return true;
}
