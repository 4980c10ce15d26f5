import { wakePhraseEnd } from '@/conversation/wakePhrase';
import { plainSpeech, tidy } from '@/lib/text';

/** A turn's words, without the wake phrase and the courtesies around them. */
export interface Heard {
  /** As the owner put them, for what is stored or passed on. */
  text: string;
  /** In plain speech, for matching phrases. */
  plain: string;
  /** They began with "no", "actually" or the like. */
  isObjection: boolean;
}

/** For phrases: the wish that a request may begin with. */
export const I_WANT_TO = '[i want to|i need to|i would like to|can i|can we|shall we|let us]';

const OPENINGS = [
  'please|kindly|just|now|so|and|also|well|oh|ok|okay|yeah|alright|anyway|by the way|hey|pistachio',
  'sorry|excuse me|actually|oops',
  '(?:no|wait|right)(?=,? (?:remember|forget|set|cancel|call|what|when|where) )',
  '(?:can|could|would|will) you(?: possibly| be able to)?',
  "i(?: would|'?d) like (?:for )?you to|i (?:want|need) you to|go ahead and",
];
const OPENING = new RegExp(`^(?:(?:${OPENINGS.join('|')})[,.!]? )+`, 'i');
const CLOSING = /(?:(?<! say)[,.]? (?:please|thanks|thank you)|, pistachio)*[\s,.!?]*$/i;
const OBJECTION = /^(oh,? )?(no|nope|actually|wait|oops|sorry|that('?s| is) wrong)\b/i;

export function hear(spoken: string): Heard {
  const words = tidy(spoken).split(' ');
  const addressed = words.slice(wakePhraseEnd(words)).join(' ');
  const text = addressed.replace(CLOSING, '').replace(OPENING, '');
  return { text, plain: plainSpeech(text), isObjection: OBJECTION.test(addressed) };
}
