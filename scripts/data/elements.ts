import type { ChemicalElement } from '@/lookup/facts/elements';

import type { ReadSource } from './files';

interface SourceElement {
  atomicNumber: number;
  symbol: string;
  name: string;
  /** "1.00794(4)", or [98] for an element with no stable isotope. */
  atomicMass: string | number[];
}

// British spellings, and the masses that have been revised since the source was made.
const CORRECTIONS: Record<string, Partial<ChemicalElement>> = {
  Al: { name: 'aluminium' },
  Cs: { name: 'caesium' },
  Ge: { mass: 72.63 },
  S: { mass: 32.06 },
  Se: { mass: 78.97 },
};

export function trimElements(read: ReadSource): ChemicalElement[] {
  const elements: SourceElement[] = JSON.parse(read('periodic-table/data.json'));
  return elements.map(({ atomicNumber, symbol, name, atomicMass }) => {
    const mass = parseFloat(String(atomicMass));
    return {
      number: atomicNumber,
      name: name.toLowerCase(),
      symbol,
      mass: Number(mass.toFixed(mass < 5 ? 3 : 2)),
      ...CORRECTIONS[symbol],
    };
  });
}
