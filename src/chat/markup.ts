import { startingWith } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';

const THINKING = /<(think|thinking|tool_call)>[\s\S]*?(?:<\/\1>|$)/gi;
const CODE_BLOCK = /```[\s\S]*?(?:```|$)/g;
// A small model may run on past its own turn and write the owner's next one.
const NEXT_TURN = /(?:<\||\n\s*(?:user|human|friend|owner):)[\s\S]*/i;
const SPEAKER = /^[ *]*(?:pistachio|assistant)\**:\**/gim;
const TAG = /<\/?[a-z][^<>\n]*>|<\/?[a-z]+$/gi;
const LINK = /!?\[([^\]\n]*)\]\([^)\n]*\)/g;
const LINE_MARKER = /^[ \t]*(?:[-+*•–>]|#+)[ \t]+/gm;
const TIMES_SIGN = /(?<=\d) ?\* ?(?=\d)/g;
const EMPHASIS = /[*`]|~~|\b_+|_+\b/g;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu;
const EMOJI_JOINER = /\u200d|\ufe0f|\u20e3/g;
const EMOTICON = /(?<=^|\s)(?:[:;]-?[()DP]|<3)(?![\p{L}\p{N}])/gu;
const SPACE_BEFORE_MARK = / +(?=[.,!?;:](?!\w))/g;

const LIST_NUMBER = /(?<=^|[\s*])(\d{1,2})[.)]\** /g;
const ASIDE = /(?<!\*)\*[^*\s][^*\n]*\*(?!\*)|\b_[^_\n]+_\b|\([^()\n]*\)|\[[^[\]\n]*\]/g;
const CLOSED_SPAN = /\*\*[^*\n]+\*\*|\*[^*\s][^*\n]*\*|\([^()\n]*\)|\[[^[\]\n]*\]|<[^<>\n]*>/g;
const OPEN_SPAN = /(?:\*+|[([]|<\/?)(?:\p{L}.*)?$/u;
const BETWEEN_SENTENCES = /(?:^|[.!?:\n])[^\p{L}\p{N}]*$/u;
const STARTS_IN_LOWER_CASE = /^.\p{Ll}/u;

const GESTURE = startingWith(
  '(smiles|smiling|grins|grinning|laughs|laughing|giggles|giggling|chuckles|chuckling)',
  '(sighs|nods|winks|shrugs|blushes|gasps|yawns|whispers|pauses|blinks|beams|ponders)',
  '(wiggles|rustles|tilts|leans|bounces|perks up|clears throat|waves)',
);

/** Counts from "1.", so that the answer in "12. That is a dozen." is not taken for a marker. */
function withoutListNumbers(text: string): string {
  let next = 1;
  return text.replace(LIST_NUMBER, (marker, number: string, at: number) => {
    if (Number(number) !== next || !BETWEEN_SENTENCES.test(text.slice(0, at))) return marker;
    next += 1;
    return '\n';
  });
}

/** Drops "*giggles*" and "(leans in)", but keeps the words of "I *love* it (a lot)". */
function withoutStageDirections(text: string): string {
  return text.replace(ASIDE, (aside, at: number) => {
    const standsAlone =
      STARTS_IN_LOWER_CASE.test(aside) && BETWEEN_SENTENCES.test(text.slice(0, at));
    return standsAlone || GESTURE.test(plainSpeech(aside)) ? '' : aside;
  });
}

/** The text up to any bracket or asterisk still open, whose meaning is not known yet. */
export function settledPart(text: string): string {
  const masked = text.replace(CLOSED_SPAN, (span) => ' '.repeat(span.length));
  return text.slice(0, OPEN_SPAN.exec(masked)?.index);
}

/** What a model wrote, less all that is not meant to be said. List items keep their own lines. */
export function withoutMarkup(text: string): string {
  const prose = text
    .replace(THINKING, '')
    .replace(CODE_BLOCK, '\n')
    .replace(NEXT_TURN, '\n')
    .replace(SPEAKER, '')
    .replace(TAG, ' ')
    .replace(LINK, '$1')
    .replace(LINE_MARKER, '')
    .replace(TIMES_SIGN, ' times ')
    .replace(EMOJI_JOINER, '')
    .replace(EMOJI, ' ')
    .replace(EMOTICON, '');
  return withoutListNumbers(withoutStageDirections(prose))
    .replace(EMPHASIS, '')
    .replace(SPACE_BEFORE_MARK, '');
}
