import { exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';

const COURTESY = /\b(please|thanks|thank you|pistachio|oh|well|actually)\b/g;
const YES_WORDS = 'yes|yeah|yep|yup|yea|aye|sure|ok|okay|alright|all right|absolutely|definitely';
const NO_WORDS = 'no|nope|nah';

const YES = exactly(
  `(${YES_WORDS}) [${YES_WORDS}] [i do|i am|i am sure|you can|why not|do]`,
  `(${YES_WORDS}) (forget|forget about|delete|open|cancel|change|replace) (it|that|them)`,
  `[${YES_WORDS}] that is the one`,
  `[${YES_WORDS}] (do it|go ahead|go on|of course|correct|that is right|sounds good|let us do it)`,
);
const NO = exactly(
  `(${NO_WORDS}) [${NO_WORDS}|way|need|wait]`,
  `(${NO_WORDS}) (that|it) is (ok|okay|fine|wrong)`,
  `[${NO_WORDS}] (not now|not yet|not really|maybe later|later|keep it|leave it)`,
  `[${NO_WORDS}] [i] do not [know|do that|forget it|delete it]`,
);

/** Only a plain answer counts: "okay, what time is it" is a change of subject, not a yes. */
export function yesOrNo(text: string): boolean | undefined {
  const answer = plainSpeech(plainSpeech(text).replace(COURTESY, ''));
  if (YES.test(answer)) return true;
  return NO.test(answer) ? false : undefined;
}
