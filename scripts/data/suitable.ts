import { nameKey } from '@/lookup/cities/nameKey';
import type { Country } from '@/lookup/facts/countries';

import type { ReadSource } from './files';
import { isKindOf, type Meaning, type Sense } from './wordnet';

const OFFENSIVE_USAGES = ['ethnic slur', 'disparagement', 'obscenity'];
const OFFENSIVE_GLOSSES = [
  /\b(offensive|derogatory|disparaging|pejorative|vulgar|obscene|insulting|negative|coarse) (\w+ )?(term|name|word|slang|reference|epithet)/i,
  /\([^)]*(slur|offensive|derogatory|pejorative|vulgar|obscene)[^)]*\)/i,
  /considered (\w+ )?(offensive|vulgar|derogatory)|disparagingly|pejoratively|term of (abuse|disparagement)/i,
  /\b(negro\w*|mongoloid|caucasoid|retarded|mental retardation|gyps(y|ies)|half-breed)\b/i,
  /\b(primitive|uncivilized) (people|tribe)|\b(black|white|yellow|red) race|sexual perver|subnormal/i,
  /uncomplimentary|street names? for/,
];
const SURELY_PROFANE = /^ +'?([^':]+)'?: 2/gm;
// On the list of profanities, but for a meaning that WordNet does not lead with.
const INNOCENT_WORDS =
  'beanbag chug chunky dipstick flange jig kumquat niggle pansy pollock slave sooty spit stupid tang tinker vomit welfare'.split(
    ' ',
  );
// Slurs that neither source marks as such.
const UNMARKED_SLURS = (
  'cretin cripple dyke eskimo fag gipsy hottentot imbecile mammy midget mongolism octoroon papist ' +
  'pussy quadroon spastic tit wench'
).split(' ');

// Of their day, or of interest only to a specialist.
const UNWANTED_KINDS = ['terrorist organization', 'taxonomic group'];
const EVERYDAY_RANKS = ['species', 'genus', 'phylum', 'subspecies'];
const CAPITAL_OF = /^capital of (.+)/;
const DESCRIBES_A_CAPITAL = /^capital of |^[A-Z].* capital$/;
const MONEY_OF = /^the basic unit of money (?:in|of|on) ([^;]+)/;

function isOffensive({ usages, gloss }: Meaning): boolean {
  const [definition = ''] = gloss.split('"');
  return (
    usages.some((usage) => OFFENSIVE_USAGES.includes(usage)) ||
    OFFENSIVE_GLOSSES.some((words) => words.test(definition))
  );
}

function isUnwanted(meaning: Meaning): boolean {
  return isKindOf(meaning, ...UNWANTED_KINDS) && !EVERYDAY_RANKS.includes(meaning.words[0] ?? '');
}

/** Whether it is a capital or a currency that its country no longer has under that name. */
function isSuperseded({ words, gloss }: Meaning, countries: Country[]): boolean {
  const countryCalled = (name?: string) =>
    name ? countries.find(({ keys }) => keys.includes(nameKey(name))) : undefined;
  const [capitalOf] = words.flatMap((word) => CAPITAL_OF.exec(word)?.[1] ?? []);
  const today =
    countryCalled(capitalOf)?.capital ?? countryCalled(MONEY_OF.exec(gloss)?.[1])?.currency;
  return today !== undefined && !words.some((word) => nameKey(today).includes(nameKey(word)));
}

export function suitableSenses(read: ReadSource, senses: Sense[], countries: Country[]): Sense[] {
  const listed = [...read('cuss/index.js').matchAll(SURELY_PROFANE)].map(([, word = '']) => word);
  const profane = new Set(
    [...listed, ...UNMARKED_SLURS].filter((word) => !INNOCENT_WORDS.includes(word)),
  );

  return senses.filter(({ word, meaning }) => {
    if (profane.has(word.toLowerCase()) || DESCRIBES_A_CAPITAL.test(word)) return false;
    return !isOffensive(meaning) && !isUnwanted(meaning) && !isSuperseded(meaning, countries);
  });
}
