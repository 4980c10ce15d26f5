import { distance } from 'fastest-levenshtein';
import { expect, test } from 'vitest';

import { plainSpeech, wordsOf } from '@/lib/text';
import { questionsBySubject } from '@/trivia/questions';

const NAMES_A_PLACE = /^([a-d1-4]|bee?|se[ae]|one|two|three|four|first|second|third|fourth|last)$/;

const questions = Object.values(questionsBySubject).flat();
const asks = questions.map(([ask]) => ask);
const optionSets = questions.map(([, ...options]) => options);

test.each(Object.entries(questionsBySubject))('%s has at least 28 questions', (_, subject) => {
  expect(subject.length).toBeGreaterThanOrEqual(28);
});

test('no question is asked twice', () => {
  const plainAsks = asks.map(plainSpeech);
  expect(plainAsks).toEqual([...new Set(plainAsks)]);
});

test('every question is short enough to take in by ear', () => {
  expect(asks.filter((ask) => ask.length > 90)).toEqual([]);
});

test('every option fits on a button', () => {
  expect(optionSets.flat().filter((option) => option.length > 24)).toEqual([]);
});

test('the options of a question differ by more than a misheard letter', () => {
  for (const options of optionSets.map((set) => set.map(plainSpeech))) {
    for (const option of options) {
      expect(options.filter((other) => distance(option, other) <= 1)).toEqual([option]);
    }
  }
});

test('no option can be mistaken for "B", "two" or "the second one"', () => {
  const words = optionSets.flat().flatMap(wordsOf);
  expect(words.filter((word) => NAMES_A_PLACE.test(word))).toEqual([]);
});

test('no question contains one of its own options', () => {
  const giveaways = questions.filter(([ask, ...options]) =>
    options.some((option) => ` ${plainSpeech(ask)} `.includes(` ${plainSpeech(option)} `)),
  );
  expect(giveaways).toEqual([]);
});
