import { box, faded, group, line, oval, pair, placed, solid, type Paint } from '../drawing';
import { drop, leaf, sparkle, star, zed } from '../motifs';
import { around, overhead } from './prop';

const dial = group(solid(oval(0, 0, 28), 'cream'), line('M0 -16V0L12 8', 'ink', 5));
const alarmClock = group(
  pair(line('M-32 -24l14 -12', 'red', 14), line('M-18 26l-8 12', 'red', 7)),
  solid(oval(0, 0, 34), 'red'),
  dial,
);
const butterfly = group(
  pair(
    solid('M0 0C-10 -40 -50 -30 -30 0C-44 24 -10 34 0 4Z', 'violet'),
    solid(oval(-21, -13, 5), 'cream'),
  ),
  line('M0 -14V16', 'gold', 6),
);
const bee = group(
  solid(oval(-6, -19, 8, 12) + oval(9, -19, 8, 12), 'cream'),
  solid(oval(0, 0, 23, 15), 'gold'),
  line('M-3 -13V13M10 -11V11M-14 -2h.1', 'ink', 5),
);
const ball = group(solid(oval(0, 0, 22), 'red'), line('M-19 -6Q0 10 19 -6', 'cream', 6));
const bubble = group(line(oval(0, 0, 24), 'sky', 4), line('M-14 -4Q-12 -13 -4 -14', 'cream', 4));
const burst = (paint: Paint) =>
  line(
    'M0 -16V-38M0 16V38M-16 0H-38M16 0H38M12 12l14 14M-12 12l-14 14M12 -12l14 -14M-12 -12l-14 -14',
    paint,
    6,
  );
const balloon = (paint: Paint) =>
  group(
    line('M0 30q-8 18 0 30t-4 26', 'grey', 3),
    solid(`${oval(0, 0, 26, 31)}M0 28l-6 10h12Z`, paint),
  );

