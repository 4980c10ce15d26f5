/** YAMNet judges 0.975 s of sound at 16 kHz. */
export const SAMPLE_RATE = 16_000;
const WINDOW_LENGTH = 15_600;

/** Sound is weighed in blocks of 75 ms. */
const BLOCK_LENGTH = 1200;
const BLOCKS_AFTER_ONSET = 11;
const BLOCKS_BETWEEN_WINDOWS = 3;
const BLOCKS_OF_BACKGROUND = 64;

const QUIET_LEVEL = 0.003;
const RISE_OVER_BACKGROUND = 3;

function levelOf(block: Float32Array): number {
  let energy = 0;
  for (const sample of block) energy += sample * sample;
  return Math.sqrt(energy / block.length);
}

export function createWindowCutter(onWindow: (window: Float32Array<ArrayBuffer>) => void) {
  const window = new Float32Array(WINDOW_LENGTH);
  const block = window.subarray(-BLOCK_LENGTH);
  let filled = 0;
  let levels: number[] = [];
  let due = 0;
  let sinceLoud = Infinity;

  function weighBlock() {
    const level = levelOf(block);
    levels = [...levels, level].slice(-BLOCKS_OF_BACKGROUND);
    const loud = level > Math.max(QUIET_LEVEL, Math.min(...levels) * RISE_OVER_BACKGROUND);
    sinceLoud = loud ? 0 : sinceLoud + 1;
    if (due === 0) {
      if (loud) due = BLOCKS_AFTER_ONSET;
      return;
    }
    if (--due > 0) return;
    onWindow(window.slice());
    if (sinceLoud < 7) due = BLOCKS_BETWEEN_WINDOWS;
  }

  return (samples: Float32Array) => {
    for (let taken = 0; taken < samples.length;) {
      const piece = samples.subarray(taken, taken + BLOCK_LENGTH - filled);
      block.set(piece, filled);
      taken += piece.length;
      filled += piece.length;
      if (filled < BLOCK_LENGTH) return;
      weighBlock();
      window.copyWithin(0, BLOCK_LENGTH);
      filled = 0;
    }
  };
}
