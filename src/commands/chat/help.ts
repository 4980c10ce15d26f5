import { containing, exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const SUBJECTS =
  '(things?|questions|subjects|topics|tasks|areas|commands|skills|features|functions|information)';

const I_CAN = '(can i|i can|could i|may i|i may|should i|i should|am i able to|am i allowed to)';

const YOU_CAN =
  '(can you|you can|could you|will you|are you able to|you are able to|you know how to)';

const WHAT_CAN_IT_DO = containing(
  `(what|how) [_] [_] [_] ${YOU_CAN} (do|help|answer|assist|offer|handle|talk)`,
  `what [_] ${I_CAN} (ask|use you|talk)`,
  `what [_] ${I_CAN} say [to you] $`,
  `(what|which|any|me|kinds?|types?|sorts?) [_] [_] [_] ${SUBJECTS} [_] [_] you`,
  `${SUBJECTS} [_] [_] [_] [_] [_] (ask|asked)`,
  `(kinds?|types?|sorts?) of (questions?|queries|subjects|topics|commands)`,
  '(your|list of|voice) (capabilities|abilities|skills|features|functions|commands|expertise)',
  '(what|how) (are you|you are) [actually] (capable|able|good|useful|familiar|knowledgeable|programmed|designed)',
  'what [else] [do] you (do|know|know about) $',
  'how * (use you|you to help|you work|you be of) [me|help|service] $',
  '(ask you|help me with|help with) [about] anything',
);
const HELP = exactly('[i need|show] [some] help [me]', '[show me|open] [the] things to say');

export const help: Command = {
  kind: 'help',
  help: [
    {
      group: 'Chat',
      title: 'See this list',
      face: 'curious',
      examples: ['What can you do?', 'Help'],
    },
  ],
  match: whenSaid(WHAT_CAN_IT_DO, HELP),
  async run(_, talk, { goTo }) {
    goTo('/things-to-say');
    await talk.say(
      "I can chat, remember things, set timers, tell stories and play. Here's the whole list!",
      'proud',
    );
  },
};
