const SMALL = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = new Map([
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
]);

const UNIT = `(?:${SMALL.slice(1, 10).join('|')})\\b`;
const BELOW_100 = `(?:(?:${TENS.join('|')})(?:[ -]${UNIT})?|${SMALL.join('|')})\\b`;
const SCALE = `(?:${[...SCALES.keys()].join('|')})\\b`;
const BELOW_1000 = `(?:(?:(?:a|${BELOW_100}) )?hundred\\b(?: (?:and )?${BELOW_100})?|${BELOW_100})`;
const SCALED = `(?:a|${BELOW_1000}) ${SCALE}(?: (?:and )?${BELOW_1000}(?: ${SCALE})?)*`;
const NUMBER_IN_WORDS = new RegExp(`\\b(?:${SCALED}|${BELOW_1000})`, 'gi');

function valueOf(numberInWords: string): number {
  let total = 0;
  let group = 0;
  for (const word of numberInWords.toLowerCase().split(/[ -]/)) {
    const scale = SCALES.get(word);
    if (scale) {
      total += (group || 1) * scale;
      group = 0;
    } else if (word === 'hundred') group = (group || 1) * 100;
    else if (TENS.includes(word)) group += (TENS.indexOf(word) + 2) * 10;
    else if (SMALL.includes(word)) group += SMALL.indexOf(word);
  }
  return total + group;
}

/** "a hundred and five" becomes "105". Numbers said in a row stay apart: "seven ten" is "7 10". */
export function withDigits(text: string): string {
  return text.replace(NUMBER_IN_WORDS, (words) => String(valueOf(words)));
}
