import { captured, containing, endingWith, exactly, startingWith } from '@/lib/phrases';
import { tidy, rewritten } from '@/lib/text';
import { overlongPart, type Fact } from './memory';
import { DETERMINER, verbOf } from './terms';
import { storedValue, withoutOn } from './values';
import { DETAILS, PLACE_WORDS, PUTTING_VERBS, TASTE_VERBS, TRAITS } from './vocabulary';
import { leadFor, toSecondPerson } from './wording';

const TO_DO = exactly('to *', 'i (need|have|have got|want) to *', 'i (must|should) *');
const PUT_AWAY = exactly(`(i|we) [have] [just] (${PUTTING_VERBS}|parked) (my|our|the) *`);
const PARKED = startingWith('(i|we) [have|am|are] [just] parked');
const APPOINTMENT = exactly('(i|we) have [got] (a|an|my|the) *');
const TRAIT = new RegExp(`^(.+?) (?:am|is|are) ((?:not )?(?:${TRAITS})) (.+)$`, 'i');
const CALLED = exactly('* (is|are) (called|named) *');
const COPULA = /^(.+?) (?:is|are|was|were|am|will be)[:,]? (.+)$/i;
const PART_OF = exactly('the * of (my|our) *');
const LABELLED = /^(.+?): (.+)$|^(\D+) (\d.*)$/;

const PLACE = containing(`(${PLACE_WORDS})`);
const TIME = containing('(on|at|next|this|every|today|tomorrow|tonight)');
const NOT_A_SUBJECT = /^(i|we) .| (that|which|who|when|if|because|it|they)( |$)/i;
const SPEAKER = exactly('(i|we)');
const OWNED = /^(my|our) |'s |s' /i;
const DETAIL = endingWith(`(${DETAILS})`);
const SOMEONES = startingWith('(his|her|their|he|she)');
const BEFORE_VERB = exactly(
  '(do|does|did|can|will|not|never|always|usually|really|also|just|only)',
);
const AFTER_VERB = exactly('(out|up|off|back)');
const TASTE = exactly(`(${TASTE_VERBS})`);
const LAST_APOSTROPHE_S = /'s (?!.*'s )/;

const SHORT_FORMS: [RegExp, string][] = [
  [/^i'?m /i, 'I am '],
  [/^i'?ve /i, 'I have '],
  [/^we're /i, 'we are '],
  [/\b(do|does|did|is|are)n'?t\b/i, '$1 not'],
  [/\bcan'?t\b/i, 'can not'],
  [/ (am|is|are) (?:also|now|actually) /i, ' $1 '],
  [/ (am|is|are) no longer /i, ' $1 not '],
  [/ any ?more$/i, ''],
  [/^The /, 'the '],
];

type Reader = (said: string) => Fact | undefined;

/** The fact whose value is the end of what was said, and whose lead is all before that. */
function ending(said: string, value: string, key: string, form: Fact['form']): Fact {
  const lead = toSecondPerson(said.slice(0, -value.length).trim());
  return { key: key.replace(DETERMINER, ''), value, lead, form };
}

function named(subject: string, value: string): Fact {
  return { key: subject.replace(DETERMINER, ''), value, lead: leadFor(subject), form: 'named' };
}

/** For "I left my keys | on the table": the thing is the key, and the value starts at the marker. */
function thingThen(opening: RegExp, marker: RegExp, form: Fact['form']): Reader {
  return (said) => {
    const at = said.search(marker);
    const [thing] = at > 0 ? captured(opening, said.slice(0, at)) : [];
    return thing ? ending(said, said.slice(at).trim(), thing, form) : undefined;
  };
}

const toDo: Reader = (said) => {
  const [task] = captured(TO_DO, said);
  return task ? { key: 'to do', value: task, lead: 'you need to', form: 'list' } : undefined;
};

const parked: Reader = (said) => {
  const place = PARKED.test(said) && said.replace(PARKED, '').trim();
  return place ? ending(said, place, 'car', 'state') : undefined;
};

const trait: Reader = (said) => {
  const [, subject = '', quality = '', value] = TRAIT.exec(said) ?? [];
  const key = SPEAKER.test(subject) ? quality : `${subject} is ${quality}`;
  return value ? ending(said, value, key, 'list') : undefined;
};

const called: Reader = (said) => {
  const [subject = '', name] = captured(CALLED, said);
  const key = subject.endsWith('s') ? `${subject}' name` : `${subject}'s name`;
  return name ? ending(said, name, key, 'named') : undefined;
};

const being: Reader = (said) => {
  const [, subject = '', value] = COPULA.exec(said) ?? [];
  if (!value || NOT_A_SUBJECT.test(subject)) return undefined;
  if (SPEAKER.test(subject)) return ending(said, value, 'about me', 'list');

  const [part, whole] = captured(PART_OF, subject);
  if (whole) return named(`my ${whole}'s ${part}`, value);
  // "Her birthday" could be anyone's, so it must not replace the last one.
  if (SOMEONES.test(subject)) return ending(said, value, subject, 'loose');
  if (OWNED.test(subject) || DETAIL.test(subject)) return ending(said, value, subject, 'named');
  if (/^my /i.test(value)) return { ...named(value, subject), form: 'loose' };
  return ending(said, value, subject, 'state');
};

const doing: Reader = (said) => {
  const words = said.split(' ');
  const isOwners = SPEAKER.test(words[0] ?? '');
  const subjectLength = DETERMINER.test(said) ? 2 : 1;
  const isVerb = (word: string) => (isOwners ? !BEFORE_VERB.test(word) : verbOf(word));
  const verbAt = words.findIndex((word, at) => at >= subjectLength && isVerb(word));
  const valueAt = verbAt + (AFTER_VERB.test(words[verbAt + 1] ?? '') ? 2 : 1);
  if (verbAt < 0 || valueAt >= words.length) return undefined;

  const form = TASTE.test(verbOf(words[verbAt] ?? '') ?? '') ? 'list' : 'loose';
  return ending(said, words.slice(valueAt).join(' '), words.slice(0, valueAt).join(' '), form);
};

const contracted: Reader = (said) => being(said.replace(LAST_APOSTROPHE_S, ' is '));

const labelled: Reader = (said) => {
  const [subject = '', value] = captured(LABELLED, said);
  const isLabel = subject.replace(DETERMINER, '').split(' ').length <= 2;
  return value && isLabel ? named(subject, value) : undefined;
};

const READERS = [
  toDo,
  thingThen(PUT_AWAY, PLACE, 'state'),
  parked,
  thingThen(APPOINTMENT, TIME, 'loose'),
  trait,
  called,
  being,
  doing,
  contracted,
  labelled,
];

function factIn(said: string): Fact {
  const whole: Fact = { key: 'note', value: said, lead: '', form: 'list' };
  const fact = READERS.map((read) => read(said)).find(Boolean) ?? whole;
  return fact.form !== 'named' && overlongPart(fact) === 'key' ? whole : fact;
}

/** Gives the fact a new spoken value, stored as a first one would be. */
export function withValue(fact: Fact, said: string, now: Date): Fact {
  const { key, lead, form } = fact;
  const value = storedValue(said, key, now);
  return { key, lead, form, value: form === 'named' ? withoutOn(value) : value };
}

/** Splits a statement into a key and a value. One that fits no pattern is kept whole. */
export function readFact(statement: string, now: Date): Fact {
  const said = rewritten(tidy(statement), SHORT_FORMS);
  const fact = factIn(said);
  return withValue(fact, fact.value, now);
}
