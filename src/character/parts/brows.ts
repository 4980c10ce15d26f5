import { flipped, group, line, pair, type Drawing, type Vector } from './drawing';

export const BROWS_AT: Vector = [0, -100];

const brow = (path: string) => line(path, 'accent', 10);
const arched = brow('M-112 -4Q-88 -24 -62 -10');

export const BROWS = {
  raised: pair(arched),
  worried: pair(brow('M-116 2Q-82 0 -58 -20')),
  cross: pair(brow('M-116 10L-48 38')),
  level: pair(brow('M-114 34H-56')),
  pleading: pair(brow('M-120 44Q-84 42 -58 20')),
  quizzical: group(arched, flipped(brow('M-112 6L-58 12'))),
} satisfies Record<string, Drawing>;

export type BrowsName = keyof typeof BROWS;
