import { CHANGED_WORDS } from './corrections';
import type { AddArticle } from './glosses';
import { byHeadword, isName, listedSense, type Row } from './headwords';
import { fullNameOf, introduce, kindOfName } from './names';
import { COMMON_NAME_TIMES_SAID, type Speech } from './speech';
import { isKindOf, type Sense, TOPICS } from './wordnet';

const EVERYDAY_WORD_TIMES_SAID = 20;
const LONGEST_ALIAS = 30;
const BEARERS_OF_A_COMMON_NAME = 2;
const FIRST_AND_LAST_NAME =
  /^(?:Sir |Dame )?(?!Saint|President)([A-Z][a-z]+) (?:[A-Z][a-z]*\.? )*([A-Z][a-z]+)$/;
const TITLES = /^(?:Sir|Dame) | Jr\.$/g;

function isLongAlias({ word, meaning }: Sense): boolean {
  return word.length > LONGEST_ALIAS && word !== fullNameOf(meaning);
}

/** WordNet may know "Thomas Alva Edison" or "Sir Isaac Newton" only in full. */
function shortFormsOf(sense: Sense): Sense[] {
  const [, first, last] = FIRST_AND_LAST_NAME.exec(sense.word) ?? [];
  const forms = [
    sense.word.replace(TITLES, ''),
    ...(last && last === sense.meaning.words[0] ? [`${first} ${last}`] : []),
  ];
  return forms.map((word) => ({ ...sense, word }));
}

function commonFirstNames(people: Sense[]): Set<string> {
  const fullNames = new Set(people.map(({ meaning }) => fullNameOf(meaning)));
  const firstNames = [...fullNames].flatMap(
    (name) => FIRST_AND_LAST_NAME.exec(name)?.[1]?.toLowerCase() ?? [],
  );
  return new Set(
    firstNames.filter(
      (name) => firstNames.filter((other) => other === name).length >= BEARERS_OF_A_COMMON_NAME,
    ),
  );
}

function fameOf({ uses, word, meaning }: Sense): number {
  const isSovereign = isKindOf(meaning, 'country', 'national capital', 'continent');
  const isState = isKindOf(meaning, 'American state');
  const isOwnName = word === fullNameOf(meaning) && meaning.topic !== TOPICS.person;
  return uses + 100 * Number(isSovereign) + 50 * Number(isState) + Number(isOwnName) / 2;
}

/** Undefined where several share the name and none stands out. */
function bestKnown(key: string, senses: Sense[]): Sense | undefined {
  const [best, next] = [...senses].sort((a, b) => fameOf(b) - fameOf(a));
  const standsOut = best && (!next || fameOf(best) > fameOf(next));
  return listedSense(key, senses) ?? (standsOut ? best : undefined);
}

export function nameRows(senses: Sense[], speech: Speech, addArticle: AddArticle): Row[] {
  const names = senses.filter((sense) => isName(sense) && !isLongAlias(sense));
  const people = names.filter(({ meaning }) => meaning.topic === TOPICS.person);
  const known = new Set(names.map(({ word }) => word));
  const shortForms = people.flatMap(shortFormsOf).filter(({ word }) => !known.has(word));
  const firstNames = commonFirstNames(people);

  // "Who is Paul" is about a friend, and "where is the milk" is not about the Milk River.
  function couldMislead(key: string, { word, meaning }: Sense): boolean {
    const timesSaid = speech.timesSaid(key);
    const isEverydayWord = timesSaid > EVERYDAY_WORD_TIMES_SAID && !speech.isMostlyAName(key);
    const isNickname = word !== meaning.words[0];

    switch (kindOfName(meaning)) {
      case 'person': {
        const isBiblical = !key.includes(' ') && meaning.gloss.includes('Testament');
        return (
          isEverydayWord || isBiblical || firstNames.has(key) || timesSaid > COMMON_NAME_TIMES_SAID
        );
      }
      case 'place':
        return isEverydayWord && (isNickname || !isKindOf(meaning, 'municipality'));
      case 'namedThing':
        return isEverydayWord || firstNames.has(key);
    }
  }

  return byHeadword([...names, ...shortForms]).flatMap(([key, namesakes]) =>
    (['person', 'place', 'namedThing'] as const).flatMap((kind) => {
      if (CHANGED_WORDS.includes(key)) return [];
      const ofKind = namesakes.filter(({ meaning }) => kindOfName(meaning) === kind);
      const sense = bestKnown(key, ofKind);
      if (!sense || (couldMislead(key, sense) && !listedSense(key, ofKind))) return [];
      const text = introduce(sense.meaning, sense.word, addArticle);
      return text ? [{ key, kind, texts: [text] }] : [];
    }),
  );
}
