import { clamp, MIDDLE } from './game';

// A turn this small reaches the side with the eyes still comfortably on the screen.
export const FULL_TURN_DEGREES = 18;
const CENTRING_READINGS = 12;
// A change this large is a real turn and is followed at once. Smaller ones are mostly jitter.
const SURE_TURN_DEGREES = 10;
const LEAST_TRUST = 0.25;

/** Turns the camera's jittery readings of head yaw into a steady place on the field. */
export function createHeadSteering() {
  let atRest: number[] = [];
  let centre = 0;
  let turn = 0;

  return {
    /** Takes the way that the head has lately been held as straight ahead. */
    centreOn(yaw: number) {
      atRest = [...atRest, yaw].slice(-CENTRING_READINGS);
      centre = atRest.reduce((sum, reading) => sum + reading) / atRest.length;
      turn = 0;
    },
    aimFor(yaw: number): number {
      const change = yaw - centre - turn;
      turn += change * clamp(Math.abs(change) / SURE_TURN_DEGREES, LEAST_TRUST, 1);
      return MIDDLE + (MIDDLE * turn) / FULL_TURN_DEGREES;
    },
  };
}
