import { box, edged, faded, flipped, group, line, oval, pair, placed, solid } from './drawing';
import type { Drawing } from './drawing';
import { drop, heart, HEART, star } from './motifs';

/** A round palm with its fingers, inside one dark edge. */
function hand(fingers: string): Drawing {
  const palm = oval(0, 0, 20);
  return group(
    solid(palm, 'ink', 7),
    line(fingers, 'ink', 21),
    solid(palm, 'leaf'),
    line(fingers, 'leaf', 14),
  );
}

const spread = hand('M-11 -6L-19 -28M-1 -8L-2 -35M9 -8L15 -31M10 6L30 -5');
const mitt = hand('M-12 0V-26M0 0V-32M11 0V-27M10 8L27 -5');
const fist = hand('M-14 -4V-13M0 -4V-17M14 -4V-13');
const finger = hand('M13 0V-40M1 4V-14M-10 6V-12M-20 6V-8');
const holding = (halfWidth: number, y: number) => pair(placed(fist, -halfWidth, y, 0.85, 80));

export const HANDS = {
  wave: flipped(placed(spread, -150, 96, 1.15, -20)),
  waveBack: flipped(placed(spread, -138, 96, 1.15, 18)),
  cheer: pair(placed(spread, -156, -106, 1, -22)),
  shrug: pair(placed(spread, -146, 112, 1, -62)),
  fists: pair(placed(fist, -92, 112, 1.15, 10)),
  punch: group(placed(fist, -148, -134, 1.3, -10), line('M-156 -94l3 20M-138 -96l2 12', 'grey', 5)),
  chin: placed(hand('M-8 -12L-40 -16M-8 0H-18M-6 11H-15M10 -6L20 -26'), 20, 122),
  peekaboo: pair(placed(spread, -88, 12, 1.9, 14)),
  peek: placed(spread, -88, 12, 1.9, 14),
  rub: placed(fist, -96, 14, 1.4, 30),
  overMouth: placed(mitt, -10, 88, 1.4, 62),
  onCheeks: pair(placed(mitt, -112, 90, 1.25, -18)),
  overEars: pair(placed(mitt, -166, 6, 1.25, 6)),
  toEar: placed(mitt, -166, 14, 1.2, -8),
  aside: flipped(placed(mitt, -66, 102, 1.3, 8)),
  shush: placed(finger, -14, 118, 1.15, -4),
  pointer: group(
    line('M-152 118L-176 -70', 'tan', 7),
    placed(star, -177, -80, 0.3),
    placed(fist, -156, 104, 0.9, 75),
  ),
  pointOut: placed(flipped(finger), 136, 108, 1.15, 78),
  fidget: pair(placed(flipped(finger), -48, 119, 0.95, 88)),
  thumbsUp: placed(
    group(
      hand('M-12 0Q-2 -16 -2 -33M-6 0L2 -30M0 -10H24M0 2H25M0 14H21'),
      line('M16 -4H30M16 8H29', 'moss', 3),
    ),
    128,
    118,
    1.15,
  ),
  peace: placed(hand('M-6 0L-17 -42M6 0L15 -43M8 4L20 -6'), 156, 82, 1.15, 8),
  salute: placed(mitt, -136, -96, 1.2, 78),
  scratch: placed(spread, -136, -108, 1.1, 105),
  apart: pair(placed(mitt, -88, 120, 1, -18)),
  together: pair(placed(hand('M-6 0L2 -24M8 0L12 -27'), -20, 126, 0.95)),
  heart: group(placed(solid(HEART, 'red', 12), 0, 120, 0.58), holding(42, 122)),
  blownKiss: group(placed(mitt, 52, 120, 1, 80), placed(heart, 150, 100, 0.42, 15)),
  tissue: group(edged('M0 34L52 62L40 122L8 108L-22 126L-52 66Z', 'cream'), holding(52, 88)),
  mug: group(
    line('M130 100c28 -2 28 32 0 30', 'sky', 8),
    solid(box(74, 88, 58, 56, 12), 'sky'),
    line('M92 78q-7 -8 0 -16M112 78q-7 -8 0 -16', 'cream', 5),
    placed(fist, 68, 124, 0.8, 80),
  ),
  book: group(
    pair(solid('M0 108Q-36 88 -76 94V130H0Z', 'cream'), edged('M0 118L-86 102V138L0 147Z', 'red')),
    holding(94, 124),
  ),
  notepad: group(
    solid(box(-152, 76, 62, 68, 8), 'cream'),
    line('M-140 96h38M-140 111h38M-140 126h20', 'slate', 5),
    line('M84 134L126 80', 'gold', 12),
    line('M126 80l4 -5', 'blush', 12),
    placed(fist, 110, 116, 0.85, -50),
  ),
  phone: group(
    line('M-158 -56Q-196 26 -128 94', 'red', 22),
    solid(oval(-154, -56, 20, 25) + oval(-118, 96, 26, 20), 'red'),
    placed(fist, -166, 30, 0.9, 80),
  ),
  magnifier: group(
    line('M128 42L166 112', 'tan', 14),
    faded(solid(oval(84, -18, 74), 'sky'), 0.2),
    line(oval(84, -18, 74), 'cream', 9),
    placed(fist, 162, 108, 0.95, -60),
  ),
  camera: group(
    solid(box(82, 80, 92, 60, 12) + box(110, 70, 36, 20, 6), 'slate'),
    solid(oval(128, 110, 21), 'cream'),
    edged(oval(128, 110, 13), 'sky'),
    placed(fist, 76, 120, 0.8, 80),
  ),
  microphone: group(
    line('M80 88L124 138', 'violet', 16),
    edged(oval(74, 82, 25), 'grey'),
    line('M62 80l12 -12M68 92l18 -18', 'slate', 4),
    placed(fist, 116, 128, 0.7, -50),
  ),
  gamepad: group(
    solid(box(-62, 102, 124, 44, 22), 'violet'),
    line('M-42 124h22M-31 113v22M22 129h.1M38 118h.1', 'ink', 8),
    holding(74, 126),
  ),
  trophy: group(
    line('M108 66c-26 0 -20 30 8 30M164 66c26 0 20 30 -8 30M136 110V136M118 140h36', 'gold', 8),
    solid('M106 56H166C168 126 104 126 106 56Z', 'gold', 4),
    placed({ ...star, fill: 'orange', stroke: 'orange' }, 136, 79, 0.24),
  ),
  cake: group(
    solid(box(78, 102, 96, 44, 9), 'blush'),
    line('M84 108q10 12 21 0q10 12 21 0q10 12 21 0q10 12 21 0M126 100V82', 'cream', 8),
    placed({ ...drop, fill: 'gold', stroke: 'gold' }, 126, 64, 0.6),
  ),
  flag: group(
    line('M-166 110V-150', 'tan', 7),
    solid('M-162 -152q20 -12 40 0t40 0v46q-20 12 -40 0t-40 0Z', 'cream'),
    placed(fist, -166, 100, 0.95, 80),
  ),
  umbrella: group(
    line('M-120 -170L-168 96', 'tan', 7),
    placed(
      solid('M-78 18C-70 -52 70 -52 78 18q-26 -18 -52 0q-26 -18 -52 0q-26 -18 -52 0Z', 'red', 4),
      -116,
      -168,
      1,
      10,
    ),
    placed(fist, -166, 92, 0.9, 80),
  ),
} satisfies Record<string, Drawing>;

export type HandsName = keyof typeof HANDS;
