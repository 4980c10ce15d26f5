import { oval, solid } from '../drawing';
import { note } from '../motifs';
import { overhead } from './prop';

export const PROPS = {
  note: overhead(note('sky')),
  dots: overhead(solid(oval(-26, 32, 5) + oval(-2, 16, 7) + oval(22, 0, 9), 'grey')),
};

export type PropName = keyof typeof PROPS;
