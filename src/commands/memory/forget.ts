import { captured, exactly } from '@/lib/phrases';
import { listed } from '@/lib/text';
import { memoriesAbout, memoriesWithKey } from '@/memories/find';
import type { Memory } from '@/memories/memory';
import { DETAILS } from '@/memories/vocabulary';
import { clauseFor, toSecondPerson } from '@/memories/wording';
import { choose } from '../choose';
import type { Command } from '../command';
import type { CommandContext } from '../context';

const MOST_NAMED = 3;

const FORGET = exactly(
  '(forget|delete|erase) (everything|what i said|what i told you|what you know|all) about *',
  '(delete|erase|remove) the memory (of|about|that) *',
  '(delete|erase|remove) * from your (memory|memories)',
  'forget [about|that] *',
);
const DELETE_A_DETAIL = new RegExp(`^(?:delete|erase|remove) (my (?:.+ )?(?:${DETAILS}))$`, 'i');
const THE_LAST_ONE = exactly('(that|this|that one|what i just said|i said that)');
const EVERYTHING = exactly('(everything|it all|all|me|all my memories) [you know|i told you]');

function candidatesFor(topic: string, { stores, thread }: CommandContext): Memory[] {
  const memories = stores.memories.getState();
  if (THE_LAST_ONE.test(topic)) return memories.filter(({ id }) => id === thread.memory?.id);
  const sameKey = memoriesWithKey(memories, topic);
  return sameKey.length > 0 ? sameKey : memoriesAbout(memories, topic);
}

export const forget: Command<{ topic: string }> = {
  kind: 'forget',
  keepsThread: true,
  help: [
    {
      group: 'Memory',
      title: 'Forget something',
      face: 'goodbye',
      isMain: true,
      examples: ['Forget my locker number', 'Forget where I parked'],
    },
  ],
  match({ text }) {
    const [topic] = [...captured(FORGET, text), ...captured(DELETE_A_DETAIL, text)];
    return topic ? { topic } : undefined;
  },
  async run({ topic }, talk, context) {
    if (EVERYTHING.test(topic))
      return talk.say('To clear everything at once, use Erase all data in Settings.');
    const candidates = candidatesFor(topic, context);
    if (candidates.length === 0)
      return talk.say(`I have nothing saved about ${toSecondPerson(topic)}.`, 'calm');

    const chosen = await choose(talk, candidates, clauseFor);
    const named =
      chosen.length > MOST_NAMED
        ? `all ${chosen.length} of them`
        : `that ${listed(chosen.map(clauseFor))}`;
    if (chosen.length === 0 || !(await talk.confirm(`Shall I forget ${named}?`)))
      return talk.say("I'll keep it.", 'calm');

    const { memoryBook, thread } = context;
    await memoryBook.forget(chosen);
    thread.undo = {
      run: () => memoryBook.exchange([], chosen),
      confirmation: 'Undone. I remember it again.',
    };
    await talk.say("It's forgotten.", 'calm');
  },
};
