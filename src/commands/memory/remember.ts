import type { Talk } from '@/conversation/talk';
import { captured, exactly, startingWith } from '@/lib/phrases';
import { readFact } from '@/memories/readFact';
import { toSecondPerson } from '@/memories/wording';
import type { Command } from '../command';
import type { CommandContext } from '../context';
import { hear } from '../heard';
import { answerFromMemory } from './answering';
import { reportOutcome } from './keeping';
import { learnEnding, learnName } from './learning';
import { namingIn, type Naming } from './ownName';

const REMEMBER =
  "remember|memori[sz]e|don'?t forget|do not forget|never forget|keep in mind|bear in mind";
const NOTE = 'make a note|take a note|note down|write down|jot down';

const ASKS_TO_REMEMBER = exactly(
  `(${REMEMBER}|${NOTE}) [this|for me] [that] *`,
  "(note that|don'?t let me forget|do not let me forget|i need to remember|help me remember) [that] *",
  `* [so|please|can you] (${REMEMBER}) that`,
);
const NOTHING_YET = exactly(`(${REMEMBER}|${NOTE}) [this|that|it|something] [for me]`);
const PAUSE_AFTER_OPENING = /(?<=remember|forget|note|this|that)[,:]|[,.](?= remember that$)/i;
const NOT_A_STATEMENT = startingWith(
  '(what|when|where|who|why|how|me|if|whether)',
  'to (set|start|wake|remind)',
);
const ONLY_A_PRONOUN = exactly("[do|did|can] (i|you|we) [don't|do not|can't|will|do]");
const A_THING = exactly('(my|our|the) _ [_] [_]');
const BEFORE_ANOTHER_FACT = /,? and (?:that )?(?=(?:my|our|the) (?:\S+ ){1,3}(?:is|are) )/i;
const HAS_A_VALUE = /\b(is|are)\b/i;

async function rememberStatement(statement: string, talk: Talk, context: CommandContext) {
  const now = new Date();
  if (A_THING.test(statement) && !readFact(statement, now).lead) {
    if (await answerFromMemory(`what is ${statement}`, talk, context)) return;
    return learnEnding(`${statement} is`, `What is ${toSecondPerson(statement)}?`, talk, context);
  }
  const parts = statement.split(BEFORE_ANOTHER_FACT);
  const facts = (parts.every((part) => HAS_A_VALUE.test(part)) ? parts : [statement]).map((part) =>
    readFact(part, now),
  );
  for (const outcome of await Promise.all(facts.map(context.memoryBook.remember)))
    await reportOutcome(outcome, talk, context);
}

export const remember: Command<{ statement?: string; naming?: Naming }> = {
  kind: 'remember',
  help: [
    {
      group: 'Memory',
      title: 'Remember something',
      face: 'remembering',
      isMain: true,
      examples: [
        'Remember my birthday is 4 May',
        'Remember I parked on level 3',
        "Don't forget that Ana likes lilies",
        'Call me Sam',
      ],
    },
  ],
  match(heard) {
    const text = heard.text.replace(PAUSE_AFTER_OPENING, '');
    if (NOTHING_YET.test(text)) return {};
    const [statement] = captured(ASKS_TO_REMEMBER, text);
    if (statement)
      return NOT_A_STATEMENT.test(statement) || ONLY_A_PRONOUN.test(statement)
        ? undefined
        : { statement };
    const naming = namingIn(heard);
    return naming && { naming };
  },
  async run({ statement, naming }, talk, context) {
    if (naming) return learnName(naming, talk, context);
    const said = statement ?? hear((await talk.askOpenly('What shall I remember?')) ?? '').text;
    if (said) await rememberStatement(said, talk, context);
  },
};
