import type { Talk } from '@/conversation/talk';
import { captured, exactly, startingWith } from '@/lib/phrases';
import { capitalise } from '@/lib/text';
import { ownerName } from '@/memories/find';
import { readFact } from '@/memories/readFact';
import { toSecondPerson } from '@/memories/wording';
import type { Command } from '../command';
import type { CommandContext } from '../context';
import { hear } from '../heard';
import { learnEnding } from './answering';
import { keepFact } from './keeping';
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
const ONLY_A_SUBJECT = exactly('my _', "my _'s _", 'my favou?rite _');

async function rememberName({ name, isIntroduction }: Naming, talk: Talk, context: CommandContext) {
  const given = name ?? (await talk.askOpenly('What shall I call you?'));
  if (!given) return;
  const newName = capitalise(hear(given).text);
  const isInDoubt = isIntroduction && ownerName(context.stores.memories.getState()) !== newName;
  if (
    isInDoubt &&
    !(await talk.confirm(`Nice to meet you! Shall I call you ${newName} from now on?`))
  )
    return;
  await keepFact(readFact(`my name is ${newName}`, new Date()), talk, context);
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
    if (naming) return rememberName(naming, talk, context);
    const said = statement ?? hear((await talk.askOpenly('What shall I remember?')) ?? '').text;
    if (ONLY_A_SUBJECT.test(said))
      return learnEnding(`${said} is`, `What is ${toSecondPerson(said)}?`, talk, context);
    if (said) await keepFact(readFact(said, new Date()), talk, context);
  },
};
