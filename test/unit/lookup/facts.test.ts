import { describe, expect, it } from 'vitest';

import { answerFact } from '@/lookup/facts';

describe('the knowledge base', () => {
  it.each([
    ["What's the capital of Australia?", 'The capital of Australia is Canberra.'],
    ["tell me Côte d’Ivoire's capital", 'The capital of Ivory Coast is Yamoussoukro.'],
    ['capital of texas', 'The capital of Texas is Austin.'],
    [
      'what money do they use in the UK',
      'The currency of the United Kingdom is the British pound.',
    ],
    ['what do they speak in Brazil', 'In Brazil, people speak Portuguese.'],
    ['which continent is Peru in', 'Peru is in South America.'],
    ['what is the symbol for gold', 'The symbol for gold is A U.'],
    ['which element is Fe', 'F E is the symbol for iron.'],
    ['what is element seventy nine', 'Element 79 is gold.'],
    ['atomic mass of aluminum', 'The atomic mass of aluminium is about 26.98.'],
    ['which planet is the biggest', 'Jupiter is the largest and heaviest planet.'],
    ['how far is Mars from the Sun', 'Mars is about 228 million kilometres from the Sun.'],
    ['how long is a year on Mercury', 'Mercury takes about 88 Earth days to go round the Sun.'],
  ])('answers "%s"', async (question, answer) => {
    expect(await answerFact(question)).toBe(answer);
  });

  it.each([
    'what is the capital of Narnia',
    'what is the symbol for peace',
    'what is the closest planet to Earth',
    'how far is Mars from Earth',
  ])('does not answer a different question for "%s"', async (question) => {
    expect(await answerFact(question)).toBeUndefined();
  });
});

describe('the encyclopedia', () => {
  it.each([
    ['Who was Einstein?', /^Albert Einstein, who lived from 1879 to 1955, was a physicist/],
    ['do you know who King Henry the 8th was', /^Henry the Eighth, who lived/],
    ['where is the Eiffel Tower', /^The Eiffel Tower is .*Paris/],
    ['what is the equator', /^The equator is an imaginary line/],
    ['what are wolves', /^A wolf is /],
    ['tell me about owls', /^An owl is /],
    ['what does "ephemeral" mean?', /^Ephemeral means lasting a very short time/],
    ['define obfuscate', /^Obfuscate means to make obscure/],
  ])('answers "%s" in a sentence', async (question, answer) => {
    expect(await answerFact(question)).toMatch(answer);
  });

  it.each([
    ['a tiger', 'feline'],
    ['chess', 'board game'],
    ['gold', 'metallic element'],
    ['a galaxy', 'star systems'],
    ['a turkey', 'bird'],
    ['Turkey', 'Ankara'],
  ])('gives the everyday sense of "%s"', async (subject, words) => {
    expect(await answerFact(`what is ${subject}`)).toContain(words);
  });

  it('gives both senses of a word when neither is much likelier', async () => {
    expect(await answerFact('what is a kiwi')).toMatch(/bird.*It can also mean.*fruit/);
  });

  it.each([
    ['what is Pluto', 'dwarf planet'],
    ['where is Montenegro', 'Its capital is Podgorica'],
    ['who is Elizabeth II', 'to 2022, was queen'],
    ['who is Stephen Hawking', 'born in 1942, is known as'],
  ])('is not out of date on "%s"', async (question, words) => {
    expect(await answerFact(question)).toContain(words);
  });

  it('does not call a former capital the capital', async () => {
    expect(await answerFact('where is Dar es Salaam')).toBe('Dar es Salaam is a city in Tanzania.');
  });

  it.each(['wetback', 'papist', 'octoroon'])('leaves out the slur "%s"', async (word) => {
    expect(await answerFact(`define ${word}`)).toBeUndefined();
  });

  it('holds no bracket or symbol for a voice to garble', async () => {
    const { texts } = (await import('@assets/data/encyclopedia.json')).default;
    expect(texts.length).toBeGreaterThan(50_000);
    expect(texts.filter((text) => /[()[\]`"_/=+]|\be\.g\./.test(text))).toEqual([]);
  });
});

describe('talk that asks for no fact', () => {
  it.each([
    '',
    "what's up",
    "what's new",
    "what's cooking",
    "what's nice",
    'what is it',
    'what is your name',
    'what is the plan',
    "what's for dinner",
    'what is the best pizza',
    'what is the meaning of life',
    'what does that mean',
    'who is there',
    'who is Sam',
    'who is Rachel',
    'who is the president',
    'who are the police',
    'where is the remote',
    'where is the bath',
    'where is the milk',
    'what is the capital',
    'tell me about Mike',
    'tell me about yourself',
  ])('leaves "%s" to the engine', async (words) => {
    expect(await answerFact(words)).toBeUndefined();
  });
});
