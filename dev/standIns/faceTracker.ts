import type { FaceSighting, FaceTracker } from '@/services/faceTracker';

const FRAME_MS = 100;

interface FaceTrackerStandIn extends FaceTracker {
  show(face: FaceSighting | undefined): void;
  isWatching(): boolean;
}

export function createFaceTrackerStandIn(): FaceTrackerStandIn {
  const cameras = new Set<ReturnType<typeof setInterval>>();
  let shown: FaceSighting | undefined = { x: 0, y: 0, yaw: 0 };

  return {
    watch(listener) {
      const camera = setInterval(() => listener(shown), FRAME_MS);
      cameras.add(camera);
      return () => {
        clearInterval(camera);
        cameras.delete(camera);
      };
    },
    show(face) {
      shown = face;
    },
    isWatching: () => cameras.size > 0,
  };
}
