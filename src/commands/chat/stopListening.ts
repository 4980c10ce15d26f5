import { exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const STOP_LISTENING = exactly(
  '(stop|quit) listening [to me|to us] [now|for now]',
  'do not listen [to me|to us] [any more|anymore]',
  '(turn off|switch off|disable|mute) [the|your] (listening|microphone|mic|ears)',
  '(turn|switch) [the|your] (listening|microphone|mic|ears) off',
);

export const stopListening: Command = {
  kind: 'stopListening',
  help: [
    {
      group: 'Chat',
      title: 'Switch the microphone off',
      face: 'rest:sleepy',
      examples: ['Stop listening', 'Turn off the microphone'],
    },
  ],
  match: whenSaid(STOP_LISTENING),
  async run(_, talk, { stores }) {
    stores.settings.update((settings) => ({ ...settings, listeningOn: false }));
    await talk.say("I've stopped listening. You can switch my ears back on in Settings.", 'calm');
  },
};
