import type { Stop } from '@/lib/async';

/** The owner's face as a mirror in place of the screen would show it. */
export interface FaceSighting {
  /** From -1 at the screen's left to 1 at its right. */
  x: number;
  /** From -1 at the screen's top to 1 at its bottom. */
  y: number;
  /** In degrees, positive when the owner turns towards the screen's right. */
  yaw: number;
}

export type FaceListener = (face: FaceSighting | undefined) => void;

export interface FaceTracker {
  /**
   * Runs the front camera until stopped and reports 10 times a second, with undefined when there
   * is no face or the camera fails. The caller asks for permission first. Frames are never stored.
   */
  watch(listener: FaceListener): Stop;
}
