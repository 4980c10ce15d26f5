import { SIGNS } from './signs';
import { SKIES } from './skies';
import { THINGS } from './things';

export const PROPS = { ...SIGNS, ...THINGS, ...SKIES };

export type PropName = keyof typeof PROPS;
