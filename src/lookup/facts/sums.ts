import { captured, endingWith, exactly, startingWith } from '@/lib/phrases';
import { capitalise, rewritten } from '@/lib/text';

import { ORDINALS } from './grammar';
import { spokenNumber, withNumerals } from './numerals';

const DECIMALS = 4;

const ASKING = startingWith(
  'what do you get (if|when) you',
  '(what|how much|how many) (is|are|does|do) [the answer to|the result of|the value of]',
);
const EQUALS = endingWith('(is|equals|equal|equal to|make|makes) [what|how much]');

/** Other ways to say a sum, each with the wording that OPERATIONS knows. */
const REWORDINGS: [RegExp, string][] = [
  [/^(?:add|(?:the )?(?:sum|total) of) (.+) (?:and|to|plus) (.+)/, '$1 plus $2'],
  [/^(?:subtract|take away|take) (\S+) (?:away )?from (.+)/, '$2 minus $1'],
  [/^(?:multiply|(?:the )?product of) (\S+) (?:by|and|times) (\S+)$/, '$1 times $2'],
  [/^divide (\S+) by (\S+)$/, '$1 divided by $2'],
  [/^(\S+) and (\S+)$/, '$1 plus $2'],
  [/\b(?:add|added to)\b/g, 'plus'],
  [/\b(?:take away|subtract|negative)\b/g, 'minus'],
  [/\b(?:multiplied by|times by|x)\b/g, 'times'],
  [/\bdivided? bu?y\b/g, 'divided by'],
  [/\b(?:double|twice)\b/g, '2 times'],
  [/\b(?:the )?(square|cube)d? root(?: of)?\b/g, 'the $1 root of'],
  [/\b(?:raised )?to the (\d+)(?:st|nd|rd|th)?(?: power)?\b/g, 'to the power of $1'],
  [/\b(?:raised )?to the power(?: of)?\b/g, 'to the power of'],
];
const ORDINAL_POWER = new RegExp(`(?<=to the )(?:${ORDINALS.join('|')})\\b`, 'g');

const divide = (a: number, b: number) => (b === 0 ? NaN : a / b);

/** The loosest first: a sum is split at the last place where the first of these fits. */
const OPERATIONS: [RegExp, (a: number, b: number) => number][] = [
  [/^(.+) plus (.+)/, (a, b) => a + b],
  [/^(.*(?:\d|squared|cubed)) minus (.+)/, (a, b) => a - b],
  [/^(.+) times (.+)/, (a, b) => a * b],
  [/^(.+) divided by (.+)/, divide],
  [/^(.+?) percent of (.+)/, (a, b) => (a * b) / 100],
  [/^(.+?) percent off (.+)/, (a, b) => b - (a * b) / 100],
  [/^(\d+(?:\/| over )\d+) of (.+)/, (a, b) => a * b],
  [/^(.+) over (.+)/, divide],
  [/^minus (.+)/, (a) => -a],
  [/^the square root of (.+)/, Math.sqrt],
  [/^the cube root of (.+)/, Math.cbrt],
  [/^(.+?) to the power of (.+)/, Math.pow],
  [/^(.+) squared$/, (a) => a ** 2],
  [/^(.+) cubed$/, (a) => a ** 3],
  // A fraction that was said in words, such as "three quarters", is one number.
  [/^(.+)\/(.+)/, divide],
];

const NUMBER = /^-?\d+(\.\d+)?$/;
const INNERMOST_BRACKETS = /^(.*)open bracket (.+?) close bracket(.*)$/;
// Said aloud, "negative three squared" squares the negative number.
const NEGATIVE_NUMBER = /(?<!(?:\d|squared|cubed|close bracket) )minus (?=\d)/g;
const HALF_OF = /\b1\/2 of\b/g;
const BY_ZERO = /(divided by|over) 0( |$)/;
const ONLY_LOOKS_LIKE_A_SUM = exactly('(9 over 11|24 over 7|20 over 20|50 over 50)');

/** Undefined when the words are not a sum; NaN when they are one that has no answer. */
function valueOf(sum: string): number | undefined {
  if (NUMBER.test(sum)) return Number(sum);

  const [, before, inside, after] = INNERMOST_BRACKETS.exec(sum) ?? [];
  if (inside) return valueOf(`${before}${valueOf(inside)}${after}`);

  const [wording, operate] = OPERATIONS.find(([pattern]) => pattern.test(sum)) ?? [];
  if (!wording || !operate) return undefined;

  const operands = captured(wording, sum).map(valueOf);
  const [a = 0, b = 0] = operands;
  return operands.includes(undefined) ? undefined : operate(a, b);
}

function sumIn(question: string): string {
  const said = withNumerals(question.replace(ASKING, '').replace(EQUALS, '').trim()).replace(
    ORDINAL_POWER,
    (ordinal) => String(ORDINALS.indexOf(ordinal) + 1),
  );
  return rewritten(said, REWORDINGS);
}

/** Says the sum back with its answer, so that the owner can tell if it was misheard. */
export function answerSum(question: string): string | undefined {
  const sum = sumIn(question);
  const signed = sum.replace(NEGATIVE_NUMBER, '-');
  if (NUMBER.test(signed) || ONLY_LOOKS_LIKE_A_SUM.test(sum)) return undefined;

  const value = valueOf(signed);
  if (value === undefined) return undefined;
  if (BY_ZERO.test(sum)) return 'Nothing can be divided by zero, so that one has no answer.';
  if (Number.isNaN(value)) return 'That one has no answer among the real numbers.';
  if (!Number.isFinite(value)) return 'That number is too big for me.';

  const subject = INNERMOST_BRACKETS.test(sum)
    ? 'That'
    : capitalise(sum.replace(HALF_OF, 'half of').replaceAll('/', ' over '));
  return `${subject} is ${spokenNumber(value, DECIMALS)}.`;
}
