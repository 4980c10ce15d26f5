import { describe, expect, it } from 'vitest';

import { geocodeCity, spokenCityName, suggestCities } from '@/lookup/cities';
import type { City } from '@/services/lookup';

const inFull = (city?: City) =>
  city && [city.name, city.region, city.country].filter(Boolean).join(', ');
const suggested = async (typed: string) => (await suggestCities(typed)).map(inFull);

describe('suggesting cities', () => {
  it('offers the five largest that start with what was typed', async () => {
    const cities = await suggested('lond');
    expect(cities).toHaveLength(5);
    expect(cities[0]).toBe('London, England, United Kingdom');
    expect(cities).toContain('London, Ontario, Canada');
  });

  it('puts a whole name before larger cities that only start with it', async () => {
    expect((await suggested('bath'))[0]).toBe('Bath, England, United Kingdom');
  });

  it('narrows as a region is typed', async () => {
    expect(await suggested('Paris, Tex')).toEqual(['Paris, Texas, United States']);
  });

  it('reads a last "st" as the start of a name, and an earlier one as "saint"', async () => {
    expect(await suggested('st')).toContain('Stockholm, Sweden');
    expect(await suggested('st l')).toContain('St. Louis, Missouri, United States');
  });

  it('lists a city once when several of its names match', async () => {
    const cities = await suggested('new york');
    expect(cities.filter((city) => city?.startsWith('New York City'))).toHaveLength(1);
  });

  it.each(['', '  ', '.*', '|', '🌧', 'zzzzq'])('offers nothing for "%s"', async (typed) => {
    expect(await suggested(typed)).toEqual([]);
  });
});

describe('geocoding', () => {
  it('gives the position of a city', async () => {
    expect(await geocodeCity('Oslo')).toMatchObject({ country: 'Norway', lat: 59.91, lon: 10.75 });
  });

  it.each([
    ['Paris', 'Paris, Île-de-France, France'],
    ['Paris, TX', 'Paris, Texas, United States'],
    ['paris in texas', 'Paris, Texas, United States'],
    ['portland me', 'Portland, Maine, United States'],
    ['Portland, Maine, USA', 'Portland, Maine, United States'],
    ['Richmond, CA', 'Richmond, California, United States'],
    ['london uk', 'London, England, United Kingdom'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['TROMSO!', 'Tromsø, Troms, Norway'],
    ['New York', 'New York City, New York, United States'],
    ['Cologne', 'Cologne, North Rhine-Westphalia, Germany'],
    ['Köln', 'Cologne, North Rhine-Westphalia, Germany'],
    ['saint louis', 'St. Louis, Missouri, United States'],
    ['the Netherlands', 'Amsterdam, North Holland, Netherlands'],
    ['Florida', 'Jacksonville, Florida, United States'],
  ])('reads "%s" as %s', async (said, city) => {
    expect(inFull(await geocodeCity(said))).toBe(city);
  });

  it.each(['Paris, Germany', 'Oslo, TX', 'london tomorrow'])(
    'gives no other city when the rest of "%s" does not fit',
    async (said) => {
      expect(await geocodeCity(said)).toBeUndefined();
    },
  );

  it.each([
    '',
    'Stockh',
    'the morning',
    'here',
    'general',
    'home',
    'no',
    'yes',
    'March',
    'the city',
  ])('finds no town in "%s"', async (said) => {
    expect(await geocodeCity(said)).toBeUndefined();
  });

  it('finds a town named like an everyday word once its region is given', async () => {
    expect(inFull(await geocodeCity('Spring, Texas'))).toBe('Spring, Texas, United States');
  });
});

describe('naming a city aloud', () => {
  it.each([
    ['Oslo', 'Oslo'],
    ['Paris', 'Paris'],
    ['Portland', 'Portland, Oregon'],
    ['paris tx', 'Paris, Texas'],
    ['valencia spain', 'Valencia, Spain'],
    ['wyoming michigan', 'Wyoming, Michigan'],
  ])('calls %s "%s"', async (said, spoken) => {
    const city = await geocodeCity(said);
    expect(city && (await spokenCityName(city))).toBe(spoken);
  });
});
