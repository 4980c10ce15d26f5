import { containing, endingWith, exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';

export const FOLLOW_UP_MS = 8000;
export const TURN_END_MS = 700;
export const SHORT_ANSWER_END_MS = 350;
export const UNFINISHED_END_MS = 2000;
export const WORDS_TO_INTERRUPT = 2;
export const INTERRUPTIONS_TO_GO_QUIET = 2;

const STOP_WORD = containing('(stop|wait|quiet|hush|shush|shh|enough|cancel|pause)');

const HANGING_END = endingWith(
  '(a|an|the|my|our|your|and|or|but|because|if|than)',
  '(is|are|was|for|to|at|of|in|with|about|by)',
  '(likes|loves|called|named|plus|minus)',
  '(remember|forget) that',
  '(remember|that) i [am]',
);
const BARE_OPENING = exactly(
  '[please|can you|could you] (remember|forget|set|call|call me|tell me|remind me|play)',
  '(please|can you|could you|do not forget|i|i am|so|well)',
);
const WHOLE_ANYWAY = endingWith(
  '(it|this|that) (is|was)',
  'you are',
  '(what|who) * (about|for|of|at|to|with|called)',
  '(undo|no|just) forget that',
);

export function hasStopWord(text: string): boolean {
  return STOP_WORD.test(plainSpeech(text));
}

/** How long a silence ends a turn of these words. */
export function turnEndMs(text: string): number {
  const plain = plainSpeech(text);
  const hangs = HANGING_END.test(plain) && !WHOLE_ANYWAY.test(plain);
  return hangs || BARE_OPENING.test(plain) ? UNFINISHED_END_MS : TURN_END_MS;
}
