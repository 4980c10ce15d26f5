import { bell, click, flute, marimba, pip, type Instrument } from './instruments';
import type { Score } from './score';

// Twelve calls last just under 30 s; iOS swaps a longer notification sound for its default.
const CHIME_CALLS = 'G5 C6 E6 G6 - E6 G6 - - - - - | A6 G6 E6 D6 - E6 C6 - - - - - |'.repeat(6);
const CHIME_CHORDS = 'C5+E5 - - - - - E5+G5 - - - - - | F5+A5 - - G5 - - C5+E5 - - - - - |'.repeat(
  6,
);

function solo(instrument: Instrument, stepSeconds: number, steps: string): Score {
  return { stepSeconds, parts: [{ instrument, level: 1, steps }] };
}

export const chime: Score = {
  stepSeconds: 0.2,
  parts: [
    { instrument: bell, level: 1, steps: CHIME_CALLS },
    { instrument: marimba, level: 0.35, steps: CHIME_CHORDS },
  ],
};

/** Short tunes that mark a result. */
export const jingles: Record<string, Score> = {
  right: solo(marimba, 0.08, 'G5 C6 E6'),
  wrong: solo(marimba, 0.2, 'Bb4 F#4'),
  fanfare: {
    stepSeconds: 0.11,
    parts: [
      { instrument: bell, level: 1, steps: 'C5 E5 G5 C6 - A5 B5 D6 C6+E6' },
      { instrument: flute, level: 0.25, steps: 'E4+G4 - - F4+A4 - - G4+B4 - E4+G4+C5 - - - -' },
    ],
  },
  'game-over': solo(marimba, 0.19, 'G5 E5 C5 Ab4+D5 - E4+G4+C5'),
};

/** Single taps and knocks. */
export const blips: Record<string, Score> = {
  shutter: solo(click, 0.09, 'C6 G5'),
  count: solo(pip, 0.1, 'A5'),
  bounce: solo(pip, 0.1, 'D5'),
  collect: solo(pip, 0.06, 'C6 G6'),
  hit: {
    stepSeconds: 0.045,
    parts: [
      { instrument: click, level: 0.12, steps: 'C4' },
      { instrument: pip, level: 1, steps: 'G4+Ab4 Eb4+E4 B3+C4' },
    ],
  },
};
