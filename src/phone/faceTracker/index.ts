import { VisionCamera, type OrientationManager } from 'react-native-vision-camera';

import { createQueue, quietly } from '@/lib/async';
import type { FaceListener, FaceTracker } from '@/services/faceTracker';

import { createFaceOutput, FRAMES_PER_SECOND } from './faceOutput';

interface FrontCamera {
  start(): Promise<void>;
  stop(): Promise<void>;
}

async function createFrontCamera(report: FaceListener): Promise<FrontCamera> {
  const faces = await createFaceOutput(report);
  const session = await VisionCamera.createCameraSession(false);
  session.addOnErrorListener(() => report(undefined));
  session.addOnInterruptionStartedListener(() => report(undefined));
  let screen: OrientationManager | undefined;

  return {
    async start() {
      // A new one each time, as it misses any turn of the phone while stopped.
      screen = VisionCamera.createOrientationManager('interface');
      screen.startOrientationUpdates((orientation) => {
        faces.output.outputOrientation = orientation;
      });
      // Also each time: on Android, taking a photo unbinds every other user of the camera.
      await session.configure([
        {
          input: 'front',
          outputs: [{ output: faces.output, mirrorMode: 'on' }],
          constraints: [{ fps: FRAMES_PER_SECOND }, { resolutionBias: faces.output }],
        },
      ]);
      faces.output.outputOrientation = screen.currentOrientation ?? 'up';
      await session.start();
    },
    async stop() {
      screen?.stopOrientationUpdates();
      await session.stop();
    },
  };
}

function createFaceTracker(): FaceTracker {
  const inTurn = createQueue();
  const watchers = new Set<FaceListener>();
  const report: FaceListener = (face) => watchers.forEach((watcher) => watcher(face));
  let camera: FrontCamera | undefined;

  async function runCameraIfWatched() {
    await camera?.stop();
    if (watchers.size === 0) return;
    camera ??= await createFrontCamera(report);
    // The watcher may have left while the model was loading.
    if (watchers.size > 0) await camera.start();
  }

  return {
    watch(listener) {
      watchers.add(listener);
      inTurn(runCameraIfWatched).catch(() => report(undefined));
      return () => {
        if (watchers.delete(listener)) quietly(inTurn(runCameraIfWatched));
      };
    },
  };
}

export const faceTracker = createFaceTracker();
