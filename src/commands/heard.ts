import { wakePhraseEnd } from '@/conversation/wakePhrase';
import { plainSpeech, tidy } from '@/lib/text';

/** A turn's words, without the wake phrase and the courtesies around them. */
export interface Heard {
  /** As the owner put them, for what is stored or passed on. */
  text: string;
  /** In plain speech, for matching phrases. */
  plain: string;
}

const OPENINGS = [
  'please|kindly|just|now|so|and|also|well|oh|ok|okay|hey|pistachio|sorry|excuse me',
  '(?:can|could|would|will) you',
  "i(?: would|'?d) like (?:for )?you to|i (?:want|need) you to|go ahead and",
];
const OPENING = new RegExp(`^(?:(?:${OPENINGS.join('|')})[,.!]? )+`, 'i');
const CLOSING = /(?:[,.]? (?:please|thanks|thank you)|, pistachio)*[\s,.!?]*$/i;

export function hear(spoken: string): Heard {
  const words = tidy(spoken).split(' ');
  const addressed = words.slice(wakePhraseEnd(words)).join(' ');
  const text = addressed.replace(CLOSING, '').replace(OPENING, '');
  return { text, plain: plainSpeech(text) };
}
