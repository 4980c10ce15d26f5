import { faded, group, line, oval, pair, placed, solid } from './drawing';
import type { Drawing, Paint, Vector } from './drawing';
import { drop, heart } from './motifs';

export const CHEEKS_AT: Vector = [0, 64];

const glow = (paint: Paint, strength: number) =>
  faded(solid(oval(-124, 0, 26, 13) + oval(124, 0, 26, 13), paint), strength);

export const CHEEKS = {
  soft: glow('blush', 0.5),
  rosy: glow('blush', 0.9),
  hot: glow('red', 1),
  frosty: glow('sky', 0.8),
  queasy: glow('leaf', 0.7),
  burning: pair(
    solid(oval(-122, 4, 36, 18), 'blush'),
    line('M-142 11l7 -14M-126 11l7 -14M-110 11l7 -14', 'cream', 4),
  ),
  puffed: pair(
    faded(solid(oval(-84, 16, 30, 25), 'blush'), 0.9),
    line('M-40 -6Q-28 12 -40 30', 'accent', 8),
  ),
  hearts: pair(placed(heart, -126, 6, 0.38, -12)),
  freckled: pair(solid(oval(-140, 0, 5) + oval(-122, 10, 5) + oval(-106, -2, 5), 'tan')),
  bags: pair(line('M-120 -12Q-84 8 -50 -12M-106 8Q-84 18 -64 8', 'violet', 6)),
  tear: placed(drop, -122, 4),
  streaming: pair(line('M-104 -40V54', 'sky', 24), line('M-108 -22V0M-100 22V36', 'cream', 4)),
  splashing: group(
    glow('blush', 0.9),
    pair(placed(drop, -156, -44, 1.1, 60), placed(drop, -166, -82, 0.7, 100)),
  ),
} satisfies Record<string, Drawing>;

export type CheeksName = keyof typeof CHEEKS;
