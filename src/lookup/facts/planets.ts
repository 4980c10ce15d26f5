import { captured, exactly } from '@/lib/phrases';
import { listed } from '@/lib/text';

import { nameKey } from '../cities/nameKey';

// Widths are at the equator, and distances are the average from the Sun, both in kilometres.
const PLANETS = [
  {
    name: 'Mercury',
    place: 'first',
    nature: 'a small, rocky world covered in craters',
    width: '4,880',
    distance: '58 million',
    spin: '59 Earth days',
    year: '88 Earth days',
  },
  {
    name: 'Venus',
    place: 'second',
    nature: 'a scorching, rocky world under thick clouds',
    width: '12,100',
    distance: '108 million',
    spin: '243 Earth days',
    year: '225 Earth days',
  },
  {
    name: 'Earth',
    place: 'third',
    nature: 'our home, and the only world known to have life',
    width: '12,760',
    distance: '150 million',
    spin: '24 hours',
    year: '365 and a quarter days',
  },
  {
    name: 'Mars',
    place: 'fourth',
    nature: 'a cold, rocky world, red with rusty dust',
    width: '6,790',
    distance: '228 million',
    spin: '24.6 hours',
    year: '687 Earth days',
  },
  {
    name: 'Jupiter',
    place: 'fifth',
    nature: 'a gas giant, and the largest of the eight',
    width: '143,000',
    distance: '778 million',
    spin: '10 hours',
    year: '12 Earth years',
  },
  {
    name: 'Saturn',
    place: 'sixth',
    nature: 'a gas giant with bright rings of ice',
    width: '120,500',
    distance: '1.4 billion',
    spin: '10.7 hours',
    year: '29 Earth years',
  },
  {
    name: 'Uranus',
    place: 'seventh',
    nature: 'an ice giant that spins on its side',
    width: '51,100',
    distance: '2.9 billion',
    spin: '17 hours',
    year: '84 Earth years',
  },
  {
    name: 'Neptune',
    place: 'eighth',
    nature: 'a blue, windy ice giant',
    width: '49,500',
    distance: '4.5 billion',
    spin: '16 hours',
    year: '165 Earth years',
  },
];
type Planet = (typeof PLANETS)[number];

const IN_THE_SOLAR_SYSTEM = / (in|of) (the|our) solar system/;
const ORDINAL_IN_DIGITS = /\b([1-8])(?:st|nd|rd|th)\b/;

function whichPlanetIs(quality: string): RegExp {
  const sun = '[to the sun|from the sun]';
  return exactly(
    `[what is|which is|name] [the] (${quality}) planet ${sun}`,
    `(what|which) planet is [the] (${quality}) [planet|one] ${sun}`,
  );
}

const GENERAL_FACTS: [RegExp, string][] = [
  [
    exactly(
      'how many planets [are|are there|do we have]',
      '[what are|name|list] [all] [the names of] the [8|eight] planets [in order] [from the sun]',
      '[what is] the order of the planets [from the sun]',
    ),
    `There are eight planets. From the Sun outwards, they are ${listed(PLANETS.map(({ name }) => name))}.`,
  ],
  [
    exactly('is pluto [still] a planet [any more|anymore]'),
    'Pluto has been classed as a dwarf planet since 2006.',
  ],
  [
    whichPlanetIs('biggest|largest|heaviest|most massive'),
    'Jupiter is the largest and heaviest planet.',
  ],
  [whichPlanetIs('smallest|tiniest|lightest'), 'Mercury is the smallest and lightest planet.'],
  [whichPlanetIs('hottest|warmest'), 'Venus is the hottest planet, at about 465 degrees Celsius.'],
  [
    whichPlanetIs('coldest'),
    'Uranus has the lowest temperature measured on any planet, though Neptune is colder on average.',
  ],
  [whichPlanetIs('closest|nearest'), 'Mercury is the closest planet to the Sun.'],
  [whichPlanetIs('farthest|furthest|last'), 'Neptune is the farthest planet from the Sun.'],
  [whichPlanetIs('brightest'), 'Venus is the brightest planet in our sky.'],
  [whichPlanetIs('fastest'), 'Mercury is the fastest planet on its way round the Sun.'],
  [whichPlanetIs('red|known as the red|called the red'), 'Mars is known as the red planet.'],
  [
    exactly('how far [away] is the sun [away] [from earth|from the earth|from us]'),
    'The Sun is about 150 million kilometres from Earth.',
  ],
  [
    exactly('how far [away] is the moon [away] [from earth|from the earth|from us]'),
    'The Moon is about 384,000 kilometres from Earth.',
  ],
];

const introduce = ({ name, place, nature }: Planet) =>
  `${name} is the ${place} planet from the Sun. It's ${nature}.`;

const TOPICS: [RegExp, (planet: Planet) => string][] = [
  [exactly('(what is|where is|which planet is|about|describe) *'), introduce],
  [
    exactly('how (big|large|wide) is *', '[what is] the (size|diameter|width) of *'),
    ({ name, width }) => `${name} is about ${width} kilometres across.`,
  ],
  [
    exactly(
      'how far [away] from the sun is *',
      'how far [away] is * [away] [from the sun]',
      '[what is] the distance (from|of|between) * (to|from|and) the sun',
      '[what is] the distance (from|between) the sun (to|and) *',
    ),
    ({ name, distance }) => `${name} is about ${distance} kilometres from the Sun.`,
  ],
  [
    exactly('how (long|many hours) (is|does|are in|in) (a|one|1|the) day [last] on *'),
    ({ name, spin }) => `${name} takes about ${spin} to spin round once.`,
  ],
  [
    exactly(
      'how (long|many days) (is|does|are in|in) (a|one|1|the) year [last] on *',
      'how long does it take [for] * to (orbit|go around|go round|circle) the sun',
      'how long does * take to (orbit|go around|go round|circle) the sun',
    ),
    ({ name, year }) => `${name} takes about ${year} to go round the Sun.`,
  ],
];

function planetCalled(said = ''): Planet | undefined {
  const key = nameKey(said).replace('planet ', '');
  return PLANETS.find(({ name }) => name.toLowerCase() === key);
}

const PLACES = PLANETS.map((planet): [RegExp, string] => [
  whichPlanetIs(planet.place),
  introduce(planet),
]);

export function answerPlanet(question: string): string | undefined {
  const asked = question
    .replace(IN_THE_SOLAR_SYSTEM, '')
    .replace(ORDINAL_IN_DIGITS, (ordinal, digit) => PLANETS[digit - 1]?.place ?? ordinal);

  for (const [phrases, fact] of [...GENERAL_FACTS, ...PLACES]) {
    if (phrases.test(asked)) return fact;
  }
  for (const [phrases, sentence] of TOPICS) {
    const planet = planetCalled(captured(phrases, asked)[0]);
    if (planet) return sentence(planet);
  }
  return undefined;
}
