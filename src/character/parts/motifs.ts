import { group, line, oval, solid, type Paint } from './drawing';

export const HEART = 'M0 44C-70 -2 -48 -58 -14 -42Q-5 -37 0 -27Q5 -37 14 -42C48 -58 70 -2 0 44Z';
export const SPARKLE = 'M0 -54Q9 -9 48 0Q9 9 0 54Q-9 9 -48 0Q-9 -9 0 -54Z';
export const STAR = 'M0 -48L15 -17L48 -12L24 11L30 45L0 29L-30 45L-24 11L-48 -12L-15 -17Z';
export const LEAF = 'M0 0C-20 -12 -18 -40 0 -54C18 -40 20 -12 0 0Z';

export const heart = solid(HEART, 'blush', 12);
export const sparkle = solid(SPARKLE, 'gold', 12);
export const star = solid(STAR, 'gold', 12);
export const leaf = solid(LEAF, 'leaf');
export const drop = solid('M0 -20Q16 4 12 12A13 13 0 0 1 -12 12Q-16 4 0 -20Z', 'sky', 2);
export const zed = line('M-12 -12H12L-12 12H12', 'sky', 6);
export const bolt = solid('M6 -30L-16 4H-2L-8 30L16 -6H2Z', 'gold', 4);

export const note = (paint: Paint) =>
  group(line('M4 16V-24l20 8', paint, 6), solid(oval(-5, 17, 12, 9), paint));

export const cloud = (paint: Paint) =>
  solid('M-26 20a17 17 0 0 1 -3 -34a25 25 0 0 1 47 -3a19 19 0 0 1 8 37Z', paint);

export const questionMark = (paint: Paint) =>
  group(
    line('M-15 -16C-14 -38 18 -36 16 -16C15 -4 0 -4 0 10', paint, 9),
    solid(oval(0, 28, 6), paint),
  );
