import type { Change } from './compose';

/** Starting points that several expressions build on. */

export const CHATTY: Change = { eyes: 'smiling', mouth: 'open' };
export const DELIGHTED: Change = { eyes: 'happy', mouth: 'grin', cheeks: 'rosy', droop: 38 };
export const LAUGHING: Change = { eyes: 'squeezed', mouth: 'laugh', cheeks: 'rosy', droop: 38 };
export const EAGER: Change = { ...DELIGHTED, eyes: 'wide', pupils: 'glossy', droop: 28 };
export const BLISSFUL: Change = { eyes: 'closed', mouth: 'kitten', cheeks: 'rosy' };
export const STARTLED: Change = {
  eyes: 'wide',
  pupils: 'tiny',
  mouth: 'oh',
  cheeks: null,
  droop: 18,
};
export const FRIGHTENED: Change = { ...STARTLED, brows: 'worried', mouth: 'quivering', droop: 110 };
export const DOWNHEARTED: Change = { eyes: 'sad', mouth: 'frown', cheeks: null, droop: 120 };
export const DIZZY: Change = { eyes: 'spiral', mouth: 'wobbly', cheeks: null };
export const BORED: Change = { eyes: 'half', mouth: 'flat', cheeks: null, droop: 90 };
export const YAWNING: Change = { eyes: 'downcast', mouth: 'yawn', stretch: 1.07, droop: 30 };
export const ASLEEP: Change = { eyes: 'closed', mouth: 'ooh', lean: 20, droop: 115 };
export const DRAINED: Change = {
  eyes: 'heavy',
  mouth: 'wobbly',
  cheeks: null,
  lean: 25,
  droop: 135,
};

/** The squash before a leap. */
export const CROUCHED: Change = { eyes: 'squeezed', mouth: 'kitten', stretch: 0.87, ms: 240 };
