import { expect, test } from 'vitest';
import { withDigits } from '@/lib/numbers';

test.each([
  ['seventeen', '17'],
  ['Twenty-five minutes', '25 minutes'],
  ['a hundred and five', '105'],
  ['two thousand and twenty seven', '2027'],
  ['one million two hundred thousand', '1200000'],
])('"%s" is written as "%s"', (spoken, written) => {
  expect(withDigits(spoken)).toBe(written);
});

test('numbers said in a row stay apart', () => {
  expect(withDigits('seven forty five')).toBe('7 45');
});

test('a number inside another word is left alone', () => {
  expect(withDigits('someone often phones')).toBe('someone often phones');
});
