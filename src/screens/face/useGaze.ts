import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useCompanion } from '@/components/useCompanion';
import type { Point } from '@/lib/point';
import { runWhile, stopAll } from '@/lib/runWhile';

/** Where the eyes look. With gaze tracking on that is at the owner, unless a photo needs the camera. */
export function useGaze(isOnStage: boolean) {
  const { services, stores, booth } = useCompanion();
  const gaze = useSharedValue<Point | null>(null);

  useEffect(() => {
    if (!isOnStage) return;
    return runWhile(
      [stores.settings, booth.view],
      () => stores.settings.getState().gazeOn && booth.view.getState().stage === 'closed',
      () =>
        stopAll(
          services.faceTracker.watch((face) => gaze.set(face ?? null)),
          () => gaze.set(null),
        ),
    );
  }, [isOnStage, services, stores, booth, gaze]);

  return gaze;
}
