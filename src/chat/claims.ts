import { containing, exactly, startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';

const JUST = '[just|already|now|also|definitely|certainly|happily|gladly|always|quickly|gently]';
const SURELY =
  '[be sure to|make sure to|make sure i|go ahead and|try to|do my best to|be happy to]';
const I_DID = `i [have] ${JUST} [gone ahead and|went ahead and|successfully]`;
const I_AM = `(i am|i will be) ${JUST}`;
const PROMISE = 'i will|i shall|i am going to|i am about to|i promise to|let me';
// An offer counts as a promise, since the owner's "yes" would only reach the model again.
const OFFER = 'shall i|would you like me to|want me to|i am happy to|sure i can|of course i can';
const I_WILL = `(${PROMISE}|${OFFER}) ${JUST} ${SURELY}`;
const OKAY = '[ok|okay|sure|sure thing|right|alright|all right|of course|got it|done|yes] [now]';
const IS_NOW = '(is|are|has been|have been|will be) [now|all|already]';
const THAT = '(it|that|this|them|those)';
const THE = '(a|an|the|your|that|some)';
const ALARM = '(alarm|alarms|timer|timers|reminder|reminders|countdown|stopwatch)';

// "Calling Mum.", but not "Playing chess is fun."
const BARE_ANNOUNCEMENT = /^(?:okay |sure )?(?:calling|texting|playing)(?: (?!is |helps)\S+){1,2}$/;

const ABOUT_ALARMS = [
  containing(
    `${I_DID} (set|did set|reset|scheduled|rescheduled|snoozed|cancelled|canceled)`,
    `${I_DID} (started|stopped|made|created|changed|moved|got|put) * ${ALARM}`,
    `${I_AM} (setting|scheduling|cancelling|canceling|counting down|waking you|reminding you)`,
    `${I_AM} (starting|stopping) * ${ALARM}`,
    `${I_WILL} (set|schedule|cancel|snooze|remind|wake|alert|notify|nudge|ping|buzz)`,
    `${I_WILL} (start|stop|make|create|change|move) * ${ALARM}`,
    `${I_WILL} (let you know|get you up|tell you when|check in|check on you|keep track)`,
    `${I_WILL} (make sure|ensure) [that] you`,
    `${I_WILL} give you a [little|gentle|quick] (shout|nudge|ring|buzz|call|reminder|heads up)`,
    `${I_WILL} keep an eye on`,
    'i will not let you (miss|forget|oversleep|sleep)',
    `${ALARM} ${IS_NOW} (set|started|running|stopped|scheduled|cancelled|canceled)`,
    `${ALARM} (for|at) * ${IS_NOW} (set|scheduled|cancelled|canceled)`,
    `(your|the) ${ALARM} [all] (set|will ring|will go off|will sound|will wake)`,
  ),
  startingWith(
    `${OKAY} ${ALARM} (set|started|cancelled|canceled)`,
    `${OKAY} (setting|starting) ${THE} ${ALARM} (for|now)`,
  ),
];

const ABOUT_REMEMBERING = [
  containing(
    `${I_DID} (saved|stored|noted|recorded|memorised|memorized|jotted|logged)`,
    `${I_DID} made a [mental] note`,
    `${I_DID} (written|wrote|got) ${THAT} (down|saved|noted|stored)`,
    `${I_AM} (saving|storing|noting|jotting|making a note)`,
    `${I_WILL} (remember|save|store|note|memorise|memorize|jot|call you)`,
    `${I_WILL} (make|take|keep) a [mental] note`,
    `${I_WILL} write ${THAT} down`,
    `${I_WILL} (keep|bear) [it|that|this] in mind`,
    '(i will not|i will never|i promise not to) forget',
    `${THAT} ${IS_NOW} (saved|noted|in my memory|in my notes)`,
  ),
  startingWith(`${OKAY} [duly] (noted|saved to)`),
  exactly(`${OKAY} saved`),
];

const ABOUT_FORGETTING = [
  containing(
    `${I_DID} (deleted|erased|wiped|removed|cleared) (it|that|them|all|everything|the|your|my)`,
    `${I_DID} forgotten (it|that|all|everything)`,
    `${I_AM} (deleting|erasing|wiping)`,
    `${I_WILL} (forget|delete|erase|wipe|remove)`,
    `consider ${THAT} (forgotten|deleted|erased)`,
    `(it|that|everything|data|memory|memories|notes) ${IS_NOW} (deleted|erased|wiped)`,
  ),
  exactly(`${OKAY} [all] (forgotten|deleted|erased)`),
];

const ABOUT_OTHER_ACTIONS = [
  containing(
    `${I_DID} (called|phoned|rung|dialled|dialed|sent|texted|messaged|emailed|contacted)`,
    `${I_DID} (ordered|booked|reserved|added|updated|opened|searched|arranged)`,
    `${I_DID} (turned|switched|put) (on|off|up|down)`,
    `${I_DID} (turned|switched|put) * (on|off|up|down)`,
    `${I_DID} (taken|took|snapped|placed) ${THE} (photo|picture|selfie|order)`,
    `${I_DID} let * know`,
    `${I_AM} (calling|phoning|ringing|dialling|dialing|sending|texting|messaging|emailing)`,
    `${I_AM} (playing|ordering|booking|adding|opening|searching|turning|switching|putting)`,
    `${I_WILL} (call|phone|ring|dial|send|text|message|email|contact)`,
    `${I_WILL} (play|order|book|reserve|buy|pay|add|update|open|search|arrange|turn|switch|put)`,
    `${I_WILL} (take|snap|place) ${THE} (photo|picture|selfie|order)`,
    `${I_WILL} (do|handle|take care of|get right on|look) ${THAT}`,
    `${I_WILL} take it from here`,
    `${I_WILL} let * know`,
    `${I_WILL} get * on the (phone|line)`,
    `your (message|email|text|order|booking|table) ${IS_NOW} (sent|placed|booked|confirmed)`,
    `(lights|music) (is|are) now (on|off|playing)`,
    `${IS_NOW} (added to|on) your [shopping|to do] (list|calendar)`,
    `consider ${THAT} done`,
  ),
  startingWith(`${OKAY} (now playing|message sent|email sent|text sent)`),
  exactly(
    `${OKAY} (done|all done|all set|you are all set|it is done|sent|will do|on it|i am on it)`,
    `${OKAY} (calling|dialling|texting|sending|playing|ordering|turning|adding) * now`,
  ),
  BARE_ANNOUNCEMENT,
];

// Figures of speech that only look like claims.
const HARMLESS = containing(
  '(call|calling|called) (it|that|this)',
  '(send|sending) [you] [a|some|my|lots of] [big|virtual|leafy] (hug|hugs|love|good vibes)',
  '(play|playing) (along|with you)',
  'put it (this way|another way|simply)',
  'let me (add|remind you) that',
  'i (set out|am just playing)',
);

const TRUTHS: [RegExp[], string][] = [
  [ABOUT_ALARMS, "I haven't set anything just now, but you can ask me for an alarm or a timer."],
  [ABOUT_REMEMBERING, 'I haven\'t saved that. Start with "remember", and I will.'],
  [ABOUT_FORGETTING, "I haven't erased anything, but you can do that in Settings."],
  [
    ABOUT_OTHER_ACTIONS,
    "I can't do that just by chatting. Tap the question mark to see what I can do.",
  ],
];

/** Only commands act. If the sentence claims or promises an action, this is what to say instead. */
export function truthInsteadOf(sentence: string): string | undefined {
  const speech = plainSpeech(sentence).replace(HARMLESS, '');
  return TRUTHS.find(([claims]) => claims.some((claim) => claim.test(speech)))?.[1];
}
