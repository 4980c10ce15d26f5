import { exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const UNDO = exactly(
  '[no|wait|oops|actually] undo [that|it|this]',
  '[no|wait|oops|actually] (scratch that|cancel that|delete that|do not save that|take that back|change it back)',
);

export const undo: Command = {
  kind: 'undo',
  keepsThread: true,
  help: [
    {
      group: 'Memory',
      title: 'Take it back',
      face: 'surprised',
      examples: ['Undo that', 'Scratch that'],
    },
  ],
  match: whenSaid(UNDO),
  async run(_, talk, { thread }) {
    const change = thread.undo;
    if (!change) return talk.say("There's nothing that I can undo just now.", 'shy');
    await change.run();
    thread.undo = undefined;
    await talk.say(change.confirmation, 'calm');
  },
};
