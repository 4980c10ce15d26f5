import { endingWith, startingWith } from '@/lib/phrases';
import { plainSpeech, rewritten } from '@/lib/text';

// Recognisers write sums with symbols, which plain speech would drop as punctuation.
const SYMBOLS: [RegExp, string][] = [
  [/[×*·]|(?<=[\d)] ?)x(?= ?[\d(.-])/gi, ' times '],
  [/÷/g, ' divided by '],
  [/(?<=[\d)] ?)\//g, ' over '],
  [/\+/g, ' plus '],
  [/(?<![a-z])[-−–—](?= ?[-−–\d(.√$£€])|(?<=[\d)%²³] ?)[-−–—](?![a-z])/gi, ' minus '],
  [/(?<=\d)!(?=.*\d)/g, ' factorial '],
  [/(?<![a-z\d.])\.(?=\d)/gi, '0.'],
  [/%|\bper cent\b/gi, ' percent '],
  [/\^/g, ' to the power of '],
  [/√/g, ' square root of '],
  [/²/g, ' squared '],
  [/³/g, ' cubed '],
  [/(?<=\d) ?½/g, ' and a half '],
  [/½/g, ' a half '],
  [/¼/g, ' a quarter '],
  [/¾/g, ' 3 quarters '],
  [/°/g, ' degrees '],
  [/&/g, ' and '],
  [/\(/g, ' open bracket '],
  [/\)/g, ' close bracket '],
];

const LEAD_IN = startingWith(
  '(so|and|ok|okay|hey|um|uh|well|please|quick question)',
  '(can|could|would) you',
  '(tell|remind|give|show) me',
  'do you [happen to] know',
  'i (want|need|would like) to know',
  'i (wonder|was wondering)',
  '(find out|work out|figure out|calculate|compute|solve)',
);
const SIGN_OFF = endingWith('(please|for me|to me|again|exactly|roughly|anyway|thanks|thank you)');
const INDIRECT = /^(what|who|where|how (?:big|far|long|much)) (.+) (is|are|was|were)$/;

/** "Do you know what 12 × 7 is, please?" becomes "what is 12 times 7". */
export function plainQuestion(said: string): string {
  const inWords = rewritten(said, SYMBOLS);
  return withoutPoliteness(plainSpeech(inWords)).replace(INDIRECT, '$1 $3 $2');
}

function withoutPoliteness(question: string): string {
  const shorter = question.replace(LEAD_IN, '').replace(SIGN_OFF, '').trim();
  return shorter === question ? question : withoutPoliteness(shorter);
}
