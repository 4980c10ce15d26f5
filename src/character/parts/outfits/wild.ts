import { edged, group, line, oval, pair, solid } from '../drawing';
import type { Outfit } from './outfit';

export const WILD_ANIMALS = {
  camel: {
    behind: group(
      solid(
        'M-146 -100C-126 -216 -44 -216 -14 -116H14C44 -216 126 -216 146 -100Q0 -116 -146 -100Z',
        'tan',
        6,
      ),
      line('M-146 -98Q0 -116 146 -98', 'red', 12),
      pair(
        solid(oval(-164, -52, 20, 13), 'tan'),
        line('M-128 -26l-14 -14M-106 -28l-8 -18', 'accent', 7),
      ),
    ),
    front: group(
      edged(oval(12, 112, 46, 24), 'tan'),
      edged('M-14 86H18V116H-14ZM2 90V116', 'cream'),
      pair(
        edged('M0 36C-80 24 -92 104 -34 102Q-8 100 0 86Z', 'tan'),
        line('M-40 56l20 8', 'ink', 7),
      ),
    ),
  },
  cricket: {
    behind: pair(
      line('M-50 -92C-60 -170 -110 -206 -152 -176', 'leaf', 7),
      solid(oval(-156, -172, 12), 'accent'),
      line('M-84 128L-160 48', 'leaf', 20),
      line('M-162 46L-172 138h-18M-166 84l-14 -4M-168 108l-14 -4', 'leaf', 8),
    ),
  },
  elephant: {
    behind: pair(
      solid('M-84 -110C-190 -190 -210 -60 -188 30C-176 110 -110 100 -96 50Z', 'slate', 4),
      solid('M-120 -92C-180 -126 -186 -50 -172 14C-164 60 -134 64 -124 40Z', 'blush'),
      solid(oval(-50, -14, 98, 104), 'slate'),
    ),
    front: group(
      pair(solid('M-38 66Q-48 104 -86 112Q-66 88 -62 60Z', 'cream', 5)),
      line('M0 24V84C0 136 78 134 88 92', 'grey', 42),
      line('M-12 44h24M-12 64h24M-10 88l24 -4', 'slate', 4),
    ),
  },
  lion: {
    behind: group(
      pair(
        solid(
          'M0 -160L-44 -184L-70 -150L-124 -160L-134 -118L-182 -102L-170 -56L-194 -14L-172 24L-184 74L-140 88L-124 134L-76 124L-44 144L0 134Z',
          'orange',
          8,
        ),
      ),
      pair(edged(oval(-116, -104, 28), 'gold'), solid(oval(-116, -104, 13), 'brown')),
      solid(oval(0, 4, 152, 124), 'brown'),
    ),
    front: solid('M-18 28H18L0 46Z', 'ink', 9),
  },
  owl: {
    behind: pair(
      solid('M0 -84Q-90 -110 -164 -164Q-170 -100 -140 -60Z', 'tan', 6),
      solid(oval(-84, -18, 86), 'brown'),
      line('M-72 108q14 20 28 0M-14 122q7 10 14 10', 'tan', 7),
    ),
    front: edged('M0 22Q40 40 0 96Q-40 40 0 22Z', 'gold'),
  },
  seaLion: {
    behind: group(
      pair(solid('M-92 132Q-130 84 -188 100Q-164 150 -92 132Z', 'slate', 8)),
      solid(oval(112, -160, 44), 'red'),
      solid(oval(112, -160, 24, 44), 'cream'),
      solid(oval(112, -160, 8, 44), 'sky'),
    ),
    front: group(
      solid(oval(0, 96, 16, 18), 'blush'),
      pair(
        edged(oval(-29, 70, 33, 26), 'grey'),
        line('M-50 62L-124 54M-52 74L-126 80M-46 84L-100 104', 'cream', 4),
      ),
      solid('M-16 38H16L0 56Z', 'slate', 11),
    ),
  },
  wolf: {
    behind: pair(
      solid(
        'M0 -106H-54L-124 -176L-144 -60L-182 8L-158 14L-178 56L-140 60L-142 92L0 138Z',
        'slate',
        10,
      ),
      solid('M-122 -92L-114 -144L-80 -108Z', 'cream', 4),
      solid('M0 -10C-24 -10 -24 40 -72 58Q-60 128 0 138Z', 'grey', 4),
    ),
    front: group(
      solid('M-18 26H18L0 44Z', 'ink', 12),
      solid(oval(0, 92, 20, 27), 'ink'),
      pair(solid('M-15 74L-10 88L-5 68Z', 'cream', 2)),
    ),
  },
} satisfies Record<string, Outfit>;
