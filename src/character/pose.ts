import type { BrowsName } from './parts/brows';
import type { CheeksName } from './parts/cheeks';
import type { Vector } from './parts/drawing';
import type { EyeName, PupilName } from './parts/eyes';
import type { HandsName } from './parts/hands';
import type { MouthName } from './parts/mouths';
import type { OutfitName } from './parts/outfits';
import type { PropName } from './parts/props';

/** One arrangement of the parts. Angles are in degrees, clockwise; null leaves a part out. */
export type Pose = {
  /** One shape for both eyes, or the left and the right of the screen. */
  eyes: EyeName | readonly [EyeName, EyeName];
  pupils: PupilName;
  /** From -1 to 1, rightwards and downwards. */
  look: Vector;
  brows: BrowsName | null;
  mouth: MouthName | null;
  cheeks: CheeksName | null;
  hands: HandsName | null;
  wears: OutfitName | null;
  prop: PropName | null;
  tilt: number;
  shift: Vector;
  /** Above 1 the head comes closer. */
  zoom: number;
  /** Above 1 the head is tall and thin; below 1 it is squashed. */
  stretch: number;
  /** The angle of the sprout's stem. */
  lean: number;
  /** How far its leaves hang from upright: 20 is alert, 135 is wilted. */
  droop: number;
};

export const CONTENT: Pose = {
  eyes: 'round',
  pupils: 'plain',
  look: [0, 0],
  brows: null,
  mouth: 'smile',
  cheeks: 'soft',
  hands: null,
  wears: null,
  prop: null,
  tilt: 0,
  shift: [0, 0],
  zoom: 1,
  stretch: 1,
  lean: 0,
  droop: 55,
};

export function eyesOf({ eyes }: Pose): readonly [left: EyeName, right: EyeName] {
  return typeof eyes === 'string' ? [eyes, eyes] : eyes;
}
