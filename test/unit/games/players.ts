import { BALL_RADIUS, PADDLE } from '@/games/bricks';
import { createDice } from '@/games/dice';
import { PLAYER_Y } from '@/games/dodger';
import { advance, clamp, FIELD, MIDDLE } from '@/games/game';
import { createHeadSteering, FULL_TURN_DEGREES } from '@/games/steering';

const FRAME_MS = 20;
const CAMERA_MS = 100;

/** `lagMs` covers the eye and the camera, `neckMs` the turn, and `slip` is how far off they aim. */
export const BEGINNER = { lagMs: 320, foresightMs: 300, neckMs: 160, slip: 35, jitter: 3 };
export const PRACTISED = { lagMs: 240, foresightMs: 350, neckMs: 120, slip: 20, jitter: 3 };
export const FLAWLESS = { lagMs: 240, foresightMs: 400, neckMs: 120, slip: 0, jitter: 0 };

export const seeds = (count) => Array.from({ length: count }, (_, n) => (n * 2654435761) % 2 ** 32);

/** Each makes a function from what is on the screen to where the player wants to be. */
const TACTICS = {
  dodger({ foresightMs }) {
    const gaps = new Map();
    let fallen;
    return (game) => {
      const lead = ((game.fallen - (fallen ?? game.fallen)) * foresightMs) / FRAME_MS;
      fallen = game.fallen;
      gaps.set(game.rows, game.gapX);
      const isAhead = ({ kind, y }) => kind === 'prickle' && y + fallen + lead < PLAYER_Y + 30;
      return gaps.get(game.things.find(isAhead)?.row) ?? game.gapX;
    };
  },
  bricks({ foresightMs }) {
    return ({ ball, speed }) => {
      if (ball.dy < 0) return MIDDLE;
      const ahead = Math.min((PADDLE.top - ball.y) / ball.dy, (2 * speed * foresightMs) / 1000);
      const x = ball.x + ball.dx * ahead;
      return 2 * clamp(x, BALL_RADIUS, FIELD.width - BALL_RADIUS) - x;
    };
  },
};

/** Plays by head through the real steering, with a person's lag and a camera's jitter. */
export function playByHead(rules, seed, player, { forMs = 180_000, onFrame } = {}) {
  const dice = createDice(seed + 1);
  const steering = createHeadSteering();
  const tactic = TACTICS[rules.name](player);
  const wishes = Array(player.lagMs / FRAME_MS).fill(MIDDLE);
  const reading = () => yaw + dice.roll(-player.jitter, player.jitter);
  let game = rules.begin(seed);
  let [ms, yaw, slip, aimX] = [0, 0, 0, MIDDLE];

  for (let count = 0; count < 20; count++) steering.centreOn(reading());
  for (; ms < forMs && game.lives > 0; ms += FRAME_MS) {
    if (ms % 600 === 0) slip = dice.roll(-player.slip, player.slip);
    wishes.push(tactic(game) + slip);
    const wantedYaw = (wishes.shift() / MIDDLE - 1) * FULL_TURN_DEGREES;
    yaw += ((wantedYaw - yaw) * FRAME_MS) / player.neckMs;
    if (ms % CAMERA_MS === 0) aimX = steering.aimFor(reading());
    game = advance(rules, game, aimX, FRAME_MS);
    onFrame?.(game);
  }
  return { ...game, seconds: ms / 1000 };
}
