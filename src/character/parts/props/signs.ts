import { box, group, line, oval, pair, placed, solid, type Drawing } from '../drawing';
import { bolt, cloud, drop, heart, HEART, note, questionMark, sparkle, star, zed } from '../motifs';
import { around, overhead } from './prop';

const thought = (subject: Drawing) =>
  overhead(
    placed(cloud('cream'), 4, -10, 1.25),
    solid(oval(-28, 32, 8) + oval(-42, 50, 5), 'cream'),
    placed(subject, 2, -14),
  );

const battery = line(`${box(-34, -18, 62, 36, 8)}M37 -5v10`, 'red', 6);
const puff = group(
  placed(cloud('cream'), -158, -112, 0.6, -35),
  solid(oval(-140, -84, 6), 'cream'),
);

/** The marks of comic strips, which show what it thinks and feels. */
export const SIGNS = {
  dots: overhead(solid(oval(-26, 32, 5) + oval(-2, 16, 7) + oval(22, 0, 9), 'grey')),
  question: overhead(placed(questionMark('sky'), 12, -6, 1.15, 12)),
  questions: around(
    placed(questionMark('sky'), 150, -154, 1.1, 15),
    placed(questionMark('violet'), -150, -146, 0.85, -18),
    placed(questionMark('gold'), 88, -184, 0.65),
  ),
  exclamation: overhead(line('M20 -42L14 2', 'gold', 13), solid(oval(11, 26, 8), 'gold')),
  alert: overhead(line('M12 48l16 -20M-12 34l4 -26M26 66l24 -8', 'gold', 8)),
  note: overhead(placed(note('sky'), 6, 24)),
  notes: around(
    placed(note('sky'), 152, -130, 1.1, 10),
    placed(note('blush'), -152, -136, 0.9, -14),
    placed(note('gold'), 96, -182, 0.7),
  ),
  heart: overhead(placed(heart, 8, 4, 0.55, 14)),
  hearts: around(placed(heart, 146, -118, 0.3), placed(heart, -142, -106, 0.2)),
  heartShower: around(
    pair(placed(heart, -156, -120, 0.36, -16), placed(heart, -88, -176, 0.25, -8)),
    pair(placed(heart, -170, 112, 0.22, -20)),
  ),
  brokenHeart: overhead(
    placed(
      group(solid(HEART, 'red', 12), line('M0 -34L-12 -8L10 8L0 48', 'ink', 9)),
      8,
      0,
      0.65,
      12,
    ),
  ),
  glint: overhead(placed(sparkle, 14, 20, 0.5)),
  sparkles: around(placed(sparkle, 156, -108, 0.3), placed(sparkle, -154, -96, 0.2)),
  glitter: around(
    pair(placed(sparkle, -76, -176, 0.34), placed(sparkle, -150, -128, 0.24)),
    pair(placed(sparkle, -172, 108, 0.2)),
  ),
  orbit: around(
    line(oval(0, -140, 128, 26), 'slate', 4),
    placed(star, -118, -150, 0.36, -15),
    placed(star, 66, -118, 0.3, 10),
    placed(star, 116, -158, 0.24),
  ),
  zzz: overhead(placed(zed, -16, 44, 0.8), placed(zed, 18, 8, 1.15)),
  bulb: overhead(
    solid(oval(4, -8, 24), 'gold'),
    line('M-5 21H13M-2 31H10', 'grey', 8),
    line('M4 -46V-58M-28 -34l-9 -8M36 -34l9 -8M-34 -2h-11M42 -2h11', 'gold', 6),
  ),
  scribble: overhead(
    line(
      'M-30 10C-50 -40 50 -40 30 4S-40 20 -16 -18S60 0 20 22S-30 -30 10 -28S20 30 -8 10',
      'grey',
      5,
    ),
  ),
  cogs: overhead(
    line(
      `${oval(16, -16, 18)}M16 -44v8M16 4v8M-12 -16h8M36 -16h8M-4 -36l5 5M31 -1l5 5M36 -36l-5 5M1 -1l-5 5`,
      'grey',
      11,
    ),
    line(`${oval(-24, 26, 10)}M-24 8v6M-24 38v6M-42 26h6M-12 26h6`, 'gold', 8),
  ),
  speech: overhead(
    solid(`${box(-36, -30, 88, 54, 20)}M0 20L-24 42L-18 20Z`, 'cream'),
    solid(oval(-14, -3, 6) + oval(8, -3, 6) + oval(30, -3, 6), 'slate'),
  ),
  fondThought: thought(placed(heart, 0, 2, 0.36)),
  thirstyThought: thought(drop),
  tick: overhead(solid(oval(10, 0, 34), 'leaf'), line('M-6 0L6 13L27 -12', 'ink', 9)),
  cross: overhead(solid(oval(10, 0, 34), 'red'), line('M-2 -12L22 12M22 -12L-2 12', 'ink', 9)),
  lowBattery: overhead(placed(group(battery, solid(box(-26, -10, 11, 20, 3), 'red')), 4, 20)),
  flatBattery: overhead(placed(battery, 4, 20)),
  plug: overhead(
    line('M-4 -20V-40M20 -20V-40', 'gold', 8),
    solid('M-16 -20H32C34 24 -18 24 -16 -20Z', 'cream', 4),
    line('M8 12C8 46 44 20 46 54', 'cream', 6),
  ),
  powerThought: thought(placed({ ...bolt, fill: 'orange', stroke: 'orange' }, 0, 0, 0.7)),
  steam: around(pair(puff)),
  sigh: around(
    placed(cloud('grey'), 84, 116, 0.55, 20),
    line('M34 92l16 8M30 108l16 6', 'grey', 5),
  ),
  spray: around(
    pair(
      line('M-60 108l-34 16M-40 128l-16 16', 'sky', 6),
      solid(oval(-120, 128, 5) + oval(-84, 142, 4), 'sky'),
    ),
  ),
  soundWaves: around(line('M-162 -98q14 -8 14 -28M-154 -78q32 -16 30 -52M-178 -112h.1', 'sky', 7)),
  murmur: around(line('M-46 62q-9 14 0 28M-66 54q-15 22 0 44', 'grey', 6)),
  shivers: around(pair(line('M-170 -66l-10 15l10 15l-10 15l10 15l-10 15', 'sky', 6))),
  rattle: around(pair(line('M-164 -62q-16 42 0 84M-184 -46q-10 26 0 52', 'grey', 6))),
  whoosh: around(pair(line('M-150 96v44M-100 112v30M-54 124v20', 'sky', 6))),
  rays: around(pair(line('M-156 -98l-26 -16M-122 -136l-20 -26M-72 -158l-10 -30', 'gold', 8))),
  gloom: around(pair(line('M-140 -170v50M-112 -180v74M-84 -176v58M-56 -168v40', 'violet', 6))),
};
