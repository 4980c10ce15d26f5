import { trimCities } from './cities';
import { trimCountries } from './countries';
import { trimElements } from './elements';
import { trimEncyclopedia } from './encyclopedia';
import { sourcesIn, writeData } from './files';

const folder = process.argv[2];
if (!folder)
  throw new Error('Name the folder with the source packages: see assets/data/CREDITS.md.');

const read = sourcesIn(folder);
const countries = trimCountries(read);

writeData('cities', trimCities(read));
writeData('countries', countries);
writeData('elements', trimElements(read));
writeData('encyclopedia', trimEncyclopedia(read, countries));
