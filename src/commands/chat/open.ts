import { captured, exactly } from '@/lib/phrases';
import type { Command } from '../command';
import type { Place } from '../context';

const OPEN = exactly('(open|show me|show|go to|let me see) [the|my|your|our] *');

const PLACES = new Map<string, Place>([
  ['settings', '/settings'],
  ['memories', '/memories'],
  ['notes', '/notes'],
  ['gallery', '/gallery'],
  ['photos', '/gallery'],
  ['pictures', '/gallery'],
]);

export const open: Command<{ place: Place }> = {
  kind: 'open',
  help: [
    {
      group: 'Chat',
      title: 'Open a screen',
      face: 'happy',
      examples: ['Open Settings', 'Show my memories'],
    },
    {
      group: 'Camera',
      title: 'See your photos',
      face: 'cheeky',
      examples: ['Show me my photos', 'Open the gallery'],
    },
  ],
  match({ plain }) {
    const place = PLACES.get(captured(OPEN, plain)[0] ?? '');
    return place && { place };
  },
  async run({ place }, talk, { goTo }) {
    goTo(place);
    talk.signOff();
    await talk.say('Here you go.', 'happy');
  },
};
