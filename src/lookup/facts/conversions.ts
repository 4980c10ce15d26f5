import { captured, exactly } from '@/lib/phrases';
import { capitalise } from '@/lib/text';

import { spokenNumber, withNumerals } from './numerals';
import { EXACT_TIMES, type Unit, UNIT_GROUPS, YEARS } from './units';

const DECIMALS_SAID_BACK = 6;
const DECIMALS = 2;
// Temperatures pass through kelvin, which leaves 32 °F a hair away from 0 °C.
const ROUNDING_NOISE = 1e-12;
const TRUSTED_DIGITS = 12;

const WANTED_FIRST = exactly(
  'how (many|much) * [are|is] [there] (in|to|per|into) *',
  'how (many|much) * (are|is|make up|make|makes|equal|equals) *',
);
const WANTED_LAST = exactly(
  '[how do i|how do you|how can i|how to] (convert|change|turn) * (in|to|into) *',
  '[what is|what are|how much is|how long is|how far is|how hot is] * (in|to|into) *',
  '* (is|are|equals) how many *',
);

const AMOUNT =
  /^(?:an? )?(minus |negative )?(\d+(?:\.\d+)?)?(?:(?:\/| over )([1-9]\d*))? ?(?:of )?(?:an? )?(\D+)$/;
const FEET_AND_INCHES = /^(\d+) (?:foot|feet|ft) (?:and )?(\d+)(?: inch| inches)?$/;

function amountIn(said: string): { count: number; name: string } {
  const [feet, inches] = captured(FEET_AND_INCHES, said);
  if (inches) return { count: Number(feet) * 12 + Number(inches), name: 'inches' };

  const [, minus, count = 1, parts = 1, name = ''] = AMOUNT.exec(said) ?? [];
  return { count: ((minus ? -1 : 1) * Number(count)) / Number(parts), name };
}

function unitsCalled(fromName: string, toName: string): Unit[] {
  for (const group of UNIT_GROUPS) {
    const from = group.find(({ names }) => names.includes(fromName));
    const to = group.find(({ names }) => names.includes(toName));
    if (from && to && from !== to) return [from, to];
  }
  return [];
}

function spokenAmount(count: number, unit: Unit, decimals: number): string {
  const settled = Math.abs(count) < ROUNDING_NOISE ? 0 : Number(count.toPrecision(TRUSTED_DIGITS));
  return `${spokenNumber(settled, decimals)} ${Math.abs(settled) === 1 ? unit.one : unit.many}`;
}

export async function answerConversion(question: string): Promise<string | undefined> {
  const said = withNumerals(question);
  const [given = '', wanted = ''] = WANTED_FIRST.test(said)
    ? captured(WANTED_FIRST, said).reverse()
    : captured(WANTED_LAST, said);
  const { count, name } = amountIn(given);
  const [from, to] = unitsCalled(name, wanted);
  if (!from || !to) return undefined;

  // The package's tables are large, so it loads on first use like the data.
  const { convert } = await import('convert');
  const result = convert(count * from.size, from.basis).to(to.basis) / to.size;

  const uses = (units: Unit[]) => units.includes(from) || units.includes(to);
  const caveat = uses(YEARS) && uses(EXACT_TIMES) ? ', not counting leap days' : '';
  const amount = capitalise(spokenAmount(count, from, DECIMALS_SAID_BACK));
  return `${amount} is ${spokenAmount(result, to, DECIMALS)}${caveat}.`;
}
