import { captured, containing, endingWith, exactly, startingWith } from '@/lib/phrases';
import { capitalise } from '@/lib/text';
import type { Heard } from '../heard';

const LONGEST_NAME_WORDS = 3;

const ASKS_TO_BE_CALLED = endingWith(
  '(call|calling) me [by the name|by my name] *',
  '(refer to|referring to|address|speak to|know) me (as|by the name|by) *',
  '(to be|rather be) (called|known as|addressed as|referred to as) *',
  '(change|set|update|save) my name (to|as) *',
);
const INTRODUCES = exactly(
  "[hi|hello] my [first] (name is|name's|names) *",
  'i (go by|am called) [the name] [of] *',
  '* is my name',
);
const I_AM_NAME =
  /^(?:[Hh](?:i|ello) )?(?:[Ii] am|[Ii]'?m) (\p{Lu}\p{Ll}+)$|^h(?:i|ello) i(?: am|'?m) (\S+)$/u;
const WANTS_ANOTHER = containing(
  '(change|update) (my name|what you call me|the name you|the name that you)',
  '(call|calling) me [by] (something|a different|a new|another|this)',
);
const AFTERTHOUGHT = / (from now on|instead|in future|now|going forward)$/i;
const NOT_A_NAME = startingWith(
  '(a|an|the|my|your|this|that|it|by|something|anything|what|which|who|how|not|so|very|just)',
  '(at|in|on|when|if|back|later|tomorrow|tonight|now|again|saved|spelled|listed|as|home|here|\\d.*)',
);
const NOT_TELLING = /^(what|who|why|do|did|is|are|tell me)\b|\b(don't|do not|never|stop|what)\b/i;

const ASKS_OWN_NAME = containing(
  '(what|know|remember|say|tell me|guess|have) [is|was|what] my [first|full] name',
  '(think|believe|say) (my name|i am called)',
  '(what|how) [name] [is it] [do|will|would|are|did] you [usually|going to|like to] (call|calling|refer to|address|know) me',
  'name [that] [do|have|did] you [have|use|got] [saved|listed|stored] (for|call|to call|to address) (me|my)',
  'your name for me',
  'who (am i|i am|do you think i am) [to you] $',
  'what am i (called|known as|named)',
);

export const asksOwnName = ({ plain }: Heard) => ASKS_OWN_NAME.test(plain);

export interface Naming {
  /** Undefined when they want another name but have not said which. */
  name: string | undefined;
  /** "Hi, I'm John" may be a visitor's words, so it never replaces the owner's name unasked. */
  isIntroduction: boolean;
}

export function namingIn({ text, plain }: Heard): Naming | undefined {
  const said = text.replaceAll(',', '').replace(AFTERTHOUGHT, '');
  const [requested] = captured(ASKS_TO_BE_CALLED, said);
  const name = requested ?? captured(INTRODUCES, said)[0] ?? captured(I_AM_NAME, said)[0] ?? '';
  const words = name.split(' ');
  if (
    name &&
    words.length <= LONGEST_NAME_WORDS &&
    !NOT_A_NAME.test(name) &&
    !NOT_TELLING.test(said)
  ) {
    return { name: words.map(capitalise).join(' '), isIntroduction: !requested };
  }
  return WANTS_ANOTHER.test(plain) ? { name: undefined, isIntroduction: false } : undefined;
}
