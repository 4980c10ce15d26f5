import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, space } from '../theme/tokens';

/** A view that fades in and rises into place when it is mounted. */
export function Appear({ style, ...props }: ViewProps) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: durations.normal })), [shown]);
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * space.sm }],
  }));
  return <Animated.View style={[style, rise]} {...props} />;
}
