import type { Point } from '@/lib/point';
import { FIELD } from './game';

const COLUMNS = 6;
export const BRICK = { width: FIELD.width / COLUMNS, height: 32 };
// Room for a ball that breaks through to rattle along the top.
const HEADROOM = 40;

/** "o" is a brick, "#" takes two hits, and "*" blasts the bricks around it. */
const WALLS = [
  ['oooooo', 'o*oo*o', 'oooooo', 'oooooo'],
  ['oo  oo', 'o*oo*o', 'oooooo', ' o*oo ', '  oo  '],
  ['  oo  ', ' o*oo ', 'oooo*o', 'o*oooo', '##  ##'],
  ['o*oo*o', 'o#oo#o', 'oooooo', '*    *', 'o####o'],
  ['# ## #', 'o*oo*o', 'oo##oo', 'o*oo*o', '##oo##'],
];

/** Its spot is its middle. */
export interface Brick extends Point {
  row: number;
  isTough: boolean;
  isBlast: boolean;
}

/** The walls come round again after the last. */
export function buildWall(wallsCleared: number): Brick[] {
  const rows = WALLS[wallsCleared % WALLS.length] ?? [];
  return rows.flatMap((signs, row) =>
    [...signs].flatMap((sign, column) => {
      if (sign === ' ') return [];
      const x = (column + 0.5) * BRICK.width;
      const y = HEADROOM + (row + 0.5) * BRICK.height;
      return { x, y, row, isTough: sign === '#', isBlast: sign === '*' };
    }),
  );
}

const areNeighbours = (a: Brick, b: Brick) =>
  Math.abs(a.x - b.x) <= BRICK.width && Math.abs(a.y - b.y) <= BRICK.height;

/** What is left standing after the ball hits this brick. */
export function wallAfterHit(bricks: Brick[], hit: Brick): Brick[] {
  if (hit.isTough)
    return bricks.map((brick) => (brick === hit ? { ...hit, isTough: false } : brick));
  return bricks.filter((brick) => (hit.isBlast ? !areNeighbours(brick, hit) : brick !== hit));
}
