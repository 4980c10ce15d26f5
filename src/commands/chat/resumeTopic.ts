import { findNote, plainSummary } from '@/chat/notes';
import { captured, exactly } from '@/lib/phrases';
import type { Command } from '../command';

const LAST_TOPIC = exactly(
  '[remind me] what (were we|we were|was i) [just] (talking|chatting) about [earlier|before|last time|yesterday|again]',
  'what did we (talk about|chat about|discuss) [earlier|before|last|last time|yesterday]',
  'where (were we|did we leave off)',
);
const NAMED_TOPIC = exactly(
  '[let us|can we|shall we] (go|get|come) back to [talking about] *',
  '[let us|can we] (keep|continue|carry on) talking about *',
  'what did we say about *',
);

const recapOf = (summary: string) => `${summary} Where shall we pick up?`;

export const resumeTopic: Command<{ topic?: string }> = {
  kind: 'resumeTopic',
  help: [
    {
      group: 'Chat',
      title: 'Pick up a topic',
      face: 'thinking',
      examples: ['What were we talking about?', "Let's go back to my trip"],
    },
  ],
  match({ plain }) {
    const [topic] = captured(NAMED_TOPIC, plain);
    return topic || LAST_TOPIC.test(plain) ? { topic } : undefined;
  },
  async run({ topic }, talk, { stores, history }) {
    const running = plainSummary(history.topics());
    const isRunning = topic ? findNote([running], topic) : running.topicTags.length > 0;
    if (isRunning) return talk.say(recapOf(running.summary), 'remembering');

    const notes = stores.notes.getState();
    const note = topic ? findNote(notes, topic) : notes.at(-1);
    if (!note) return talk.say("I don't have a note of that. Fill me in?", 'curious');

    const reply = recapOf(note.summary);
    await talk.say(reply, 'remembering');
    history.add({
      kind: 'recollection',
      said: 'What were we talking about?',
      reply,
      sourceIds: [note.id],
    });
  },
};