export const THINGS = {
  butterfly: overhead(placed(butterfly, 8, 0, 1.15, 20)),
  perchedButterfly: around(placed(butterfly, 0, 20, 0.9, -8)),
  beeLeft: around(placed(bee, -146, -140, 1.1, -10)),
  beeRight: overhead(placed(bee, 8, 6, 1.1, 10)),
  ballHigh: overhead(placed(ball, 0, -20), line('M-8 18v20M8 18v14', 'slate', 5)),
  ballLow: around(placed(ball, 138, 124)),
  bubbles: around(
    placed(bubble, 66, 106, 0.6),
    placed(bubble, 166, 44, 0.9),
    placed(bubble, 150, -140, 1.4),
  ),
  fallingLeaf: around(
    line('M176 -170q-50 20 -14 50t4 60', 'slate', 4),
    placed({ ...leaf, fill: 'orange' }, 166, -44, 1, 170),
  ),
  spider: overhead(
    line('M10 -68V10', 'slate', 3),
    placed(pair(line('M0 0l-22 -14l-8 8M0 2h-24l-8 10M0 6l-18 10l-4 12', 'violet', 4)), 10, 18),
    solid(oval(10, 20, 15), 'violet'),
    solid(oval(5, 22, 3) + oval(15, 22, 3), 'ink'),
  ),
  snail: around(
    line('M176 138H104Q92 136 94 116M90 112l-6 -12M98 112l4 -13', 'tan', 9),
    solid(oval(142, 112, 25), 'orange'),
    line('M142 112a5 5 0 0 1 8 4a11 11 0 0 1 -22 -4a16 16 0 0 1 24 -13', 'brown', 4),
  ),
  paperPlane: overhead(
    solid('M52 -34L-30 -6L22 22Z', 'cream', 3),
    line('M50 -32L-2 8M-18 26q-10 20 -34 22', 'slate', 4),
  ),
  shootingStar: overhead(
    line('M0 -8L-52 -34M-4 8L-44 -6M12 -22L-22 -44', 'sky', 5),
    placed(star, 26, 8, 0.48, 15),
  ),
  moon: overhead(
    solid('M14 -34A34 34 0 1 0 44 14A28 28 0 0 1 14 -34Z', 'gold', 3),
    placed(sparkle, 42, -22, 0.18),
  ),
  clock: overhead(placed(dial, 10, 0, 1.2)),
  hourglass: overhead(
    solid('M-2 -18H22L10 0ZM-10 30H30L10 12Z', 'gold'),
    line('M-14 -34H34C34 -4 -14 4 -14 34H34C34 4 -14 -4 -14 -34Z', 'cream', 5),
  ),
  alarmClock: overhead(placed(alarmClock, 8, 0)),
  ringing: around(
    pair(
      placed(alarmClock, -132, -160, 0.95, -18),
      line('M-182 -168q-4 20 8 36M-90 -196q14 14 12 34', 'gold', 6),
    ),
  ),
  snoozing: around(
    placed(alarmClock, -138, -140, 0.85, -65),
    placed(zed, 122, -110, 0.8),
    placed(zed, 156, -146, 1.15),
  ),
  bell: overhead(
    solid('M-22 20Q-12 8 -12 -10C-12 -40 28 -40 28 -10Q28 8 38 20Z', 'gold', 6),
    solid(oval(8, 32, 8), 'gold'),
    line('M-30 -28q-10 14 -6 28M46 -28q10 14 6 28', 'cream', 5),
  ),
  door: overhead(
    solid(box(0, -46, 54, 88, 6), 'tan'),
    solid(oval(12, 4, 5) + box(12, -34, 30, 24, 3), 'brown'),
    line('M-14 -22l-16 -10M-16 -2h-20M-14 18l-16 10', 'gold', 6),
  ),
  bone: overhead(
    placed(
      pair(solid(oval(-30, -9, 12) + oval(-30, 9, 12), 'cream'), line('M-28 0H0', 'cream', 17)),
      8,
      0,
      1,
      -25,
    ),
  ),
  paw: overhead(
    solid('M-14 24C-14 -8 30 -8 30 24Q8 34 -14 24Z', 'tan', 6),
    solid(
      oval(-24, -6, 9, 12) + oval(-4, -24, 9, 12) + oval(20, -24, 9, 12) + oval(40, -6, 9, 12),
      'tan',
    ),
  ),
  bottle: overhead(
    solid(oval(10, -34, 8, 13), 'tan'),
    solid(box(-10, -20, 40, 62, 11), 'cream'),
    line('M-8 -20H28', 'sky', 11),
    line('M-2 4h12M-2 20h12', 'sky', 4),
  ),
  wateringCan: around(
    line('M150 -196c36 -6 34 44 2 40M110 -164L66 -194', 'sky', 9),
    placed(solid(box(-28, -26, 56, 52, 9), 'sky'), 128, -176, 1, -18),
    placed(drop, 46, -186, 0.4, 30),
    placed(drop, 58, -162, 0.45, 15),
    placed(drop, 40, -138, 0.4, 15),
  ),
  confetti: around(
    line('M-170 -150l12 10M84 -196l-6 14M176 30l6 14M-84 126l12 6', 'gold', 9),
    line('M-60 -206l8 12M168 -116l12 -8M-180 20l-4 14M96 128l10 -8', 'blush', 9),
    line('M134 -172l12 8M-178 -84l8 -12M-164 118l10 -10M168 110l8 12M70 -134l12 -4', 'sky', 9),
  ),
  fireworks: around(
    placed(burst('gold'), 136, -162, 1.25),
    placed(burst('blush'), -140, -146, 1, 20),
    placed(burst('sky'), -72, -198, 0.6),
  ),
  balloons: around(
    placed(balloon('red'), -158, -166, 1, -8),
    placed(balloon('sky'), 162, -150, 1, 8),
    placed(balloon('gold'), 106, -190, 0.85),
  ),
  spotlight: around(
    faded(solid(oval(0, -166, 60), 'gold'), 0.22),
    pair(line('M-74 -166h-22M-66 -200l-18 -11M-66 -132l-18 11', 'gold', 7)),
  ),
};
