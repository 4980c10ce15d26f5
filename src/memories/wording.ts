import { capitalise, listed, tidy } from '@/lib/text';
import type { Fact } from './memory';
import { DETERMINER } from './terms';
import { isQuoted } from './values';
import { RELATIONS } from './vocabulary';

const SECOND_PERSON = new Map([
  ['i am', "you're"],
  ['we are', "you're"],
  ["i'm", "you're"],
  ['i was', 'you were'],
  ['i', 'you'],
  ['we', 'you'],
  ['me', 'you'],
  ['my', 'your'],
  ['our', 'your'],
  ['myself', 'yourself'],
]);
const FIRST_PERSON = new RegExp(
  `(?<=^| )(${[...SECOND_PERSON.keys()].join('|')})(?=$|[ ',.])`,
  'gi',
);
const COPULA_AT_END = / (is|are|was|were)$/i;
const NAMES_A_PERSON = new RegExp(`^(?!(?:${RELATIONS})'s)\\S+'s `, 'i');
const FULL_STOP = /[.!?]$/;

export function toSecondPerson(text: string): string {
  return text.replace(FIRST_PERSON, (words) => SECOND_PERSON.get(words.toLowerCase()) ?? words);
}

/** The words before the value of a memory that has only a key: "your locker is". */
export function leadFor(key: string): string {
  const subject = tidy(key);
  const isWhole = DETERMINER.test(subject) || NAMES_A_PERSON.test(subject);
  return `${isWhole ? toSecondPerson(subject) : `your ${subject}`} is`;
}

export function spokenValue({ key, value }: Fact): string {
  return (isQuoted(key) ? value : toSecondPerson(value)).replace(FULL_STOP, '');
}

/** "you parked on level 3". */
export function clauseFor(fact: Fact): string {
  return `${fact.lead} ${spokenValue(fact)}`.trim();
}

/** "You parked on level 3." */
export function sentenceFor(fact: Fact): string {
  return `${capitalise(clauseFor(fact))}.`;
}

/** Facts that begin alike share a sentence: "You're allergic to nuts and penicillin." */
export function sentencesFor(facts: Fact[]): string[] {
  const leads = new Set(facts.map((fact) => fact.lead));
  return [...leads].map((lead) => {
    const values = facts.filter((fact) => fact.lead === lead).map(spokenValue);
    return `${capitalise(`${lead} ${listed(values)}`.trim())}.`;
  });
}

/** What to call a memory when asking about it: "your wifi password". */
export function titleFor(fact: Fact): string {
  return COPULA_AT_END.test(fact.lead) ? fact.lead.replace(COPULA_AT_END, '') : clauseFor(fact);
}
