import { use, useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Vector } from '@/character/parts/drawing';
import { durations } from '@/components/theme/tokens';
import { between } from '@/lib/random';
import { createTimer } from '@/lib/time';

import { SPRINGS } from './blend';
import { FaceContext } from './faceContext';

// The waits are timers, because a delayed animation would keep the screen drawing frames.
const BLINK_EVERY_MS = [3000, 10_000] as const;
const DART_EVERY_MS = [3500, 9000] as const;
const DART_HOLD_MS = [500, 1400] as const;

const AHEAD = { x: 0, y: 0 };

export type Gaze = SharedValue<{ x: number; y: number } | null>;
export type Look = { x: DerivedValue<number>; y: DerivedValue<number> };

/** Rises from 0 to 1 and back with each blink. */
export function useBlink(eyesOpen: boolean) {
  const { lively } = use(FaceContext);
  const blink = useSharedValue(0);

  useEffect(() => {
    if (!lively || !eyesOpen) return;
    const timer = createTimer();
    function blinkNow() {
      const close = withTiming(1, { duration: durations.flick });
      blink.set(withSequence(close, withTiming(0, { duration: durations.quick })));
      timer.start(between(...BLINK_EVERY_MS), blinkNow);
    }
    timer.start(between(...BLINK_EVERY_MS), blinkNow);
    return timer.cancel;
  }, [blink, eyesOpen, lively]);

  return blink;
}

/** Where the eyes point: at the gaze if there is one, or else darting about the pose's own look. */
export function useLook([poseX, poseY]: Vector, gaze: Gaze | null, eyesOpen: boolean): Look {
  const { lively } = use(FaceContext);
  const dart = useDart(lively && eyesOpen);
  const x = useDerivedValue(() => {
    const target = gaze?.get()?.x ?? poseX + dart.get().x;
    return lively ? withSpring(target, SPRINGS.pupils) : target;
  });
  const y = useDerivedValue(() => {
    const target = gaze?.get()?.y ?? poseY + dart.get().y;
    return lively ? withSpring(target, SPRINGS.pupils) : target;
  });
  return { x, y };
}

function useDart(darting: boolean) {
  const dart = useSharedValue(AHEAD);

  useEffect(() => {
    if (!darting) return;
    const timer = createTimer();
    function lookAway() {
      dart.set({ x: between(-0.8, 0.8), y: between(-0.5, 0.3) });
      timer.start(between(...DART_HOLD_MS), lookBack);
    }
    function lookBack() {
      dart.set(AHEAD);
      timer.start(between(...DART_EVERY_MS), lookAway);
    }
    lookBack();
    return timer.cancel;
  }, [dart, darting]);

  return dart;
}
