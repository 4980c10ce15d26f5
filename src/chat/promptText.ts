import { tidy } from '@/lib/text';

// Chat templates spell their control tokens with these, as in <|im_start|> and <think>.
const ANGLE_BRACKETS = /[<>]/g;
const PLAIN_LETTERS = /[a-z ]/gi;
const ASCII = /[!-~]/g;

const LETTERS_PER_TOKEN = 4;
const TOKENS_PER_OTHER_CHARACTER = 2;

/** A cautious guess: each digit or mark is a token, and other scripts cost far more than Latin. */
export function tokensIn(text: string): number {
  const rest = text.replace(PLAIN_LETTERS, '');
  const other = rest.replace(ASCII, '').length;
  const letters = text.length - rest.length;
  const marks = rest.length - other;
  return letters / LETTERS_PER_TOKEN + marks + other * TOKENS_PER_OTHER_CHARACTER;
}

/** As many of the items, from the first, as the budget pays for. */
export function fitting<T>(items: readonly T[], budget: number, costOf: (item: T) => number): T[] {
  const kept: T[] = [];
  let spent = 0;
  for (const item of items) {
    spent += costOf(item);
    if (spent > budget) break;
    kept.push(item);
  }
  return kept;
}

/** Someone's words on one line, cut to size, in a form that a model can only read as words. */
export function promptText(text: string, maxTokens: number): string {
  const line = tidy(text).replace(ANGLE_BRACKETS, (bracket) => (bracket === '<' ? '‹' : '›'));
  if (tokensIn(line) <= maxTokens) return line;
  return fitting([...line], maxTokens, tokensIn).join('');
}
