import { withDigits } from '@/lib/numbers';
import { captured, exactly } from '@/lib/phrases';
import { capitalise } from '@/lib/text';

export interface ChemicalElement {
  number: number;
  name: string;
  symbol: string;
  mass: number;
}

interface Topic {
  phrases: RegExp;
  knownBy: keyof ChemicalElement;
  sentence(element: ChemicalElement): string;
}

const SPELLINGS = new Map([
  ['aluminum', 'aluminium'],
  ['cesium', 'caesium'],
  ['sulphur', 'sulfur'],
]);

// Letter by letter, or a voice would read "Fe" as a word.
const spelledOut = (symbol: string) => [...symbol.toUpperCase()].join(' ');

const TOPICS: Topic[] = [
  {
    phrases: exactly(
      '[what is] [the] [chemical|atomic|element] symbol (for|of) [the element] * [on the periodic table]',
    ),
    knownBy: 'name',
    sentence: ({ name, symbol }) => `The symbol for ${name} is ${spelledOut(symbol)}.`,
  },
  {
    phrases: exactly(
      '[what is] [the] atomic number (for|of) [the element] *',
      'what number is * (on|in) the periodic table',
      'how many protons (does|are in|are there in|in) [a|an] * [atom] [have]',
    ),
    knownBy: 'name',
    sentence: ({ name, number }) =>
      `${capitalise(name)} has atomic number ${number}, which is how many protons it has.`,
  },
  {
    phrases: exactly('[what is] [the] [relative] atomic (mass|weight) (for|of) [the element] *'),
    knownBy: 'name',
    sentence: ({ name, mass }) => `The atomic mass of ${name} is about ${mass}.`,
  },
  {
    phrases: exactly(
      '(what|which) element (has|is) [the|an] [atomic] number [of] *',
      '(what|which) is element [number] *',
    ),
    knownBy: 'number',
    sentence: ({ name, number }) => `Element ${number} is ${name}.`,
  },
  {
    phrases: exactly(
      '(what|which) element (has|is) [the] [chemical] [symbol] *',
      'what (is|does) * [stand for] (on|in) the periodic table',
    ),
    knownBy: 'symbol',
    sentence: ({ name, symbol }) => `${spelledOut(symbol)} is the symbol for ${name}.`,
  },
];

export async function answerElement(question: string): Promise<string | undefined> {
  const topic = TOPICS.find(({ phrases }) => phrases.test(question));
  if (!topic) return undefined;

  const [said = ''] = captured(topic.phrases, question);
  const wanted = SPELLINGS.get(said) ?? withDigits(said).replaceAll(' ', '');
  const elements: ChemicalElement[] = (await import('@assets/data/elements.json')).default;
  const element = elements.find((each) => String(each[topic.knownBy]).toLowerCase() === wanted);
  return element && topic.sentence(element);
}
