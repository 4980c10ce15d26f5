import { containing, exactly, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { termsOf } from './terms';
import { PLACE_WORDS, PUTTING_VERBS } from './vocabulary';

export const ASKING_FOR = startingWith(
  '[do you] (know|remember|recall) [if|whether]',
  '(tell|remind|give) me [of]',
  'i (forgot|forget|can not remember|need to know|want to know)',
  'what did i (say|tell you)',
);

const WHEN = startingWith('when', '(what|which) (time|day|date|month|year)');
const WHERE = startingWith('where');
const WHO = startingWith('who');
const OPEN = startingWith('(what|which|who|whose|how|when|where)');
const YES_OR_NO = startingWith('(am|is|are|was|were|do|does|did|have|has|can)');
const BARE_SUBJECT = exactly('(my|our) *');
const HAS_VERB = containing('(is|are|was|were)');
const BACKWARDS = startingWith(
  '(who|whose)',
  `what (is|do i have|have i got) [on] (${PLACE_WORDS})`,
);
const WHO_AS_OBJECT = startingWith('who (do|does|did|am)');
const IN_GENERAL = startingWith('(what|who|where|when) (is|are) (a|an)', 'how (do|can|should|to)');
const ABOUT_PISTACHIO = containing('(you|your|yourself)');
const PARTICULAR = containing('(i|me|my|we|our|the)');
const KIND_OF = /\b(kind|sort|type) of\b/;
const PUTTING = new RegExp(`\\b(${PUTTING_VERBS}|find)\\b`, 'g');
const NOUN_AFTER_WHAT = /^(?:what|which) (\S+)/;

export interface Question {
  wants: 'time' | 'place' | 'person' | 'yesOrNo' | 'anything';
  terms: string[];
  /** "level" in "what level did I park on", which is expected in the value. */
  category: string | undefined;
  /** "Who likes lilies" gives the value, and asks for the key. */
  isBackwards: boolean;
  /** "What does Dave owe me" is not answered by what the owner does. */
  isDoneToOwner: boolean;
  /** It says "my" or "the", where "what is work" asks about work in general. */
  isParticular: boolean;
}

function wantOf(question: string): Question['wants'] {
  if (WHEN.test(question)) return 'time';
  if (WHERE.test(question)) return 'place';
  if (WHO.test(question)) return 'person';
  return YES_OR_NO.test(question) ? 'yesOrNo' : 'anything';
}

/** Undefined for words that no memory could be the answer to. */
export function readQuestion(text: string): Question | undefined {
  const plain = plainSpeech(text);
  const question = plain.replace(ASKING_FOR, '').trim();
  const isBareSubject = BARE_SUBJECT.test(question) && !HAS_VERB.test(question);
  const asks =
    question !== plain || OPEN.test(question) || YES_OR_NO.test(question) || isBareSubject;
  if (!asks || IN_GENERAL.test(question) || ABOUT_PISTACHIO.test(question)) return undefined;

  const wants = wantOf(question);
  const subject = question.replace(WHEN, '').replace(KIND_OF, '');
  return {
    wants,
    terms: termsOf(wants === 'place' ? subject.replace(PUTTING, '') : subject),
    category: termsOf(NOUN_AFTER_WHAT.exec(question)?.[1] ?? '')[0],
    isBackwards: BACKWARDS.test(question) && !WHO_AS_OBJECT.test(question),
    isDoneToOwner: question.endsWith(' me'),
    isParticular: PARTICULAR.test(question),
  };
}
