const ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[‘’ʼ`]/g;
const DOTTED_MERIDIEM = /(?<![a-z])([ap])\. ?m\b\.?/g;
// A word is letters and digits; "7:45" and "3.5" stay whole.
const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=\d)[.:](?=\d))+/gu;
const SILENT_MARKS = /['\ufe0f]|(?<=\d),(?=\d{3})/g;

const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const JOINED_LETTERS = /[øæœßłđı]/g;

const CONTRACTIONS: [RegExp, string][] = [
  [/\b(what|when|where|who|how|that|there|here)'?s\b/g, '$1 is'],
  [/\b(it|he|she)'s\b/g, '$1 is'],
  [/\bi'?m\b/g, 'i am'],
  [/\b(you|we|they|what|where)'re\b/g, '$1 are'],
  [/\b(you|they)re\b/g, '$1 are'],
  [/\b(i|you|we|they)'?ve\b/g, '$1 have'],
  [/\b(i|you|we|they|it)'ll\b/g, '$1 will'],
  [/\b(i|you|we|they)'d\b/g, '$1 would'],
  [/\bcan(?:'?t|not)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|could|should|would)n'?t\b/g, '$1 not'],
  [/\blet'?s\b/g, 'let us'],
  [/\bwanna\b/g, 'want to'],
  [/\bgonna\b/g, 'going to'],
];

/** Applies each replacement in turn. */
export function rewritten(text: string, rules: [RegExp, string][]): string {
  return rules.reduce((soFar, [pattern, replacement]) => soFar.replace(pattern, replacement), text);
}

/** The same text on one line, with single spaces and straight apostrophes. */
export function tidy(text: string): string {
  return text.replace(CURLY_APOSTROPHES, "'").replace(/\s+/g, ' ').trim();
}

/** Lower case without accents: "São Tomé" and "sao tome" fold to the same text. */
export function fold(text: string): string {
  return tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(JOINED_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Folded words, without punctuation, apostrophes or emoji. */
export function wordsOf(text: string): string[] {
  return fold(text).replace(SILENT_MARKS, '').match(WORD) ?? [];
}

/** Speech in the one form that phrases are written in: "What's up, José?" is "what is up jose". */
export function plainSpeech(text: string): string {
  const spelledOut = rewritten(fold(text).replace(DOTTED_MERIDIEM, '$1m'), CONTRACTIONS);
  return wordsOf(spelledOut).join(' ');
}

/** Rough, and meant only for comparing two words. */
export function singular(word: string): string {
  return word.replace(/ies$/, 'y').replace(/(?<=...)s$/, '');
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 minute", "3 minutes". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "tea", "tea and toast", "tea, toast and jam". */
export function listed(items: readonly string[], joiner: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}`;
}
