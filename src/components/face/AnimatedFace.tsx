import { memo, useMemo } from 'react';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';

import type { Expression } from '@/character/expressions';
import { CANVAS, WHOLE_FACE, type Vector } from '@/character/parts/drawing';

import { FloatingProp } from './Extras';
import { FaceBox } from './FaceBox';
import { Head } from './Head';
import { Layer } from './Layer';
import type { Gaze } from './life';
import { FaceContext } from './faceContext';
import { useFrame } from './useFrame';

/** The drawing's origin, from the middle of the canvas. */
const ORIGIN: Vector = [0, -CANVAS.top - CANVAS.height / 2];

type Props = {
  expression: Expression;
  /** The bond level, from 1 to 10, which the sprout shows. */
  level: number;
  width: number;
  /** While false, no timer or animation runs. */
  active: boolean;
  /** From 0, where the expression's own mouth shows, to 1, wide open in speech. */
  mouth: SharedValue<number>;
  /** Where to look, from -1 to 1, rightwards and downwards. Null leaves the eyes to wander. */
  gaze: Gaze;
};

export const AnimatedFace = memo(function AnimatedFace(props: Props) {
  const { expression, level, width, active, mouth, gaze } = props;
  const reducedMotion = useReducedMotion();
  const lively = active && !reducedMotion;
  const stage = useMemo(() => ({ unit: width / CANVAS.width, lively }), [width, lively]);
  const pose = useFrame(expression, lively);

  return (
    <FaceBox width={width}>
      <FaceContext value={stage}>
        <Layer at={ORIGIN} reach={WHOLE_FACE}>
          <Head
            pose={pose}
            level={level}
            mouth={active ? mouth : null}
            gaze={active ? gaze : null}
          />
          <FloatingProp name={pose.prop} />
        </Layer>
      </FaceContext>
    </FaceBox>
  );
});
