import { tidy } from '@/lib/text';
import { nameKey } from '@/lookup/cities/nameKey';
import { FIELD_BREAK } from '@/lookup/cities/sortedRows';

import { ENGLISH_NAMES, NOT_TOWNS, OTHER_NAMES } from './cityNames';
import { countryKeys, readCountries } from './countryNames';
import type { ReadSource } from './files';
import { CAPITAL, COUNTRIES_OF_STATES, readSettlements, type Settlement } from './geonames';

interface NamedTown extends Settlement {
  shownName: string;
  keys: string[];
}

const SMALLEST_TOWN = 15_000;
// The app speaks English, so its owners are likelier to live in the small towns of these.
const ENGLISH_SPEAKING = [...COUNTRIES_OF_STATES, 'IE', 'NZ'];
const SMALLEST_ENGLISH_SPEAKING_TOWN = 5_000;
const VANISHED = ['PPLH', 'PPLQ', 'PPLW'];

const NAME_TAIL = /(?: City|-si|-shi| \(.*\)|[ -](?:upon|on|am|an der|im|de|del|sur|en)[ -].+)$/;
const REGION_TITLE =
  /^(?:State|Province) of | (?:State|Province|Region|County|Governorate|Oblast)$/;
// Marks of scholarly spelling, as in "Hyderābād" and "Ryazan'", that people leave out in English.
const SCHOLARLY_MARKS = /[\u0304\u0331]|'$/g;
const KEEPS_MACRONS = ['LV', 'LT', 'NZ', 'US'];

// Hermes takes its zones from the phone, and some phones know these only by an older name.
const OLDER_ZONE_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

// GeoNames' codes for the US states are already the postal ones.
const POSTAL_CODES: Record<string, string> = {
  Alberta: 'AB',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'Newfoundland and Labrador': 'NL',
  'Northwest Territories': 'NT',
  'Nova Scotia': 'NS',
  Nunavut: 'NU',
  Ontario: 'ON',
  'Prince Edward Island': 'PE',
  Quebec: 'QC',
  Saskatchewan: 'SK',
  Yukon: 'YT',
  'Australian Capital Territory': 'ACT',
  'New South Wales': 'NSW',
  'Northern Territory': 'NT',
  Queensland: 'QLD',
  'South Australia': 'SA',
  Tasmania: 'TAS',
  Victoria: 'VIC',
  'Western Australia': 'WA',
  'District of Columbia': 'D.C.',
};

const idOf = (town: Settlement) => `${town.countryCode} ${town.name}`;
const keysOf = (names: string[]) => [...new Set(names.map(nameKey))].filter(Boolean);

function isWorthKeeping(town: Settlement): boolean {
  if (VANISHED.includes(town.featureCode) || NOT_TOWNS.includes(idOf(town))) return false;
  const isNear = ENGLISH_SPEAKING.includes(town.countryCode);
  const smallest = isNear ? SMALLEST_ENGLISH_SPEAKING_TOWN : SMALLEST_TOWN;
  return town.featureCode === CAPITAL || town.population >= smallest;
}

function everydaySpelling(name: string, countryCode: string): string {
  if (KEEPS_MACRONS.includes(countryCode)) return tidy(name);
  return tidy(name).normalize('NFD').replace(SCHOLARLY_MARKS, '').normalize('NFC');
}

function withNames(town: Settlement, isLargestOfItsName: boolean): NamedTown {
  const id = isLargestOfItsName ? idOf(town) : '';
  const shownName = ENGLISH_NAMES[id] ?? everydaySpelling(town.name, town.countryCode);
  const names = [shownName, town.name, town.asciiName, ...(OTHER_NAMES[id] ?? [])];
  // "Newcastle" for Newcastle upon Tyne, where GeoNames agrees that people say so.
  const short = town.name.replace(NAME_TAIL, '');
  if (town.alternateNames.includes(short)) names.push(short);
  return { ...town, shownName, keys: keysOf(names) };
}

function regionKeys({ region, regionCode, countryCode }: Settlement): string[] {
  const stateCode = countryCode === 'US' ? regionCode : '';
  return keysOf([region, region.replace(REGION_TITLE, ''), stateCode, POSTAL_CODES[region] ?? '']);
}

/** The first town of each group; the towns come largest first. */
function largestOfEach<Town>(towns: Town[], groupOf: (town: Town) => string): Town[] {
  const largest = new Map<string, Town>();
  for (const town of towns) if (!largest.has(groupOf(town))) largest.set(groupOf(town), town);
  return [...largest.values()];
}

export function trimCities(read: ReadSource) {
  const countries = readCountries(read);
  const kept = largestOfEach(
    readSettlements(read).filter(isWorthKeeping),
    (town) => `${idOf(town)} ${town.region}`,
  );
  const largest = new Set(largestOfEach(kept, idOf));
  const towns = kept.map((town) => withNames(town, largest.has(town)));
  const areas = new Map<string, number>();

  function areaOf(town: NamedTown): number {
    const { countryCode } = town;
    const timeZone = OLDER_ZONE_NAMES[town.timeZone] ?? town.timeZone;
    const country = countries[countryCode]?.name ?? '';
    const repeatsName = nameKey(town.region.replace(REGION_TITLE, '')) === nameKey(town.shownName);
    const region = repeatsName ? '' : everydaySpelling(town.region, countryCode);
    const keys = [regionKeys(town).join(), countryKeys(countryCode, country).join()];
    const area = [region, country, countryCode, timeZone, ...keys].join(FIELD_BREAK);
    const index = areas.get(area) ?? areas.size;
    areas.set(area, index);
    return index;
  }

  function rowsFor(keys: string[], town: NamedTown): string[] {
    const { lat, lon, population } = town;
    const fields = [town.shownName, areaOf(town), lat.toFixed(2), lon.toFixed(2), population];
    return keys.map((key) => [key, ...fields].join(FIELD_BREAK));
  }

  const townRows = towns.flatMap((town) => rowsFor(town.keys, town));

  const capitalRows = Object.entries(countries).flatMap(([code, country]) => {
    const own = towns.filter((town) => town.countryCode === code);
    const capital =
      own.find((town) => town.featureCode === CAPITAL) ??
      own.find((town) => town.name === country.capital);
    return capital ? rowsFor(countryKeys(code, country.name), capital) : [];
  });

  const stateRows = largestOfEach(
    towns.filter((town) => COUNTRIES_OF_STATES.includes(town.countryCode) && town.region),
    (town) => town.region,
  ).flatMap((town) =>
    rowsFor(keysOf([town.region, `${town.region} State`, `State of ${town.region}`]), town),
  );

  console.log(`${towns.length} towns`);
  return {
    towns: townRows.sort(),
    capitals: capitalRows.sort(),
    states: stateRows.sort(),
    areas: [...areas.keys()],
  };
}
