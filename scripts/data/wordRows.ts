import { singularsOf } from '@/lookup/facts/grammar';

import { CHANGED_WORDS, REWRITTEN_NOUNS } from './corrections';
import { type AddArticle, clausesOf, isOrAre } from './glosses';
import { byHeadword, isCapitalised, isName, listedSense, type Row } from './headwords';
import { likelySenses, usualClass } from './ranking';
import { COMMON_NAME_TIMES_SAID, type Speech } from './speech';
import { type Sense, TOPICS } from './wordnet';

const TOO_SHORT_ALONE = 20;
const MOST_SENSES_SAID = 2;
const FAMILIAR_TIMES_SAID = 28;
const EVERYDAY_TIMES_SAID = 3000;

/** Things of which there is one, so that "what is the equator" asks for a definition. */
const ONE_OF_A_KIND = (
  'asteroid belt,atmosphere,aurora borealis,bible,big bang,brain,doppler effect,equator,euro,flu,' +
  'food chain,greenhouse effect,heart,horizon,ice age,immune system,internet,koran,liver,' +
  'metric system,nervous system,northern lights,olympic games,olympics,ozone layer,pancreas,' +
  'periodic table,placebo effect,quran,scientific method,solar system,speed of light,spleen,' +
  'stock market,theory of evolution,theory of relativity,universe,world wide web,zodiac'
).split(',');
/** Any other plural is read as its singular: WordNet's own "eyes" are an opinion. */
const PLURALS_IN_THEIR_OWN_RIGHT =
  /(?:ics|ss|us|is)$|^(?:glasses|blues|darts|checkers|draughts|shorts|goggles|scissors|shingles|mumps|aids|species|news|pants|manners|customs|lens|gas|odds|cosmos|chaos|mars)$/;
const STARTS_WITH_A_DIGIT = /^\d/;
// Anyone who knows "blunt" can work out "bluntness", so a rare one of these is not worth its room.
const DERIVED =
  /(?:ly|ness|ing|ed|er|ise|isation|ility|ization|like|less|ical|able|ish|ship)$|^(?:un|non)/;

function definitionOf({ meaning }: Sense, addArticle: AddArticle): string | undefined {
  const [first, second] = clausesOf(meaning);
  if (!first) return undefined;
  if (meaning.wordClass === 'noun') return addArticle(first, meaning);

  const definition = second && first.length < TOO_SHORT_ALONE ? `${first}; ${second}` : first;
  return meaning.wordClass === 'verb' && !first.startsWith('to ') ? `to ${definition}` : definition;
}

/** The whole of WordNet is more than the app has room for, so the rarest words go. */
function isWorthItsRoom(key: string, { word, meaning, uses }: Sense, speech: Speech): boolean {
  if (key.length < 3 || STARTS_WITH_A_DIGIT.test(key)) return false;
  if (uses > 0 || speech.timesSaid(key) > 0) return true;

  if (meaning.topic === TOPICS.plant) return false;
  if (meaning.wordClass !== 'noun' && word !== meaning.words[0]) return false;

  const parts = key.split(' ');
  if (parts.length === 1) {
    return !DERIVED.test(key) && !isCapitalised(word) && !meaning.gloss.includes('relating to');
  }

  const isFamiliar = parts.every((part) => speech.timesSaid(part) >= FAMILIAR_TIMES_SAID);
  if (!isFamiliar || meaning.wordClass !== 'noun') return false;
  if (meaning.topic === TOPICS.animal || meaning.links > 2) return true;
  // A compound that ends in the name of its kind, such as "kitchen table", explains itself.
  const explainsItself = meaning.kindOf.some(({ words }) => words.includes(parts.at(-1) ?? ''));
  return word === meaning.words[0] && !explainsItself;
}

const usesOf = (senses: Sense[]) => senses.reduce((sum, { uses }) => sum + uses, 0);

export function wordRows(senses: Sense[], speech: Speech, addArticle: AddArticle): Row[] {
  const isNoun = (sense: Sense) => sense.meaning.wordClass === 'noun';
  const nouns = new Set(senses.filter(isNoun).map(({ word }) => word));

  /** No row for a word with so many likely senses that any one would be a guess. */
  function rowFor(key: string, kind: Row['kind'], ofOneClass: Sense[]): Row[] {
    const likely = likelySenses(key, ofOneClass);
    const [sense] = likely;
    if (!sense) return [];

    const spelling = sense.word.replaceAll('-', ' ');
    const rewritten = REWRITTEN_NOUNS.get(key);
    if (rewritten && isNoun(sense)) return [{ key, kind, spelling, texts: [rewritten] }];
    if (!isWorthItsRoom(key, sense, speech) && !listedSense(key, likely)) return [];

    const [first, second] = likely.map((each) => definitionOf(each, addArticle));
    if (!first || likely.length > MOST_SENSES_SAID) return [];
    return [{ key, kind, spelling, texts: second ? [first, second] : [first] }];
  }

  // WordNet has no "are", "sent" or "Max", only a unit, a coin and a drug that are spelled so.
  function isLookalike(key: string, words: Sense[]): boolean {
    if (REWRITTEN_NOUNS.has(key) || ONE_OF_A_KIND.includes(key) || listedSense(key, words))
      return false;
    const isPlural = singularsOf(key).some((singular) => nouns.has(singular));
    if (isPlural && !PLURALS_IN_THEIR_OWN_RIGHT.test(key)) return true;
    return usesOf(words) === 0 && speech.timesSaid(key) > EVERYDAY_TIMES_SAID;
  }

  return byHeadword(senses).flatMap(([key, all]) => {
    const words = all.filter((sense) => !isName(sense));
    const asNoun = words.filter(isNoun);
    if (words.length === 0 || CHANGED_WORDS.includes(key) || isLookalike(key, words)) return [];

    if (ONE_OF_A_KIND.includes(key)) {
      return rowFor(key, 'noun', asNoun).flatMap((row): Row[] => [
        row,
        {
          key,
          kind: 'namedThing',
          texts: [`The ${row.spelling} ${isOrAre(key)} ${row.texts[0]}.`],
        },
      ]);
    }
    if (REWRITTEN_NOUNS.has(key)) return rowFor(key, 'noun', asNoun);

    // "What is Berlin" is not about a car, nor "tell me about Mike" about a microphone.
    const names = all.filter(isName);
    const isOutshone = names.length > 0 && usesOf(names) >= usesOf(asNoun);
    const isFirstName = nouns.has(key) && speech.timesSaid(key) > COMMON_NAME_TIMES_SAID;
    const isSaidAsAName = speech.isMostlyAName(key) || speech.timesSaid(key) === 0;
    const isMostlyAName = isSaidAsAName && (isOutshone || isFirstName);
    if (isMostlyAName && !listedSense(key, words)) return rowFor(key, 'sometimesNoun', asNoun);

    const usual = usualClass(key, words);
    if (usual === 'noun') return rowFor(key, 'noun', asNoun);
    const asUsual = words.filter(({ meaning }) => meaning.wordClass === usual);
    return [...rowFor(key, 'otherWord', asUsual), ...rowFor(key, 'sometimesNoun', asNoun)];
  });
}
