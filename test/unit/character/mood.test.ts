import { expect, test } from 'vitest';
import { moodAt } from '@/character/mood';
import { MINUTE_MS } from '@/lib/time';

const thursday = (hour, minute = 0) => new Date(2027, 0, 7, hour, minute);
const saturday = (hour) => new Date(2027, 0, 9, hour);

test.each([
  ['from 23:00', 'sleepy', thursday(23), {}],
  ['until 06:00, even on a low battery', 'sleepy', thursday(5, 59), { battery: 0.1 }],
  [
    'below 20%, even when left alone',
    'low-battery',
    thursday(14),
    { battery: 0.19, sinceInteractionMs: Infinity },
  ],
  ['at exactly 20%', 'cheerful', thursday(14), { battery: 0.2 }],
  ['with the battery unknown', 'cheerful', thursday(14), { battery: undefined }],
  ['after 30 minutes alone', 'bored', saturday(9), { sinceInteractionMs: 30 * MINUTE_MS }],
  ['after 29 minutes alone', 'cheerful', thursday(14), { sinceInteractionMs: 29 * MINUTE_MS }],
  ['on a weekend morning, even after play', 'cheerful', saturday(9), { sincePlayMs: 0 }],
  ['just after play', 'excited', thursday(9), { sincePlayMs: 0 }],
  ['on a weekday morning', 'curious', thursday(6), {}],
  ['from 20:00', 'tired', thursday(20), {}],
])('%s it is %s', (_, mood, now, circumstances) => {
  expect(
    moodAt(now, { battery: 0.8, sinceInteractionMs: 0, sincePlayMs: Infinity, ...circumstances }),
  ).toBe(mood);
});
