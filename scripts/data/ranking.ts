import { isCapitalised, listedSense } from './headwords';
import { type Sense, TOPICS, type WordClass } from './wordnet';

const CLEAR_LEAD = 0.7;
// Verbs are counted far more often than they are asked about.
const CLASS_WEIGHTS: [WordClass, number][] = [
  ['adj', 1],
  ['noun', 1],
  ['adv', 1],
  ['verb', 0.3],
];

/**
 * WordNet's counts are thin, and its order is arbitrary where it has none: its first "tiger" is a
 * person and its first "chess" a weed. The everyday sense tends to be the best connected one.
 */
function likelihoodOf({ word, meaning, uses, place }: Sense): number {
  const [definition = ''] = meaning.gloss.toLowerCase().split(/[;"]/);
  const signs: [boolean, number][] = [
    [word === meaning.words[0], 1.5],
    [meaning.topic === TOPICS.animal, 1],
    [meaning.topic === TOPICS.food || meaning.topic === TOPICS.naturalObject, 0.7],
    [meaning.topic === TOPICS.plant, -0.3],
    [meaning.usages.length > 0, -1],
    [isCapitalised(word), -0.5],
    // "The fur of the beaver" and "of or relating to" lean on another sense.
    [definition.startsWith('of or '), -0.5],
    [definition.split(/\W+/).includes(word), -1.5],
  ];
  const evidence = Math.log1p(uses) + Math.log1p(meaning.links) - Math.log(place) / 2;
  return signs.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), evidence);
}

export function usualClass(key: string, senses: Sense[]): WordClass | undefined {
  const [usual] = CLASS_WEIGHTS.map(([wordClass, weight]) => {
    const ofClass = senses.filter(({ meaning }) => meaning.wordClass === wordClass);
    const uses = ofClass.reduce((sum, sense) => sum + sense.uses + 0.1, 0);
    return { wordClass, uses: uses * weight };
  }).sort((a, b) => b.uses - a.uses);
  return listedSense(key, senses)?.meaning.wordClass ?? usual?.wordClass;
}

/** The likeliest sense, then any on another topic that is nearly as likely. */
export function likelySenses(key: string, senses: Sense[]): Sense[] {
  const listed = listedSense(key, senses);
  if (listed) return [listed];

  // A banana is the fruit before it is the plant that bears it.
  const isFood = senses.some(
    ({ word, meaning }) => meaning.topic === TOPICS.food && word === meaning.words[0],
  );
  const candidates = senses.filter(({ meaning }) => !isFood || meaning.topic !== TOPICS.plant);

  const best = Math.max(...candidates.map(likelihoodOf));
  return candidates
    .filter((sense) => best - likelihoodOf(sense) < CLEAR_LEAD)
    .sort((a, b) => likelihoodOf(b) - likelihoodOf(a))
    .filter(
      (sense, index, all) =>
        all.findIndex(({ meaning }) => meaning.topic === sense.meaning.topic) === index,
    );
}
