import { captured, containing, exactly, startingWith } from '@/lib/phrases';
import { tidy } from '@/lib/text';
import { ASKING_FOR } from './readQuestion';
import { DETAILS, PUTTING_VERBS, TASTE_VERBS, TRAITS } from './vocabulary';
import { toSecondPerson } from './wording';

/** Something that the owner asked about, and could teach it. */
export interface Gap {
  /** Follows "I don't know": "where your keys are". */
  unknown: string;
  /** The statement that an answer completes: "my keys are". */
  opening: string;
  /** Only the owner could know it, so there is no point in looking it up. */
  isPersonal: boolean;
}

const LONGEST_SUBJECT = 5;

const SHORT_IS = /^(what|when|where|who)'?s /i;
const BEING = /^(what|when|where|who)(?: time| day| date)? (is|are|was|were) (.+)$/i;
const BEING_LAST = /^(what|when|where|who) (.+) (is|are|was|were)$/i;
const DOING = /^(what|where) (do|does) (i|my \S+|\S+) (\S+)$/i;
const CALLED = exactly('what (is|are) * called');
const PUT_AWAY = exactly(`where (did|do|have) (i|we) (${PUTTING_VERBS}) *`);
const PARKED = exactly('where [did|have|am] i (park|parked) [my car|the car]');

const OWN_TRAIT = new RegExp(`^(?:what am i|am i) (${TRAITS})`, 'i');
const OWN_DEED = startingWith(
  '(when|where|what|who|what time|how much|how many) (did i|does my)',
  'how old (am i|is my)',
);

const LEARNABLE_VERB = exactly(`(${TASTE_VERBS}|live|work)`);
const PERSONAL = startingWith('(i|my|our)');
const HOUSEHOLD = exactly(
  'the * (password|passcode|pin|combination)',
  'the (door|gate|alarm) code',
);
const SOMEONES_DETAIL = new RegExp(`^\\S+s'? (\\S+ )?(${DETAILS}|favou?rite \\S+)$`, 'i');
const NOT_A_THING = containing(
  '(you|your|his|its|it|he|she|this|that|in|on|for|to|at|with|so|not|like|doing|going|\\w{3,}est)',
);

function gap(unknown: string, opening: string): Gap {
  return { unknown: toSecondPerson(unknown), opening, isPersonal: PERSONAL.test(opening) };
}

function gapAbout(asking: string, verb: string, subject: string): Gap | undefined {
  if (subject.split(' ').length > LONGEST_SUBJECT || NOT_A_THING.test(subject)) return undefined;
  const wh = asking.toLowerCase();
  const isBelonging = wh === 'where' && /^the [a-z]/.test(subject);
  const isKnowable =
    PERSONAL.test(subject) || HOUSEHOLD.test(subject) || SOMEONES_DETAIL.test(subject);
  if (!isKnowable && !isBelonging) return undefined;
  return gap(wh === 'what' ? subject : `${wh} ${subject} ${verb}`, `${subject} ${verb}`);
}

/** Undefined when the answer would not be a memory: "what should I cook". */
export function gapIn(text: string): Gap | undefined {
  const question = tidy(text.replace(ASKING_FOR, ''))
    .replace(SHORT_IS, '$1 is ')
    .replace(/ again$/, '')
    .replace(BEING_LAST, '$1 $3 $2');
  if (PARKED.test(question)) return gap('where I parked', 'I parked');

  const [thing] = captured(PUT_AWAY, question);
  if (thing) return gap(`where I put ${thing}`, `I put ${thing}`);

  const [trait] = captured(OWN_TRAIT, question);
  if (trait) return gap('that', `I am ${trait}`);

  const [namesake] = captured(CALLED, question);
  if (namesake) return gapAbout('what', 'is', `${namesake}'s name`);

  const [asking = '', helper = '', doer = '', verb = ''] = captured(DOING, question);
  if (
    LEARNABLE_VERB.test(verb) &&
    !NOT_A_THING.test(doer) &&
    (helper === 'does' || PERSONAL.test(doer))
  ) {
    const opening = `${doer} ${verb}${helper === 'does' ? 's' : ''}`;
    return gap(`${asking.toLowerCase()} ${opening}`, opening);
  }

  const [wh = '', copula = '', subject] = captured(BEING, question);
  return subject ? gapAbout(wh, copula, subject) : undefined;
}

/** A question about the owner's own life, to which a language model could only invent an answer. */
export function asksOwnLife(text: string): boolean {
  return OWN_DEED.test(text);
}
