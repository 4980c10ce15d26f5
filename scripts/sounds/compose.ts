/** Renders music and effects as WAV, which has no padding to break a loop or delay a hit. */
import { blips, chime, jingles } from './effects';
import { saveSound } from './ffmpeg';
import { music } from './music';
import { renderLoop, renderOnce } from './score';

const LUFS = { chime: -12, jingle: -18, music: -20, blip: -23 };

saveSound('chime.wav', renderOnce(chime), LUFS.chime);
for (const [name, score] of Object.entries(jingles)) {
  saveSound(`${name}.wav`, renderOnce(score), LUFS.jingle);
}
for (const [name, score] of Object.entries(music)) {
  saveSound(`${name}.wav`, renderLoop(score), LUFS.music);
}
for (const [name, score] of Object.entries(blips)) {
  saveSound(`${name}.wav`, renderOnce(score), LUFS.blip);
}
