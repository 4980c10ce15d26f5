import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { CommonResolutions, VisionCamera, type Frame } from 'react-native-vision-camera';
import { createResizer, type GPUFrame, type Resizer } from 'react-native-vision-camera-resizer';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

import { SECOND_MS } from '@/lib/time';
import type { FaceListener } from '@/services/faceTracker';
import blazeFaceFile from '@assets/models/face_detection_short_range.tflite';

import { faceIn, PICTURE_SIZE, toModelInput } from './blazeFace';

export const FRAMES_PER_SECOND = 10;
const FRAME_MS = SECOND_MS / FRAMES_PER_SECOND;

/** By file URL, because the library cannot read a bundled asset in an Android release. */
async function loadBlazeFace() {
  const { localUri, uri } = await Asset.fromModule(blazeFaceFile).downloadAsync();
  return loadTensorflowModel({ url: localUri ?? uri }, []);
}

function findFace(frame: Frame, resizer: Resizer, model: TfliteModel) {
  'worklet';
  let picture: GPUFrame | undefined;
  try {
    picture = resizer.resize(frame);
    const input = toModelInput(new Float32Array(picture.getPixelBuffer()));
    const [guesses, scores] = model.runSync([input.buffer]);
    return guesses && scores && faceIn(new Float32Array(guesses), new Float32Array(scores));
  } catch {
    return undefined;
  } finally {
    picture?.dispose();
  }
}

/** A camera output that looks for a face on the camera's own thread. No frame ever leaves it. */
export async function createFaceOutput(report: FaceListener) {
  const model = await loadBlazeFace();
  const resizer = await createResizer({
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    scaleMode: 'contain',
    channelOrder: 'rgb',
    pixelLayout: 'interleaved',
    dataType: 'float32',
  });
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    // The resizer mirrors a frame before turning it, which stands a sideways iOS frame on its head.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    enablePreviewSizedOutputBuffers: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
    dropFramesWhileBusy: true,
  });

  const runtime = createWorkletRuntimeForThread(output.thread);
  scheduleOnRuntime(runtime, () => {
    'worklet';
    let dueAt = 0;
    output.setOnFrameCallback((frame) => {
      // Many Android cameras cannot go this slowly. Half a frame of slack lets an early one in.
      const now = performance.now();
      if (now >= dueAt) {
        dueAt = Math.max(dueAt + FRAME_MS, now + FRAME_MS / 2);
        scheduleOnRN(report, findFace(frame, resizer, model));
      }
      frame.dispose();
      return true;
    });
  });

  // The runtime ends once nothing refers to it, so it is kept with its output.
  return { output, runtime };
}
