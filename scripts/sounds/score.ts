import { SAMPLE_RATE } from './ffmpeg';
import type { Instrument } from './instruments';

interface Part {
  instrument: Instrument;
  level: number;
  /** One word a step: a note (F#4), a chord (C4+E4), "-" to hold or "." to rest. "|" ends a bar. */
  steps: string;
}

export interface Score {
  stepSeconds: number;
  parts: Part[];
}

interface Note {
  start: number;
  samples: Float32Array;
}

const STEP = /[^\s|]+/g;
const PITCH = /[A-G][#b]?\d/g;
const OCTAVE = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const MIDDLE_C_HZ = 261.626;

function hertzOf(pitch: string): number {
  const semitone = OCTAVE.indexOf(pitch.slice(0, -1));
  if (semitone < 0) throw new Error(`Write ${pitch} as one of ${OCTAVE.join(' ')}.`);
  return MIDDLE_C_HZ * 2 ** (Number(pitch.slice(-1)) - 4 + semitone / 12);
}

function samplesIn(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

function stepsOf(part: Part): string[] {
  return part.steps.match(STEP) ?? [];
}

function play(part: Part, stepSeconds: number): Note[] {
  const steps = stepsOf(part);
  return steps.flatMap((step, index) => {
    let end = index + 1;
    while (steps[end] === '-') end++;
    const held = (end - index) * stepSeconds;
    return (step.match(PITCH) ?? []).map(hertzOf).map((hertz) => ({
      start: samplesIn(index * stepSeconds),
      samples: new Float32Array(samplesIn(part.instrument.lasts(held))).map(
        (_, sample) => part.level * part.instrument.wave(hertz, sample / SAMPLE_RATE, held),
      ),
    }));
  });
}

/** Whatever rings on past the end wraps round to the start, so that a loop has no seam. */
function mix(notes: Note[], length: number): Float32Array {
  const track = new Float32Array(length);
  for (const { start, samples } of notes) {
    samples.forEach((sample, offset) => {
      const place = (start + offset) % length;
      track[place] = (track[place] ?? 0) + sample;
    });
  }
  return track;
}

export function renderOnce({ stepSeconds, parts }: Score): Float32Array {
  const notes = parts.flatMap((part) => play(part, stepSeconds));
  return mix(notes, Math.max(...notes.map(({ start, samples }) => start + samples.length)));
}

export function renderLoop({ stepSeconds, parts }: Score): Float32Array {
  const notes = parts.flatMap((part) => play(part, stepSeconds));
  const stepCount = Math.max(...parts.map((part) => stepsOf(part).length));
  return mix(notes, samplesIn(stepCount * stepSeconds));
}
