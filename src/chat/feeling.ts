import type { Feeling } from '@/character/tags';
import { containing, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';

// The first match wins, and sympathy comes first: a grin at bad news is the worst mistake.
const CUES: [Feeling, RegExp][] = [
  ['sad', containing('(sad|lonely|heartbreaking|awful|terrible|your loss|grief|sorry to hear)')],
  ['sorry', containing('(sorry|apologies|apologise|apologize|oops|my mistake|i am afraid)')],
  ['calm', containing('(do not worry|no worries|relax|breathe|breath|breaths|calm|peaceful)')],
  ['worried', containing('(oh no|oh dear|worried|careful|stressful|nervous|tough|rough|painful)')],
  ['confused', containing('(not sure|do not know|no idea|confused|puzzled|do not understand)')],
  ['scared', containing('(scary|scared|spooky|frightening|yikes|eek)')],
  ['grumpy', containing('(ugh|yuck|annoying|frustrating|unfair)')],
  ['laughing', containing('(ha|haha|hahaha|hehe|hilarious|funny)')],
  ['proud', containing('(proud|well done|congratulations|congrats|good job|great job|bravo)')],
  ['amazed', containing('(wow|amazing|incredible|fascinating|astonishing)')],
  ['surprised', startingWith('(whoa|gosh|goodness|no way|oh my|blimey)')],
  ['shy', containing('(blush|blushing|flattered|too kind|shucks)')],
  ['loving', containing('(love|adore|hug|hugs|aww|here for you)')],
  ['cheeky', containing('(kidding|joking|cheeky|sneaky|between you and me)')],
  ['determined', containing('you can do (it|this)', '(got this|keep going|do not give up)')],
  ['drowsy', containing('(sleepy|yawn|nap|good night|goodnight|sweet dreams|sleep well)')],
  ['happy', containing('(happy|glad|great|lovely|wonderful|brilliant|fun|exciting|hello|yay)')],
];

const DENIED_WORD = /\b(?:not|never|no) (?:very |so |much |sound )?(?:happy|great|fun\w*|love)\b/g;
const QUESTION = /\?\W*$/;
const EXCLAMATION = /!\W*$/;

export function feelingOf(sentence: string): Feeling {
  const speech = plainSpeech(sentence).replace(DENIED_WORD, 'not');
  const cue = CUES.find(([, words]) => words.test(speech));
  if (cue) return cue[0];
  if (QUESTION.test(sentence)) return 'curious';
  return EXCLAMATION.test(sentence) ? 'happy' : 'talking';
}
