// WordNet was last revised in 2011, and most of it is older. These lists are model-labelled.

/** A clause that says one of these is dropped, with all that follows it. */
export const OUT_OF_DATE = [
  /(?<!born |former |from )\b(?:in|of|and|\w+ern) Yugoslavia/,
  /Serbia and Montenegro|Netherlands Antilles/,
  /most populous (?:country|nation)|world's tallest|tallest building|holds the record/,
  /\bnine (?:\w+ )?planets|most distant object/,
];

/** New names, new standings and WordNet's own slips. */
export const REWORDED: [RegExp, string][] = [
  [
    /^a large asteroid that was once thought.*/,
    'a dwarf planet beyond Neptune, counted as the ninth planet until 2006',
  ],
  [/^homosexual or arousing homosexual desires/, 'attracted to people of the same sex'],
  [/\bto the to the\b/g, 'to the'],
  [/normal complement of sex hormones/, 'the usual pair of sex chromosomes'],
  [/\bEskimos?\b/g, 'Inuit'],
  [/\bZaire\b/g, 'the Democratic Republic of the Congo'],
  [/\bSwaziland\b/g, 'Eswatini'],
  [/(?<=ern )Czechoslovakia/g, 'Czechia'],
  [/\bthe Ukraine\b/g, 'Ukraine'],
];

/** Left out, since today they mostly mean something or someone that WordNet does not know. */
export const CHANGED_WORDS = (
  'android,anne hathaway,coronavirus,gender,jonathan,karen,kindle,michael,queer,sam,streaming,' +
  'ted,transgender,transsexual,tweet,twitter,viral,zoom'
).split(',');

/** Nouns whose definition is wrong today, or makes no sense aloud. */
export const REWRITTEN_NOUNS = new Map(
  Object.entries({
    ai: 'artificial intelligence, the science of making computers do things that take intelligence in people',
    'artificial intelligence':
      'the science of making computers do things that take intelligence in people',
    autism: 'a lifelong difference in how a person communicates and experiences the world',
    bacteria: 'living things of a single cell, too small to see, some of which cause disease',
    buddhism: 'a religion and philosophy based on the teachings of the Buddha',
    carrot: 'a long orange root eaten as a vegetable',
    christmas:
      'a Christian festival marking the birth of Jesus, mostly held on the 25th of December',
    drone: 'an aircraft flown without a pilot on board. It can also mean a male bee',
    eclipse: 'the darkening of one body in the sky by another, as when the Moon covers the Sun',
    elephant: 'a huge plant-eating mammal of Africa and Asia, with a trunk and tusks',
    internet: 'a worldwide network that lets computers exchange information',
    'lunar eclipse': "the darkening of the Moon as it passes through the Earth's shadow",
    meme: 'an idea, picture or joke that spreads as people copy it',
    moon: 'a natural body that orbits a planet',
    pants: 'trousers in American English, and underwear in British English',
    planet: 'a large, round body that orbits a star, as the Earth and seven others orbit the Sun',
    recession: 'a period in which the economy shrinks',
    'solar eclipse': 'the darkening of the Sun as the Moon passes in front of it',
    'speed of light': 'about 300,000 kilometres a second, or 186,000 miles a second',
    synonym: 'a word that means the same as another',
    tablet:
      'a flat computer with a touch screen. It can also mean a pill, or a slab for writing on',
    tsunami: 'a huge sea wave caused by an earthquake, a landslide or an eruption',
    tomato: 'a juicy red fruit that is eaten as a vegetable',
    vaccine: 'a medicine that trains the immune system to fight off a disease',
    website: 'a set of linked pages on the web',
  }),
);

/** The same for names, as whole sentences. Each is keyed by one of WordNet's names for it. */
export const REWRITTEN_NAMES: Record<string, string> = {
  'Elizabeth II':
    'Elizabeth the Second, who lived from 1926 to 2022, was queen of the United Kingdom for 70 years.',
  'Prince Charles':
    'Charles, born in 1948, was Prince of Wales until he became King Charles the Third in 2022.',
  'Juan Carlos': 'Juan Carlos, born in 1938, was king of Spain from 1975 to 2014.',
  'Sahara Desert': "The Sahara, in northern Africa, is the world's largest hot desert.",
  'Osama bin Laden':
    'Osama bin Laden, who lived from 1957 to 2011, founded the terrorist group al-Qaeda.',
  'Vaclav Havel':
    'Vaclav Havel, who lived from 1936 to 2011, was a playwright and the first president of the Czech Republic.',
  'World Trade Center':
    'The World Trade Center in New York City had twin towers, which terrorists destroyed on September 11, 2001.',
};
