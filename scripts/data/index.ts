import { trimCities } from './cities';
import { sourcesIn, writeData } from './files';

const folder = process.argv[2];
if (!folder)
  throw new Error('Name the folder with the source packages: see assets/data/CREDITS.md.');

const read = sourcesIn(folder);
writeData('cities', trimCities(read));
