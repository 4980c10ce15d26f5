import { captured, exactly } from '@/lib/phrases';
import { memoriesAbout, memoriesWithKey } from '@/memories/find';
import type { Memory } from '@/memories/memory';
import { toSecondPerson } from '@/memories/wording';
import type { Command } from '../command';
import { readOut } from './answering';
import { learnName } from './learning';
import { asksOwnName } from './ownName';

const KNOWLEDGE =
  '(do you know|do you remember|you know|you remember|have i told you|did i tell you|did i say)';

const EVERYTHING = exactly(
  `[tell me] (what|everything) [else] ${KNOWLEDGE} [about me]`,
  'what (did i ask|have i asked) you to remember',
  '(list|read|tell me) [all] (my|your) memories',
);
const ABOUT = exactly(
  `[tell me] (what|everything) [else] ${KNOWLEDGE} about *`,
  'do you (know|remember) anything about *',
);
const TO_DOS = exactly(
  'what (do i|did i|was i|am i) (need|have|want|supposed|meant|going) to (do|remember)',
  'what is on my (to do|todo) list',
);

type Details =
  | { about: 'name' | 'to do' | 'everything'; text: string }
  | { about: 'topic'; topic: string; text: string };

export const recall: Command<Details> = {
  kind: 'recall',
  help: [
    {
      group: 'Memory',
      title: 'Hear what it knows',
      face: 'proud',
      isMain: true,
      examples: ['What do you remember?', 'What do you know about Ana?', "What's my name?"],
    },
  ],
  match(heard) {
    const { text, plain } = heard;
    if (asksOwnName(heard)) return { about: 'name', text };
    if (TO_DOS.test(plain)) return { about: 'to do', text };
    if (EVERYTHING.test(plain)) return { about: 'everything', text };
    const [topic] = captured(ABOUT, text);
    return topic ? { about: 'topic', topic, text } : undefined;
  },
  async run(details, talk, context) {
    const memories = context.stores.memories.getState();
    const found = memoriesFor(details, memories);
    if (found.length > 0) return readOut(found, details.text, talk, context);

    switch (details.about) {
      case 'name':
        await talk.say("I don't know your name yet.", 'shy');
        return learnName({ name: undefined, manner: 'requested' }, talk, context);
      case 'to do':
        return talk.say("You haven't told me of anything to do.", 'calm');
      case 'everything':
        return talk.say(
          "Nothing yet! Tell me something to remember, and I'll keep it safe.",
          'shy',
        );
      case 'topic': {
        const fact = await context.lookups.fact(`tell me about ${details.topic}`);
        return talk.say(
          fact ?? `You haven't told me about ${toSecondPerson(details.topic)} yet.`,
          fact ? 'knowing' : 'shy',
        );
      }
    }
  },
};

function memoriesFor(details: Details, memories: Memory[]): Memory[] {
  if (details.about === 'everything') return memories;
  return details.about === 'topic'
    ? memoriesAbout(memories, details.topic)
    : memoriesWithKey(memories, details.about);
}
