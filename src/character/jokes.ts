export const JOKES = [
  "I tried to write a book about seeds, but I couldn't get past the plot.",
  'I asked the cactus for a hug. It made some good points against it.',
  'The stapler and I had a row. It gets very attached.',
  "I'd tell you a joke about compost, but it's rotten.",
  'Why did the seedling skip the party? It had just put down roots.',
  'I used to be shy. Then I came out of my shell.',
  'Your calendar is worried. It says its days are numbered.',
  "The lamp and I get on well. It's mostly light conversation.",
  "I entered a race against a fern. We're both still at the start, but it's very tense.",
  'Why do trees do so well at sums? They know their roots.',
  'I had a light lunch today. Mind you, all my lunches are light.',
  "The eraser says it's sorry, and it takes everything back.",
];
