import { fold } from '@/lib/text';
import type { Memory } from './memory';
import { isMentionedIn, profileOf } from './profile';
import { keyIdOf, termsOf } from './terms';

const MOST_FOR_A_PROMPT = 5;
const OWNERS_OWN = /\b(my|i)\b/i;

export function memoriesWithKey(memories: readonly Memory[], key: string): Memory[] {
  const keyId = keyIdOf(key);
  return memories.filter((memory) => profileOf(memory).keyId === keyId);
}

export function ownerName(memories: readonly Memory[]): string | undefined {
  return memoriesWithKey(memories, 'name').at(-1)?.value;
}

/** Someone else's memory fits only words that say whose it is. */
function isRightPerson(memory: Memory, terms: string[]): boolean {
  const { isSomeoneElses, people, keyTerms } = profileOf(memory);
  return !isSomeoneElses || terms.includes(people[0] ?? keyTerms[0] ?? '');
}

/** Every memory that speaks of the whole topic. "My birthday" leaves out other people's. */
export function memoriesAbout(memories: readonly Memory[], topic: string): Memory[] {
  const terms = termsOf(topic);
  if (terms.length === 0) return [];
  const about = memories.filter((memory) =>
    terms.every((term) => isMentionedIn(profileOf(memory), term)),
  );
  return OWNERS_OWN.test(topic) ? about.filter((memory) => isRightPerson(memory, terms)) : about;
}

/** The few memories that share the most words with something said in conversation. */
export function memoriesBearingOn(memories: readonly Memory[], text: string): Memory[] {
  const terms = termsOf(text);
  return memories
    .map((memory) => ({
      memory,
      shared: terms.filter((term) => isMentionedIn(profileOf(memory), term)).length,
    }))
    .filter(({ memory, shared }) => shared > 0 && isRightPerson(memory, terms))
    .sort((a, b) => b.shared - a.shared)
    .slice(0, MOST_FOR_A_PROMPT)
    .map(({ memory }) => memory);
}

/** For the search field: every typed word is in the key or the value, or means the same as one. */
export function searchMemories(memories: readonly Memory[], typed: string): Memory[] {
  const words = fold(typed)
    .split(' ')
    .map((word) => ({ word, term: termsOf(word)[0] ?? word }));
  return memories.filter((memory) => {
    const profile = profileOf(memory);
    return words.every(
      ({ word, term }) => profile.folded.includes(word) || isMentionedIn(profile, term),
    );
  });
}
