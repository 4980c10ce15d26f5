import { distance } from 'fastest-levenshtein';
import { wordsOf } from '@/lib/text';
import type { Contact } from '@/services/phoneBook';

const SAME_PERSON = [
  ['mother', 'mum', 'mom', 'mummy', 'mommy', 'mama'],
  ['father', 'dad', 'daddy', 'papa'],
  ['doctor', 'dr'],
];
const LETTERS_PER_MISTAKE = 4;
const NOT_SPOKEN = /[^\p{L}\p{M}\p{N}'’. -]|\ufe0f/gu;
const ONLY_PLAIN_LETTERS = /^[a-z ]*$/;

/** A contact's name without its emoji. */
export function spokenName(contact: Contact): string {
  return contact.name.replace(NOT_SPOKEN, '').trim();
}

// Most names need no folding, and a phone book holds thousands.
function partsOf({ name, nickname = '' }: Contact): string[] {
  const names = `${name} ${nickname}`.toLowerCase();
  return ONLY_PLAIN_LETTERS.test(names) ? names.trim().split(' ') : wordsOf(names);
}

/** The contacts with that name or nickname; failing that, those whose name sounds nearly like it. */
export function matchContacts(contacts: readonly Contact[], said: string): Contact[] {
  const words = wordsOf(said);
  const whole = words.join('');
  if (!whole) return [];
  const spellings = words.map(
    (word) => SAME_PERSON.find((group) => group.includes(word)) ?? [word],
  );
  const mistakesAllowed = Math.min(2, Math.floor(whole.length / LETTERS_PER_MISTAKE));
  const isNear = (name: string) =>
    Math.abs(name.length - whole.length) <= mistakesAllowed &&
    distance(name, whole) <= mistakesAllowed;

  const entries = contacts.map((contact) => {
    const parts = partsOf(contact);
    // Joined up, "Mary Ann" and "MaryAnn" are the same.
    return { contact, names: [...parts, parts.slice(0, 2).join(''), parts.join('')] };
  });
  const exact = entries.filter(
    ({ names }) =>
      names.includes(whole) ||
      spellings.every((group) => group.some((word) => names.includes(word))),
  );
  const matches = exact.length > 0 ? exact : entries.filter(({ names }) => names.some(isNear));
  return matches.map(({ contact }) => contact);
}
