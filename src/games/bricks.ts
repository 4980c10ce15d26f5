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
import { BRICK, buildWall, wallAfterHit, type Brick } from './walls';

export const PADDLE = { top: 530, width: 104, height: 16 };
export const BALL_RADIUS = 9;
const PADDLE_REACH = PADDLE.width / 2 + BALL_RADIUS;

// Each return gains a share of the speed that is left, so the rise is gentlest where it is hardest.
const SPEED = { first: 320, most: 1000, gainPerReturn: 0.026, keptAfterMiss: 0.88 };
/** In radians from straight up. Only the paddle sets a slant, so the ball never goes flatter. */
const SLANT = { least: 0.1, ofServe: 0.5, most: 0.9 };
const SERVE_FROM = { x: MIDDLE, y: PADDLE.top - 3 * BALL_RADIUS };
const BEFORE_SERVE_MS = 1100;
const LAST_FEW_BRICKS = 4;

const BRICK_POINTS = 10;
const WALL_POINTS = 100;

/** `dx` and `dy` are its direction, of length 1. */
export interface Ball extends Point {
  dx: number;
  dy: number;
  /** How far it has flown since it last turned. */
  flown: number;
}

export interface Bricks extends Game {
  ball: Ball;
  speed: number;
  bricks: Brick[];
  wallsCleared: number;
}

function launched({ x, y }: Point, slant: number): Ball {
  const size = clamp(Math.abs(slant), SLANT.least, SLANT.most);
  return { x, y, dx: Math.sin(slant < 0 ? -size : size), dy: -Math.cos(size), flown: 0 };
}

function serve(game: Omit<Bricks, 'ball'>): Bricks {
  const dice = createDice(game.seed);
  const ball = launched(SERVE_FROM, dice.roll(-SLANT.ofServe, SLANT.ofServe));
  return { ...game, ball, seed: dice.seed, breatherMs: BEFORE_SERVE_MS };
}

/** The paddle's ends send the ball wide. It helps with the last few bricks, which are dull to chase. */
function slantOffPaddle({ ball, playerX, bricks }: Bricks): number {
  const straggler = bricks.length <= LAST_FEW_BRICKS && bricks.at(-1);
  if (straggler) return Math.atan2(straggler.x - ball.x, ball.y - straggler.y);
  return (SLANT.most * (ball.x - playerX)) / PADDLE_REACH;
}

function isOnPaddle({ ball, playerX }: Bricks): boolean {
  const isLevel = ball.y + BALL_RADIUS >= PADDLE.top && ball.y <= PADDLE.top + PADDLE.height;
  return ball.dy > 0 && isLevel && Math.abs(ball.x - playerX) <= PADDLE_REACH;
}

function returnBall(game: Bricks): Bricks {
  const ball = launched(game.ball, slantOffPaddle(game));
  const speed = game.speed + (SPEED.most - game.speed) * SPEED.gainPerReturn;
  return mark({ ...game, ball, speed }, 'bounce', ball);
}

function loseBall(game: Bricks): Bricks {
  const speed = Math.max(SPEED.first, game.speed * SPEED.keptAfterMiss);
  const spot = { x: game.ball.x, y: FIELD.height - BRICK.height };
  return serve(mark({ ...game, speed, lives: game.lives - 1 }, 'hit', spot));
}

function nextWall(game: Bricks): Bricks {
  const wallsCleared = game.wallsCleared + 1;
  const lives = Math.min(LIVES, game.lives + 1);
  const next = serve({ ...game, wallsCleared, lives, bricks: buildWall(wallsCleared) });
  return mark(next, 'feat', { x: MIDDLE, y: FIELD.height / 2 }, WALL_POINTS);
}

function hitBrick(game: Bricks, brick: Brick): Bricks {
  const bricks = wallAfterHit(game.bricks, brick);
  if (brick.isTough) return mark({ ...game, bricks }, 'bounce', game.ball);
  const points = BRICK_POINTS * (game.bricks.length - bricks.length);
  const scored = mark({ ...game, bricks }, brick.isBlast ? 'feat' : 'score', brick, points);
  return bricks.length > 0 ? scored : nextWall(scored);
}

const overlaps = (ball: Point, brick: Brick) =>
  Math.abs(ball.y - brick.y) < BRICK.height / 2 + BALL_RADIUS &&
  Math.abs(ball.x - brick.x) < BRICK.width / 2 + BALL_RADIUS;

/** The ball turns back instead of entering anything, so it can never pass through. */
function step(game: Bricks): Bricks {
  const { ball, bricks } = game;
  if (isOnPaddle(game)) return returnBall(game);
  if (ball.y > FIELD.height) return loseBall(game);

  const stride = game.speed * STEP_SECONDS;
  const x = ball.x + ball.dx * stride;
  const y = ball.y + ball.dy * stride;
  const turned = (way: 'dx' | 'dy') => ({
    ...game,
    ball: { ...ball, [way]: -ball[way], flown: 0 },
  });
  if (x < BALL_RADIUS || x > FIELD.width - BALL_RADIUS) return turned('dx');
  if (y < BALL_RADIUS) return turned('dy');

  const moved = { ...ball, x, y, flown: ball.flown + stride };
  const brick = bricks.find((standing) => overlaps(moved, standing));
  if (!brick) return { ...game, ball: moved };
  const isFromTheSide = overlaps({ x, y: ball.y }, brick);
  return hitBrick(turned(isFromTheSide ? 'dx' : 'dy'), brick);
}

export const bricks: Rules<Bricks> = {
  name: 'bricks',
  margin: PADDLE.width / 2,
  step,
  begin: (seed) =>
    serve({ ...newGame(seed), speed: SPEED.first, bricks: buildWall(0), wallsCleared: 0 }),
};
