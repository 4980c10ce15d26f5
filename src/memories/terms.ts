import { withDigits } from '@/lib/numbers';
import { plainSpeech, tidy } from '@/lib/text';
import { OTHER_VERBS, TASTE_VERBS } from './vocabulary';

const SMALL_WORDS = new Set(
  (
    'a an the my our your i we you me us it is are am was were be been do does did any would ' +
    'can should have has had got to of in on at for with and that this about again now there ' +
    'what when where who whose which how much many usually always really also'
  ).split(' '),
);

const SPELLINGS = [
  'mother mum mom mummy mommy mam',
  'father dad daddy',
  'grandmother grandma',
  'grandfather grandpa',
  'favourite favorite fav fave',
  'colour color',
  'flavour flavor',
  'neighbour neighbor',
  'licence license',
  'tyre tire',
  'grey gray',
  'centre center',
  'theatre theater',
  'jewellery jewelry',
  'programme program',
  'film movie',
  'birthday bday',
  'doctor dr',
];

const SAME_MEANINGS = [
  'like love enjoy adore prefer favourite',
  'hate dislike',
  'name called named',

  'allergic allergy',
  'phone mobile cell telephone',
  'code passcode combination',
  'birthday born',
  'address live',
];

const IRREGULAR_VERBS = [
  'go goes went',
  'come came',
  'take took',
  'eat ate',
  'drink drank',
  'drive drove',
  'wear wore',
  'have has had',
  'lend lent',
  'give gave',
  'buy bought',
  'meet met',
  'say said',
  'feed fed',
  'pay paid',
  'leave left',
  'teach teaches taught',
  'study studies studied',
];

/** Maps each word of a group to the group's first. */
function byFirstWord(groups: string[]): Map<string, string> {
  return new Map(
    groups.flatMap((group) => {
      const [first = '', ...others] = group.split(' ');
      return [first, ...others].map((word) => [word, first] as const);
    }),
  );
}

const regularVerbs = `${TASTE_VERBS}|${OTHER_VERBS}`
  .split('|')
  .map((verb) => `${verb} ${verb}s ${verb.replace(/e$/, '')}ed`);

const verbs = byFirstWord([...regularVerbs, ...IRREGULAR_VERBS]);
const spellings = byFirstWord(SPELLINGS);
const meanings = byFirstWord(SAME_MEANINGS);

const SPLIT_COMPOUND = /\b(wi) (fi)\b|\b(e) (mail)\b|\b(pass) (word)\b|\b(post) (code)\b/g;
// Anywhere else it may be somebody called Will.
const WILL_AS_A_VERB = /\bwill (?=(i|we|my|the|it|be)\b)/i;
const AGE = /\b(how|years) old\b/i;
const BARE_POSSESSIVE = /s'(?= |$)/g;
const EMOJI = /\p{Extended_Pictographic}/gu;
export const DETERMINER = /^(?:my|our|the) /i;

export function verbOf(word: string): string | undefined {
  return verbs.get(word.toLowerCase());
}

function wordsIn(text: string): string[] {
  return withDigits(plainSpeech(text))
    .replace(SPLIT_COMPOUND, (split) => split.replace(' ', ''))
    .split(' ')
    .filter(Boolean);
}

// Drops one "s" from even a short word, since "Jo's" and "Jos" must be the same key.
function spellingOf(word: string): string {
  const singular = word.replace(/(?<=..)s$/, '');
  return spellings.get(singular) ?? singular;
}

function termOf(word: string): string {
  const stem = verbOf(word) ?? spellingOf(word.replace(/(?<=..)ies?$/, 'y').replace(/s+$/, 's'));
  return meanings.get(word) ?? meanings.get(stem) ?? stem.replace(/(?<=....)(ed|ing)$/, '');
}

/** The words that carry meaning, in a form that survives rephrasing: "Mum loves" is [mother, like]. */
export function termsOf(text: string): string[] {
  return wordsIn(text.replace(WILL_AS_A_VERB, '').replace(AGE, 'age'))
    .filter((word) => !SMALL_WORDS.has(word))
    .map(termOf);
}

/** Equal for two keys that differ only in case, punctuation, apostrophes or spelling. */
export function keyIdOf(key: string): string {
  const bare = tidy(key).replace(DETERMINER, '').replace(BARE_POSSESSIVE, "s's");
  const emoji = bare.match(EMOJI) ?? [];
  return [...wordsIn(bare).map(spellingOf), ...emoji].join('') || bare;
}
