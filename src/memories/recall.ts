import { containing } from '@/lib/phrases';
import type { Memory } from './memory';
import { isMentionedIn, isTopicOf, profileOf, type Profile } from './profile';
import { readQuestion, type Question } from './readQuestion';
import { PLACE_WORDS } from './vocabulary';

// "What's my locker" is enough for the locker number.
const OPTIONAL_TERMS = ['number', 'name', 'code'];
const MENTIONS_PLACE = containing(
  `(${PLACE_WORDS}|to|from)`,
  '(room|floor|level|street|road|drawer|shelf|cupboard|box|bag|desk|kitchen|garage|shed|attic)',
);

export interface Recollection {
  /** These answer the question as it was put. */
  answers: Memory[];
  /** These would answer it if it were more exact: "my password" may be the wifi password. */
  guesses: Memory[];
}

function isWantedSort({ wants }: Question, memory: Memory): boolean {
  const { sort } = profileOf(memory);
  const isTime = sort === 'day' || sort === 'clock';
  if (wants === 'time') return isTime || (sort !== 'place' && /\d/.test(memory.value));
  if (wants === 'place')
    return (!isTime || memory.form === 'loose') && MENTIONS_PLACE.test(memory.value);
  return true;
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
    terms.includes(term) || (at > 0 && wants === 'anything' && OPTIONAL_TERMS.includes(term));
  const samePeople = terms.filter((term) => people.includes(term)).join() === people.join();
  return samePeople && ((keyTerms.length > 0 && keyTerms.every(isSaid)) || leadTerms.every(isSaid));
}

function namesValue({ terms }: Question, { valueTerms }: Profile): boolean {
  return valueTerms.length > 0 && valueTerms.every((term) => terms.includes(term));
}

function isAnswer(question: Question, memory: Memory): boolean {
  const profile = profileOf(memory);
  if (namesValue(question, profile) && question.wants !== 'yesOrNo') {
    // "Who is Waffles" asks about the dog, but "who is Einstein" is not about anyone's hero.
    return question.isBackwards && (question.terms.length > 1 || profile.isSomeoneElses);
  }
  if (profile.isSomeoneElses) return namesKey(question, profile);
  if (!question.isParticular) return question.terms.length > 1 && namesKey(question, profile);
  // "I lent my drill to Tom" answers "where is my drill", though its key is "I lent".
  return (
    namesKey(question, profile) || question.terms.every((term) => profile.belongings.includes(term))
  );
}

function isGuess(question: Question, memory: Memory): boolean {
  const profile = profileOf(memory);
  return (
    question.isParticular &&
    !profile.isSomeoneElses &&
    question.terms.every((term) => profile.keyTerms.includes(term))
  );
}

export function recall(memories: readonly Memory[], text: string): Recollection {
  const question = readQuestion(text);
  if (!question?.terms.length) return { answers: [], guesses: [] };
  const fitting = memories.filter(
    (memory) => covers(question, memory) && isWantedSort(question, memory),
  );
  return {
    answers: fitting.filter((memory) => isAnswer(question, memory)),
    guesses: fitting.filter((memory) => isGuess(question, memory)),
  };
}
