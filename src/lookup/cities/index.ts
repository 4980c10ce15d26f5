import type { City } from '@/services/lookup';

import { openAtlas } from './atlas';
import { nameKey } from './nameKey';
import { clearName, findPlace, townsCalled, townsHalfQualified } from './places';

const MOST_SUGGESTIONS = 5;

/** The cities that the owner may be typing, best first. */
export async function suggestCities(typed: string): Promise<City[]> {
  const key = nameKey(typed);
  if (!key) return [];

  const atlas = await openAtlas();
  const towns = [
    ...townsCalled(atlas, key),
    // Some to spare, since one town can match under several of its names.
    ...atlas.largestStartingWith(key, MOST_SUGGESTIONS * 3),
    ...townsHalfQualified(atlas, key),
  ];
  const distinct = new Map(towns.map(({ city }) => [`${city.name} ${city.lat} ${city.lon}`, city]));
  return [...distinct.values()].slice(0, MOST_SUGGESTIONS);
}

/** The city with that whole name. A country gives its capital, and a state its largest city. */
export async function geocodeCity(said: string): Promise<City | undefined> {
  return findPlace(await openAtlas(), said)?.town.city;
}

/** "Oslo", but "Portland, Oregon" where a listener could think of another. */
export async function spokenCityName(city: City): Promise<string> {
  return clearName(await openAtlas(), city);
}
