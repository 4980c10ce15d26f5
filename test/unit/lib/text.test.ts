import { expect, test } from 'vitest';
import { plainSpeech } from '@/lib/text';

test.each([
  ['What’s up,  José?', 'what is up jose'],
  ['whats my mother’s name', 'what is my mothers name'],
  ['Don’t! ❤️', 'do not'],
  ['at 7:45 p.m.', 'at 7:45 pm'],
  ['1,500.5 in Tromsø', '1500.5 in tromso'],
  ['東京 Москва', '東京 москва'],
])('"%s" is heard as "%s"', (typed, plain) => {
  expect(plainSpeech(typed)).toBe(plain);
});
