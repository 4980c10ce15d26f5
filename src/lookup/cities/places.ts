import type { Atlas, Town } from './atlas';
import { nameKey } from './nameKey';

/** A place as it was asked for, with the town that stands for it. */
interface Place {
  kind: 'town' | 'state' | 'country';
  town: Town;
}

// "Washington" is the city, but "Florida" is not the town in Cuba.
const OUTSHINES_A_STATE = 250_000;
// "London" needs no more words, but "Portland" does.
const OUTSHINES_A_NAMESAKE = 12;
const PLACED_BY_REGION = ['US', 'CA', 'AU', 'GB'];
const LONGEST_NAME_WORDS = 8;
const LEADING_IN = /^in (the )?/;

// Each is a real town, but said alone ("weather in March") it is far likelier to be the word.
const EVERYDAY_WORDS = new Set(
  (
    'along bar begun best bright buy can center central city college come date forest friendly ' +
    'god goes halfway hit holiday man manage march mon most much of officer police same save ' +
    'send spring street sunrise sunset sunshine than university village wedding welcome'
  ).split(' '),
);

function qualifiersOf({ regionKeys, countryKeys }: Town): string[] {
  const both = regionKeys.flatMap((region) => countryKeys.map((country) => `${region} ${country}`));
  return [...regionKeys, ...countryKeys, ...both];
}

/** Each way to read the words as a name and then a qualifier, the longest name first. */
function readingsOf(atlas: Atlas, key: string): { towns: Town[]; qualifier: string }[] {
  const words = key.split(' ');
  const readings = [];
  for (let length = Math.min(words.length - 1, LONGEST_NAME_WORDS); length > 0; length--) {
    readings.push({
      towns: atlas.townsNamed(words.slice(0, length).join(' ')),
      qualifier: words.slice(length).join(' ').replace(LEADING_IN, ''),
    });
  }
  return readings;
}

/** The towns that "paris" or "paris tx" names in full, best first. */
export function townsCalled(atlas: Atlas, key: string): Town[] {
  const qualified = readingsOf(atlas, key).flatMap(({ towns, qualifier }) => [
    ...towns.filter((town) => qualifiersOf(town).includes(qualifier)),
    // Country codes come last: "Richmond, CA" is in California before it is in Canada.
    ...towns.filter((town) => town.countryCode.toLowerCase() === qualifier),
  ]);
  return [...atlas.townsNamed(key), ...qualified];
}

/** The towns that "paris te" may be on its way to. */
export function townsHalfQualified(atlas: Atlas, key: string): Town[] {
  return readingsOf(atlas, key).flatMap(({ towns, qualifier }) =>
    towns.filter((town) => qualifiersOf(town).some((whole) => whole.startsWith(qualifier))),
  );
}

export function findPlace(atlas: Atlas, said: string): Place | undefined {
  const key = nameKey(said);
  if (EVERYDAY_WORDS.has(key)) return undefined;

  const capital = atlas.capitalOf(key);
  if (capital) return { kind: 'country', town: capital };

  const [town] = townsCalled(atlas, key);
  const largestInState = atlas.largestInState(key);
  if (largestInState && (town?.population ?? 0) < OUTSHINES_A_STATE) {
    return { kind: 'state', town: largestInState };
  }
  return town && { kind: 'town', town };
}

/** The name alone, or with as much more as tells it from its namesakes. */
export function clearName(atlas: Atlas, { name, region, country }: Town['city']): string {
  const towns = atlas.townsNamed(nameKey(name));
  const town = towns.find(({ city }) => city.region === region && city.country === country);
  if (!town) return name;

  const rivals = towns.filter(
    (other) => other !== town && other.population * OUTSHINES_A_NAMESAKE > town.population,
  );
  const meansATown = findPlace(atlas, name)?.town.city.name === name;
  if (meansATown && rivals.length === 0) return name;

  const needsRegion =
    PLACED_BY_REGION.includes(town.countryCode) ||
    rivals.some((rival) => rival.countryCode === town.countryCode);
  return `${name}, ${needsRegion && region ? region : country}`;
}
