import { group, line, oval, pair, placed, solid, type Drawing, type Vector } from './drawing';
import { LEAF, leaf } from './motifs';

export const SPROUT_AT: Vector = [0, -118];

const veinedLeaf = group(leaf, line('M0 -12V-36', 'accent', 4));
const petal = solid(oval(0, -13, 10.5), 'blush');
const blossom = group(
  ...[0, 72, 144, 216, 288].map((degrees) => placed(petal, 0, -14, 1, degrees)),
  solid(oval(0, -14, 7.5), 'gold'),
);
const openingBud = group(
  solid(oval(0, -21, 6), 'gold'),
  pair(placed(solid(LEAF, 'blush', 6), 0, 0, 0.54, 22)),
);

function flowerAt(level: number): Drawing | null {
  if (level >= 10) return blossom;
  if (level === 9) return openingBud;
  if (level === 8) return solid(oval(0, -11, 9, 11), 'blush');
  if (level === 7) return solid(oval(0, -10, 6.5, 8), 'accent');
  return null;
}

/** Each bond level makes the sprout taller, and adds to its leaves or its flower. */
export function sproutAt(level: number) {
  const height = 24 + 3.6 * level;
  const leafSize = 0.6 + 0.03 * level;
  const secondLeafSize = level === 2 ? 0.38 : leafSize - 0.08;
  const topLeaf = level >= 4 ? veinedLeaf : leaf;
  const fork = -0.3 * height;

  const stem = group(line(`M0 0Q-4 ${-height / 2} 0 ${-height}`, 'leaf', 7));
  if (level >= 5) stem.parts.push(placed(leaf, -2, fork, 0.5, 73));
  if (level >= 6) stem.parts.push(placed(leaf, -2, fork, 0.45, -73));

  return {
    height,
    stem,
    rightLeaf: placed(topLeaf, 0, 0, leafSize),
    leftLeaf: level >= 2 ? placed(topLeaf, 0, 0, secondLeafSize) : null,
    flower: flowerAt(level),
  };
}
