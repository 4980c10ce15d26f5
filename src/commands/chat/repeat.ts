import { containing, endingWith, exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const AGAIN = '(again|once more|one more time|another time)';

const ASKS_AGAIN = containing(
  `(say|tell me|hear|go over|run) (that|it|this|what you said) [by me|to me] ${AGAIN}`,
  '(repeat|restate) [over|back|for me] (that|it|yourself|what you|your)',
  '(repeat|restate) the [last] (question|answer|thing|sentence|part|words)',

  'i (did not|could not|can not) [quite] (hear|catch|get|understand) (that|you|it|what you)',
  'i missed (that|what you)',
);
const ENDS_ASKING_AGAIN = endingWith(
  '(what|thing|words) [did|that|was it] you [just|last] (said|say|told me|tell me) [to me] [again|before|just now]',
  '(that|it) [to be] repeated [for me]',
  `(say|come|tell me) ${AGAIN}`,
);
const PARDON = exactly(
  '(what|huh|pardon|pardon me|excuse me|sorry|repeat|say what)',
  AGAIN,
  'what was (that|the question) [again]',
);

export const repeat: Command = {
  kind: 'repeat',
  keepsThread: true,
  help: [
    {
      group: 'Chat',
      title: 'Hear it again',
      examples: ['Say that again', 'Sorry, what did you say?'],
    },
  ],
  match: whenSaid(ASKS_AGAIN, ENDS_ASKING_AGAIN, PARDON),
  async run(_, talk) {
    if (talk.previousReply.length === 0) return talk.say("I haven't said anything lately.", 'shy');
    for (const { text, face, voice } of talk.previousReply) await talk.say(text, face, voice);
  },
};
