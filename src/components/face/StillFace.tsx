import { memo } from 'react';

import { drawPose } from '@/character/drawPose';
import { expressionsTagged, keyFrame } from '@/character/expressions';
import { VIEW_BOX } from '@/character/parts/drawing';
import type { ExpressionTag } from '@/character/tags';

import { FaceBox } from './FaceBox';
import { Picture } from './Picture';

type Props = { tag: ExpressionTag; level: number; width: number };

export const StillFace = memo(function StillFace({ tag, level, width }: Props) {
  const [usual] = expressionsTagged(tag);
  return (
    <FaceBox width={width}>
      <Picture drawing={drawPose(keyFrame(usual), level)} viewBox={VIEW_BOX} />
    </FaceBox>
  );
});
