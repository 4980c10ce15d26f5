import { nameKey } from '@/lookup/cities/nameKey';

import type { ReadSource } from './files';

interface SourceCountry {
  name: string;
  capital: string;
  continent: string;
  continents?: string[];
  currency: string[];
  languages: string[];
}

// The source's own aliases include colonial names, and "Gold Coast" is now a city in Australia.
const OTHER_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'U.A.E.', 'Emirates'],
  AG: ['Antigua'],
  BA: ['Bosnia'],
  CD: ['DR Congo', 'DRC', 'Democratic Republic of Congo'],
  CG: ['Republic of Congo'],
  CI: ["Côte d'Ivoire"],
  CV: ['Cape Verde'],
  CZ: ['Czech Republic'],
  FK: ['Falklands'],
  GB: ['UK', 'U.K.', 'Britain', 'Great Britain'],
  IE: ['Republic of Ireland'],
  KN: ['Saint Kitts'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  MO: ['Macau'],
  NL: ['Holland'],
  SJ: ['Svalbard'],
  SZ: ['Swaziland'],
  TL: ['Timor-Leste'],
  TR: ['Turkey'],
  TT: ['Trinidad'],
  US: ['US', 'U.S.', 'USA', 'U.S.A.', 'America', 'United States of America'],
  VA: ['Vatican'],
};

export function readCountries(read: ReadSource): Record<string, SourceCountry> {
  return JSON.parse(read('countries-list/countries.min.json'));
}

export function countryKeys(code: string, name: string): string[] {
  return [name, ...(OTHER_NAMES[code] ?? [])].map(nameKey);
}
