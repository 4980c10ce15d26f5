import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTouchReader } from '@/senses/touch';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function press(points, ms) {
  const touches = [];
  const reader = createTouchReader((touch) => touches.push(touch));
  reader.land({ x: 0, y: 0 });
  reader.move({ x: points, y: 0 });
  vi.advanceTimersByTime(ms);
  return { touches, lift: reader.lift };
}

test.each([
  [9, 199, ['tap']],
  [9, 200, []],
  [10, 199, ['stroke']],
  [399, 1000, ['stroke']],
  [400, 1000, []],
  [120, 100, []],
  [121, 100, ['tickle']],
  [0, 800, []],
  [0, 5000, ['cuddle']],
])('%i points in %i ms is %j', (points, ms, expected) => {
  const { touches, lift } = press(points, ms);
  lift();
  expect(touches).toEqual(expected);
});

test('a cuddle starts while the finger is still down', () => {
  expect(press(0, 801).touches).toEqual(['cuddle']);
});
