import { assert, asyncProperty, integer } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { answerFact } from '@/lookup/facts';

describe('sums', () => {
  it('says the sum back with its answer', async () => {
    expect(await answerFact("What's 12 × 7?")).toBe('12 times 7 is 84.');
  });

  it.each([
    ['twelve times seven', '84'],
    ['10 - 3', '7'],
    ['5 - -3', '8'],
    ['3-10', 'minus 7'],
    ['15% of 80', '12'],
    ['fifteen per cent of eighty', '12'],
    ['20% off $50', '40'],
    ['0.1 + 0.2', '0.3'],
    ['point five plus point two five', '0.75'],
    ['one point five million divided by three', '500,000'],
    ['1,000 x 1,000', '1,000,000'],
    ['10 ÷ 3', 'about 3.3333'],
    ['2 + 3 * 4', '14'],
    ['(2 + 3) * 4', '20'],
    ['10 - 3 - 2', '5'],
    ['100 / 10 / 2', '5'],
    ['negative three squared', '9'],
    ['three quarters squared', '0.5625'],
    ['half of 90', '45'],
    ['2½ times 2', '5'],
    ['√81', '9'],
    ['two to the tenth', '1,024'],
    ['2^100', 'about 1.27 times 10 to the power of 30'],
    ['take 4 away from 9', '5'],
    ['do you know what 6 times 7 is', '42'],
  ])('works out that "%s" is %s', async (sum, result) => {
    expect((await answerFact(sum))?.split(' is ')[1]).toBe(`${result}.`);
  });

  it('agrees with the usual precedence for any whole numbers', async () => {
    const whole = integer({ min: -999, max: 999 });
    await assert(
      asyncProperty(whole, whole, whole, whole, async (a, b, c, d) => {
        const answer = await answerFact(`${a} - ${b} × ${c} + ${d}`);
        const result = answer?.split(' is ')[1]?.replace('minus ', '-').replaceAll(',', '');
        expect(result).toBe(`${a - b * c + d}.`);
      }),
    );
  });

  it.each([
    ['10 divided by zero', 'divided by zero'],
    ['the square root of -4', 'no answer'],
    ['9 ^ 999', 'too big'],
  ])('says why "%s" has no result', async (sum, reason) => {
    expect(await answerFact(sum)).toContain(reason);
  });

  it.each([
    'what is 7',
    '5 plus',
    'apples plus 2',
    'what is 9/11',
    '1,5 + 2',
    '5! + 1',
    '100 plus 10%',
    'add milk and eggs',
  ])('does not guess at "%s"', async (words) => {
    expect(await answerFact(words)).toBeUndefined();
  });
});

describe('conversions', () => {
  it.each([
    ['how many feet in a mile', '1 mile is 5,280 feet.'],
    ['Convert 5km to miles.', '5 kilometres is about 3.11 miles.'],
    ['twenty celsius in fahrenheit', '20 degrees Celsius is 68 degrees Fahrenheit.'],
    ["What's 32°F in °C?", '32 degrees Fahrenheit is 0 degrees Celsius.'],
    ['-5 c to f', 'Minus 5 degrees Celsius is 23 degrees Fahrenheit.'],
    ['how many ounces are there in a pound', '1 pound is 16 ounces.'],
    ['how many ounces in half a cup', '0.5 US cups is 4 US fluid ounces.'],
    ['a british pint in ml', '1 imperial pint is about 568.26 millilitres.'],
    ['5 foot 10 in cm', '70 inches is 177.8 centimetres.'],
    ['60 mph in km/h', '60 miles per hour is about 96.56 kilometres per hour.'],
    ['how many months in 2 years', '2 years is 24 months.'],
    ['how many days in a year', '1 year is 365 days, not counting leap days.'],
  ])('answers "%s"', async (question, answer) => {
    expect(await answerFact(question)).toBe(answer);
  });

  it.each(['how many grams in a cup', '10 pounds to dollars', 'how many days in a month'])(
    'has no fixed rate for "%s"',
    async (question) => {
      expect(await answerFact(question)).toBeUndefined();
    },
  );
});
