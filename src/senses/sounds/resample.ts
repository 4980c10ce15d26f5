/**
 * Brings a stream of buffers to one rate. Each new sample is the mean of the stretch of sound that
 * it covers, which also damps the pitches that are too high for the new rate.
 */
export function createResampler(toRate: number) {
  // The sample in the making, carried over from one buffer to the next.
  let sum = 0;
  let filled = 0;

  return (samples: Float32Array, fromRate: number): Float32Array => {
    if (fromRate === toRate) return samples;

    const share = toRate / fromRate;
    const resampled = new Float32Array(Math.ceil(samples.length * share) + 1);
    let count = 0;
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index] ?? 0;
      sum += sample * share;
      filled += share;
      while (filled >= 1) {
        filled -= 1;
        const spill = sample * filled;
        resampled[count++] = sum - spill;
        sum = spill;
      }
    }
    return resampled.subarray(0, count);
  };
}
