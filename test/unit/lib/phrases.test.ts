import { expect, test } from 'vitest';
import { captured, containing, exactly } from '@/lib/phrases';

test.each(['wave', 'now wave', 'now just wave at me', 'wave again'])(
  'optional words may be left out of "%s"',
  (text) => {
    expect(text).toMatch(exactly('[now] [just] wave [at me] [again]'));
  },
);

test('a phrase matches whole words only', () => {
  expect('the microwave').not.toMatch(containing('wave', 'micro'));
});

test('stars capture their words from whichever phrase matched', () => {
  expect(captured(exactly('call * now', 'give * to *'), 'give the ball to Ana')).toEqual([
    'the ball',
    'Ana',
  ]);
});
