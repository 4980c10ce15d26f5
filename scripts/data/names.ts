import { capitalise } from '@/lib/text';
import { ORDINALS, ROMAN_NUMERALS } from '@/lookup/facts/grammar';

import { REWRITTEN_NAMES } from './corrections';
import { BEST_KNOWN_NAMES } from './everydaySenses';
import { type AddArticle, clausesOf, isOrAre } from './glosses';
import { isKindOf, type Meaning, TOPICS } from './wordnet';

const LONGEST_DESCRIPTION = 170;

const LIFETIME = /\((circa |c\. )?(\d{1,4})(\??)( BC)? ?- ?(\d{1,4})(\??)( BC)?\)$/;
const BIRTH = /\(born (?:in )?(?:\D+ in )?(\d{4})\)/;
const LONG_DEAD = /\([^)]*(?:\d|century)[^)]*\)/;
const SETTING = /^\((\w+ mythology|\w+ legend|\w+ folklore|(?:Old|New) Testament)\)/;
const NOT_A_FIRST_NAME = /^(?:President |[a-z])/;
const NATIONALITY = /^United States /;

const KINDS_WITH_THE = [
  'river',
  'sea',
  'ocean',
  'gulf',
  'strait',
  'channel',
  'canal',
  'desert',
  'range',
  'bridge',
  'revolution',
  'historic period',
  'dynasty',
  'organization',
  'temple',
  'amphitheater',
  'mausoleum',
  'galaxy',
  'museum',
  'genocide',
  'government building',
];
const KINDS_IN_THE_PAST = [
  'group action',
  'cold war',
  'genocide',
  'historic period',
  'geological time',
  'dynasty',
];
const NAME_WITH_THE =
  / of |^United |\b(?:Islands|Isles|Empire|Republic|Union|Building|Tower|Wall|War|Canyon|Reef|Pole|Peninsula|East|Coast|Lakes|Plains|Center|Circle|Hemisphere|Moon)$/;
const NUMBERED_NAME = /\b([A-Z][a-z]+) ([IVX]+)\b(?!\. |-)/g;
const NOT_NUMBERED = ['Malcolm', 'Vatican'];
const ACRONYM = /^[A-Z]+$/;

export function kindOfName(meaning: Meaning): 'person' | 'place' | 'namedThing' {
  if (meaning.topic === TOPICS.person) return 'person';
  const isOnEarth =
    meaning.topic === TOPICS.naturalObject && !isKindOf(meaning, 'celestial body', 'constellation');
  const isPlace =
    meaning.topic === TOPICS.location ||
    isOnEarth ||
    isKindOf(meaning, 'structure', 'facility', 'way');
  return isPlace ? 'place' : 'namedThing';
}

/** "Charles Darwin", out of "Darwin", "Charles Darwin" and "Charles Robert Darwin". */
export function fullNameOf({ words }: Meaning): string {
  const [first = ''] = words;
  const full = words.find((word) => word.includes(` ${first}`) && !NOT_A_FIRST_NAME.test(word));
  const numbered = words.find((word) => word.startsWith(first) && word.match(NUMBERED_NAME));
  return words.find((word) => BEST_KNOWN_NAMES.includes(word)) ?? full ?? numbered ?? first;
}

function subjectOf(meaning: Meaning, name: string): string {
  if (meaning.topic === TOPICS.person) return fullNameOf(meaning);
  if (name.toLowerCase().startsWith('the ') || ACRONYM.test(name)) return name;
  const takesThe =
    NAME_WITH_THE.test(name) || name === name.toLowerCase() || isKindOf(meaning, ...KINDS_WITH_THE);
  return takesThe ? `the ${name}` : name;
}

/** The words between the name and its description. */
function linkOf(meaning: Meaning, subject: string): string {
  const { gloss, topic } = meaning;
  if (topic !== TOPICS.person) {
    const verb = subject.startsWith('the ') ? isOrAre(subject) : 'is';
    return ` ${isKindOf(meaning, ...KINDS_IN_THE_PAST) ? { is: 'was', are: 'were' }[verb] : verb}`;
  }

  const [, circa, from, fromDoubt, fromEra = '', to, toDoubt, toEra = ''] =
    LIFETIME.exec(gloss) ?? [];
  if (from)
    return `, who lived from ${circa || fromDoubt || toDoubt ? 'about ' : ''}${from}${fromEra} to ${to}${toEra}, was`;
  // WordNet does not know who has died since, and "is known as" holds either way.
  const [, born] = BIRTH.exec(gloss) ?? [];
  if (born) return `, born in ${born}, is known as`;
  if (LONG_DEAD.test(gloss)) return ' was';
  return isKindOf(meaning, 'person') && !SETTING.test(gloss) ? ' is known as' : ' is';
}

/** A voice may read "Henry VIII" letter by letter. */
function withSpokenNumerals(sentence: string): string {
  return sentence.replace(NUMBERED_NAME, (whole, name: string, numeral: string) => {
    const index = ROMAN_NUMERALS.indexOf(numeral.toLowerCase());
    const ordinal = ORDINALS[index];
    if (!ordinal || NOT_NUMBERED.includes(name)) return whole;
    return name === 'War' ? `War ${index + 1}` : `${name} the ${capitalise(ordinal)}`;
  });
}

/** A whole sentence about a named person, place or thing. */
export function introduce(
  meaning: Meaning,
  name: string,
  addArticle: AddArticle,
): string | undefined {
  const [rewritten] = meaning.words.flatMap((word) => REWRITTEN_NAMES[word] ?? []);
  if (rewritten) return rewritten;

  const [first, second] = clausesOf(meaning);
  if (!first) return undefined;

  const isPerson = meaning.topic === TOPICS.person;
  const description = addArticle(
    isPerson ? first.replace(NATIONALITY, 'American ') : first,
    meaning,
  );
  const more = second && (first + second).length <= LONGEST_DESCRIPTION ? `; ${second}` : '';
  const [, setting] = SETTING.exec(meaning.gloss) ?? [];
  const opening =
    setting && !first.includes(setting)
      ? `In ${setting.includes('Testament') ? 'the ' : ''}${setting}, `
      : '';
  const subject = subjectOf(meaning, name)
    .replace('St. ', 'Saint ')
    .replace('Mt. ', 'Mount ')
    .replace('Jr.', 'Junior');
  return capitalise(
    withSpokenNumerals(`${opening}${subject}${linkOf(meaning, subject)} ${description}${more}.`),
  );
}
