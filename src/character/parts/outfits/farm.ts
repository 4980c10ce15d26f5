import { edged, group, line, oval, pair, placed, solid, type Paint } from '../drawing';
import { LEAF } from '../motifs';
import type { Outfit } from './outfit';

const ear = (paint: Paint) =>
  group(solid(LEAF, paint, 4), placed(solid(LEAF, 'blush'), 0, -9, 0.6));
/** A bird's head, with dark holes that keep the eyes bright against it. */
const hood = (paint: Paint) =>
  group(solid(oval(0, 2, 162, 120), paint), pair(solid(oval(-84, -14, 51, 55), 'ink')));
const smallNose = solid('M-13 38H13L0 52Z', 'blush', 8);
const beak = group(
  edged('M-24 56L0 96L24 56Z', 'orange'),
  edged('M-34 50Q0 12 34 50L0 76Z', 'gold'),
);

export const FARM_ANIMALS = {
  cat: {
    behind: pair(
      solid('M-146 -84L-142 -182L-58 -116Z', 'orange', 12),
      solid('M-130 -108L-128 -154L-90 -122Z', 'blush', 6),
      line('M-92 62L-180 46M-92 76L-184 82M-90 90L-170 116', 'cream', 5),
    ),
    front: smallNose,
  },
  dog: {
    behind: group(
      solid(oval(86, -20, 68, 78), 'brown'),
      pair(solid('M-84 -122C-170 -160 -204 -40 -184 20C-150 50 -138 -70 -84 -122Z', 'tan', 6)),
    ),
    front: group(
      solid('M-24 34Q0 22 24 34Q20 58 0 60Q-20 58 -24 34Z', 'brown', 6),
      line('M-10 36h10', 'cream', 5),
    ),
  },
  cow: {
    behind: group(
      solid('M30 -80C50 -130 150 -110 156 -50S140 40 90 30S14 -30 30 -80Z', 'cream'),
      solid(oval(84, -18, 58, 68), 'ink'),
      pair(solid('M-70 -120Q-128 -124 -118 -186Q-100 -150 -60 -146Z', 'tan', 6)),
      pair(placed(ear('cream'), -128, -100, 1.25, -68)),
    ),
    front: group(
      edged(oval(0, 84, 88, 52), 'blush'),
      pair(solid(oval(-34, 70, 10, 13), 'ink')),
      solid(oval(0, 110, 16, 11), 'ink'),
    ),
  },
  pig: {
    behind: pair(
      solid('M-70 -122Q-110 -176 -164 -156Q-166 -110 -140 -86Z', 'blush', 8),
      solid('M-164 -156Q-130 -150 -118 -128L-158 -112Z', 'red', 4),
    ),
    front: group(
      edged(oval(0, 44, 50, 36), 'blush'),
      pair(solid(oval(-18, 44, 8, 13), 'ink')),
      line('M-24 100Q0 120 24 100', 'accent', 10),
    ),
  },
  sheep: {
    behind: pair(
      solid(oval(-128, -90, 32) + oval(-84, -112, 34) + oval(-30, -108, 36), 'cream'),
      solid(oval(-162, -40, 26) + oval(-164, 8, 27) + oval(-150, 56, 28), 'cream'),
      solid(oval(-122, 94, 28) + oval(-76, 118, 28) + oval(-25, 126, 23), 'cream'),
      placed(ear('slate'), -134, -68, 1.15, -108),
    ),
    front: smallNose,
  },
  goat: {
    behind: group(
      pair(solid('M-48 -110C-52 -190 -120 -216 -152 -170C-112 -184 -88 -150 -84 -104Z', 'tan', 5)),
      pair(
        line('M-58 -140l-26 8M-76 -170l-20 14', 'brown', 4),
        placed(ear('cream'), -130, -84, 1.2, -98),
      ),
      solid('M-24 112Q0 120 24 112L12 138L6 130L0 146L-8 130L-14 138Z', 'cream', 5),
    ),
    front: smallNose,
  },
  horse: {
    behind: group(
      pair(placed(ear('brown'), -92, -104, 1.6, -14)),
      solid('M-44 -104H44L56 80H-56Z', 'brown', 8),
      solid('M0 -70L14 -30L0 40L-14 -30Z', 'cream', 4),
      solid(
        'M-62 -92Q-50 -146 10 -134Q62 -130 64 -88L34 -102L22 -70L-4 -98L-28 -72L-34 -102Z',
        'orange',
        5,
      ),
    ),
    front: group(
      edged(oval(0, 92, 70, 52), 'tan'),
      pair(solid(oval(-28, 70, 8, 11), 'ink')),
      edged('M-38 100H38C32 136 -32 136 -38 100ZM-13 100V125M13 100V125', 'cream'),
    ),
  },
  duck: {
    behind: group(
      pair(
        line('M-22 -108q-6 -20 -26 -24', 'gold', 13),
        placed(solid(LEAF, 'gold', 6), -130, 122, 1.2, -48),
      ),
      hood('gold'),
    ),
    front: group(
      edged(oval(0, 86, 54, 26), 'red'),
      edged(
        'M-78 70C-78 48 -40 56 -26 36Q0 18 26 36C40 56 78 48 78 70C70 96 -70 96 -78 70Z',
        'orange',
      ),
      pair(solid(oval(-11, 48, 4, 6), 'brown')),
    ),
  },
  goose: {
    behind: group(
      pair(line('M-110 128L-186 72M-110 130L-186 102M-110 132L-176 132', 'grey', 20)),
      hood('cream'),
    ),
    front: group(
      edged('M-38 60Q0 196 38 60Z', 'orange'),
      solid('M-22 70Q0 140 22 70Z', 'red'),
      edged('M-46 64Q-22 44 0 6Q22 44 46 64Q0 100 -46 64Z', 'orange'),
      pair(solid(oval(-9, 48, 3, 6), 'ink')),
    ),
  },
  hen: {
    behind: group(
      solid(oval(-36, -122, 22) + oval(0, -132, 26) + oval(36, -122, 22), 'red'),
      hood('tan'),
    ),
    front: group(
      beak,
      edged('M140 68C166 68 182 138 140 138S114 68 140 68Z', 'cream'),
      line('M100 132l76 10M104 143l78 -13', 'gold', 6),
    ),
  },
  rooster: {
    behind: group(
      solid(
        'M-56 -104C-130 -160 -66 -200 -40 -156C-50 -226 50 -226 40 -156C66 -200 130 -160 56 -104Z',
        'red',
      ),
      line('M110 110Q170 100 184 44', 'sky', 15),
      line('M104 112Q156 126 188 88', 'orange', 15),
      line('M96 110Q136 146 178 128', 'violet', 15),
      hood('brown'),
    ),
    front: group(placed(solid(LEAF, 'red', 8), 0, 142, 1.05), beak),
  },
} satisfies Record<string, Outfit>;
