import { containing, endingWith, exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';

const AGAIN = '(again|over|once more|one more time|another time)';

const ASKS_AGAIN = containing(
  `(say|tell me|ask|ask me|hear|go over|run) (that|it|this|the question|what you said) [by me|to me] ${AGAIN}`,
  '(repeat|repeating|restate) [over|back|for me] (that|it|yourself|what you|your)',
  '(repeat|restate) the [last|previous] (question|answer|message|thing|sentence|part|words)',
  '(did not|could not|can not) [quite] (hear|catch|get|understand) (that|you|it|what you)',
  '(get|have|give me) that [answer] (again|once more|one more time)',
  'i missed (that|what you)',
  'come again',
);
const ENDS_ASKING_AGAIN = endingWith(
  '(what|thing|words) [did|that|was it|was that] you [just|last] (said|say|ask|asked|mention|mentioned|told me|tell me) [me|to me] [again|before|just now]',
  '(that|it) [to be] repeated',
  `(say|said|tell me|repeat) ${AGAIN}`,
  '(please|you) repeat',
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
      face: 'listening',
      examples: ['Say that again', 'Sorry, what did you say?'],
    },
  ],
  match: whenSaid(ASKS_AGAIN, ENDS_ASKING_AGAIN, PARDON),
  async run(_, talk) {
    if (talk.previousReply.length === 0) return talk.say("I haven't said anything lately.", 'shy');
    for (const { text, face, voice } of talk.previousReply) await talk.say(text, face, voice);
  },
};
