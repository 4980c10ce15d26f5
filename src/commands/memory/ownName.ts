import { captured, containing, endingWith, exactly, startingWith } from '@/lib/phrases';
import { capitalise } from '@/lib/text';
import type { Heard } from '../heard';

const LONGEST_NAME_WORDS = 3;

const ASKS_TO_BE_CALLED = endingWith(
  '(call|calling) me [by the name|by my name|is] *',
  '(refer to|referring to|address|speak to|know) me (as|by the name|by) *',
  '(to be|rather be|being) (called|known as|addressed as|referred to as) [by] *',
  '(change|set|update|save) my name (to|as) *',
  '(prefer|like|want) to go by *',
  'name (i go by|to call me) is *',
);
const DIRECT = startingWith(
  '[from now on] [you can|you may|you should|feel free to] [just|start] (call|calling|address|refer)',
  '(change|set|update|save) my name',
  'i (want|like|prefer|would like) to (be|go)',
);
const INTRODUCES = exactly(
  "[hi|hello] [my|the] [first] (name is|nickname is|name's|names) *",
  "(i go by|i am called|i'?m called) [the name] [of] *",
  '* is my name',
  "(hi|hello) (i am|i'?m) *",
);
const WANTS_ANOTHER = containing(
  '(change|update) (my name|my nickname|what you call me|the name you|the name that you)',
  '(call|calling) me [by] (something|a different|a new|another|this)',
);
const AFTERTHOUGHT = / (from now on|instead( of .+)?|in future|now|going forward)$/i;
const NOT_A_NAME = startingWith(
  '(a|an|the|my|your|this|that|it|by|something|anything|what|which|who|how|not|so|very|just)',
  '(at|in|on|when|if|back|later|soon|sometime|today|tomorrow|tonight|now|next|again|saved|spelled|listed|as|home|here|\\d.*)',
);
const NOT_TELLING = /^(what|who|why|do|did|is|are|tell me)\b|\b(don't|do not|never|stop|what)\b/i;

const ASKING = containing(
  '(what|which|who|how|know|remember|recall|say|tell me|guess|read|state|confirm)',
  '(do|did|have) you',
);
const OWN_NAME = containing(
  'my [first|full|current|saved] name',
  '(call|calling|refer to|address|addressing|reference) me [as|by] [what] $',
  'you (know|have) me [saved|listed|down] (as|by|under) $',
  'names? [_] [_] [_] [_] [_] (for|call|with|to|about|address|addressing) me',
  'who (am i|i am|do you think i am) [to you] $',
  '(am i|i am|i be) (called|known as|named|referred to)',
);
const WANTS_IDEAS = containing('(spell|mean|means|good|suggest|change)');

export function asksOwnName({ plain }: Heard): boolean {
  return OWN_NAME.test(plain) && ASKING.test(plain) && !WANTS_IDEAS.test(plain);
}

export interface Naming {
  /** Undefined when they want another name but have not said which. */
  name: string | undefined;
  /** "Call me Sam"; "my name is Sam", which may be a visitor's words; "they call me Sam". */
  manner: 'requested' | 'stated' | 'inPassing';
}

function mannerOf(plain: string): Naming['manner'] {
  if (DIRECT.test(plain)) return 'requested';
  return plain.includes('my name') ? 'stated' : 'inPassing';
}

export function namingIn({ text, plain }: Heard): Naming | undefined {
  const said = text.replaceAll(',', '').replace(AFTERTHOUGHT, '');
  const name = captured(ASKS_TO_BE_CALLED, said)[0] ?? captured(INTRODUCES, said)[0] ?? '';
  const words = name.split(' ');
  if (
    name &&
    words.length <= LONGEST_NAME_WORDS &&
    !NOT_A_NAME.test(name) &&
    !NOT_TELLING.test(said)
  ) {
    return {
      name: words.map(capitalise).join(' '),
      manner: mannerOf(plain),
    };
  }
  return WANTS_ANOTHER.test(plain) ? { name: undefined, manner: 'requested' } : undefined;
}
