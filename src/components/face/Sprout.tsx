import { useMemo } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import type { Vector } from '@/character/parts/drawing';
import { SPROUT_AT, sproutAt } from '@/character/parts/sprout';

import { SPRINGS, useSprung, useSwap } from './blend';
import { Layer } from './Layer';

const STEM_REACH: Vector = [36, 66];
const TIP_REACH: Vector = [28, 52];

type Props = { level: number; lean: number; droop: number };

export function Sprout({ level, lean, droop }: Props) {
  const { shown, presence } = useSwap(level);
  const sprout = useMemo(() => sproutAt(shown), [shown]);
  const stemAngle = useSprung(lean, SPRINGS.sprout);
  const leafAngle = useSprung(droop, SPRINGS.sprout);

  const stem = useAnimatedStyle(() => ({
    transform: [{ rotate: `${stemAngle.get()}deg` }, { scale: presence.get() }],
  }));
  const right = useAnimatedStyle(() => ({ transform: [{ rotate: `${leafAngle.get()}deg` }] }));
  const left = useAnimatedStyle(() => ({ transform: [{ rotate: `${-leafAngle.get()}deg` }] }));

  const tip: Vector = [0, -sprout.height];
  return (
    <Layer at={SPROUT_AT} reach={STEM_REACH} drawing={sprout.stem} style={stem}>
      <Layer at={tip} reach={TIP_REACH} drawing={sprout.rightLeaf} style={right} />
      <Layer at={tip} reach={TIP_REACH} drawing={sprout.leftLeaf} style={left} />
      <Layer at={tip} reach={TIP_REACH} drawing={sprout.flower} />
    </Layer>
  );
}
