import { flute, marimba, musicBox, pad } from './instruments';
import type { Score } from './score';

/** A fireside waltz in F major. */
const cosy: Score = {
  stepSeconds: 0.28,
  parts: [
    {
      instrument: marimba,
      level: 1,
      steps: `
        A4 - C5 - F5 -  | E5 - - D5 C5 -  | D5 - F5 - D5 Bb4 | C5 - - - A4 -   |
        Bb4 - D5 - G5 - | F5 - - E5 D5 -  | B4 - D5 - F5 D5  | E5 - - - C5 Bb4 |
        A4 - C5 - F5 -  | G5 - - F5 E5 -  | F5 - A5 - F5 D5  | C#5 - - - F5 -  |
        C5 - A4 - C5 F5 | E5 - G5 - Bb4 - | A4 - - G4 F4 -   | G4 - - - C5 Bb4 |`,
    },
    {
      instrument: marimba,
      level: 0.3,
      steps: `
        F3 - A3+C4 - C4+F4 -  | E3 - A3+C4 - C4+E4 -    |
        Bb3 - D4+F4 - D4+F4 - | F3 - A3+C4 - C4+F4 -    |
        G3 - Bb3+D4 - D4+G4 - | D3 - A3+D4 - D4+F4 -    |
        G3 - B3+D4 - D4+F4 -  | C3 - G3+C4 - Bb3+E4 -   |
        F3 - A3+C4 - C4+F4 -  | E3 - A3+C#4 - C#4+G4 -  |
        D3 - A3+D4 - D4+F4 -  | Bb3 - C#4+F4 - C#4+F4 - |
        C3 - A3+C4 - C4+F4 -  | C3 - G3+C4 - Bb3+E4 -   |
        F3 - A3+C4 - A3+C4 -  | C3 - G3+C4 - Bb3+E4 -   |`,
    },
    {
      instrument: pad,
      level: 0.07,
      steps: `
        F3+A4 - - - - - | E3+A4 - - - - - | D3+F4 - - - - - | C3+F4 - - - - -  |
        D3+G4 - - - - - | D3+F4 - - - - - | G3+F4 - - - - - | G3+E4 - - - - -  |
        F3+A4 - - - - - | E3+A4 - - - - - | D3+F4 - - - - - | Bb3+F4 - - - - - |
        A3+F4 - - - - - | G3+E4 - - - - - | F3+C4 - - - - - | G3+E4 - - - - -  |`,
    },
  ],
};

/** A walking jig in D major, with a flattened seventh for the open road. */
const adventure: Score = {
  stepSeconds: 0.23,
  parts: [
    {
      instrument: flute,
      level: 0.45,
      steps: `
        D5 - A4 D5 - E5   | G5 - E5 C5 - E5  | D5 - B4 G4 A4 B4  | A4 - - - . .    |
        B4 - F#4 B4 - C#5 | D5 - B4 G5 - F#5 | E5 - G5 F#5 E5 D5 | E5 - - - . A4   |
        D5 - A4 D5 - F#5  | G5 - E5 C5 - G5  | B5 - A5 G5 - D5   | F#5 - - - . D5  |
        G5 - F#5 E5 - D5  | C#5 - E5 A5 - G5 | F#5 - E5 D5 - -   | . . . A4 B4 C#5 |`,
    },
    {
      instrument: marimba,
      level: 0.8,
      steps: `
        D3 A3 D4 F#4 D4 A3  | C3 G3 C4 E4 C4 G3   | G3 B3 D4 G4 D4 B3  | D3 A3 D4 F#4 E4 D4  |
        B2 F#3 B3 D4 B3 F#3 | G3 B3 D4 G4 D4 B3   | E3 B3 E4 G4 E4 B3  | A3 C#4 E4 G4 E4 C#4 |
        D3 A3 D4 F#4 D4 A3  | C3 G3 C4 E4 C4 G3   | G3 B3 D4 G4 D4 B3  | B2 F#3 B3 D4 B3 F#3 |
        G3 B3 D4 G4 D4 B3   | A3 C#4 E4 A4 E4 C#4 | D3 A3 D4 F#4 D4 A3 | A2 E3 A3 E4 D4 A3   |`,
    },
    {
      instrument: musicBox,
      level: 0.25,
      steps: `
        . . . . . . | . . . . . . | . . . . . .   | . . . D6 F#6 A5 |
        . . . . . . | . . . . . . | . . . . . .   | . . A5 C#6 E6 . |
        . . . . . . | . . . . . . | . . . . . .   | . . B5 D6 F#6 . |
        . . . . . . | . . . . . . | . . . . A5 D6 | E6 . . . . .    |`,
    },
  ],
};

/** A music-box lullaby in F Lydian, which never quite comes to rest. */
const dreamy: Score = {
  stepSeconds: 0.42,
  parts: [
    {
      instrument: musicBox,
      level: 1,
      steps: `
        E5 - A5 - C6 - - B5  | B5 - G5 - D5 - - -  | D5 - G5 - B5 - - A5 | A5 - E5 - C5 - - - |
        F5 - A5 - E6 - D6 C6 | B5 - - G5 E5 - G5 - | A5 - C6 - G5 - E5 - | D5 - - - - - B4 D5 |`,
    },
    {
      instrument: musicBox,
      level: 0.4,
      steps: `
        F3 C4 A4 . E4 . A4 . | F3 D4 B4 . G4 . B4 . |
        E3 B3 G4 . D4 . G4 . | A3 E4 C5 . G4 . E4 . |
        D3 A3 F4 . C4 . F4 . | E3 B3 G4 . D4 . G4 . |
        F3 C4 A4 . E4 . A4 . | G3 D4 A4 . G4 . . .  |`,
    },
    {
      instrument: pad,
      level: 0.11,
      steps: `
        F3+C4+A4 - - - - - - - | F3+D4+G4 - - - - - - - |
        E3+B3+G4 - - - - - - - | A3+C4+G4 - - - - - - - |
        D3+C4+F4 - - - - - - - | E3+B3+G4 - - - - - - - |
        F3+C4+A4 - - - - - - - | G3+D4+G4 - - - - - - - |`,
    },
  ],
};

export const music = { 'music-cosy': cosy, 'music-adventure': adventure, 'music-dreamy': dreamy };
