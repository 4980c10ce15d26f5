import { captured, exactly } from '@/lib/phrases';
import { capitalise, listed } from '@/lib/text';

import { nameKey } from '../cities/nameKey';

/** A country, a territory or a state. A state has only its capital. */
export interface Country {
  keys: string[];
  name: string;
  capital: string;
  currency: string;
  languages: string[];
  continents: string[];
}

interface Topic {
  phrases: RegExp;
  /** Empty when the country has none. */
  fact(country: Country): string;
  sentence(name: string, fact: string): string;
}

const TOPICS: Topic[] = [
  {
    phrases: exactly(
      '[what is|which is|what city is|which city is|name] [the name of] [the] [state] (capital|capitol) [city] (of|in) * [called]',
      '[what is] * [state] (capital|capitol) [city]',
    ),
    fact: ({ capital }) => capital,
    sentence: (name, capital) => `The capital of ${name} is ${capital}.`,
  },
  {
    phrases: exactly(
      '[what is] [the] [official] (currency|money) [used] (of|in|for) * [called]',
      '(what|which) [kind of] (currency|money) (is used|do they use|do people use|do you use) in *',
      '(what|which) [kind of] (currency|money) (does|do) * (use|have)',
      '[what is] * currency',
    ),
    fact: ({ currency }) => currency,
    sentence: (name, currency) => `The currency of ${name} is the ${currency}.`,
  },
  {
    phrases: exactly(
      '[what is|what are] [the] [official|main|national] (language|languages) [spoken] (of|in) *',
      '(what|which) (language|languages) (is|are) (spoken|used) in *',
      '(what|which) [language|languages] do (they|people|you) (speak|use) in *',
      '(what|which) (language|languages) does * (speak|use)',
    ),
    fact: ({ languages }) => listed(languages),
    sentence: (name, languages) => `In ${name}, people speak ${languages}.`,
  },
  {
    phrases: exactly('[in|on] (what|which) continent (is|are) * [located] [in|on|part of]'),
    fact: ({ continents }) => listed(continents),
    sentence: (name, continents) => `${capitalise(name)} is in ${continents}.`,
  },
];

async function countryCalled(said: string): Promise<Country | undefined> {
  const countries: Country[] = (await import('@assets/data/countries.json')).default;
  const key = nameKey(said);
  // "France's capital" arrives as "frances capital".
  return countries.find(({ keys }) => keys.some((each) => key === each || key === `${each}s`));
}

export async function answerCountry(question: string): Promise<string | undefined> {
  const topic = TOPICS.find(({ phrases }) => phrases.test(question));
  if (!topic) return undefined;

  const [name = ''] = captured(topic.phrases, question);
  const country = await countryCalled(name);
  const fact = country && topic.fact(country);
  return fact ? topic.sentence(country.name, fact) : undefined;
}

export async function describeCountry(name: string): Promise<string | undefined> {
  const country = await countryCalled(name);
  if (!country?.languages.length) return undefined;

  const where = `${capitalise(country.name)} is in ${listed(country.continents)}`;
  const capital = country.capital && ` Its capital is ${country.capital}.`;
  return `${where}, and people there speak ${listed(country.languages)}.${capital}`;
}
