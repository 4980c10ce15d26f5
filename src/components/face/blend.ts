import { use, useEffect, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type WithSpringConfig,
} from 'react-native-reanimated';

import { durations } from '@/components/theme/tokens';

import { FaceContext } from './faceContext';

export const SPRINGS = {
  head: { duration: durations.gentle, dampingRatio: 0.65 },
  sprout: { duration: 2 * durations.normal, dampingRatio: 0.4 },
  pupils: { duration: durations.quick, dampingRatio: 1 },
  pop: { duration: durations.normal, dampingRatio: 0.65 },
};

/** Follows the target on a spring. */
export function useSprung(target: number, spring: WithSpringConfig = SPRINGS.head) {
  const { lively } = use(FaceContext);
  return useDerivedValue(() => (lively ? withSpring(target, spring) : target));
}

/** Hides a change of part: `presence` falls to 0, `shown` changes, and it springs back to 1. */
export function useSwap<Part>(wanted: Part) {
  const { lively } = use(FaceContext);
  const [shown, setShown] = useState(wanted);
  const presence = useSharedValue(1);
  if (!lively && shown !== wanted) setShown(wanted);

  useEffect(() => {
    if (shown === wanted) {
      presence.set(lively ? withSpring(1, SPRINGS.pop) : 1);
      return;
    }
    presence.set(withTiming(0, { duration: durations.flick }));
    const hidden = setTimeout(() => setShown(wanted), durations.flick);
    return () => clearTimeout(hidden);
  }, [lively, presence, shown, wanted]);

  return { shown, presence };
}
