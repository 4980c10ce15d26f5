import { nameKey } from '@/lookup/cities/nameKey';
import type { Country } from '@/lookup/facts/countries';

import { ENGLISH_NAMES } from './cityNames';
import { countryKeys, readCountries } from './countryNames';
import type { ReadSource } from './files';
import { COUNTRIES_OF_STATES, readSettlements } from './geonames';

type Names = Record<string, { name: string }>;

const STATE_CAPITAL = 'PPLA';
const TAKES_THE =
  /^United|Republic|Islands$|Territor|^(Bahamas|Comoros|Gambia|Isle|Maldives|Netherlands|Philippines)/;
const BRACKETS = / \(.*\)/;
const LAST_WORD = /\S+$/;

const LANGUAGE_NAMES: Record<string, string> = {
  ff: 'Fula',
  ht: 'Haitian Creole',
  km: 'Khmer',
  lo: 'Lao',
  rw: 'Kinyarwanda',
  si: 'Sinhala',
  so: 'Somali',
  tl: 'Filipino',
  to: 'Tongan',
};

/** Where the source is wrong or out of date, or leaves out what most people there speak. */
const CORRECTIONS: Record<string, Partial<Country>> = {
  AM: { languages: ['Armenian'] },
  AR: { languages: ['Spanish'] },
  AW: { languages: ['Papiamento', 'Dutch'] },
  BF: { languages: ['Mooré', 'Dyula', 'Fula', 'French'] },
  BO: { capital: 'Sucre, though the government sits in La Paz' },
  BQ: { languages: ['Papiamento', 'Dutch'] },
  CH: { languages: ['German', 'French', 'Italian', 'Romansh'] },
  CN: { languages: ['Mandarin Chinese', 'many regional languages'] },
  CV: { languages: ['Cape Verdean Creole', 'Portuguese'] },
  CW: { languages: ['Papiamento', 'Dutch', 'English'] },
  CY: { languages: ['Greek', 'Turkish'] },
  DJ: { languages: ['Somali', 'Afar', 'French', 'Arabic'] },
  DK: { continents: ['Europe'] },
  DZ: { languages: ['Arabic', 'Tamazight'] },
  EH: { capital: '', languages: ['Arabic', 'Spanish'] },
  ES: { languages: ['Spanish', 'in some regions Catalan, Galician or Basque'] },
  ET: { languages: ['Amharic', 'Oromo', 'Somali', 'Tigrinya', 'Afar'] },
  FJ: { languages: ['English', 'Fijian', 'Fiji Hindi'] },
  GE: { capital: 'Tbilisi. The American state of Georgia has Atlanta as its capital' },
  GQ: { capital: 'Ciudad de la Paz, which was built to take over from Malabo' },
  GU: { languages: ['English', 'Chamorro'] },
  HK: { capital: '', languages: ['Cantonese', 'English'] },
  ID: { capital: 'Jakarta, though there are plans to move it to Nusantara' },
  IL: { capital: 'Jerusalem, though its status is disputed', currency: 'Israeli new shekel' },
  IN: { languages: ['Hindi', 'English', 'many regional languages'] },
  MA: { languages: ['Arabic', 'Tamazight'] },
  ME: { languages: ['Montenegrin', 'Serbian', 'Bosnian', 'Albanian', 'Croatian'] },
  MK: { languages: ['Macedonian', 'Albanian'] },
  ML: { languages: ['Bambara', 'French', 'many regional languages'] },
  MN: { capital: 'Ulaanbaatar' },
  MO: { languages: ['Cantonese', 'Portuguese'] },
  MS: { capital: 'Brades in practice, since a volcano buried Plymouth' },
  MU: { languages: ['Mauritian Creole', 'French', 'English'] },
  NE: { languages: ['Hausa', 'Zarma', 'French'] },
  NG: { languages: ['English', 'Hausa', 'Yoruba', 'Igbo', 'many regional languages'] },
  NO: { languages: ['Norwegian'] },
  NR: { capital: 'Yaren in practice, though it has no official one' },
  PE: { languages: ['Spanish', 'Quechua', 'Aymara'] },
  PF: { capital: 'Papeete' },
  PK: { languages: ['Urdu', 'English', 'Punjabi', 'other regional languages'] },
  PS: {
    capital: 'claimed to be East Jerusalem, and the government sits in Ramallah',
    currency: 'Israeli new shekel',
  },
  PW: { languages: ['Palauan', 'English'] },
  PG: { languages: ['Tok Pisin', 'English', 'hundreds of local languages'] },
  SC: { languages: ['Seychellois Creole', 'English', 'French'] },
  SN: { languages: ['Wolof', 'French'] },
  LK: { capital: 'Sri Jayawardenepura Kotte, though much of the government sits in Colombo' },
  SZ: { capital: 'Mbabane, though the king and parliament sit in Lobamba' },
  TL: { languages: ['Tetum', 'Portuguese'] },
  TW: { languages: ['Mandarin Chinese', 'Taiwanese'] },
  US: { capital: 'Washington DC' },
  ZA: {
    capital:
      'Pretoria for the government, Cape Town for parliament and Bloemfontein for the courts',
  },
  ZW: { currency: 'Zimbabwe Gold, used alongside the US dollar' },
};

