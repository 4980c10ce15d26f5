import type { FaceSighting } from '@/services/faceTracker';

// These functions are worklets, to run on the camera's thread: each must come before its callers.

/** BlazeFace looks at a square picture of this many pixels a side. */
export const PICTURE_SIZE = 128;

/** It makes 896 guesses at a face: a few for each cell of two grids, listed row by row. */
const FINE_GRID = { cells: 16, guessesPerCell: 2, firstGuess: 0 };
const COARSE_GRID = { cells: 8, guessesPerCell: 6, firstGuess: 512 };

/** A guess is a box and six keypoints. A point is x then y, in pixels from its cell's middle. */
const VALUES_PER_GUESS = 16;
const CENTRE = 0;
const WIDTH = 2;
const NOSE = 8;
const LEFT_EAR = 12;
const RIGHT_EAR = 14;

/** Scores are log-odds, so this is an even chance. */
const MIN_SCORE = 0;

/** How far the tip of the nose stands in front of the ears, as a share of the head's width. */
const NOSE_REACH = 0.8;

/** Turns colours from 0 to 1 into the model's -1 to 1. */
export function toModelInput(colours: Float32Array): Float32Array<ArrayBuffer> {
  'worklet';
  const input = new Float32Array(colours.length);
  for (let index = 0; index < input.length; index++) input[index] = (colours[index] ?? 0) * 2 - 1;
  return input;
}

function cellMiddle(guess: number) {
  'worklet';
  const grid = guess < COARSE_GRID.firstGuess ? FINE_GRID : COARSE_GRID;
  const cell = Math.floor((guess - grid.firstGuess) / grid.guessesPerCell);
  const cellSize = PICTURE_SIZE / grid.cells;
  return {
    x: ((cell % grid.cells) + 0.5) * cellSize,
    y: (Math.floor(cell / grid.cells) + 0.5) * cellSize,
  };
}

function pointOf(guesses: Float32Array, guess: number, part: number) {
  'worklet';
  const middle = cellMiddle(guess);
  const at = guess * VALUES_PER_GUESS + part;
  return { x: middle.x + (guesses[at] ?? 0), y: middle.y + (guesses[at + 1] ?? 0) };
}

/** Measures the nose along the line from ear to ear, so that a tilted head is not a turned one. */
function yawOf(guesses: Float32Array, guess: number): number {
  'worklet';
  const nose = pointOf(guesses, guess, NOSE);
  const left = pointOf(guesses, guess, LEFT_EAR);
  const right = pointOf(guesses, guess, RIGHT_EAR);
  const width = Math.hypot(right.x - left.x, right.y - left.y);
  const tilt = Math.atan2(right.y - left.y, right.x - left.x);
  const offCentre =
    (nose.x - (left.x + right.x) / 2) * Math.cos(tilt) +
    (nose.y - (left.y + right.y) / 2) * Math.sin(tilt);
  return (Math.atan2(offCentre, width * NOSE_REACH) * 180) / Math.PI;
}

function onScreen(pixels: number): number {
  'worklet';
  return Math.min(1, Math.max(-1, (pixels / PICTURE_SIZE) * 2 - 1));
}

/** Several guesses land on one face, and their mean shakes less than the surest alone. */
function guessesAtSurestFace(guesses: Float32Array, scores: Float32Array): number[] {
  'worklet';
  const surest = scores.indexOf(Math.max(...scores));
  const centre = pointOf(guesses, surest, CENTRE);
  const radius = (guesses[surest * VALUES_PER_GUESS + WIDTH] ?? 0) / 2;
  return [...scores.keys()].filter((guess) => {
    if ((scores[guess] ?? 0) < MIN_SCORE) return false;
    const { x, y } = pointOf(guesses, guess, CENTRE);
    return Math.hypot(x - centre.x, y - centre.y) <= radius;
  });
}

/** Reads the model's answer to an upright, mirrored picture. */
export function faceIn(guesses: Float32Array, scores: Float32Array): FaceSighting | undefined {
  'worklet';
  const agreeing = guessesAtSurestFace(guesses, scores);
  if (agreeing.length === 0) return undefined;

  const face = { x: 0, y: 0, yaw: 0 };
  for (const guess of agreeing) {
    const centre = pointOf(guesses, guess, CENTRE);
    face.x += centre.x / agreeing.length;
    face.y += centre.y / agreeing.length;
    face.yaw += yawOf(guesses, guess) / agreeing.length;
  }
  return { x: onScreen(face.x), y: onScreen(face.y), yaw: face.yaw };
}
