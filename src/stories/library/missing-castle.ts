import type { Story } from '../story';

export const missingCastle: Story = {
  id: 'missing-castle',
  title: 'The Case of the Missing Castle',
  subjects: ['mystery', 'detective', 'castle', 'fish', 'goldfish', 'snail', 'underwater', 'pet'],
  music: 'music-cosy',
  cast: {
    Narrator: { pitch: 1.1, rate: 1 },
    Inspector: { pitch: 1.4, rate: 1.12 },
    Sergeant: { pitch: 0.75, rate: 0.85 },
  },
  lines: [
    ['Narrator', 'whispering', 'It was a wet night in the fish tank. It generally was.'],
    [
      'Narrator',
      'talking',
      'Inspector Marmalade, the great goldfish detective, was gazing out at the sofa.',
    ],
    ['Inspector', 'surprised', 'Sergeant Winkle! Come at once! Somebody has stolen the castle!'],
    ['Narrator', 'cheeky', 'Sergeant Winkle was a snail. She came at once. It took forty minutes.'],
    ['Sergeant', 'calm', 'Shocking, sir. Have we any suspects?'],
    [
      'Inspector',
      'determined',
      'The plastic diver. Look at him, standing there in a mask. Where were you at six this evening?',
    ],
    ['Narrator', 'talking', 'The diver released one bubble.'],
    ['Inspector', 'grumpy', "He's a tough one. What about the Giant Hand?"],
    [
      'Sergeant',
      'talking',
      'It dropped off dinner and left, sir. Might I suggest that you pace up and down? Particularly the part where you turn around.',
    ],
    ['Narrator', 'curious', 'The Inspector swam to the end of the tank. He turned around.'],
    [
      'Inspector',
      'amazed',
      'The castle! The thieves have panicked, and hidden it directly behind me!',
    ],
    ['Sergeant', 'proud', "Brilliant, sir. I don't know how you do it."],
    [
      'Narrator',
      'calm',
      'She wrote it in her notebook. It was the nine hundredth time that they had solved this case.',
    ],
    [
      'Narrator',
      'talking',
      'A new shrimp had moved in that morning, and he was staring. The Sergeant took him aside.',
    ],
    [
      'Sergeant',
      'whispering',
      'Not a word, you. Goldfish only remember things for three seconds. It makes him so happy to solve it, poor old thing.',
    ],
    [
      'Narrator',
      'calm',
      'And off she slid to bed, humming. The shrimp was still thinking about this when a large orange shadow fell over him.',
    ],
    [
      'Inspector',
      'whispering',
      'I suppose she told you about the three seconds. Complete nonsense. Goldfish have excellent memories.',
    ],
    [
      'Inspector',
      'proud',
      'I know every word that television has ever said. I have picked up quite a lot of Danish.',
    ],
    [
      'Inspector',
      'sad',
      "And I remember when she first arrived. She didn't come out of her shell for nineteen days. I tried jokes. I tried lettuce.",
    ],
    [
      'Inspector',
      'loving',
      'Then one night I shouted, help, somebody has stolen the castle. And out came two little eyes.',
    ],
    ['Inspector', 'whispering', 'So, not a word. It makes her so happy, poor old thing.'],
    [
      'Narrator',
      'cheeky',
      'The shrimp, who had only wanted to ask where the toilet was, promised.',
    ],
    [
      'Narrator',
      'surprised',
      'The next evening, the Giant Hand came down, picked up the castle, and took it away to be cleaned.',
    ],
    ['Inspector', 'happy', 'Sergeant! Somebody has stolen the castle!'],
    ['Sergeant', 'calm', 'Have you tried turning around, sir?'],
    [
      'Narrator',
      'worried',
      'He turned around. She turned around. They both looked at the large, square dent in the gravel.',
    ],
    [
      'Narrator',
      'whispering',
      'There was a long silence. Neither of them had the faintest idea how to solve a crime.',
    ],
    ['Sergeant', 'worried', "Sir? Who's the only one here who wasn't here last week?"],
    ['Inspector', 'determined', 'Sergeant, arrest that shrimp.'],
  ],
};
