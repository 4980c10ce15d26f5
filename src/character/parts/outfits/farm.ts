import { edged, group, line, oval, pair, placed, solid, type Paint } from '../drawing';
import { LEAF } from '../motifs';
import type { Outfit } from './outfit';

const ear = (paint: Paint) =>
  group(solid(LEAF, paint, 4), placed(solid(LEAF, 'blush'), 0, -9, 0.6));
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
      placed(ear('slate'), -136, -64, 1.1, -108),
      solid(oval(-126, -94, 30) + oval(-84, -116, 34) + oval(-30, -108, 36), 'cream'),
      solid(oval(-150, 56, 26) + oval(-124, 94, 28) + oval(-80, 118, 26), 'cream'),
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
    behind: pair(
      solid('M-128 112Q-186 120 -188 56L-168 70L-166 44Q-128 64 -128 112Z', 'gold', 6),
      line('M-22 -108q-6 -20 -26 -24', 'gold', 11),
    ),
    front: group(
      edged(oval(0, 86, 54, 26), 'orange'),
      edged(
        'M-78 70C-78 48 -40 56 -26 36Q0 18 26 36C40 56 78 48 78 70C70 96 -70 96 -78 70Z',
        'gold',
      ),
      pair(solid(oval(-11, 48, 4, 6), 'brown')),
    ),
  },
  goose: {
    behind: solid(
      'M0 -122C120 -122 166 -70 160 0C156 70 66 80 62 146H-62C-66 80 -156 70 -160 0C-166 -70 -120 -122 0 -122Z',
      'cream',
    ),
    front: group(
      edged('M-38 60Q0 176 38 60Z', 'orange'),
      solid('M-24 68Q0 132 24 68Z', 'ink'),
      edged('M-46 64Q-22 44 0 6Q22 44 46 64Q0 90 -46 64Z', 'orange'),
      pair(solid(oval(-9, 48, 3, 6), 'ink')),
    ),
  },
  hen: {
    behind: group(
      solid(oval(-32, -112, 20) + oval(0, -122, 24) + oval(32, -112, 20), 'red'),
      solid('M140 68C166 68 182 138 140 138S114 68 140 68Z', 'cream'),
      line('M100 132l76 10M104 143l78 -13', 'tan', 6),
    ),
    front: beak,
  },
  rooster: {
    behind: group(
      line('M-28 -110L-66 -156M-10 -112L-26 -186M10 -112L26 -186M28 -110L66 -156', 'red', 38),
      pair(solid(oval(-15, 112, 17, 30), 'red')),
      line('M132 124Q128 60 176 50', 'sky', 13),
      line('M136 128Q150 84 184 86', 'orange', 13),
      line('M140 132Q162 112 182 120', 'violet', 13),
    ),
    front: beak,
  },
} satisfies Record<string, Outfit>;
