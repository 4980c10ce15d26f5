import { useEffect, useMemo } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Gaze } from '@/components/face/life';
import { openSettings } from '@/components/navigation';
import { useCompanion } from '@/components/useCompanion';
import { useSize } from '@/components/useSize';
import type { Point } from '@/lib/point';
import { createTouchReader, isInCorner, type Touch } from '@/senses/touch';

const ACTIONS: { name: string; label: string; touch?: Touch }[] = [
  { name: 'activate', label: 'Tap', touch: 'tap' },
  { name: 'stroke', label: 'Stroke', touch: 'stroke' },
  { name: 'tickle', label: 'Tickle', touch: 'tickle' },
  { name: 'cuddle', label: 'Cuddle', touch: 'cuddle' },
  { name: 'settings', label: 'Open Settings' },
];

export function TouchSurface({ gaze }: { gaze: Gaze }) {
  const { width, height, onLayout } = useSize();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { reactTo } = useCompanion();
  const reader = useMemo(
    () =>
      createTouchReader((touch, at) =>
        touch === 'cuddle' && isInCorner(at, width, height) ? openSettings() : reactTo(touch),
      ),
    [reactTo, width, height],
  );
  useEffect(() => reader.cancel, [reader]);

  function lookAt({ nativeEvent: { locationX: x, locationY: y } }: GestureResponderEvent): Point {
    gaze.set({ x: (2 * x) / width - 1, y: (2 * y) / height - 1 });
    return { x, y };
  }

  function lookAway(finish: () => void) {
    gaze.set(null);
    finish();
  }

  function onAction({ nativeEvent }: AccessibilityActionEvent) {
    const touch = ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.touch;
    if (touch) reactTo(touch);
    else openSettings();
  }

  return (
    <View
      accessible
      role="button"
      aria-label="Pistachio"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => reader.land(lookAt(event))}
      onResponderMove={(event) => reader.move(lookAt(event))}
      onResponderRelease={() => lookAway(reader.lift)}
      onResponderTerminate={() => lookAway(reader.cancel)}
      onLayout={onLayout}
      // Out to the very corners of the glass.
      style={{ position: 'absolute', top: -top, right: -right, bottom: -bottom, left: -left }}
    />
  );
}
