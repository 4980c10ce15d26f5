import { captured, exactly, startingWith } from '@/lib/phrases';
import { capitalise } from '@/lib/text';

import { openAtlas } from '../cities/atlas';
import { nameKey } from '../cities/nameKey';
import { findPlace } from '../cities/places';
import { describeCountry } from './countries';
import { findEntry } from './entries';
import { singularsOf, withArticle, withRomanNumeral } from './grammar';

// Smaller towns share their names with too many people and things.
const WELL_KNOWN_POPULATION = 200_000;

const LEADING_ARTICLE = /^(an?|the) /;
const INDEFINITE = /^an? /;
// These point at something in the room or the talk, whatever a dictionary says of them.
const NEEDS_CONTEXT = exactly(
  '(i|me|you|he|she|it|we|us|they|them|this|that|these|those|there|here|one|mine|yours|who)',
  '(someone|somebody|something|nobody|nothing|now|today|tonight|tomorrow|yesterday|home|work)',
  '(time|date|day|name|news|weather|breakfast|lunch|dinner|supper|word|the word)',
  '(new|good|right|wrong|next|left|yes|no)',
);
const ABOUT_US = startingWith('(my|your|our|his|her|their|this|that|you|we|it|up|for|on|going)');
// "What's cooking?" and "what's playing?" ask what is going on.
const GOING_ON = exactly(
  '(happening|cooking|playing|showing|shaking|ringing|burning|beeping)',
  '(cracking|popping|brewing|coming|running|missing|working)',
);
const MEANING_OF_LIFE = /meaning (of|to) life$/;

async function describeCity(name: string): Promise<string | undefined> {
  if (LEADING_ARTICLE.test(name)) return undefined;
  const place = findPlace(await openAtlas(), name);
  if (place?.kind !== 'town' || place.town.population < WELL_KNOWN_POPULATION) return undefined;
  const { city } = place.town;
  const region = city.region.includes(city.name) ? '' : city.region;
  return `${city.name} is a city in ${[region, city.country].filter(Boolean).join(', ')}.`;
}

/** "The Alps" and "the UK" are names, but "the bath" is not Bath. */
async function ifMeant(said: string, sentence: string | undefined): Promise<string | undefined> {
  if (!said.startsWith('the ') || sentence?.startsWith('The ')) return sentence;
  const word = await findEntry(nameKey(said), 'noun', 'otherWord', 'sometimesNoun');
  return word ? undefined : sentence;
}

// Countries come from the knowledge base, which is far newer than the encyclopedia.
async function describePlace(said: string): Promise<string | undefined> {
  const sentence = (await describeCountry(said)) ?? (await findEntry(nameKey(said), 'place'))?.text;
  return sentence ? ifMeant(said, sentence) : describeCity(said);
}

async function describePerson(said: string): Promise<string | undefined> {
  return ifMeant(said, (await findEntry(nameKey(withRomanNumeral(said)), 'person'))?.text);
}

async function describeName(said: string): Promise<string | undefined> {
  const thing = await findEntry(nameKey(withRomanNumeral(said)), 'namedThing');
  return (await describePlace(said)) ?? ifMeant(said, thing?.text);
}

async function describeOne(nouns: string[]): Promise<string | undefined> {
  for (const noun of nouns) {
    const entry = await findEntry(nameKey(noun), 'noun', 'sometimesNoun');
    if (entry) return `${capitalise(withArticle(entry.spelling))} is ${entry.text}.`;
  }
  return undefined;
}

async function describe(said: string, verb = 'is'): Promise<string | undefined> {
  if (INDEFINITE.test(said)) return describeOne([said.replace(INDEFINITE, '')]);
  // "The plan" is one that the owner has in mind, so only a name will do.
  if (said.startsWith('the ')) return describeName(said);

  // With no article, "turkey" is the country.
  const country = await describeCountry(said);
  if (country) return country;

  const noun = await findEntry(nameKey(said), 'noun');
  if (noun) return `${capitalise(noun.spelling)} ${verb} ${noun.text}.`;
  // "What's nice" is not about the city.
  return (await findEntry(nameKey(said), 'otherWord')) ? undefined : describeName(said);
}

async function describeMany(said: string, verb: string): Promise<string | undefined> {
  const asSaid = await describe(said, verb);
  return asSaid ?? (said.startsWith('the ') ? undefined : describeOne(singularsOf(said)));
}

async function define(said: string): Promise<string | undefined> {
  const word = said.replace(LEADING_ARTICLE, '');
  for (const form of [said, word]) {
    const entry = await findEntry(nameKey(form), 'noun', 'otherWord');
    if (entry) return `${capitalise(entry.spelling)} means ${entry.text}.`;
  }
  return describeMany(word, 'is');
}

const QUESTIONS: [RegExp, (subject: string) => Promise<string | undefined>][] = [
  [
    exactly(
      'what [does|do] [the word|the term|the phrase] * (mean|means)',
      '[what is|look up|find] [the|a] (meaning|definition) (of|for|to) [the word|the term] *',
      '(define|look up|what is meant by|what does it mean to be) [the word|the term] *',
      '* means what',
    ),
    define,
  ],
  [exactly('who (is|was) *'), describePerson],
  [exactly('who (are|were) the *'), (group) => describeName(`the ${group}`)],
  [exactly('where (is|are) * [located]'), describePlace],
  [exactly('what [exactly] (is|was) *'), describe],
  [exactly('what [exactly] (are|were) *'), (subject) => describeMany(subject, 'are')],
  [
    exactly(
      '[something|more|a bit|a little|all|anything|what do you know|what can you tell me] about *',
      '(describe|explain) *',
    ),
    async (subject) => (await describeMany(subject, 'is')) ?? describePerson(subject),
  ],
];

export async function answerFromEncyclopedia(question: string): Promise<string | undefined> {
  const [phrases, answer] = QUESTIONS.find(([each]) => each.test(question)) ?? [];
  if (!phrases || !answer || MEANING_OF_LIFE.test(question)) return undefined;

  const [subject = ''] = captured(phrases, question);
  const isSmallTalk = [NEEDS_CONTEXT, ABOUT_US, GOING_ON].some((words) => words.test(subject));
  return isSmallTalk ? undefined : answer(subject);
}
