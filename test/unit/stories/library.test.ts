import { describe, expect, test } from 'vitest';

import { wordsOf } from '@/lib/text';
import { stories } from '@/stories/library';

const PLAIN_SENTENCES = /^[A-Z][A-Za-z ,.?!'-]+$/;
// Voices spell out words in capitals, stretched words ("sooo") and words with no vowel ("shh").
const SPELLED_OUT = /[A-Z]{2}|([a-z])\1\1|(?<!')\b[^aeiouyAEIOUY\W]+\b/;

test('no two stories share an id, a title or a subject', () => {
  const names = stories.flatMap(({ id, title, subjects }) => [id, title, ...subjects]);
  expect(names).toEqual([...new Set(names)]);
});

test.each(['bedtime', 'space', 'dragon'])('there is a %s story', (subject) => {
  expect(stories.flatMap((story) => story.subjects)).toContain(subject);
});

describe.each(stories)('$title', ({ subjects, cast, lines }) => {
  const texts = lines.map(([, , text]) => text);
  const voices = Object.values(cast);

  test('takes two or three minutes to tell', () => {
    const wordCount = texts.flatMap(wordsOf).length;
    expect(wordCount).toBeGreaterThanOrEqual(330);
    expect(wordCount).toBeLessThanOrEqual(430);
  });

  test('every line fits in a caption', () => {
    expect(texts.filter((text) => text.length > 130)).toEqual([]);
  });

  test('no line has a spelling that a voice would garble', () => {
    for (const text of texts) {
      expect(text).toMatch(PLAIN_SENTENCES);
      expect(text).not.toMatch(SPELLED_OUT);
    }
  });

  test('the cast is the narrator and everyone who speaks', () => {
    const speakers = lines.map(([speaker]) => speaker);
    expect(new Set(Object.keys(cast))).toEqual(new Set(['Narrator', ...speakers]));
  });

  test('every voice stays easy to understand', () => {
    expect(voices.filter(({ pitch }) => pitch < 0.7 || pitch > 1.6)).toEqual([]);
    expect(voices.filter(({ rate }) => rate < 0.85 || rate > 1.15)).toEqual([]);
  });

  test('no two characters sound alike', () => {
    for (const voice of voices) {
      expect(voices.filter(({ pitch }) => Math.abs(pitch - voice.pitch) < 0.14)).toEqual([voice]);
    }
  });

  test('its subjects are single lower-case words', () => {
    expect(subjects.flatMap(wordsOf)).toEqual(subjects);
  });
});
