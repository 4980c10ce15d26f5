import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { withDigits } from './numbers';

interface CalendarDate {
  day: number;
  /** From 0, as in Date. */
  month: number;
  year?: number;
}

export const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');
const LEAP_YEAR = 2000;

const UNIT = 'one|two|three|four|five|six|seven|eight|nine';
const COUNT = `${UNIT}|ten|eleven|twelve|[a-z]+teen`;
const DAY = `\\d\\d?(?:st|nd|rd|th)?|(?:(?:twenty|thirty)[ -])?(?:${ORDINALS.join('|')}|${COUNT})|thirtieth|twenty|thirty`;
const MONTH = `(${MONTHS.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\\b`;
const YEAR_END = `(?:oh|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)(?:[ -](?:${UNIT}))?|${COUNT}`;
const YEAR = `(?:,? ((?:19|20)\\d\\d|(?:nineteen|twenty|two thousand(?: and)?) (?:${YEAR_END}))\\b)?`;
const DAY_FIRST = new RegExp(
  `(?<![\\d:])\\b(?:the )?(${DAY}) (?:of )?${MONTH}(?! (?:be|not|have)\\b)${YEAR}`,
  'gi',
);
const MONTH_FIRST = new RegExp(
  `(?<!\\d )\\b${MONTH}\\.? (?:the )?(${DAY})\\b(?![:\\d])${YEAR}`,
  'gi',
);
const WRITTEN_DATE = new RegExp(`\\b(\\d\\d?) (${MONTHS.join('|')})(?: (\\d{4}))?\\b`);

function dayNumber(said: string): number {
  const words = said.toLowerCase().replace('thirtieth', '30').split(/[ -]/);
  return words.reduce(
    (sum, word) => sum + (ORDINALS.indexOf(word) + 1 || parseInt(withDigits(word))),
    0,
  );
}

function written(said: string, saidDay: string, saidMonth: string, saidYear = ''): string {
  const day = dayNumber(saidDay);
  const month = MONTHS.findIndex((name) => name.toLowerCase().startsWith(saidMonth.toLowerCase()));
  const year = withDigits(saidYear).replace('oh', '0').replace(/\D/g, '');
  const exists = day >= 1 && day <= getDaysInMonth(new Date(LEAP_YEAR, month));
  return exists ? `${day} ${MONTHS[month]} ${year}`.trim() : said;
}

/** Writes every date one way: "May 4th" and "the fourth of May" both become "4 May". */
export function withWrittenDates(text: string): string {
  return text
    .replace(DAY_FIRST, (said, day, month, year) => written(said, day, month, year))
    .replace(MONTH_FIRST, (said, month, day, year) => written(said, day, month, year));
}

export function withoutDates(text: string): string {
  return withWrittenDates(text).replace(WRITTEN_DATE, '');
}

export function dateIn(text: string): CalendarDate | undefined {
  const [, day, month, year] = WRITTEN_DATE.exec(withWrittenDates(text)) ?? [];
  if (!month) return undefined;
  return { day: Number(day), month: MONTHS.indexOf(month), year: Number(year) || undefined };
}

/** The next time this day of the year comes, today included. 29 February falls on the 28th. */
export function nextOccurrence({ day, month }: CalendarDate, from: Date): Date {
  const inYear = (year: number) =>
    new Date(year, month, Math.min(day, getDaysInMonth(new Date(year, month))));
  const thisYears = inYear(from.getFullYear());
  return thisYears >= startOfDay(from) ? thisYears : inYear(from.getFullYear() + 1);
}
