import { ACCESSORIES } from './accessories';
import { FARM_ANIMALS } from './farm';
import type { Outfit } from './outfit';
import { WILD_ANIMALS } from './wild';

const wardrobe = { ...ACCESSORIES, ...FARM_ANIMALS, ...WILD_ANIMALS };

export type OutfitName = keyof typeof wardrobe;

export const OUTFITS: Record<OutfitName, Outfit> = wardrobe;
