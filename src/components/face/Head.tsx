import { use } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { BROWS, BROWS_AT } from '@/character/parts/brows';
import { CHEEKS, CHEEKS_AT } from '@/character/parts/cheeks';
import { WHOLE_FACE, type Vector } from '@/character/parts/drawing';
import { EYES } from '@/character/parts/eyes';
import { HANDS } from '@/character/parts/hands';
import { OUTFITS } from '@/character/parts/outfits';
import { eyesOf, type Pose } from '@/character/pose';

import { useSprung } from './blend';
import { Feature } from './Extras';
import { Eye } from './Eye';
import { Layer } from './Layer';
import { useBlink, useLook, type Gaze, type Look } from './life';
import { Mouth } from './Mouth';
import { Sprout } from './Sprout';
import { FaceContext } from './faceContext';

const BROWS_REACH: Vector = [130, 52];
const CHEEKS_REACH: Vector = [190, 100];
const BLINK_SQUASH = 0.025;
const SPEECH_STRETCH = 0.015;

/** How far the head goes along with the eyes. */
const HEAD_FOLLOW = 6;

type Props = { pose: Pose; level: number; mouth: SharedValue<number> | null; gaze: Gaze | null };

export function Head({ pose, level, mouth, gaze }: Props) {
  const [left, right] = eyesOf(pose);
  const eyesOpen = 'outline' in EYES[left] || 'outline' in EYES[right];
  const blink = useBlink(eyesOpen);
  const look = useLook(pose.look, gaze, eyesOpen);
  const posture = usePosture(pose, look, blink, mouth);
  const outfit = pose.wears && OUTFITS[pose.wears];

  return (
    <Layer reach={WHOLE_FACE} style={posture}>
      <Feature drawing={outfit?.behind} />
      <Sprout level={level} lean={pose.lean} droop={pose.droop} />
      <Feature at={CHEEKS_AT} reach={CHEEKS_REACH} drawing={pose.cheeks && CHEEKS[pose.cheeks]} />
      <Eye shape={left} pupils={pose.pupils} mirror={1} look={look} blink={blink} />
      <Eye shape={right} pupils={pose.pupils} mirror={-1} look={look} blink={blink} />
      <Feature at={BROWS_AT} reach={BROWS_REACH} drawing={pose.brows && BROWS[pose.brows]} />
      <Mouth shape={pose.mouth} opening={mouth} />
      <Feature drawing={outfit?.front} />
      <Feature drawing={pose.hands && HANDS[pose.hands]} />
    </Layer>
  );
}

function usePosture(
  pose: Pose,
  { x: lookX, y: lookY }: Look,
  blink: SharedValue<number>,
  mouth: Props['mouth'],
) {
  const { unit } = use(FaceContext);
  const x = useSprung(pose.shift[0]);
  const y = useSprung(pose.shift[1]);
  const tilt = useSprung(pose.tilt);
  const zoom = useSprung(pose.zoom);
  const stretch = useSprung(pose.stretch);

  return useAnimatedStyle(() => {
    const tallness =
      stretch.get() - blink.get() * BLINK_SQUASH + (mouth?.get() ?? 0) * SPEECH_STRETCH;
    return {
      transform: [
        { translateX: (x.get() + lookX.get() * HEAD_FOLLOW) * unit },
        { translateY: (y.get() + lookY.get() * HEAD_FOLLOW) * unit },
        { rotate: `${tilt.get()}deg` },
        { scaleX: zoom.get() / tallness },
        { scaleY: zoom.get() * tallness },
      ],
    };
  });
}
