import { dateIn } from '@/lib/dates';
import { containing } from '@/lib/phrases';
import { fold, tidy } from '@/lib/text';
import type { Fact } from './memory';
import { keyIdOf, termsOf } from './terms';
import { isQuoted, sortOf } from './values';
import { COLOURS, DETAILS, RELATIONS } from './vocabulary';

const PEOPLE_TERMS = new Set(termsOf(RELATIONS));
const DETAIL_TERMS = new Set(termsOf(DETAILS));

const OWN_LEAD = /^(you|the |$)/;
const BELONGING = /\b(my|our) \S+/gi;
const POSSESSIVE = /'s |s' /;
// A word before one of these says whose it is, even when its apostrophe was not heard.
const SOMEONES_DETAIL = /\S (name|birthday|age|favou?rite)\b|[^s]s \S/i;
const COLOUR = containing(`(${COLOURS})`);
const PHONE_NUMBER = /^\+?[\d ()-]{7,}$/;
const CAPITALISED = /^\p{Lu}/u;

function describe(fact: Fact) {
  const keyTerms = termsOf(fact.key);
  const sort = sortOf(fact.value);
  const people = keyTerms.filter((term) => PEOPLE_TERMS.has(term));
  const key = tidy(fact.key);
  const namesSomeone =
    people.length === 1 &&
    keyTerms.every((term) => term === people[0] || term === 'name') &&
    (keyTerms.includes('name') || CAPITALISED.test(fact.value));
  return {
    namesSomeone,
    keyId: keyIdOf(key),
    keyTerms,
    leadTerms: termsOf(fact.lead),
    valueTerms: termsOf(fact.value),
    belongings: termsOf(fact.value.match(BELONGING)?.join(' ') ?? ''),
    /** What the value plainly is, so that "what colour is my car" finds "my car is blue". */
    impliedTerms: [
      ...(sort === 'number' ? ['number'] : []),
      ...(COLOUR.test(fact.value) ? ['colour'] : []),
      ...(PHONE_NUMBER.test(fact.value) ? ['phone'] : []),
      ...(namesSomeone ? ['name'] : []),
    ],
    folded: fold(`${fact.key} ${fact.value}`),
    date: sort === 'day' && !isQuoted(key) ? dateIn(fact.value) : undefined,
    sort,
    people,
    isSomeoneElses:
      people.length > 0 ||
      !OWN_LEAD.test(fact.lead) ||
      POSSESSIVE.test(key) ||
      SOMEONES_DETAIL.test(key),
  };
}

export type Profile = ReturnType<typeof describe>;

const profiles = new WeakMap<Fact, Profile>();

/** What a fact is about, worked out once for each. */
export function profileOf(fact: Fact): Profile {
  let profile = profiles.get(fact);
  if (!profile) {
    profile = describe(fact);
    profiles.set(fact, profile);
  }
  return profile;
}

/** Whether two values of one key say different kinds of thing: a flight's number and its day. */
export function couldBothHold(one: Fact, other: Fact): boolean {
  const [first, second] = [profileOf(one), profileOf(other)];
  const lastTerm = first.keyTerms.at(-1) ?? '';
  return PEOPLE_TERMS.has(lastTerm) || (first.sort !== second.sort && !DETAIL_TERMS.has(lastTerm));
}

export function isTopicOf({ keyTerms, leadTerms, impliedTerms }: Profile, term: string): boolean {
  return keyTerms.includes(term) || leadTerms.includes(term) || impliedTerms.includes(term);
}

export function isMentionedIn(profile: Profile, term: string): boolean {
  return isTopicOf(profile, term) || profile.valueTerms.includes(term);
}
