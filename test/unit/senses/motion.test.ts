import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMotionReader } from '@/senses/motion';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const UPRIGHT = { x: 0, y: -1, z: 0 };
const TILTED = { x: 0, y: -0.8, z: -0.6 };
const forASecond = (reading) => Array(20).fill(reading);

function motionsAfterResting(readings) {
  const motions = [];
  const read = createMotionReader((motion) => motions.push(motion));
  for (const reading of [...Array(80).fill(UPRIGHT), ...readings]) {
    read(reading);
    vi.advanceTimersByTime(50);
  }
  return motions;
}

test('a steady change of tilt is one pickup', () => {
  expect(motionsAfterResting(forASecond(TILTED))).toEqual(['pickup']);
});

test('a second of more than 2.5 g is one shake', () => {
  expect(motionsAfterResting(forASecond({ x: 0, y: -2.51, z: 0 }))).toEqual(['shake']);
});

test('exactly 2.5 g is no shake', () => {
  expect(motionsAfterResting([{ x: 0, y: -2.5, z: 0 }])).toEqual([]);
});

test('typing on the desk is neither', () => {
  const keystroke = [{ x: 0.5, y: -1.2, z: 0.4 }, UPRIGHT, UPRIGHT];
  expect(motionsAfterResting(Array(50).fill(keystroke).flat())).toEqual([]);
});
