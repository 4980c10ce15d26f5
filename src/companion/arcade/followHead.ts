import type { StoreApi } from 'zustand/vanilla';
import { createHeadSteering } from '@/games/steering';
import type { Stop } from '@/lib/async';
import { stopAll } from '@/lib/runWhile';
import { createTimer, SECOND_MS } from '@/lib/time';
import type { FaceTracker } from '@/services/faceTracker';
import { COUNTING_IN, type Status } from './status';

// Shorter than the countdown, so that a game never starts without a face.
const CAMERA_START_MS = 2200;
const FACE_LOST_MS = 550;
const STOP_LOOKING_MS = 30 * SECOND_MS;

/** Steers by the camera. The game waits while the face is lost, and counts in when it is back. */
export function followHead(
  tracker: FaceTracker,
  status: StoreApi<Status>,
  aimAt: (x: number) => void,
): Stop {
  const steering = createHeadSteering();
  const absence = createTimer();

  function waitForFace() {
    status.setState({ phase: 'faceLost' });
    absence.start(STOP_LOOKING_MS, () => status.setState({ phase: 'paused' }));
  }

  absence.start(CAMERA_START_MS, waitForFace);
  const stopCamera = tracker.watch((face) => {
    if (!face) return;
    absence.start(FACE_LOST_MS, waitForFace);
    const { phase } = status.getState();
    if (phase === 'faceLost') status.setState(COUNTING_IN);
    else if (phase === 'countdown') steering.centreOn(face.yaw);
    else aimAt(steering.aimFor(face.yaw));
  });
  return stopAll(stopCamera, absence.cancel);
}
