import { createQueue } from '@/lib/async';
import type { Saved } from '@/lib/saved';
import { fold } from '@/lib/text';
import { memoriesWithKey } from './find';
import { MAX_MEMORIES, overlongPart, type Fact, type Memory } from './memory';
import { profileOf, type Profile } from './profile';

export type Outcome =
  | { result: 'refused'; over: 'key' | 'value' | 'count' }
  | { result: 'known' | 'added'; memory: Memory }
  /** With "rivals" both are kept, and only the owner can say whether the earlier still holds. */
  | { result: 'replaced' | 'rivals'; memory: Memory; earlier: Memory };

function supersedes(fact: Fact, earlier: Memory): boolean {
  const { sort, namesSomeone } = profileOf(fact);
  // "My wife is vegetarian" does not change who she is.
  if (namesSomeone !== profileOf(earlier).namesSomeone) return false;
  if (fact.form === 'named' && earlier.form === 'named') return true;
  const isSingle = (told: Fact) => told.form === 'named' || told.form === 'state';
  return (
    isSingle(fact) && isSingle(earlier) && sort === profileOf(earlier).sort && sort !== 'other'
  );
}

/** "Ana does not like roses" after "Ana likes roses", or the other way round. */
function contradicts(fact: Fact, earlier: Memory): boolean {
  const [now, before] = [profileOf(fact), profileOf(earlier)];
  if (now.keyTerms.includes('not') === before.keyTerms.includes('not')) return false;
  const claimOf = ({ keyTerms, valueTerms }: Profile) =>
    [...keyTerms, ...valueTerms].filter((term) => term !== 'not').join();
  return claimOf(now) === claimOf(before);
}

/** Every change to the memories goes through here. Each resolves only once it is saved. */
export function createMemoryBook(store: Saved<Memory[]>, newId: () => string) {
  const inOrder = createQueue();

  async function write(fact: Fact, replacing: Memory[]): Promise<Outcome> {
    const over = overlongPart(fact);
    if (over) return { result: 'refused', over };
    const [earlier] = replacing;
    if (!earlier && store.getState().length >= MAX_MEMORIES)
      return { result: 'refused', over: 'count' };

    const now = new Date().toISOString();
    const { id, createdAt } = earlier ?? { id: newId(), createdAt: now };
    const memory = { ...fact, id, createdAt, updatedAt: now };
    await exchange(replacing, [memory]);
    return earlier ? { result: 'replaced', memory, earlier } : { result: 'added', memory };
  }

  function exchange(going: Memory[], coming: Memory[]) {
    const ids = new Set([...going, ...coming].map((memory) => memory.id));
    return store.save((memories) => [...memories.filter(({ id }) => !ids.has(id)), ...coming]);
  }

  async function remember(fact: Fact): Promise<Outcome> {
    const sameKey = memoriesWithKey(store.getState(), fact.key).reverse();
    const known = sameKey.find((memory) => fold(memory.value) === fold(fact.value));
    if (known) return { result: 'known', memory: known };

    const outdated =
      sameKey.find((memory) => supersedes(fact, memory)) ??
      store.getState().find((memory) => contradicts(fact, memory));
    const outcome = await write(fact, outdated ? [outdated] : []);
    const [earlier] = sameKey;
    const isInDoubt = outcome.result === 'added' && earlier && fact.form !== 'list';
    return isInDoubt ? { result: 'rivals', memory: outcome.memory, earlier } : outcome;
  }

  return {
    /** Adds the fact, or replaces the one that it makes untrue. */
    remember: (fact: Fact) => inOrder(() => remember(fact)),
    /** Saves the fact in place of exactly these memories. */
    write: (fact: Fact, replacing: Memory[]) => inOrder(() => write(fact, replacing)),
    forget: (memories: Memory[]) => inOrder(() => exchange(memories, [])),
    exchange: (going: Memory[], coming: Memory[]) => inOrder(() => exchange(going, coming)),
  };
}

export type MemoryBook = ReturnType<typeof createMemoryBook>;
