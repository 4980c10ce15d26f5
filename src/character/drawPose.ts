import { BROWS, BROWS_AT } from './parts/brows';
import { CHEEKS, CHEEKS_AT } from './parts/cheeks';
import { flipped, group, placed, type Drawing, type Group } from './parts/drawing';
import { eyeball, eyeRim, EYES, LEFT_EYE_AT, PUPIL_INSET, pupilOffset, PUPILS } from './parts/eyes';
import type { Eye } from './parts/eyes';
import { HANDS } from './parts/hands';
import { MOUTH_AT, MOUTHS } from './parts/mouths';
import { OUTFITS } from './parts/outfits';
import { PROPS } from './parts/props';
import { SPROUT_AT, sproutAt } from './parts/sprout';
import { eyesOf, type Pose } from './pose';

/** The whole face as one still drawing. */
export function drawPose(pose: Pose, level: number): Drawing {
  const [left, right] = eyesOf(pose);
  const outfit = pose.wears && OUTFITS[pose.wears];
  const prop = pose.prop && PROPS[pose.prop];
  const head = stack(
    outfit?.behind,
    placed(drawSprout(level, pose.droop), ...SPROUT_AT, 1, pose.lean),
    pose.cheeks && placed(CHEEKS[pose.cheeks], ...CHEEKS_AT),
    placed(drawEye(EYES[left], pose, 1), ...LEFT_EYE_AT),
    flipped(placed(drawEye(EYES[right], pose, -1), ...LEFT_EYE_AT)),
    pose.brows && placed(BROWS[pose.brows], ...BROWS_AT),
    pose.mouth && placed(MOUTHS[pose.mouth], ...MOUTH_AT),
    outfit?.front,
    pose.hands && HANDS[pose.hands],
  );
  const stretched = { ...head, transform: `scale(${1 / pose.stretch} ${pose.stretch})` };
  return stack(
    placed(stretched, ...pose.shift, pose.zoom, pose.tilt),
    prop && placed(prop.drawing, ...prop.at),
  );
}

function stack(...layers: (Drawing | null | undefined)[]): Group {
  return group(...layers.flatMap((layer) => layer ?? []));
}

function drawSprout(level: number, droop: number): Drawing {
  const { height, stem, rightLeaf, leftLeaf, flower } = sproutAt(level);
  return stack(
    stem,
    placed(rightLeaf, 0, -height, 1, droop),
    leftLeaf && placed(leftLeaf, 0, -height, 1, -droop),
    flower && placed(flower, 0, -height),
  );
}

/** In the mirrored eye the pupil is mirrored back, so that both look and glint the same way. */
function drawEye(eye: Eye, pose: Pose, mirror: 1 | -1): Drawing {
  if ('drawing' in eye) return eye.drawing;
  const { x, y } = pupilOffset(eye, ...pose.look);
  const pupil = { parts: [PUPILS[pose.pupils]], transform: `scale(${mirror} 1)` };
  return group(
    eyeball(eye),
    { clip: eye.outline, parts: [placed(pupil, PUPIL_INSET + x * mirror, y, eye.pupil.size)] },
    eyeRim(eye),
  );
}
