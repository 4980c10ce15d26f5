import {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withDelay,
  withTiming,
  ReduceMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { Vector } from '@/character/parts/drawing';
import { MOUTH_AT, MOUTHS, talkingMouth, type MouthName } from '@/character/parts/mouths';
import { durations } from '@/components/theme/tokens';

import { useSwap } from './blend';
import { Layer } from './Layer';

const MOUTH_REACH: Vector = [54, 64];

type Props = { shape: MouthName | null; opening: SharedValue<number> | null };

export function Mouth({ shape, opening }: Props) {
  const { shown, presence } = useSwap(shape);
  const isOpen = useDerivedValue(() => (opening?.get() ?? 0) > 0);

  // The talking mouth stays through the gap between two words, or the two mouths would flicker.
  const talking = useDerivedValue<number>(() => {
    if (isOpen.get()) return 1;
    const handBack = withTiming(0, { duration: durations.flick });
    return withDelay(durations.quick, handBack, ReduceMotion.Never);
  });

  const resting = useAnimatedStyle(() => ({
    opacity: 1 - talking.get(),
    transform: [
      { scaleX: interpolate(presence.get(), [0, 1], [0.7, 1]) },
      { scaleY: interpolate(presence.get(), [0, 1], [0.3, 1]) },
    ],
  }));
  const speaking = useAnimatedStyle(() => ({
    opacity: talking.get(),
    transform: [
      { scaleX: interpolate(opening?.get() ?? 0, [0, 1], [1.15, 1]) },
      { scaleY: interpolate(opening?.get() ?? 0, [0, 1], [0.35, 1.3]) },
    ],
  }));

  return (
    <>
      <Layer at={MOUTH_AT} reach={MOUTH_REACH} drawing={shown && MOUTHS[shown]} style={resting} />
      <Layer
        at={MOUTH_AT}
        reach={MOUTH_REACH}
        drawing={shown && talkingMouth(shown)}
        style={speaking}
      />
    </>
  );
}
