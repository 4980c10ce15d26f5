import type { City } from '@/services/lookup';

import { FIELD_BREAK, rowsKeyed, rowsStartingWith } from './sortedRows';

export interface Town {
  city: City;
  population: number;
  timeZone: string;
  countryCode: string;
  /** What its region and its country may be called, as name keys. */
  regionKeys: string[];
  countryKeys: string[];
}

export interface Atlas {
  /** Largest first. */
  townsNamed(key: string): Town[];
  largestStartingWith(prefix: string, count: number): Town[];
  capitalOf(countryKey: string): Town | undefined;
  largestInState(stateKey: string): Town | undefined;
}

function largestFirst(rows: string[]): string[] {
  return rows
    .map((row) => ({ row, population: Number(row.slice(row.lastIndexOf(FIELD_BREAK) + 1)) }))
    .sort((a, b) => b.population - a.population)
    .map(({ row }) => row);
}

export async function openAtlas(): Promise<Atlas> {
  const { towns, capitals, states, areas } = (await import('@assets/data/cities.json')).default;

  function townFrom(row: string): Town {
    const [, name = '', area, lat, lon, population] = row.split(FIELD_BREAK);
    const [region = '', country = '', countryCode = '', timeZone = '', regionKeys, countryKeys] =
      areas[Number(area)]?.split(FIELD_BREAK) ?? [];
    return {
      city: { name, region, country, lat: Number(lat), lon: Number(lon) },
      population: Number(population),
      timeZone,
      countryCode,
      regionKeys: regionKeys?.split(',') ?? [],
      countryKeys: countryKeys?.split(',') ?? [],
    };
  }

  return {
    townsNamed: (key) => largestFirst(rowsKeyed(towns, key)).map(townFrom),
    largestStartingWith: (prefix, count) =>
      largestFirst(rowsStartingWith(towns, prefix)).slice(0, count).map(townFrom),
    capitalOf: (countryKey) => rowsKeyed(capitals, countryKey).map(townFrom)[0],
    largestInState: (stateKey) => rowsKeyed(states, stateKey).map(townFrom)[0],
  };
}
