import { withDigits } from '@/lib/numbers';

export const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth'.split(
    ' ',
  );
export const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi'.split(' ');
const NUMBERED_NAME = /^(?:king |queen |pope )?(.+?) (?:the )?(\S+)$/;

const VOWEL_SOUND =
  /^(?:[aeio]|u(?![bcfklrstv][aeiou]|ni(?![nmd])|kr|s\b)|hour|hono|hones|heir|8|1[18]\b|x\b)/i;
const SPELLED_FROM_A_VOWEL_SOUND = /^[FHLMNRSX][^AEIOUa-z]/;
const SOUNDS_LIKE_A_CONSONANT = /^(?:eu|ewe|one\b|once)/i;

const PLURAL_ENDINGS: [RegExp, string][] = [
  [/(?<!s)s$/, ''],
  [/(?<=[sxzho])es$/, ''],
  [/ies$/, 'y'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  [/(?<=cact|fung|octop|nucle)i$/, 'us'],
  [/(?<=^[ml])ice$/, 'ouse'],
  [/^geese$/, 'goose'],
  [/^teeth$/, 'tooth'],
];

/** "an owl", "a unicorn". */
export function withArticle(noun: string): string {
  const isVowel = VOWEL_SOUND.test(noun) && !SOUNDS_LIKE_A_CONSONANT.test(noun);
  return `${isVowel || SPELLED_FROM_A_VOWEL_SOUND.test(noun) ? 'an' : 'a'} ${noun}`;
}

/** What the singular might be, for a dictionary to settle: "wolves" gives "wolve" and "wolf". */
export function singularsOf(plural: string): string[] {
  return PLURAL_ENDINGS.filter(([ending]) => ending.test(plural)).map(([ending, singular]) =>
    plural.replace(ending, singular),
  );
}

/** "king henry the eighth" becomes "henry viii", and "world war two" becomes "world war ii". */
export function withRomanNumeral(name: string): string {
  const [, stem, last = ''] = NUMBERED_NAME.exec(withDigits(name)) ?? [];
  const numeral = ROMAN_NUMERALS[(parseInt(last, 10) || ORDINALS.indexOf(last) + 1) - 1] ?? last;
  return ROMAN_NUMERALS.includes(numeral) ? `${stem} ${numeral}` : name;
}
