import { FIELD_BREAK } from '@/lookup/cities/sortedRows';
import type { Country } from '@/lookup/facts/countries';
import { KINDS } from '@/lookup/facts/entries';

import type { ReadSource } from './files';
import { learnArticles } from './glosses';
import { nameRows } from './nameRows';
import { readSpeech } from './speech';
import { suitableSenses } from './suitable';
import { wordRows } from './wordRows';
import { readSenses } from './wordnet';

export function trimEncyclopedia(read: ReadSource, countries: Country[]) {
  const senses = suitableSenses(read, readSenses(read), countries);
  const meanings = [...new Set(senses.map(({ meaning }) => meaning))];
  const addArticle = learnArticles(meanings.filter(({ wordClass }) => wordClass === 'noun'));
  const speech = readSpeech(read);
  const rows = [...nameRows(senses, speech, addArticle), ...wordRows(senses, speech, addArticle)];

  // Synonyms share a text, so each text is stored once and the index points to it.
  const texts = [...new Set(rows.flatMap((row) => row.texts))];
  const textNumbers = new Map(texts.map((text, number) => [text, number]));
  const index = rows.map((row) => {
    const { key, kind, spelling = key } = row;
    const fields = [key, KINDS[kind], row.texts.map((text) => textNumbers.get(text)).join()];
    return (spelling === key ? fields : [...fields, spelling]).join(FIELD_BREAK);
  });

  console.log(`${texts.length} entries under ${index.length} headwords`);
  return { index: index.sort(), texts };
}
