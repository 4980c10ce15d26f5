import { tidy } from '@/lib/text';

import { openAtlas } from './atlas';
import { nameKey } from './nameKey';
import { clearName, findPlace } from './places';

interface Clock {
  timeZone: string;
  /** The words that end the sentence: "in Tokyo", "Pacific time". */
  where: string;
}

// People say "EST" all year round and mean the time in New York.
const NAMED_ZONES = [
  {
    names: 'pacific|pst|pdt|pt|west coast',
    timeZone: 'America/Los_Angeles',
    where: 'Pacific time',
  },
  { names: 'mountain|mst|mdt', timeZone: 'America/Denver', where: 'Mountain time' },
  { names: 'central|cst|cdt|ct', timeZone: 'America/Chicago', where: 'Central time' },
  { names: 'eastern|est|edt|et|east coast', timeZone: 'America/New_York', where: 'Eastern time' },
  { names: 'atlantic', timeZone: 'America/Halifax', where: 'Atlantic time' },
  { names: 'gmt|greenwich mean', timeZone: 'UTC', where: 'Greenwich Mean Time' },
  { names: 'utc|universal|coordinated universal|zulu', timeZone: 'UTC', where: 'Universal Time' },
  { names: 'british|bst', timeZone: 'Europe/London', where: 'British time' },
  { names: 'central european|cet|cest', timeZone: 'Europe/Paris', where: 'Central European time' },
  { names: 'eastern european|eet|eest', timeZone: 'Europe/Athens', where: 'Eastern European time' },
  { names: 'indian|ist', timeZone: 'Asia/Calcutta', where: 'in India' },
  { names: 'japanese|jst', timeZone: 'Asia/Tokyo', where: 'in Japan' },
  { names: 'australian eastern|aest|aedt', timeZone: 'Australia/Sydney', where: 'in Sydney' },
];
const ZONE_WORDS = /( standard| daylight| summer)?( time| time ?zone)?$/;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

async function clockOf(said: string): Promise<Clock | undefined> {
  const key = nameKey(said).replace(ZONE_WORDS, '');
  const zone = NAMED_ZONES.find(({ names }) => names.split('|').includes(key));
  if (zone) return zone;

  const atlas = await openAtlas();
  const place = findPlace(atlas, key);
  if (!place) return undefined;

  const { city, timeZone } = place.town;
  const within = { town: '', state: city.region, country: city.country }[place.kind];
  const name = city.name.includes(within) ? clearName(atlas, city) : `${city.name}, ${within}`;
  return { timeZone, where: `in ${name}` };
}

/** Nothing when it is the same day there as on this phone. */
function dayThere(timeZone: string, now: Date): string {
  const weekday = new Intl.DateTimeFormat('en-US', { timeZone, weekday: 'long' }).format(now);
  switch ((WEEKDAYS.indexOf(weekday) - now.getDay() + 7) % 7) {
    case 0:
      return '';
    case 1:
      return 'tomorrow';
    case 6:
      return 'yesterday';
    default:
      return `on ${weekday}`;
  }
}

/** "It's 7:05 am tomorrow in Tokyo." For a country or a state, it names the city that it chose. */
export async function timeIn(place: string, now: Date): Promise<string | undefined> {
  const clock = await clockOf(place);
  if (!clock) return undefined;

  const { timeZone, where } = clock;
  const time = new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', minute: '2-digit' });
  const sentence = tidy(
    `It's ${time.format(now).toLowerCase()} ${dayThere(timeZone, now)} ${where}`,
  );
  return sentence.endsWith('.') ? sentence : `${sentence}.`;
}
