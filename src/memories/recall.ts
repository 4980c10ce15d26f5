import { withWrittenDates } from '@/lib/dates';
import { containing } from '@/lib/phrases';
import { withFixedDays } from './fixedDays';
import type { Memory } from './memory';
import { isMentionedIn, isTopicOf, profileOf, type Profile } from './profile';
import { readQuestion, type Question } from './readQuestion';
import { PLACE_WORDS } from './vocabulary';

// "What's my locker" is enough for the locker number.
const OPTIONAL_TERMS = ['number', 'phone', 'name', 'code'];
// "On the desk this week" is a place, though it names a time too.
const BY_A_THING = /^\w+ (the|my) (?!\d|morning|afternoon|evening|weekend)/;
const MENTIONS_PLACE = containing(
  `(${PLACE_WORDS}|to|from)`,
  '(room|floor|level|street|road|lane|avenue|drawer|shelf|cupboard|box|bag|desk|kitchen|garage|shed|attic)',
);

interface Recollection {
  /** These answer the question as it was put. */
  answers: Memory[];
  /** These would answer it if it were more exact: "my password" may be the wifi password. */
  guesses: Memory[];
}

function isWantedSort({ wants }: Question, memory: Memory): boolean {
  const { sort, namesSomeone } = profileOf(memory);
  const isTime = sort === 'day' || sort === 'clock';
  if (wants === 'time') return isTime || (sort !== 'place' && /\d/.test(memory.value));
  if (wants === 'place')
    return (
      (!isTime || memory.form === 'loose' || BY_A_THING.test(memory.value)) &&
      MENTIONS_PLACE.test(memory.value)
    );
  return wants !== 'person' || !isTime || memory.form !== 'named' || namesSomeone;
}

/** Whether the memory speaks of everything that the question does. */
function covers(question: Question, memory: Memory): boolean {
  const profile = profileOf(memory);
  // Or "when is May's birthday" would find the birthday that is 4 May.
  const mayUseValue =
    memory.form !== 'named' || question.isBackwards || question.wants === 'yesOrNo';
  return question.terms.every((term) =>
    mayUseValue || term === question.category
      ? isMentionedIn(profile, term)
      : isTopicOf(profile, term),
  );
}

/** Whether the question speaks of everything that the memory's key does, in the same relation. */
function namesKey({ terms, wants }: Question, { keyTerms, leadTerms, people }: Profile): boolean {
  const isSaid = (term: string, at: number) =>
    terms.includes(term) ||
    (at > 0 && wants !== 'place' && wants !== 'time' && OPTIONAL_TERMS.includes(term));
  const samePeople = terms.filter((term) => people.includes(term)).join() === people.join();
  return samePeople && ((keyTerms.length > 0 && keyTerms.every(isSaid)) || leadTerms.every(isSaid));
}

function namesValue({ terms }: Question, { valueTerms }: Profile): boolean {
  return valueTerms.length > 0 && valueTerms.every((term) => terms.includes(term));
}

/** "I lent my drill to Tom" answers "where is my drill", though its key is "I lent". */
function isAboutBelonging({ terms }: Question, { belongings }: Profile): boolean {
  return terms.every((term) => belongings.includes(term));
}

function isAnswer(question: Question, memory: Memory): boolean {
  const profile = profileOf(memory);
  const givesValue = question.isBackwards
    ? !question.terms.every((term) => isTopicOf(profile, term))
    : namesValue(question, profile);
  if (givesValue && question.wants !== 'yesOrNo' && !isAboutBelonging(question, profile)) {
    // "Who is Waffles" asks about the dog, but "who is Einstein" is not about anyone's hero.
    const asksWhoThatIs =
      question.wants === 'person' && !question.terms.some((term) => isTopicOf(profile, term));
    return question.isBackwards && (!asksWhoThatIs || profile.isSomeoneElses);
  }
  if (profile.isSomeoneElses) return namesKey(question, profile);
  if (question.isDoneToOwner) return false;
  if (!question.isParticular) return question.terms.length > 1 && namesKey(question, profile);
  return namesKey(question, profile) || isAboutBelonging(question, profile);
}

function isGuess(question: Question, memory: Memory): boolean {
  const profile = profileOf(memory);
  return (
    question.isParticular &&
    !profile.isSomeoneElses &&
    question.terms.every((term) => profile.keyTerms.includes(term))
  );
}

function recollect(memories: readonly Memory[], question: Question): Recollection {
  const fitting = memories.filter(
    (memory) => covers(question, memory) && isWantedSort(question, memory),
  );
  return {
    answers: fitting.filter((memory) => isAnswer(question, memory)),
    guesses: fitting.filter((memory) => isGuess(question, memory)),
  };
}

/** "wife" for "sarah" and "sarah" for "wife", when just one memory says who that is. */
function otherNameFor(term: string, memories: readonly Memory[]): string[] {
  const [naming, ...others] = memories
    .map(profileOf)
    .filter((profile) => profile.namesSomeone && isMentionedIn(profile, term));
  if (!naming || others.length > 0 || term === 'name') return [term];
  return naming.people.includes(term) ? naming.valueTerms : naming.people;
}

export function recall(memories: readonly Memory[], text: string, now: Date): Recollection {
  const question = readQuestion(withFixedDays(withWrittenDates(text), now));
  if (!question?.terms.length) return { answers: [], guesses: [] };
  const direct = recollect(memories, question);
  if (direct.answers.length > 0 || question.terms.length < 2) return direct;
  const terms = question.terms.flatMap((term) => otherNameFor(term, memories));
  return { ...direct, answers: recollect(memories, { ...question, terms }).answers };
}
