import { captured, exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { soundOf, soundsLike } from './echo';

const PLACES = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th'].map((place) =>
  exactly(`[the] (${place}) [one|1|option|answer]`),
);
const LAST = exactly('[the] last [one|1|option|answer]');
const PADDED = exactly(
  '[i think|i guess|i will say|let us go with|i will go with|i mean|maybe] [it is|its|is it] * [please]',
);
const DENIAL = /\b(no|not|neither|none|or)\b/;
const SMALL_WORDS = /\b(the|a|an|my|your|of|one$)\b/g;

/** An answer without its padding: "I think it's the red one" is "the red one". */
export function bareAnswer(answer: string): string {
  return captured(PADDED, plainSpeech(answer))[0] ?? '';
}

function soundsIn(plain: string): string[] {
  return plain.replace(SMALL_WORDS, '').split(' ').map(soundOf).filter(Boolean);
}

/** Which label an answer picks, by its place or by its words; undefined when that is unclear. */
export function chosenIndex(answer: string, labels: readonly string[]): number | undefined {
  const bare = bareAnswer(answer);
  const place = LAST.test(bare) ? labels.length - 1 : PLACES.findIndex((said) => said.test(bare));
  if (place >= 0 && place < labels.length) return place;

  const said = soundsIn(bare);
  const choices = labels.map((label) => soundsIn(plainSpeech(label)));
  const whole = choices.findIndex((choice) => choice.join('') === said.join(''));
  if (said.length > 0 && whole >= 0) return whole;

  const scores = choices.map(
    (choice) => said.filter((word) => choice.some((own) => soundsLike(word, own))).length,
  );
  const best = Math.max(...scores);
  const isClear =
    best > 0 && best >= said.length / 2 && scores.indexOf(best) === scores.lastIndexOf(best);
  return isClear && !DENIAL.test(bare) ? scores.indexOf(best) : undefined;
}
