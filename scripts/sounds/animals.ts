/** Cuts the animal calls from their recordings. assets/sounds/CREDITS.md says where to get them. */
import { join } from 'node:path';

import type { Animal } from '@/character/tags';

import { readSound, SAMPLE_RATE, saveSound } from './ffmpeg';

const LUFS = -18;
const FADE_IN_SECONDS = 0.01;
const FADE_OUT_SHARE = 0.15;
const PAUSE_SECONDS = 0.15;
// A phone cannot play rumble, so left in it would make a deep call measure louder than it sounds.
const RUMBLE_HZ = 180;

interface Take {
  file: string;
  from: number;
  to: number;
  /** A very short call is repeated. */
  times?: number;
}

const TAKES: Record<Animal, Take> = {
  camel: { file: 'audio/actor/fauna/movement/camel_10.ogg', from: 0.08, to: 1.15 },
  cat: { file: 'Animal/Meow.wav', from: 0, to: 0.59, times: 2 },
  cow: { file: 'audio/actor/fauna/animal/cattle_06.ogg', from: 0.12, to: 2.35 },
  cricket: { file: 'Animal/Crickets.wav', from: 0.1, to: 2.6 },
  dog: { file: 'audio/voice/global/civ_dog_bark.ogg', from: 0.02, to: 0.42, times: 2 },
  duck: { file: 'Animal/Duck.wav', from: 0, to: 0.26, times: 3 },
  elephant: { file: 'audio/actor/fauna/animal/elephant_death1.ogg', from: 0.45, to: 2.45 },
  goat: { file: 'audio/actor/fauna/death/goat_15.ogg', from: 0.78, to: 1.64, times: 2 },
  goose: { file: 'Animal/Goose.wav', from: 0, to: 0.37, times: 3 },
  hen: { file: 'audio/actor/fauna/animal/chicken_10.ogg', from: 0.4, to: 2.2 },
  horse: { file: 'Animal/Horse.wav', from: 0, to: 1.31 },
  lion: { file: 'audio/actor/fauna/animal/lion_attack2.ogg', from: 0.05, to: 2.6 },
  owl: { file: 'Animal/Owl.wav', from: 0, to: 0.73, times: 2 },
  pig: { file: 'audio/actor/fauna/animal/pig_11.ogg', from: 0, to: 0.15, times: 4 },
  rooster: { file: 'Animal/Rooster.wav', from: 0, to: 1.55 },
  'sea-lion': { file: 'Animal/SeaLion.mp3', from: 0.1, to: 1.38 },
  sheep: { file: 'audio/actor/fauna/animal/sheep_10.ogg', from: 0, to: 1.11 },
  wolf: { file: 'Animal/WolfHowl.wav', from: 0, to: 2.75 },
};

function cut(folder: string, { file, from, to, times = 1 }: Take): Float32Array {
  const seconds = to - from;
  const fadeOut = seconds * FADE_OUT_SHARE;
  return readSound(join(folder, file), [
    `aresample=${SAMPLE_RATE}`,
    `highpass=${RUMBLE_HZ}`,
    `atrim=${from}:${to},asetpts=PTS-STARTPTS`,
    `afade=in:d=${FADE_IN_SECONDS},afade=out:st=${seconds - fadeOut}:d=${fadeOut}`,
    `apad=whole_dur=${seconds + PAUSE_SECONDS}`,
    `aloop=${times - 1}:size=${Math.floor((seconds + PAUSE_SECONDS) * SAMPLE_RATE)}`,
  ]);
}

const folder = process.argv[2];
if (!folder) throw new Error('Name the folder that holds the recordings.');

for (const [animal, take] of Object.entries(TAKES)) {
  saveSound(`${animal}.mp3`, cut(folder, take), LUFS);
}
