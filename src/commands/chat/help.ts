import { containing, exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const SUBJECTS = '(things|questions|subjects|topics|tasks|areas|commands|skills|stuff|help)';

const WHAT_CAN_IT_DO = containing(
  'what [else|all] (can you|you can|are you able to|you are able to) (do|help|answer|assist)',
  'what [else|all] (can i|i can|may i|should i|am i able to|am i allowed to) (ask|say)',
  `${SUBJECTS} [that] (can|could|do|are|will|would) you`,
  `${SUBJECTS} [that] you (can|know|are|do|have)`,
  `${SUBJECTS} [that] (can i|i can|may i|i may|am i able to|should i|could i) (ask|say)`,
  'your (capabilities|abilities|skills|features|functions|commands)',
  '(what|how) (are you|you are) (capable|good at|good for|useful)',
  'how (can|do) (i use you|you help|you assist|you work)',
  'can i ask you (about|anything)',
);
const HELP = exactly('[i need|show] [some] help [me]', '[show me|open] [the] things to say');

export const help: Command = {
  kind: 'help',
  help: [{ group: 'Chat', title: 'See this list', examples: ['What can you do?', 'Help'] }],
  match: whenSaid(WHAT_CAN_IT_DO, HELP),
  async run(_, talk, { goTo }) {
    goTo('/things-to-say');
    await talk.say(
      "I can chat, remember things, set timers, tell stories and play. Here's the whole list!",
      'proud',
    );
  },
};
