import { expect, test } from 'vitest';

import { faceIn, toModelInput } from '@/phone/faceTracker/blazeFace';

interface Guess {
  place: number;
  score?: number;
  centre?: number[];
  nose?: number[];
  ears?: number[];
}

const fineCell = (column: number, row: number) => (row * 16 + column) * 2;
const coarseCell = (column: number, row: number) => 512 + (row * 8 + column) * 6;

function faceFrom(...found: Guess[]) {
  const guesses = new Float32Array(896 * 16);
  const scores = new Float32Array(896).fill(-10);
  for (const {
    place,
    score = 2,
    centre = [0, 0],
    nose = [0, 8],
    ears = [-20, 0, 20, 0],
  } of found) {
    const [size, eyes, mouth] = [
      [40, 40],
      [-8, -4, 8, -4],
      [0, 14],
    ];
    guesses.set([centre, size, eyes, nose, mouth, ears].flat(), place * 16);
    scores[place] = score;
  }
  return faceIn(guesses, scores);
}

test('colours reach the model from -1 to 1', () => {
  expect([...toModelInput(Float32Array.of(0, 0.5, 1))]).toEqual([-1, 0, 1]);
});

test('a face needs at least an even chance', () => {
  expect(faceFrom({ place: 0, score: -0.01 })).toBeUndefined();
  expect(faceFrom({ place: 0, score: 0 })).toBeDefined();
});

test('a face in the middle that looks ahead is all zeros', () => {
  expect(faceFrom({ place: fineCell(7, 7), centre: [4, 4] })).toEqual({ x: 0, y: 0, yaw: 0 });
});

test('x grows to the right and y downwards, on both grids', () => {
  expect(faceFrom({ place: fineCell(15, 0) + 1 })).toMatchObject({ x: 0.9375, y: -0.9375 });
  expect(faceFrom({ place: coarseCell(0, 7) + 5 })).toMatchObject({ x: -0.875, y: 0.875 });
});

test('a face beyond the edge stays on the edge', () => {
  expect(faceFrom({ place: fineCell(15, 0), centre: [20, -20] })).toMatchObject({ x: 1, y: -1 });
});

test('a nose towards the right is a positive yaw, and towards the left a negative one', () => {
  expect(faceFrom({ place: 0, nose: [12, 8] })?.yaw).toBeCloseTo(20.6, 1);
  expect(faceFrom({ place: 0, nose: [-12, 8] })?.yaw).toBeCloseTo(-20.6, 1);
});

test('a tilted head is not a turned one', () => {
  expect(faceFrom({ place: 0, nose: [-6, 8], ears: [-16, -12, 16, 12] })?.yaw).toBeCloseTo(0);
});

test('guesses at one face are averaged', () => {
  expect(faceFrom({ place: fineCell(7, 7) }, { place: fineCell(8, 7) })?.x).toBe(0);
});

test('of two faces the surer is followed', () => {
  const face = faceFrom({ place: coarseCell(1, 4) }, { place: coarseCell(6, 4), score: 3 });
  expect(face?.x).toBe(0.625);
});
