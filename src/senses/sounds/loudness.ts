/** About -50 dB of full scale: anything softer is a quiet room. */
const QUIET_LEVEL = 0.003;

/** The background is the softest of the latest blocks, so a fan joins it within five seconds. */
const BACKGROUND_BLOCKS = 64;
const RISE_OVER_BACKGROUND = 3;

function levelOf(block: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < block.length; index++) {
    const sample = block[index] ?? 0;
    energy += sample * sample;
  }
  return Math.sqrt(energy / block.length);
}

/** Tells of each block of sound in turn whether it stands out from the room's background. */
export function createLoudnessGate() {
  const levels: number[] = [];

  return (block: Float32Array): boolean => {
    const level = levelOf(block);
    levels.push(level);
    if (levels.length > BACKGROUND_BLOCKS) levels.shift();
    return level > Math.max(QUIET_LEVEL, Math.min(...levels) * RISE_OVER_BACKGROUND);
  };
}
