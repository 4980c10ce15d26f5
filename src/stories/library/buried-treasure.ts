import type { Story } from '../story';

export const buriedTreasure: Story = {
  id: 'buried-treasure',
  title: 'The Best Buried Treasure',
  subjects: ['pirate', 'treasure', 'sea', 'ship', 'island', 'potato', 'garden', 'adventure'],
  music: 'music-adventure',
  cast: {
    Narrator: { pitch: 1.1, rate: 1 },
    Captain: { pitch: 0.75, rate: 1 },
    'Mister Limpet': { pitch: 1.4, rate: 1.12 },
    Judge: { pitch: 1.6, rate: 0.88 },
  },
  lines: [
    [
      'Narrator',
      'talking',
      'Captain Agnes Thunderguts had been a pirate for thirty years, and had never found so much as a coin.',
    ],
    [
      'Narrator',
      'curious',
      'Then one morning she captured a sack marked King Edward, Finest Quality.',
    ],
    ['Captain', 'amazed', 'Royal jewels! Look at the size of them, Mister Limpet!'],
    [
      'Mister Limpet',
      'worried',
      "They're a bit muddy, Captain. And this one is sprouting. I think they might be potatoes.",
    ],
    ['Captain', 'determined', 'They are uncut, Mister Limpet. Find me an island!'],
    [
      'Narrator',
      'talking',
      'So they buried the treasure, all twenty pieces of it, and sailed away. In the autumn they came back and dug it up.',
    ],
    ['Mister Limpet', 'surprised', 'Captain, there are two hundred.'],
    ['Captain', 'whispering', 'Some fool has broken in and left more.'],
    ['Captain', 'determined', 'Bury them again! In rows this time, so we can keep an eye on them.'],
    [
      'Narrator',
      'cheeky',
      'The next year there were two thousand. The Captain decided that they had better stay and stand guard.',
    ],
    [
      'Narrator',
      'talking',
      'She had the treasure watered daily, to keep it shiny. She had it covered in manure, to discourage thieves.',
    ],
    ['Mister Limpet', 'curious', 'Captain, are we farmers?'],
    [
      'Captain',
      'grumpy',
      'We are the terror of the seven seas! Now take these slugs away and make them walk the plank.',
    ],
    [
      'Narrator',
      'talking',
      'Years went by. They turned the ship upside down and kept tools in it. The parrot learned to say, we could do with some rain.',
    ],
    [
      'Mister Limpet',
      'worried',
      "Captain, are you quite sure we aren't farmers? Only, you're sitting on a tractor.",
    ],
    ['Captain', 'grumpy', 'It is a small land ship.'],
    [
      'Mister Limpet',
      'confused',
      "And you've stuck your best coat on a pole, to frighten the crows.",
    ],
    ['Captain', 'proud', 'That is the new first mate, and he asks fewer questions.'],
    [
      'Narrator',
      'surprised',
      'Then one summer, a boat came over from the mainland. Out stepped a lady in a terrifying hat.',
    ],
    [
      'Judge',
      'determined',
      'Agnes Thunderguts? I am a judge, and I have been looking for you for a very long time.',
    ],
    [
      'Captain',
      'scared',
      "A judge! It's all over, lads. I did it, Your Honour. I buried every one of them myself.",
    ],
    ['Judge', 'happy', 'Then I have no choice. First prize, root vegetables!'],
    [
      'Narrator',
      'amazed',
      'And she handed over a cup of solid gold. The crew took off their hats. After all those years, it was real treasure at last.',
    ],
    [
      'Narrator',
      'whispering',
      'That night, the Captain did what any true pirate would do. She buried it, and marked the spot with a cross.',
    ],
    [
      'Narrator',
      'curious',
      'In the autumn, she dug it up. She looked in the hole. She felt all around the edges.',
    ],
    ['Mister Limpet', 'sorry', "There's still only one, Captain."],
    ['Captain', 'grumpy', "Useless stuff. I can't think what people see in it."],
  ],
};
