import { createLoudnessGate } from './loudness';

/** YAMNet judges 0.975 s of sound at 16 kHz. The window slides on by blocks of 75 ms. */
export const SAMPLE_RATE = 16_000;
const BLOCK_LENGTH = 1200;
const WINDOW_BLOCKS = 13;

/** The model mistakes a sound that has only begun, so an onset must be this far into the window. */
const BLOCKS_AFTER_ONSET = 3;
/** Its scores swing with a short sound's place in the window, so each gets several hearings. */
const BLOCKS_PER_HEARING = 2;

/** A sound is still in the room, and in the microphone's buffer, a little after it ends. */
const ECHO_LENGTH = SAMPLE_RATE / 4;

/** Cuts a stream of samples into the windows that are worth running the model on. */
export function createWindowCutter(onWindow: (window: Float32Array<ArrayBuffer>) => void) {
  const isLoud = createLoudnessGate();
  const window = new Float32Array(WINDOW_BLOCKS * BLOCK_LENGTH);
  const newestBlock = window.subarray(-BLOCK_LENGTH);
  const loudBlocks = new Array<boolean>(WINDOW_BLOCKS).fill(false);
  let filled = 0;
  let echoLeft = 0;
  let blocksSinceHearing = 0;

  function slideOn() {
    loudBlocks.shift();
    loudBlocks.push(isLoud(newestBlock));
    blocksSinceHearing++;

    const holdsSound = loudBlocks.slice(0, -BLOCKS_AFTER_ONSET).includes(true);
    if (holdsSound && blocksSinceHearing >= BLOCKS_PER_HEARING) {
      blocksSinceHearing = 0;
      onWindow(window.slice());
    }
    window.copyWithin(0, BLOCK_LENGTH);
    filled = 0;
  }

  return {
    add(samples: Float32Array) {
      let rest = samples.subarray(echoLeft);
      echoLeft = Math.max(0, echoLeft - samples.length);
      while (rest.length > 0) {
        const piece = rest.subarray(0, BLOCK_LENGTH - filled);
        rest = rest.subarray(piece.length);
        newestBlock.set(piece, filled);
        filled += piece.length;
        if (filled === BLOCK_LENGTH) slideOn();
      }
    },
    /** Drops the sound so far, and the echo of it that is still to come. */
    forget() {
      window.fill(0);
      loudBlocks.fill(false);
      filled = 0;
      echoLeft = ECHO_LENGTH;
    },
  };
}
