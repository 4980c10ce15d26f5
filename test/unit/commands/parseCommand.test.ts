import { expect, test } from 'vitest';
import { commands } from '@/commands/commands';
import { parseCommand } from '@/commands/parseCommand';
import { NOW } from '../desk';

const kindOf = (text) => parseCommand(text, NOW).kind;

const examples = commands.flatMap(({ kind, help }) =>
  help.flatMap((row) => row.examples.map((example) => [example, kind])),
);

test.each(examples)('the example "%s" reaches %s', (example, kind) => {
  expect(kindOf(example)).toBe(kind);
});

test.each([
  ['in capitals', (text) => text.toUpperCase()],
  ['without punctuation', (text) => text.toLowerCase().replace(/[',?]/g, '')],
  ['with curly apostrophes', (text) => text.replaceAll("'", '’')],
  ['wrapped in courtesies', (text) => `Hey Pistachio,  ${text.replace('?', '')}, please.`],
])('every example means the same %s', (_, reword) => {
  expect(examples.map(([example]) => [example, kindOf(reword(example))])).toEqual(examples);
});

test.each([
  'I always forget things',
  "don't call Sam",
  'what do you call a baby goat',
  'I need to talk to my boss',
  "don't cancel the timer",
  "my alarm didn't go off",
  'I love the rain',
  'remember when we went camping',
])('"%s" is only talk', (text) => {
  expect(kindOf(text)).toBe('question');
});

test('no two commands share a kind', () => {
  expect(new Set(commands.map(({ kind }) => kind)).size).toBe(commands.length);
});

test.each([
  ["the pasta's gone in, so set a timer for nine minutes", 'setTimer'],
  ["I'm on holiday, cancel the school alarm", 'stopAlarm'],
  ['if it breaks again, call the plumber', 'question'],
])('after its reason, "%s" is a %s', (text, kind) => {
  expect(kindOf(text)).toBe(kind);
});
