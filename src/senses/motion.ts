import type { Acceleration } from '@/services/device';

const SHAKE_G = 2.5;
const SHAKE_RECOVERY_MS = 2000;
const PICKUP_DEGREES = 20;
const PICKUP_STEADY_MS = 400;
// It must have rested this long, within this angle, before it can be picked up again.
const RESTING_MS = 3000;
const RESTING_DEGREES = 3;

export type Motion = 'pickup' | 'shake';

const strength = ({ x, y, z }: Acceleration) => Math.hypot(x, y, z);

function degreesBetween(a: Acceleration, b: Acceleration): number {
  const cosine = (a.x * b.x + a.y * b.y + a.z * b.z) / (strength(a) * strength(b));
  return (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
}

/** Returns a function to feed with accelerometer readings. */
export function createMotionReader(onMotion: (motion: Motion) => void) {
  let steady: { pose: Acceleration; since: number } | undefined;
  let restingPose: Acceleration | undefined;
  let levelAt = 0;
  let shakenAt = -Infinity;

  return (reading: Acceleration) => {
    const now = Date.now();
    if (strength(reading) > SHAKE_G) {
      if (now - shakenAt > SHAKE_RECOVERY_MS) onMotion('shake');
      shakenAt = now;
      steady = restingPose = undefined;
      return;
    }

    if (!steady || degreesBetween(steady.pose, reading) > RESTING_DEGREES) {
      steady = { pose: reading, since: now };
    } else if (now - steady.since >= RESTING_MS) restingPose = steady.pose;

    if (!restingPose || degreesBetween(restingPose, reading) < PICKUP_DEGREES) levelAt = now;
    else if (now - levelAt >= PICKUP_STEADY_MS) {
      restingPose = undefined;
      onMotion('pickup');
    }
  };
}
