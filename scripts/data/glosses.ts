import { withArticle } from '@/lookup/facts/grammar';

import { OUT_OF_DATE, REWORDED } from './corrections';
import { type Meaning, TOPICS } from './wordnet';

const LONGEST_CLAUSE = 220;

const EXAMPLES = /[;:,]? *(?:e\.g\.,? *)?".*/;
const INNERMOST_BRACKETS = / ?\([^()]*\)/g;
const SPELLED_OUT: [RegExp, string][] = [
  [/`([^']*)'/g, '$1'],
  [/,? \be\.g\.,?/g, ', for example'],
  [/,? \bi\.e\.,?/g, ', that is'],
  [/,? \betc\b\.?/g, ' and so on'],
  [/\bU\.S\./g, 'US'],
  [/\bSt\. /g, 'Saint '],
  [/\bMt\. /g, 'Mount '],
  [/\bJr\./g, 'Junior'],
  [/(?<=degrees )C\b/g, 'Celsius'],
  [/(?<=degrees )F\b/g, 'Fahrenheit'],
  [/(?<=\d)-(?=\d)/g, ' to '],
  [/%/g, ' percent'],
  [/ ?-- ?| - /g, ', '],
  [/ +/g, ' '],
];
// Symbols, chemical formulas and any abbreviation that is left.
const UNSPEAKABLE = /[^A-Za-z\d ,.':-]|[A-Za-z]\d|\b[a-z]+\.|\b(?:Dec|Jan|Feb|Sept?|Oct|Nov)\./;
const TRAILING_MARKS = /[ ,:.]+$/;

const INDEFINITE = /^an? /i;
const DETERMINER =
  /^(?:an?|the|any|one|some\w*|either|each|all|that|those|what\w*|any\w+|every\w*|your|formerly|originally|especially|two|three|several|various|\d+|an?other|\w+'s) /i;
const ONLY_ONE =
  /^(?:\d+(?:st|nd|rd|th)|first|second|third|last|(?:larg|tall|fast|small|high|long|old|young|bright|deep)est|(?:state |provincial )?capital|chief|supreme|principal) /i;
const ONE_OF_ITS_TITLE =
  /^(?:king|queen|emperor|empress|president|minister|god|goddess|wife|husband|mother|father|son|daughter|founder|leader|site|hero)$/i;
const AFTER_THE_HEAD =
  /(?<=\S) (?:of|in|on|at|to|by|as|for|from|with|that|who|whose|which|where|when|between|having|used|made|found|born|known|noted|native|consisting|containing|resembling|bearing|\w+(?:ed|ing) (?:of|in|on|at|to|by|as|for|from|with|an?|the)|usually|often|especially|widely|similar|famous|best)\b.*/;
const PLURAL = /(?:[^sui']s|people|cattle|men)$/;
const ONE_BODY = / of |States|Nations|Emirates|Netherlands|Philippines|Thames|Ganges|Euphrates/;
const ALWAYS_COUNTED = [TOPICS.animal, TOPICS.plant, TOPICS.person];
const COUNTED_HEADS = ['fruit', 'nut', 'seed', 'root', 'berry', 'vegetable'];
const SHARE_WITH_ARTICLE = 0.4;

/** The clauses of a definition as a voice can say them, up to the first that is not fit to say. */
export function clausesOf({ gloss }: Meaning): string[] {
  const bare = gloss
    .replace(EXAMPLES, '')
    .replace(INNERMOST_BRACKETS, '')
    .replace(INNERMOST_BRACKETS, '');
  const clauses = [...SPELLED_OUT, ...REWORDED]
    .reduce((text, [written, spoken]) => text.replace(written, spoken), bare)
    .split(';')
    .map((clause) => clause.trim().replace(TRAILING_MARKS, ''))
    .filter(Boolean);
  const unfit = clauses.findIndex(
    (clause) =>
      clause.length > LONGEST_CLAUSE ||
      UNSPEAKABLE.test(clause) ||
      OUT_OF_DATE.some((claim) => claim.test(clause)),
  );
  return unfit < 0 ? clauses : clauses.slice(0, unfit);
}

/** "feline", in "large feline of forests". */
const headOf = (definition: string) =>
  definition.replace(AFTER_THE_HEAD, '').split(' ').at(-1) ?? '';

/** For a name that follows "the": the Alps are, but the United States is. */
export const isOrAre = (name: string) => (PLURAL.test(name) && !ONE_BODY.test(name) ? 'are' : 'is');

export type AddArticle = (definition: string, meaning: Meaning) => string;

/**
 * WordNet often drops the article that a sentence needs ("large feline of forests"), but some nouns
 * take none ("fear of heights"). Its other definitions show which are which.
 */
export function learnArticles(nouns: Meaning[]): AddArticle {
  const heads = new Map<string, { all: number; counted: number }>();
  for (const [definition = ''] of nouns.map(clausesOf)) {
    const isCounted = INDEFINITE.test(definition);
    if (!isCounted && DETERMINER.test(definition)) continue;
    const { all, counted } = heads.get(headOf(definition)) ?? { all: 0, counted: 0 };
    heads.set(headOf(definition), { all: all + 1, counted: counted + Number(isCounted) });
  }

  return (definition, { isNamed, topic }) => {
    // Dropping the brackets from "an (apparently) flying object" changes its article.
    if (INDEFINITE.test(definition)) return withArticle(definition.replace(INDEFINITE, ''));
    if (DETERMINER.test(definition)) return definition.replace(/^The /, 'the ');
    const head = headOf(definition);
    const hasTitle = isNamed && ONE_OF_ITS_TITLE.test(head) && definition.includes(`${head} of `);
    if (hasTitle || ONLY_ONE.test(definition)) return `the ${definition}`;

    const isLiving = ALWAYS_COUNTED.includes(topic);
    if (PLURAL.test(head)) return isLiving && !isNamed ? `one of the ${definition}` : definition;
    const { all, counted } = heads.get(head) ?? { all: 1, counted: 0 };
    return isNamed ||
      isLiving ||
      COUNTED_HEADS.includes(head) ||
      counted / all >= SHARE_WITH_ARTICLE
      ? withArticle(definition)
      : definition;
  };
}
