import { drawPose } from '@/character/drawPose';
import { CONTENT, type Pose } from '@/character/pose';
import { colors } from '@/components/theme/tokens';

import { toSvg } from './svg';

const BOND_LEVEL = 6;

/** Halfway between the tip of the sprout and the smile. */
const MIDDLE_Y = -52;

/** Android may crop an adaptive icon to a circle 66/108 of its width. The face fits inside that. */
const ADAPTIVE_SPAN = 660;

// ImageMagick options. For a stencil, whatever is bright turns white and the rest turns clear.
const OPAQUE = ['-background', colors.background, '-alpha', 'remove', '-alpha', 'off'];
const STENCIL = [
  ...OPAQUE,
  ...['-colorspace', 'gray', '-level', '20%,55%'],
  ...['-background', 'white', '-alpha', 'shape', '-define', 'png:color-type=6'],
];

function face(span: number, cheeks: Pose['cheeks']): string {
  const viewBox = `${-span / 2} ${MIDDLE_Y - span / 2} ${span} ${span}`;
  return toSvg(drawPose({ ...CONTENT, cheeks }, BOND_LEVEL), viewBox);
}

export const ICONS = [
  { name: 'icon', width: 1024, page: face(400, 'rosy'), finish: OPAQUE },
  { name: 'adaptive-icon', width: 1024, page: face(ADAPTIVE_SPAN, 'rosy'), finish: [] },
  { name: 'monochrome-icon', width: 1024, page: face(ADAPTIVE_SPAN, null), finish: STENCIL },
  { name: 'notification-icon', width: 96, page: face(300, null), finish: STENCIL },
  { name: 'splash', width: 1024, page: face(420, 'rosy'), finish: [] },
];
