import { containing, exactly, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';

const JUST = '[just|already|now|also|definitely|certainly|happily|gladly|always|quickly|gently]';
const SURELY = '[be sure to|make sure to|make sure i|go ahead and|try to|do my best to]';
const I_DID = `i [have] ${JUST} [gone ahead and|went ahead and]`;
const I_AM = `i am ${JUST}`;
const I_WILL = `(i will|i shall|i am going to|i am about to|i promise to|let me) ${JUST} ${SURELY}`;
const IS_NOW = '(is|are|was|has been|have been|will be) [now|all|already]';
const ALARM = '(alarm|alarms|timer|timers|reminder|reminders|countdown)';

/** What a model may claim to do, each with what is said in its place. */
const CLAIMS: { phrases: RegExp[]; truth: string }[] = [
  {
    truth: "I haven't set or changed anything, but you can ask me for an alarm or a timer.",
    phrases: [
      containing(
        `${I_DID} (set|reset|scheduled|rescheduled|snoozed|cancelled|canceled)`,
        `${I_DID} (started|stopped|made|created|got|put) (a|an|the|your|that) ${ALARM}`,
        `${I_AM} (setting|scheduling|cancelling|canceling|counting down)`,
        `${I_WILL} (set|schedule|cancel|snooze|remind|wake|alert|notify|nudge|ping)`,
        `${I_WILL} (let you know|make sure you|ensure you|get you up)`,
        `${ALARM} ${IS_NOW} (set|started|running|scheduled|cancelled|canceled)`,
      ),
      startingWith(`[ok|okay|sure] ${ALARM} (set|started|cancelled|canceled)`),
    ],
  },
  {
    truth: 'I haven\'t saved that, but I will if you start with "remember".',
    phrases: [
      containing(`${I_DID} (saved|stored|noted)`, `${I_WILL} (remember|save|store|note)`),
      exactly('[ok|okay|duly] (noted|saved)'),
    ],
  },
  {
    truth: "I can't actually do that just by chatting.",
    phrases: [
      containing(
        `${I_DID} (called|sent|texted|ordered|booked)`,
        `${I_AM} (calling|sending|playing)`,
        `${I_WILL} (call|send|play|text|order|book)`,
      ),
    ],
  },
];

/** Only commands act. If the sentence claims or promises an action, this is what to say instead. */
export function truthInsteadOf(sentence: string): string | undefined {
  const speech = plainSpeech(sentence);
  return CLAIMS.find(({ phrases }) => phrases.some((phrase) => phrase.test(speech)))?.truth;
}
