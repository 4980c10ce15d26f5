import { withDigits } from '@/lib/numbers';
import { plainSpeech, rewritten } from '@/lib/text';

const UNIT_SECONDS: Record<string, number> = { w: 604_800, d: 86_400, h: 3600, m: 60, s: 1 };
const UNIT = '(?:week|day|hour|hr|minute|min|second|sec)s?';
const AMOUNT = new RegExp(`(?<![\\d.:])(\\d+(?:\\.\\d+)?) ?(${UNIT}|[hms])\\b`, 'g');
const AMOUNTS_IN_A_ROW = new RegExp(`${AMOUNT.source}(?: (?:and )?${AMOUNT.source})*`);
const NEGATIVE = /(^| )(-|minus |negative )\w/i;
const LEFTOVER_AMOUNT = /\d|\b(half|quarters?|thirds?|point|dozen)\b/;

// In order: each may rely on those before it.
const PLAINER_WAYS: [RegExp, string][] = [
  [/\b(more|extra|additional) /g, ''],
  [/\b(an? )?couple (of )?/g, '2 '],
  [/\b3 quarters? (of )?(an )?hour/g, '45 minutes'],
  [/(\d) point (\d)/g, '$1.$2'],
  [/(\d) and (a |1 )?half\b/g, '$1.5'],
  [/(\d) and (a |1 )?quarter\b/g, '$1.25'],
  [/\b(a |1 )?quarter (of )?(an )?hour/g, '15 minutes'],
  [/\b(a )?half (of )?(an? )?(day|hour|minute|second)/g, '0.5 $4'],
  [/\b(?:an?|another) (week|day|hour|minute|min|second(?! timer| alarm))\b/g, '1 $1'],
  [/(\d) (hour|minute)s? and (a )?half\b/g, '$1.5 $2'],
  [/(\d) (hour|minute)s? and (a )?quarter\b/g, '$1.25 $2'],
  [/(\d hours?(?: and)? \d\d)$/, '$1 minutes'],
  [/(\d minutes?(?: and)? \d\d)$/, '$1 seconds'],
];

function inAmounts(text: string): string {
  const spelledOut = text
    .replace(/(\d) ?(?: 1\/2|½)/g, '$1.5')
    .replace(/\b1\/2|½/g, 'half')
    .replace(/(^| )\.(?=\d)/, ' 0.');
  const plain = withDigits(plainSpeech(spelledOut));
  return rewritten(plain, PLAINER_WAYS);
}

/** The words around a length of time, in plain speech. */
export function withoutDuration(text: string): string {
  return plainSpeech(inAmounts(text).replace(AMOUNTS_IN_A_ROW, ''));
}

/** The one length of time in the words, in seconds. Undefined if any part of it is unclear. */
export function readDuration(text: string): number | undefined {
  const [said] = AMOUNTS_IN_A_ROW.exec(inAmounts(text)) ?? [];
  if (!said || NEGATIVE.test(text) || LEFTOVER_AMOUNT.test(withoutDuration(text))) return undefined;

  let seconds = 0;
  let lastUnit = Infinity;
  for (const [, count, unitName = ''] of said.matchAll(AMOUNT)) {
    const unit = UNIT_SECONDS[unitName.charAt(0)] ?? 0;
    if (unit >= lastUnit) return undefined;
    seconds += Number(count) * unit;
    lastUnit = unit;
  }
  return seconds < 1 ? 0 : Math.round(seconds);
}

/** Where a bare number can only mean minutes: "snooze for ten". */
export function readMinutes(text: string): number | undefined {
  return readDuration(text) ?? readDuration(`${text} minutes`);
}
