import { spawnSync } from 'node:child_process';

export const SAMPLE_RATE = 22_050;

const RAW_MONO = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const OVERALL_LOUDNESS = /Integrated loudness:\s+I:\s+(\S+) LUFS/;

function ffmpeg(args: string[], input?: Float32Array) {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-y', ...args], { input });
  if (result.status !== 0) throw result.error ?? new Error(String(result.stderr));
  return result;
}

/** In LUFS. The meter needs 400 ms of sound, so a shorter one is padded. */
function loudnessOf(samples: Float32Array): number {
  const meter = ['-af', 'apad=whole_dur=0.5,ebur128', '-f', 'null', '-'];
  const { stderr } = ffmpeg([...RAW_MONO, '-i', '-', ...meter], samples);
  return Number(OVERALL_LOUDNESS.exec(String(stderr))?.[1]);
}

export function readSound(path: string, filters: string[]): Float32Array {
  const { stdout } = ffmpeg(['-i', path, '-af', filters.join(','), ...RAW_MONO, '-']);
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

export function saveSound(fileName: string, samples: Float32Array, lufs: number): void {
  const level = ['-af', `volume=${lufs - loudnessOf(samples)}dB`];
  const output = ['-q:a', '2', '-bitexact', `assets/sounds/${fileName}`];
  ffmpeg([...RAW_MONO, '-i', '-', ...level, ...output], samples);
}
