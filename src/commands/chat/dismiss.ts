import { exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const LEAVE_IT = exactly(
  '[no|actually|wait] (never mind|nevermind|nothing|forget it|forget about it|leave it)',
  '[no] (wait|pause|hold on|hang on) [a second|a moment|a minute]',
  '[be] (quiet|hush|shush|shh)',
  '(shut up|go away|not you|not now|go to sleep)',
  '[no] that is (all|it|enough)',
  'stop (talking|speaking)',
);

export const dismiss: Command = {
  kind: 'dismiss',
  help: [
    {
      group: 'Chat',
      title: 'Make it stop',
      face: 'whispering',
      examples: ['Stop talking', 'Never mind', 'Be quiet'],
    },
  ],
  match: whenSaid(LEAVE_IT),
  async run(_, talk) {
    talk.signOff();
  },
};
