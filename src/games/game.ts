import type { Point } from '@/lib/point';
import { SECOND_MS } from '@/lib/time';
import type { GameName } from './bests';

/** Both games are played on this field, which the screen scales to fit. */
export const FIELD = { width: 360, height: 640 };
export const MIDDLE = FIELD.width / 2;
export const LIVES = 3;

// The rules move in steps of their own, so that the frame rate changes nothing.
const STEP_MS = 5;
export const STEP_SECONDS = STEP_MS / SECOND_MS;
// Long enough to join up the camera's ten readings a second.
const GLIDE_MS = 70;
const MOMENTS_KEPT = 4;

/** Something to be seen, heard and felt. */
export interface Moment extends Point {
  id: number;
  kind: 'bounce' | 'score' | 'feat' | 'hit';
  points: number;
}

export interface Game {
  seed: number;
  score: number;
  lives: number;
  playerX: number;
  /** For this long, only the player moves. */
  breatherMs: number;
  /** Time that has passed but is too short for a step. */
  spareMs: number;
  /** The latest few, oldest first. */
  moments: Moment[];
}

export interface Rules<G extends Game> {
  name: GameName;
  begin(seed: number): G;
  step(game: G): G;
  /** How near a side the middle of the player can go. */
  margin: number;
}

export function newGame(seed: number): Game {
  return { seed, score: 0, lives: LIVES, playerX: MIDDLE, breatherMs: 0, spareMs: 0, moments: [] };
}

/** The game after this much more time, with the player heading for `aimX`. */
export function advance<G extends Game>(rules: Rules<G>, from: G, aimX: number, ms: number): G {
  const targetX = clamp(aimX, rules.margin, FIELD.width - rules.margin);
  let game = { ...from, spareMs: from.spareMs + ms };
  while (game.spareMs >= STEP_MS && game.lives > 0) {
    game = {
      ...game,
      playerX: game.playerX + ((targetX - game.playerX) * STEP_MS) / GLIDE_MS,
      breatherMs: Math.max(0, game.breatherMs - STEP_MS),
      spareMs: game.spareMs - STEP_MS,
    };
    if (game.breatherMs === 0) game = rules.step(game);
  }
  return game;
}

/** Notes a moment, and scores its points. */
export function mark<G extends Game>(
  game: G,
  kind: Moment['kind'],
  { x, y }: Point,
  points = 0,
): G {
  const id = (game.moments.at(-1)?.id ?? 0) + 1;
  const moments = [...game.moments, { id, kind, x, y, points }].slice(-MOMENTS_KEPT);
  return { ...game, moments, score: game.score + points };
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}
