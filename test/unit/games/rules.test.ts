import { describe, expect, test } from 'vitest';
import { bricks, PADDLE } from '@/games/bricks';
import { dodger, PLAYER_Y } from '@/games/dodger';
import { advance, FIELD, MIDDLE } from '@/games/game';
import { createHeadSteering } from '@/games/steering';
import { BRICK, buildWall, wallAfterHit } from '@/games/walls';
import { BEGINNER, FLAWLESS, playByHead, PRACTISED, seeds } from './players';

const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

describe.each([dodger, bricks])('$name', (rules) => {
  const typical = (player, what) =>
    median(seeds(21).map((seed) => playByHead(rules, seed, player)[what]));

  test('it plays out the same at 30, 60 and 120 frames a second', () => {
    const [at30, at60, at120] = [30, 60, 120].map((fps) => {
      // The spare millisecond keeps rounding from tipping a step into the next second.
      let game = { ...rules.begin(7), spareMs: 1 };
      for (const aimX of [60, 300, 180, 90, 250, 120, 330, 40, 200, 160])
        for (let frame = 0; frame < fps; frame++) game = advance(rules, game, aimX, 1000 / fps);
      return { ...game, spareMs: Math.round(game.spareMs) };
    });
    expect(at60.score).toBeGreaterThan(0);
    expect(at30).toEqual(at60);
    expect(at120).toEqual(at60);
  });

  test('a first game lasts a minute or so', () => {
    const seconds = typical(BEGINNER, 'seconds');
    expect(seconds).toBeGreaterThan(45);
    expect(seconds).toBeLessThan(120);
  });

  test('skill pays', () => {
    expect(typical(PRACTISED, 'score')).toBeGreaterThan(1.4 * typical(BEGINNER, 'score'));
  });

  test.each([0, MIDDLE, FIELD.width])('sitting still at %i soon loses', (aimX) => {
    for (const seed of seeds(10))
      expect(advance(rules, rules.begin(seed), aimX, 60_000).lives).toBe(0);
  });

  test('scores go in tens', () => {
    for (const seed of seeds(10)) expect(playByHead(rules, seed, BEGINNER).score % 10).toBe(0);
  });
});

describe('dodger', () => {
  const falling = (...things) => ({
    ...dodger.begin(1),
    fallen: 0,
    things: things.map((thing) => ({ x: MIDDLE, y: PLAYER_Y - 60, row: 0, ...thing })),
  });
  const aSecondOn = (game) => advance(dodger, game, MIDDLE, 1000);

  test('there is always a way through that a lagging head can reach, even at full speed', () => {
    for (const seed of seeds(10)) {
      const lives = new Set();
      playByHead(dodger, seed, FLAWLESS, {
        forMs: 240_000,
        onFrame: (game) => lives.add(game.lives),
      });
      expect([...lives]).toEqual([3]);
    }
  });

  test('running into two prickles of a row costs one life', () => {
    const game = falling({ kind: 'prickle', x: MIDDLE - 25 }, { kind: 'prickle', x: MIDDLE + 25 });
    expect(aSecondOn(game)).toMatchObject({ lives: 2, score: 0 });
  });

  test('each star in a row is worth more than the last', () => {
    expect(aSecondOn(falling({ kind: 'star' }, { kind: 'star' })).score).toBe(20 + 40);
  });

  test('a missed star ends the streak', () => {
    expect(aSecondOn({ ...falling({ kind: 'star', x: 40 }), streak: 4 }).streak).toBe(0);
  });

  test('a heart gives a life back', () => {
    expect(aSecondOn({ ...falling({ kind: 'heart' }), lives: 1 }).lives).toBe(2);
  });
});

describe('bricks', () => {
  function framesWhere(isWrong) {
    const wrong = [];
    const onFrame = (game) => isWrong(game) && wrong.push(game.ball);
    for (const seed of seeds(10)) playByHead(bricks, seed, PRACTISED, { onFrame });
    return wrong;
  }
  const dropping = (x) => ({ x, y: PADDLE.top - 30, dx: 0, dy: 1, flown: 0 });

  test('the ball is never inside a brick', () => {
    const isInside = (ball, { x, y }) =>
      Math.abs(ball.x - x) < BRICK.width / 2 && Math.abs(ball.y - y) < BRICK.height / 2;
    expect(framesWhere((game) => game.bricks.some((it) => isInside(game.ball, it)))).toEqual([]);
  });

  test('a fast ball in a long frame breaks only the first brick in its way', () => {
    const ball = { x: 150, y: 185, dx: 0, dy: -1, flown: 0 };
    const game = advance(bricks, { ...bricks.begin(1), ball, speed: 1000, breatherMs: 0 }, 0, 100);
    expect(game).toMatchObject({ score: 10, ball: { dy: 1 } });
  });

  test('the ball never goes nearly sideways', () => {
    expect(framesWhere(({ ball }) => Math.abs(ball.dy) < 0.6)).toEqual([]);
  });

  test.each([-1, 1])('the end of the paddle sends the ball off to that side (%i)', (side) => {
    const game = { ...bricks.begin(1), ball: dropping(MIDDLE + side * 45), breatherMs: 0 };
    expect(advance(bricks, game, MIDDLE, 200).ball.dx * side).toBeGreaterThan(0.5);
  });

  test('a tough brick takes two hits', () => {
    const wall = buildWall(2).filter(({ isTough }) => isTough);
    const cracked = wallAfterHit(wall, wall[0]);
    expect(cracked).toHaveLength(wall.length);
    expect(wallAfterHit(cracked, cracked[0])).toHaveLength(wall.length - 1);
  });

  test('a blast takes the eight bricks around it', () => {
    const wall = buildWall(0);
    const blast = wall.find(({ isBlast }) => isBlast);
    expect(wallAfterHit(wall, blast)).toHaveLength(wall.length - 9);
  });

  test('clearing a wall brings a bonus, a life and the next wall', () => {
    const lastBrick = { bricks: buildWall(0).slice(-1), ball: dropping(MIDDLE), breatherMs: 0 };
    const game = advance(bricks, { ...bricks.begin(1), ...lastBrick, lives: 1 }, MIDDLE, 2000);
    expect(game).toMatchObject({ score: 110, lives: 2, bricks: buildWall(1) });
  });
});

describe('steering by head', () => {
  function centredAt(yaw) {
    const steering = createHeadSteering();
    [3, -3, 1, -1].forEach((jitter) => steering.centreOn(yaw + jitter));
    return steering;
  }

  test('straight ahead is however the head was held in the countdown', () => {
    expect(centredAt(12).aimFor(12)).toBe(MIDDLE);
  });

  test('a clear turn reaches the side with one reading', () => {
    expect(centredAt(0).aimFor(20)).toBeGreaterThanOrEqual(FIELD.width);
    expect(centredAt(0).aimFor(-20)).toBeLessThanOrEqual(0);
  });

  test('jitter hardly moves the player', () => {
    const steering = centredAt(0);
    for (const yaw of [3, -3, 2, -1, -3, 3, 0, -2])
      expect(Math.abs(steering.aimFor(yaw) - MIDDLE)).toBeLessThan(12);
  });
});
