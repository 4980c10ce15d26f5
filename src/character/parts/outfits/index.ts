import { line, oval, pair } from '../drawing';
import type { Outfit } from './outfit';

export type OutfitName = 'glasses';

export const OUTFITS: Record<OutfitName, Outfit> = {
  glasses: { front: pair(line(oval(-84, -18, 70), 'gold', 7)) },
};
