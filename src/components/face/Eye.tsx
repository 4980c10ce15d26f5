import { use, useMemo } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Vector } from '@/character/parts/drawing';
import {
  eyeball,
  eyeRim,
  EYES,
  LEFT_EYE_AT,
  PUPIL_INSET,
  pupilOffset,
  PUPILS,
  type EyeName,
  type OpenEye,
  type PupilName,
} from '@/character/parts/eyes';

import { useSwap } from './blend';
import { Layer } from './Layer';
import type { Look } from './life';
import { FaceContext } from './faceContext';

const EYE_REACH: Vector = [72, 72];
const PUPIL_REACH: Vector = [32, 40];

/** A shut eye is a thin, slightly wider line, a little below the middle of the open one. */
const SHUT = { flatten: 0.87, widen: 0.08, drop: 14 };

type Props = {
  shape: EyeName;
  pupils: PupilName;
  /** 1 for the eye on the left of the screen, and -1 for its mirror image. */
  mirror: 1 | -1;
  look: Look;
  blink: SharedValue<number>;
};

export function Eye({ shape, pupils, mirror, look, blink }: Props) {
  const { unit } = use(FaceContext);
  const { shown, presence } = useSwap(useMemo(() => ({ shape, pupils }), [shape, pupils]));
  const eye = EYES[shown.shape];
  const blinks = 'outline' in eye;

  const closing = useAnimatedStyle(() => {
    const shut = 1 - presence.get() * (blinks ? 1 - blink.get() : 1);
    return {
      transform: [
        { translateY: shut * SHUT.drop * unit },
        { scaleX: mirror * (1 + shut * SHUT.widen) },
        { scaleY: 1 - shut * SHUT.flatten },
      ],
    };
  });

  const [x, y] = LEFT_EYE_AT;
  return (
    <Layer at={[x * mirror, y]} reach={EYE_REACH} style={closing}>
      {blinks ? (
        <Eyeball key={shown.shape} eye={eye} pupils={shown.pupils} mirror={mirror} look={look} />
      ) : (
        <Layer reach={EYE_REACH} drawing={eye.drawing} />
      )}
    </Layer>
  );
}

type EyeballProps = Pick<Props, 'pupils' | 'mirror' | 'look'> & { eye: OpenEye };

/** A view cannot be clipped to a path, so the pupil moves in a slanted band under the rim. */
function Eyeball({ eye, pupils, mirror, look: { x: lookX, y: lookY } }: EyeballProps) {
  const { unit } = use(FaceContext);
  const { top, bottom, slant } = eye.lids;
  const middle = (top + bottom) / 2;

  const looking = useAnimatedStyle(() => {
    const { x, y } = pupilOffset(eye, lookX.get(), lookY.get());
    return {
      transform: [
        { rotate: `${-slant}deg` },
        { translateX: (PUPIL_INSET + x * mirror) * unit },
        { translateY: y * unit },
        { scaleX: eye.pupil.size * mirror },
        { scaleY: eye.pupil.size },
      ],
    };
  });

  return (
    <>
      <Layer reach={EYE_REACH} drawing={eyeball(eye)} />
      <Layer reach={EYE_REACH} style={{ transform: [{ rotate: `${slant}deg` }] }}>
        <Layer
          at={[0, middle]}
          reach={[EYE_REACH[0], bottom - middle]}
          style={{ overflow: 'hidden' }}
        >
          <Layer at={[0, -middle]} reach={PUPIL_REACH} drawing={PUPILS[pupils]} style={looking} />
        </Layer>
      </Layer>
      <Layer reach={EYE_REACH} drawing={eyeRim(eye)} />
    </>
  );
}
