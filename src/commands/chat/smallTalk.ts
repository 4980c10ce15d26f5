import { levelFor } from '@/character/bond';
import { SMALL_TALK, type Topic } from '@/character/smallTalk';
import { pickAnother } from '@/lib/random';
import { ownerName } from '@/memories/find';
import type { Command } from '../command';

const NAME_AT_END = / (pistachio|buddy|little one)$/;

export const smallTalk: Command<{ topic: Topic }> = {
  kind: 'smallTalk',
  help: [
    {
      group: 'Chat',
      title: 'Say hello',
      face: 'greeting',
      isMain: true,
      examples: ['Good morning', 'How are you?', 'Who are you?', 'Good night'],
    },
    {
      group: 'Play',
      title: 'Hear a joke',
      face: 'laughing',
      examples: ['Tell me a joke', 'Make me laugh'],
      canStart: true,
    },
  ],
  match({ plain }) {
    const topic = SMALL_TALK.find(({ phrases }) => phrases.test(plain.replace(NAME_AT_END, '')));
    return topic && { topic };
  },
  async run({ topic }, talk, { stores }) {
    const replies = topic.replies({
      name: ownerName(stores.memories.getState()),
      level: levelFor(stores.bond.getState().points),
      mood: stores.mood.getState().current,
      hour: new Date().getHours(),
    });
    if (topic.endsConversation) talk.signOff();
    await talk.say(pickAnother(replies, talk.previousReply[0]?.text), topic.face);
  },
};
