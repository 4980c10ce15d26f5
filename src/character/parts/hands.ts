import { placed } from './drawing';
import { leaf } from './motifs';

export const HANDS = { wave: placed(leaf, 150, 120, 1, 20) };

export type HandsName = keyof typeof HANDS;
