import { withDigits } from '@/lib/numbers';

const SCALES: Record<string, number> = { thousand: 3, million: 6, billion: 9, trillion: 12 };
const PARTS: Record<string, number> = {
  half: 2,
  third: 3,
  quarter: 4,
  fourth: 4,
  fifth: 5,
  eighth: 8,
  tenth: 10,
};

const DECIMALS_IN_WORDS =
  /\bpoint((?: (?:oh|zero|one|two|three|four|five|six|seven|eight|nine)\b)+)/g;
const SHORT_DECIMALS = /\bpoint (\d\d?)\b/g;
const LOOSE_DECIMALS = /(?:(\d+) |nought |(?<!\d))\.(\d+)/g;
const AND_A_HALF = /(?<![\d.])(\d+) and a half\b/g;
const SCALED = /(\d+(?:\.\d+)?) (thousand|million|billion|trillion)\b/g;
// "To the third" is a power, and "twenty fifth" is not twenty fifths.
const ONE_PART = /\b(?:(?:an?|1) (half|third|quarter|fourth|fifth|eighth|tenth)|half)\b/g;
const SEVERAL_PARTS = /\b(\d+) (third|quarter|fourth|fifth|eighth|tenth)s\b/g;

const SMALLEST_PLAIN_NUMBER = 1e-6;
// Binary fractions go astray in the last digits: 0.1 + 0.2 is 0.30000000000000004.
const TRUSTED_DIGITS = 15;

/** "two point five million" becomes "2500000", and "three quarters" becomes "3/4". */
export function withNumerals(question: string): string {
  const withDecimals = question.replace(
    DECIMALS_IN_WORDS,
    (_, words: string) => `.${withDigits(words.replaceAll('oh', 'zero')).replaceAll(' ', '')}`,
  );
  return withDigits(withDecimals)
    .replace(SHORT_DECIMALS, '.$1')
    .replace(LOOSE_DECIMALS, (_, whole = '0', decimals) => `${whole}.${decimals}`)
    .replace(AND_A_HALF, '$1.5')
    .replace(SCALED, (_, count, scale) => String(Number(`${count}e${SCALES[scale]}`)))
    .replace(ONE_PART, (_, part = 'half') => `1/${PARTS[part]}`)
    .replace(SEVERAL_PARTS, (_, count, part) => `${count}/${PARTS[part]}`);
}

/** "1,250", "minus 4", or "about 3.14" where the value had to be rounded to those decimals. */
export function spokenNumber(value: number, decimals: number): string {
  const size = Math.abs(
    Number.isInteger(value) ? value : Number(value.toPrecision(TRUSTED_DIGITS)),
  );
  const sign = value < 0 ? 'minus ' : '';

  if (size > Number.MAX_SAFE_INTEGER || (size > 0 && size < SMALLEST_PLAIN_NUMBER)) {
    const [digits, power] = size.toExponential(2).split('e').map(Number);
    return `about ${sign}${digits} times 10 to the power of ${String(power).replace('-', 'minus ')}`;
  }

  const rounded = Number(size < 1 ? size.toPrecision(decimals + 1) : size.toFixed(decimals));
  const [whole, fraction] = String(rounded).split('.');
  const digits = [Number(whole).toLocaleString('en-US'), fraction].filter(Boolean).join('.');
  return `${rounded === size ? '' : 'about '}${sign}${digits}`;
}
