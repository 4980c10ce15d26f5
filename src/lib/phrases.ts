/**
 * Turns phrases that read like speech into regular expressions. In a phrase, `(a|b)` is a choice,
 * `[a|b]` is a choice that may be left out, `_` is any one word, `*` captures one or more words,
 * and `$` is the end of what was said.
 *
 *     exactly('what is the [current] (time|hour) [right now]')
 *
 * Phrases are the app's own text. The owner's words are only ever matched against them.
 */

const TOKEN = /\[[^\]]+\]|\([^)]+\)|\S+/g;
const WORD_START = '(?:^| )';
const WORD_END = '(?= |$)';

function tokenPattern(written: string): string {
  const token = written.replaceAll('_', '\\S+');
  if (token === '$') return token;
  if (token === '*') return `${WORD_START}(.+?)`;
  if (token.startsWith('[')) return `(?:${WORD_START}(?:${token.slice(1, -1)}))?`;
  if (token.startsWith('(')) return `${WORD_START}(?:${token.slice(1, -1)})`;
  return WORD_START + token;
}

function anyOf(phrases: string[]): string {
  const patterns = phrases.map((phrase) => (phrase.match(TOKEN) ?? []).map(tokenPattern).join(''));
  return `(?:${patterns.join('|')})`;
}

export function exactly(...phrases: string[]): RegExp {
  return new RegExp(`^${anyOf(phrases)}$`, 'i');
}

export function startingWith(...phrases: string[]): RegExp {
  return new RegExp(`^${anyOf(phrases)}${WORD_END}`, 'i');
}

export function endingWith(...phrases: string[]): RegExp {
  return new RegExp(`${anyOf(phrases)}$`, 'i');
}

export function containing(...phrases: string[]): RegExp {
  return new RegExp(anyOf(phrases) + WORD_END, 'i');
}

/** What each `*` of the matching phrase stood for; empty when no phrase matches. */
export function captured(phrases: RegExp, text: string): string[] {
  return phrases.exec(text)?.slice(1).filter(Boolean) ?? [];
}
