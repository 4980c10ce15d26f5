import { nameKey } from '@/lookup/cities/nameKey';
import type { KINDS } from '@/lookup/facts/entries';

import { EVERYDAY_SENSES } from './everydaySenses';
import { isKindOf, type Sense } from './wordnet';

export interface Row {
  key: string;
  kind: keyof typeof KINDS;
  texts: string[];
  spelling?: string;
}

const PROPER_KINDS = [
  'organization',
  'historic period',
  'dynasty',
  'imaginary being',
  'deity',
  'location',
  'galaxy',
];

export const isCapitalised = (word: string) => word !== word.toLowerCase();

/** WordNet marks most names as such, but not the likes of the United Nations or Sherlock Holmes. */
export function isName({ word, meaning }: Sense): boolean {
  if (meaning.isNamed) return true;
  return (
    isCapitalised(word) &&
    meaning.words.every(isCapitalised) &&
    isKindOf(meaning, ...PROPER_KINDS) &&
    !isKindOf(meaning, 'religion')
  );
}

export function byHeadword(senses: Sense[]): [string, Sense[]][] {
  const groups = new Map<string, Sense[]>();
  for (const sense of senses) {
    const key = nameKey(sense.word);
    const group = groups.get(key) ?? [];
    if (!group.some(({ meaning }) => meaning === sense.meaning)) groups.set(key, [...group, sense]);
  }
  return [...groups];
}

export function listedSense(key: string, senses: Sense[]): Sense | undefined {
  if (!Object.hasOwn(EVERYDAY_SENSES, key)) return undefined;
  return senses.find(({ meaning }) => meaning.gloss.includes(EVERYDAY_SENSES[key] ?? ''));
}