const spokenName = (name: string) =>
  `${TAKES_THE.test(name) ? 'the ' : ''}${name.replace(BRACKETS, '').replace('St. ', 'Saint ')}`;

function stateWith(name: string, capital: string): Country {
  const keys = [name, `${name} State`, `State of ${name}`].map(nameKey);
  return {
    keys,
    name: spokenName(name),
    capital: spokenName(capital),
    currency: '',
    languages: [],
    continents: [],
  };
}

export function trimCountries(read: ReadSource): Country[] {
  const currencies: Names = JSON.parse(read('countries-list/currencies.min.json'));
  const languages: Names = JSON.parse(read('countries-list/languages.min.json'));
  const continents: Record<string, string> = JSON.parse(read('countries-list/continents.min.json'));

  const countries = Object.entries(readCountries(read)).map(([code, country]) => ({
    keys: countryKeys(code, country.name),
    name: spokenName(country.name),
    capital: spokenName(country.capital),
    currency: (currencies[country.currency[0] ?? '']?.name ?? '')
      .replace(LAST_WORD, (unit) => unit.toLowerCase())
      .replace('&', 'and'),
    languages: country.languages.map((each) => LANGUAGE_NAMES[each] ?? languages[each]?.name ?? ''),
    continents: (country.continents ?? [country.continent]).map((each) => continents[each] ?? ''),
    ...CORRECTIONS[code],
  }));

  const states = readSettlements(read)
    .filter((town) => town.featureCode === STATE_CAPITAL && town.region)
    .filter((town) => COUNTRIES_OF_STATES.includes(town.countryCode))
    .map((town) =>
      stateWith(town.region, ENGLISH_NAMES[`${town.countryCode} ${town.name}`] ?? town.name),
    );

  const inBritain = { currency: 'British pound', continents: ['Europe'] };
  const homeNations = [
    { ...stateWith('England', 'London'), ...inBritain, languages: ['English'] },
    {
      ...stateWith('Scotland', 'Edinburgh'),
      ...inBritain,
      languages: ['English', 'Scots', 'Gaelic'],
    },
    { ...stateWith('Wales', 'Cardiff'), ...inBritain, languages: ['English', 'Welsh'] },
    { ...stateWith('Northern Ireland', 'Belfast'), ...inBritain, languages: ['English', 'Irish'] },
  ];
  return [
    ...countries,
    ...homeNations,
    ...states.filter(({ name }) => !homeNations.some((nation) => nation.name === name)),
  ];
}
