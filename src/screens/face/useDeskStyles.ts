import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { durations } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { between } from '@/lib/random';
import { MINUTE_MS } from '@/lib/time';

const DRIFT_PT = 6;
const DOZING_OPACITY = 0.55;

const glide = (to: number) => withTiming(to, { duration: durations.gentle });

/** Drifts a few points each minute against burn-in, and dims while the character dozes. */
export function useDeskStyles(isOnStage: boolean) {
  const { stores, conversation } = useCompanion();
  const isSleepy = useStore(stores.mood, (mood) => mood.current === 'sleepy');
  const isDozing = useStore(conversation.state, (state) => state.phase === 'waiting') && isSleepy;
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const opacity = useSharedValue(1);

  useEffect(() => opacity.set(glide(isDozing ? DOZING_OPACITY : 1)), [isDozing, opacity]);

  useEffect(() => {
    if (!isOnStage) return;
    const drifting = setInterval(() => {
      x.set(glide(between(-DRIFT_PT, DRIFT_PT)));
      y.set(glide(between(-DRIFT_PT, DRIFT_PT)));
    }, MINUTE_MS);
    return () => clearInterval(drifting);
  }, [isOnStage, x, y]);

  const drift = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const dimming = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return { drift, dimming };
}
