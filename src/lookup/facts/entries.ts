import { FIELD_BREAK, rowsKeyed } from '../cities/sortedRows';

/** How the rows of the encyclopedia mark what they hold. */
export const KINDS = {
  person: 'p',
  place: 'l',
  /** Any other thing with a name, or of which there is just one: the Renaissance, the internet. */
  namedThing: 't',
  /** A word that is mostly a noun. */
  noun: 'n',
  /** A word that is mostly something else. If it can be a noun too, it has a second row. */
  otherWord: 'w',
  sometimesNoun: 's',
} as const;
type Kind = keyof typeof KINDS;

interface Entry {
  spelling: string;
  /** A whole sentence for a name; a definition for a word. */
  text: string;
}

/** The entry of the first of those kinds that the key has. */
export async function findEntry(key: string, ...kinds: Kind[]): Promise<Entry | undefined> {
  const { index, texts } = (await import('@assets/data/encyclopedia.json')).default;
  const rows = rowsKeyed(index, key).map((row) => row.split(FIELD_BREAK));
  const [row] = kinds.flatMap((kind) => rows.filter(([, mark]) => mark === KINDS[kind]));
  if (!row) return undefined;

  const [, , numbers = '', spelling = key] = row;
  const senses = numbers.split(',').map((number) => texts[Number(number)]);
  return { spelling, text: senses.join('. It can also mean ') };
}
