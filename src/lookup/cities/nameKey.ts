import { wordsOf } from '@/lib/text';

const LEADING_THE = /^the /;
// Only before another word: a last "st" may be the start of "Stockholm".
const SHORT_FORM = /\b(st|ste|mt|ft)(?= )/g;
const LONG_FORMS: Record<string, string> = { st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' };

/** The form in which a name is looked up: "St. Louis" and "saint louis" share a key. */
export function nameKey(name: string): string {
  return wordsOf(name.replace('&', ' and '))
    .join(' ')
    .replace(LEADING_THE, '')
    .replace(SHORT_FORM, (short) => LONG_FORMS[short] ?? short);
}
