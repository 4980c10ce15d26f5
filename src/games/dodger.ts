import type { Point } from '@/lib/point';
import { createDice } from './dice';
import {
  clamp,
  FIELD,
  LIVES,
  mark,
  MIDDLE,
  newGame,
  STEP_SECONDS,
  type Game,
  type Rules,
} from './game';

export const PLAYER_Y = 560;
const MARGIN = 36;
// Kinder than the drawings: a graze is forgiven, and a near catch counts.
const TOUCHES_WITHIN = { prickle: 40, star: 50, heart: 50 };
export const THING_RADIUS = 26;

const SPEED = { first: 190, most: 500, gainPerRow: 3 };
const FIRST_ROW_Y = 60;
const ROW_SPACING = 280;
const ROW_SCATTER = 16;
const PRICKLE_SPACING = 58;
/** From the middle of a row's gap to the prickle on either side. */
const GAP_REACH = { first: 105, least: 72, lossPerRow: 0.5 };
/** How far a gap lies from the one before: too far to sit still, and never too far for a head. */
const GAP_SHIFT = { least: 55, most: 120 };
const GAP_MARGIN = 55;
const ROWS_UNTIL_FULL = 30;
const PRIZE_DETOUR = 70;
const ROWS_PER_HEART = 25;

const DODGE_POINTS = 10;
const STAR_POINTS = 20;
const FULL_STREAK = 5;
const AFTER_HIT_MS = 700;

/** Its `y` is where it was before anything fell. */
export interface Thing extends Point {
  kind: keyof typeof TOUCHES_WITHIN;
  row: number;
}

export interface Dodger extends Game {
  things: Thing[];
  fallen: number;
  rows: number;
  /** The way through the newest row. */
  gapX: number;
  /** Stars caught without a miss or a hit. */
  streak: number;
}

const nextRowY = ({ rows }: Dodger) => -rows * ROW_SPACING;

/** Lays a row of prickles outwards from a gap, with a prize on the way to it. */
function addRow(game: Dodger): Dodger {
  const dice = createDice(game.seed);
  const row = game.rows + 1;
  const y = nextRowY(game);
  const shift = dice.roll(GAP_SHIFT.least, GAP_SHIFT.most) * Math.sign(dice.roll(-1, 1));
  const hasRoom = Math.abs(game.gapX + shift - MIDDLE) < MIDDLE - GAP_MARGIN;
  const gapX = game.gapX + (hasRoom ? shift : -shift);
  const reach = Math.max(GAP_REACH.least, GAP_REACH.first - row * GAP_REACH.lossPerRow);

  const prickles = [0, 1, 2, 3, 4]
    .filter((place) => place === 0 || dice.roll(-ROWS_UNTIL_FULL, ROWS_UNTIL_FULL) < row)
    .flatMap((place) => [-1, 1].map((side) => gapX + side * (reach + place * PRICKLE_SPACING)))
    .filter((x) => x > THING_RADIUS && x < FIELD.width - THING_RADIUS)
    .map((x): Thing => ({ kind: 'prickle', row, x, y: y + dice.roll(-ROW_SCATTER, ROW_SCATTER) }));

  const prizeX = (game.gapX + gapX) / 2 + dice.roll(-PRIZE_DETOUR, PRIZE_DETOUR);
  const prize: Thing = {
    kind: row % ROWS_PER_HEART === 0 && game.lives < LIVES ? 'heart' : 'star',
    row,
    x: clamp(prizeX, MARGIN, FIELD.width - MARGIN),
    y: y + ROW_SPACING / 2,
  };
  return {
    ...game,
    seed: dice.seed,
    rows: row,
    gapX,
    things: [...game.things, prize, ...prickles],
  };
}

function touch(game: Dodger, { kind, row, x, y }: Thing): Dodger {
  const spot = { x, y: y + game.fallen };
  switch (kind) {
    case 'star': {
      const streak = game.streak + 1;
      const points = STAR_POINTS * Math.min(streak, FULL_STREAK);
      return mark({ ...game, streak }, streak % FULL_STREAK === 0 ? 'feat' : 'score', spot, points);
    }
    case 'heart':
      return mark({ ...game, lives: game.lives + 1 }, 'feat', spot);
    case 'prickle': {
      // The whole row goes, so that one mistake costs one life.
      const things = game.things.filter((thing) => thing.row !== row);
      const hurt = { ...game, things, lives: game.lives - 1, streak: 0, breatherMs: AFTER_HIT_MS };
      return mark(hurt, 'hit', spot);
    }
  }
}

function letPass(game: Dodger, { kind }: Thing): Dodger {
  return kind === 'prickle'
    ? { ...game, score: game.score + DODGE_POINTS }
    : { ...game, streak: 0 };
}

function step(before: Dodger): Dodger {
  const speed = Math.min(SPEED.most, SPEED.first + before.rows * SPEED.gainPerRow);
  const game = { ...before, fallen: before.fallen + speed * STEP_SECONDS };
  const without = (gone: Thing) => ({ ...game, things: game.things.filter((it) => it !== gone) });

  for (const thing of game.things) {
    const y = thing.y + game.fallen;
    const distance = Math.hypot(thing.x - game.playerX, y - PLAYER_Y);
    if (distance < TOUCHES_WITHIN[thing.kind]) return touch(without(thing), thing);
    if (y > FIELD.height + THING_RADIUS) return letPass(without(thing), thing);
  }
  return nextRowY(game) + game.fallen > -ROW_SPACING ? addRow(game) : game;
}

export const dodger: Rules<Dodger> = {
  name: 'dodger',
  margin: MARGIN,
  step,
  begin: (seed) =>
    addRow({ ...newGame(seed), things: [], fallen: FIRST_ROW_Y, rows: 0, gapX: MIDDLE, streak: 0 }),
};
