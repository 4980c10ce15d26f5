import { expect, test } from 'vitest';
import { bondAfter, levelFor, NEW_BOND } from '@/character/bond';

const EVENING = new Date(2027, 0, 7, 23, 59);
const NEARLY_CAPPED = { points: 100, pointsThatDay: 49, lastInteraction: EVENING.toISOString() };

test.each([
  ['stroke', 1],
  ['cuddle', 2],
  ['turn', 1],
  ['game', 2],
])('a %s earns %i', (interaction, points) => {
  expect(bondAfter(NEW_BOND, interaction, EVENING).points).toBe(points);
});

test('a day earns at most 50 points', () => {
  expect(bondAfter(NEARLY_CAPPED, 'cuddle', EVENING).points).toBe(101);
});

test('the cap lifts at local midnight', () => {
  expect(bondAfter(NEARLY_CAPPED, 'cuddle', new Date(2027, 0, 8)).points).toBe(102);
});

test.each([
  [19, 1],
  [20, 2],
  [1619, 9],
  [1620, 10],
  [99_999, 10],
])('%i points are level %i', (points, level) => {
  expect(levelFor(points)).toBe(level);
});
