import type { Story } from '../story';

export const perfectlyNormalBoiler: Story = {
  id: 'perfectly-normal-boiler',
  title: 'A Perfectly Normal Boiler',
  subjects: ['dragon', 'boiler', 'plumber', 'knight', 'monster', 'magic', 'winter', 'family'],
  music: 'music-cosy',
  cast: {
    Narrator: { pitch: 1.1, rate: 1 },
    Dragon: { pitch: 0.7, rate: 0.88 },
    Plumber: { pitch: 1.35, rate: 1.06 },
  },
  lines: [
    [
      'Narrator',
      'talking',
      'The boiler at Quince Court had kept twelve flats warm for ninety years, and had never once had a gas bill.',
    ],
    [
      'Narrator',
      'curious',
      'At last somebody noticed, and sent for a plumber. She went down to the cellar and switched on her torch.',
    ],
    [
      'Narrator',
      'surprised',
      'The boiler was large, green and scaly. It had a paper dial taped to its chest.',
    ],
    ['Plumber', 'happy', 'Good morning!'],
    ['Dragon', 'worried', 'Good morning. I mean, clank.'],
    ['Plumber', 'curious', "Unusual model. What's this long pipe with the spikes on?"],
    ['Dragon', 'worried', "That is the overflow. Please don't tickle it. Gurgle, gurgle."],
    ['Plumber', 'cheeky', 'And these two enormous wings?'],
    ['Dragon', 'shy', 'They are for drying towels.'],
    ['Plumber', 'curious', 'And why are you sitting on a heap of gold?'],
    ['Dragon', 'proud', 'I am a very economical boiler.'],
    [
      'Narrator',
      'whispering',
      'Then the torch lit up the side of her toolbox. It said, Saint George and Daughters. An old family business.',
    ],
    [
      'Narrator',
      'scared',
      'The boiler gulped. Upstairs, twelve radiators went cold, and a man in a shower hit a very high note.',
    ],
    [
      'Dragon',
      'sad',
      'All right. I confess. I am not a boiler. I am the last dragon in the world.',
    ],
    [
      'Dragon',
      'sad',
      'I only came in to hide. But there was a baby on the top floor with cold feet, and one thing led to another.',
    ],
    [
      'Dragon',
      'loving',
      'She is ninety now. She still has cold feet. Will you see that she gets some socks?',
    ],
    [
      'Narrator',
      'worried',
      'The plumber reached into her toolbox and drew out something long and sharp. The dragon shut his eyes.',
    ],
    ['Narrator', 'cheeky', 'It was a pencil.'],
    [
      'Plumber',
      'calm',
      "My family gave up swords centuries ago. There's far more money in plumbing. Now, what makes you think you're the last?",
    ],
    ['Dragon', 'confused', 'Well, I never see any others.'],
    [
      'Plumber',
      'cheeky',
      'You never leave the cellar. Nor does the boiler at the library. Nor do the twins at the hospital.',
    ],
    [
      'Plumber',
      'talking',
      "And there's a big purple one under the swimming pool, who will not be quiet about her little brother.",
    ],
    ['Dragon', 'amazed', 'Maureen? Maureen is alive?'],
    ['Plumber', 'loving', "She's on the same water main. Try knocking."],
    [
      'Narrator',
      'whispering',
      'The dragon lifted one claw, and tapped three times on the pipe. For a long moment, there was nothing.',
    ],
    [
      'Narrator',
      'amazed',
      'Then, from far across the town, came three taps back. Then about four hundred more. Maureen had a lot of news.',
    ],
    [
      'Plumber',
      'happy',
      "There's your certificate. One perfectly normal boiler. Although you do seem to be leaking a bit, around the eyes.",
    ],
    ['Dragon', 'loving', 'Condensation. Clank.'],
    [
      'Narrator',
      'calm',
      "So if your pipes ever knock in the night, there is no need to worry. It's just somebody catching up with Maureen.",
    ],
  ],
};
